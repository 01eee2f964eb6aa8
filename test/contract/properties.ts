import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VIEW_DEFAULTS } from '@rowlark/core';
import { secondsAgo, type Scene } from './scene';

/** Types, formats, defaults and names. */
export function testProperties({ withBooks }: Scene) {
  test('properties that are posted together keep their order', async () => {
    const { api, books } = await withBooks();
    const added = ['Year', 'Shelf', 'Author'];
    await api.mustPost(
      '/properties',
      added.map((name) => ({ id: name, classId: books.id, name, type: 'string' })),
    );
    assert.deepEqual(
      (await api.get('/properties')).body.map(({ name }: any) => name),
      ['Title', 'Pages', ...added],
    );
  });

  test('deleting a property removes its values and clears its slot', async () => {
    const { api, books, first } = await withBooks();
    const slots = VIEW_DEFAULTS.slots.map((slot, i) => ({
      ...slot,
      propertyId: i === 1 ? books.ids.Pages : null,
    }));
    const view = await api.mustPost('/views', { classId: books.id, index: 0, slots });
    await api.delete(`/properties/${books.ids.Pages}`);
    assert.deepEqual((await api.get(`/objects/${first}`)).body.values, { [books.ids.Title]: 'Dune' });
    assert.equal((await api.get(`/views/${view.id}`)).body.slots[1].propertyId, null);
  });

  test('changing a type converts what it can, and changing it back revives nothing', async () => {
    const { api, books, listed } = await withBooks([
      ['12', 1],
      ['5.5', 2],
      ['abc', 3],
    ]);
    await api.patch(`/properties/${books.ids.Title}`, { type: 'integer' });
    assert.deepEqual(await listed(), [
      [12, 1],
      [null, 2],
      [null, 3],
    ]);
    await api.patch(`/properties/${books.ids.Title}`, { type: 'string' });
    assert.deepEqual(await listed(), [
      ['12', 1],
      [null, 2],
      [null, 3],
    ]);
  });

  test('a property keeps its format, default and rules, and holds its values to the format', async () => {
    const { api, books } = await withBooks([]);
    const settings = {
      format: { kind: 'rating', max: 10 },
      default: { kind: 'value', value: 7 },
      required: true,
      isTitle: true,
    };
    await api.mustPost('/properties', {
      id: 'stars',
      classId: books.id,
      name: 'Stars',
      type: 'integer',
      ...settings,
    });
    await api.patch('/properties/stars', { name: 'Score' });
    const { format, default: start, required, isTitle } = (await api.get('/properties/stars')).body;
    assert.deepEqual({ format, default: start, required, isTitle }, settings);

    const rate = (stars: unknown) => api.post('/objects', { classId: books.id, values: { stars } });
    assert.equal((await rate(45)).body.error.message, 'Score must be a whole number from 0 to 10.');
    // Both the default and "required" hold in forms only.
    assert.equal((await rate(undefined)).body.values.stars, null);
  });

  test('a format or default that a property cannot have is refused with the cause', async () => {
    const { api, books } = await withBooks([]);
    const refusals = [
      [
        { type: 'string', format: { kind: 'percent' } },
        422,
        'format: The format percent needs the type double.',
      ],
      [
        { type: 'double', format: { kind: 'money', currency: '€' } },
        400,
        'format.currency: Expected an ISO 4217 code such as EUR.',
      ],
      [
        { type: 'string', format: { kind: 'link', classId: 'nothing' } },
        422,
        'format.classId: No class has this id.',
      ],
      [
        { type: 'integer', format: { kind: 'rating' }, default: { kind: 'value', value: 45 } },
        422,
        'default.value: Must be a whole number from 0 to 5.',
      ],
      [{ type: 'string', default: { kind: 'today' } }, 422, 'default.kind: Only a date can start as today.'],
      [{ type: 'picture', default: { kind: 'last' } }, 422, 'default: A picture or movie has none.'],
    ] as const;
    for (const [fields, ...refusal] of refusals) {
      const { status, body } = await api.post('/properties', { classId: books.id, name: 'New', ...fields });
      assert.deepEqual([status, body.error.message], refusal);
    }
    assert.equal((await api.get('/properties')).body.length, 2);
  });

  test("a link may lead to a deleted class, and a device's own stamp is never refused for its link", async () => {
    const { api, books } = await withBooks([]);
    const authors = await api.createClass('Authors', { Name: 'string' });
    await api.delete(`/classes/${authors.id}`);
    const linkTo = (classId: string, stamp?: object) =>
      api.post('/properties', {
        classId: books.id,
        name: 'By',
        type: 'string',
        format: { kind: 'link', classId },
        ...stamp,
      });
    assert.equal((await linkTo(authors.id)).status, 201);
    assert.equal((await linkTo('notSentYet', { updatedAt: secondsAgo(1), changeId: 'change' })).status, 201);
  });

  test('a new format converts the values and the default, and a new type drops a format that it cannot have', async () => {
    const { api, books, listed } = await withBooks([['Dune', 15]]);
    const change = async (fields: object) => {
      const { body } = await api.patch(`/properties/${books.ids.Pages}`, fields);
      return [body.format?.kind, body.default?.value, (await listed())[0][1]];
    };
    await change({ default: { kind: 'value', value: 50 } });
    assert.deepEqual(await change({ type: 'double', format: { kind: 'percent' } }), ['percent', 0.5, 0.15]);
    assert.deepEqual(await change({ type: 'string' }), [undefined, '50%', '15%']);
    assert.deepEqual(await change({ type: 'date' }), [undefined, undefined, null]);
  });

  test('property names stay unique without regard to case, and two can swap', async () => {
    const { api, books } = await withBooks();
    await api.mustPost('/properties', [
      { id: books.ids.Title, name: 'Pages' },
      { id: books.ids.Pages, name: 'Title' },
    ]);
    await api.mustPost('/properties', { classId: books.id, name: 'PAGES', type: 'double' });
    assert.deepEqual(
      (await api.get('/properties')).body.map(({ name }: any) => name),
      ['Pages', 'Title', 'PAGES (2)'],
    );
  });
}
