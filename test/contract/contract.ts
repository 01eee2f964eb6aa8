import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, mediaKeyForUrl, VIEW_DEFAULTS, type Tier } from '@rowlark/core';
import { freshEmail } from '../support/accounts';
import { apiClient } from '../support/apiClient';
import type { TestServer } from '../support/testServer';

export type ServerUnderContract = Pick<TestServer, 'backend' | 'createAccount' | 'setPlan' | 'codeFor'>;

const secondsAgo = (seconds: number) => new Date(Date.now() - seconds * 1000).toISOString();
const numbered = (count: number) => Array.from({ length: count }, (_, i) => [`Book ${i}`, i]);

/** What every implementation of the API must do. */
export function testContract(getServer: () => ServerUnderContract) {
  async function withBooks(rows: (string | number)[][] = [['Dune', 412]], tier: Tier = 't99') {
    const account = await getServer().createAccount(tier);
    const api = apiClient(getServer().backend, account.token);
    const books = await api.createClass('Books', { Title: 'string', Pages: 'integer' }, rows);
    const listed = async () =>
      (await api.get(`/objects?classId=${books.id}`)).body.map(({ values }: any) => [
        values[books.ids.Title],
        values[books.ids.Pages],
      ]);
    const book = (title: string, pages: unknown = null) => ({
      classId: books.id,
      values: { [books.ids.Title]: title, [books.ids.Pages]: pages },
    });
    return { account, api, books, listed, book, first: books.objectIds[0]! };
  }

  test('a mailed code signs in once, and signing out ends the session', async () => {
    const { backend, codeFor } = getServer();
    const [anonymous, email] = [apiClient(backend), freshEmail()];
    assert.equal((await anonymous.post('/auth/signin', { email })).status, 202);
    const code = codeFor(email);
    const { body } = await anonymous.post('/auth/signin', { email, code });
    assert.deepEqual([body.profile.email, body.profile.tier], [email, 'none']);
    assert.equal((await anonymous.post('/auth/signin', { email, code })).body.error.code, 'wrongCode');
    const api = apiClient(backend, body.token);
    assert.deepEqual((await api.get('/classes')).body, []);
    assert.equal((await api.post('/auth/signout')).status, 204);
    assert.equal((await api.get('/classes')).status, 401);
  });

  test('an object is created, read, changed in part and deleted', async () => {
    const { api, books, listed, book } = await withBooks();
    const created = await api.post('/objects', book('Emma', 474));
    assert.equal(created.status, 201);
    const path = `/objects/${created.body.id}`;
    assert.deepEqual((await api.get(path)).body, created.body);
    await api.patch(path, { values: { [books.ids.Pages]: 500 } });
    assert.deepEqual(await listed(), [
      ['Dune', 412],
      ['Emma', 500],
    ]);
    assert.equal((await api.delete(path)).status, 204);
    assert.equal((await api.get(path)).status, 404);
    await api.patch(path, { presence: 'live' });
    assert.deepEqual(await listed(), [
      ['Dune', 412],
      ['Emma', 500],
    ]);
  });

  test('a class has at most three views and one feed', async () => {
    const { api, books } = await withBooks();
    for (const name of ['First', 'Second']) await api.post('/views', { classId: books.id, index: 1, name });
    for (const intervalSec of [5, 9])
      await api.post('/feeds', { classId: books.id, url: 'http://sensor.example/now', intervalSec });
    assert.deepEqual(
      (await api.get('/views')).body.map(({ index, name }: any) => [index, name]),
      [[1, 'Second']],
    );
    assert.deepEqual(
      (await api.get('/feeds')).body.map(({ intervalSec }: any) => intervalSec),
      [9],
    );
    assert.equal((await api.post('/views', { classId: books.id, index: 3 })).status, 400);
    assert.equal((await api.post('/views', { id: 'another', classId: books.id, index: 1 })).status, 422);
  });

  test('a view keeps its own filters, orders and highlights, and a slot only the six operators', async () => {
    const { api, books } = await withBooks();
    const atLeast = { op: 'gte', operand: '100' };
    const slotsWith = (settings: object) =>
      VIEW_DEFAULTS.slots.map((slot, i) => ({
        ...slot,
        ...(i === 1 && { propertyId: books.ids.Pages, ...settings }),
      }));
    const settings = {
      slots: slotsWith({ highlights: [{ ...atLeast, color: '#DC2626' }] }),
      filters: [{ propertyId: books.ids.Title, op: 'anyOf', operand: '', operands: ['Dune', ''] }],
      rowOrder: { propertyId: null, sort: 'desc' },
      groupOrder: { slot: 1, sort: 'asc' },
    };
    const { id } = await api.mustPost('/views', { classId: books.id, index: 0, ...settings });
    const { slots, filters, rowOrder, groupOrder } = (await api.patch(`/views/${id}`, { name: 'Long' })).body;
    assert.deepEqual({ slots, filters, rowOrder, groupOrder }, settings);
    assert.equal((await api.patch(`/views/${id}`, { slots: slotsWith({ filters: [atLeast] }) })).status, 400);
    assert.equal((await api.patch(`/views/${id}`, { filters: null })).body.filters, null);
  });

  test('a class keeps its answer through other edits, and refuses one that asks nothing', async () => {
    const { api, books } = await withBooks();
    const path = `/classes/${books.id}`;
    const answer = { viewIndex: 1, measure: 'sum', propertyId: books.ids.Pages };
    await api.patch(path, { answer });
    await api.patch(path, { name: 'Novels' });
    for (const fault of [{ propertyId: null }, { period: 'month' }, { viewIndex: 3 }, { measure: 'most' }]) {
      const { status, body } = await api.patch(path, { answer: { ...answer, ...fault } });
      assert.equal(status, 400);
      assert.match(JSON.stringify(body.error), new RegExp(`answer.${Object.keys(fault)[0]}`));
    }
    assert.deepEqual((await api.get(path)).body.answer, answer);
    assert.equal((await api.patch(path, { answer: null })).body.answer, null);
  });

  test('a value of the wrong type is refused by name', async () => {
    const { api, listed, book } = await withBooks();
    for (const pages of ['abc', 5.5, 2 ** 53, {}, true]) {
      const { status, body } = await api.post('/objects', book('Emma', pages));
      assert.deepEqual(
        [status, body.error],
        [422, { code: 'invalid', message: 'Pages must be a whole number.' }],
      );
    }
    assert.equal(
      (await api.post('/objects', { ...book('Emma'), values: { nothing: 1 } })).body.reason,
      'unknownProperty',
    );
    assert.equal((await listed()).length, 1);
  });

  test('a date that is not ISO 8601 is refused rather than guessed at', async () => {
    const { api } = await withBooks();
    const { id: classId, ids } = await api.createClass('Visits', { Day: 'date' });
    const add = (day: string) => api.post('/objects', { classId, values: { [ids.Day]: day } });
    for (const day of ['01/02/03', '12.11.10']) assert.equal((await add(day)).status, 422, day);
    assert.equal((await add('2024-03-01T14:00+01:00')).body.values[ids.Day], '2024-03-01T13:00:00.000Z');
  });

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

  test('text is stored in NFC without NULs or lone surrogates, and otherwise as it is', async () => {
    const { api, listed, book } = await withBooks([]);
    const titles = ['Cafe\u0301\0\ud800', "'); DROP TABLE objects; --", '__proto__', '😀 <b>'];
    await api.mustPost('/objects/bulk', { puts: titles.map((title) => book(title)) });
    assert.deepEqual(
      (await listed()).map(([title]: string[]) => title),
      ['Café', ...titles.slice(1)],
    );
  });

  test('a bulk write stores the rows that fit, in order, and answers 409 with the rest', async () => {
    const { api, listed, book } = await withBooks(numbered(98));
    const { status, body } = await api.post('/objects/bulk', {
      puts: [...'ABCDE'].map((id) => ({ id, ...book(id) })),
    });
    assert.deepEqual([status, body.added, body.skipped, body.reason], [409, 1, 4, 'limit']);
    assert.deepEqual(
      body.refused.map(({ id }: any) => id),
      [...'BCDE'],
    );
    assert.deepEqual((await listed()).slice(98), [['A', null]]);
  });

  test('the deletes of a bulk write make room for its puts', async () => {
    const { api, books, book } = await withBooks(numbered(99));
    const { status, body } = await api.post('/objects/bulk', {
      puts: [book('A'), book('B')],
      deletes: books.objectIds.slice(0, 2),
    });
    assert.deepEqual([status, body.added, body.deleted, body.skipped], [200, 2, 2, 0]);
  });

  test('imports that race for the cap never pass it', async () => {
    const { api, listed, book } = await withBooks([]);
    const puts = numbered(40).map(([title]) => book(String(title)));
    const answers = await Promise.all(Array.from({ length: 8 }, () => api.post('/objects/bulk', { puts })));
    assert.equal(
      answers.reduce((sum, { body }) => sum + body.added, 0),
      99,
    );
    assert.equal((await listed()).length, 99);
  });

  test('over the cap after a downgrade, edits and deletes work and adds do not', async () => {
    const { account, api, books, listed, book, first } = await withBooks(numbered(120), 't999');
    await getServer().setPlan(account.id, 't99');
    assert.equal((await api.patch(`/objects/${first}`, book('Renamed'))).status, 200);
    assert.equal((await api.delete(`/objects/${books.objectIds[1]}`)).status, 204);
    assert.equal((await api.post('/objects', book('New'))).status, 409);
    assert.equal((await listed()).length, 119);
  });

  test('after a lapse everything can be read and nothing written', async () => {
    const { account, api, books, listed, book, first } = await withBooks();
    await getServer().setPlan(account.id, 't99', -1);
    const writes = [
      api.post('/objects', book('New')),
      api.patch(`/objects/${first}`, book('X')),
      api.delete(`/classes/${books.id}`),
    ];
    assert.deepEqual(
      (await Promise.all(writes)).map(({ status }) => status),
      [402, 402, 402],
    );
    assert.deepEqual(await listed(), [['Dune', 412]]);
  });

  test('only a newer stamp changes a record, and one from the future is refused', async () => {
    const { api, listed, book } = await withBooks([]);
    const put = (title: string, age: number) =>
      api.post('/objects/bulk', { puts: [{ id: 'one', updatedAt: secondsAgo(age), ...book(title) }] });
    await put('Newer', 10);
    assert.equal((await put('Older', 20)).body.updated, 0);
    assert.equal((await put('Future', -600)).body.error.code, 'clockAhead');
    assert.deepEqual(await listed(), [['Newer', null]]);
  });

  test('a deleted class frees its room, and comes back only if it fits, without what was deleted before', async () => {
    const { api, books, listed, first } = await withBooks(numbered(60));
    await api.delete(`/objects/${first}`);
    await api.delete(`/classes/${books.id}`);
    assert.deepEqual(await listed(), []);
    const other = await api.createClass('Other', { Title: 'string', Pages: 'integer' }, numbered(60));
    assert.equal((await api.patch(`/classes/${books.id}`, { presence: 'live' })).status, 409);
    await api.delete(`/classes/${other.id}`);
    assert.equal((await api.patch(`/classes/${books.id}`, { presence: 'live' })).status, 200);
    assert.equal((await listed()).length, 59);
  });

  test('erasing a record leaves nothing of its content', async () => {
    const { api, books } = await withBooks([['Dune', 41241241]]);
    const feed = await api.mustPost('/feeds', {
      classId: books.id,
      url: 'http://sensor.example/?key=Secret',
    });
    const view = await api.mustPost('/views', {
      classId: books.id,
      index: 0,
      name: 'Secret',
      filters: [{ propertyId: books.ids.Title, op: 'eq', operand: 'Secret' }],
    });
    for (const path of [`/properties/${books.ids.Pages}`, `/feeds/${feed.id}`, `/views/${view.id}`])
      await api.patch(path, { presence: 'erased' });
    assert.doesNotMatch(JSON.stringify((await api.get('/changes')).body), /"Pages"|:41241241|Secret/);
    await api.patch(`/classes/${books.id}`, { presence: 'erased' });
    assert.doesNotMatch(JSON.stringify((await api.get('/changes')).body), /"(Books|Title|Dune)"/);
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

  test('the limits on classes and properties are named', async () => {
    const { api, books } = await withBooks();
    const classes = await api.post(
      '/classes',
      numbered(LIMITS.classesPerAccount).map(([name]) => ({ name })),
    );
    const properties = await api.post(
      '/properties',
      numbered(LIMITS.propertiesPerClass).map(([name]) => ({ classId: books.id, name, type: 'date' })),
    );
    assert.deepEqual(
      [classes.body.skipped, classes.body.error.message],
      [1, 'An account holds at most 200 classes.'],
    );
    assert.deepEqual(
      [properties.body.skipped, properties.body.error.message],
      [2, 'A class holds at most 200 properties.'],
    );
  });

  test('a pull brings only what changed since its version', async () => {
    const { api, book, first } = await withBooks(numbered(50));
    const whole = (await api.get('/changes?since=0')).body;
    assert.deepEqual([whole.classes.length, whole.properties.length, whole.objects.length], [1, 2, 50]);
    await api.patch(`/objects/${first}`, book('Changed'));
    const next = (await api.get(`/changes?since=${whole.version}`)).body;
    assert.deepEqual(
      [next.classes, next.properties, next.objects.map(({ id }: any) => id)],
      [[], [], [first]],
    );
    assert.notEqual(next.checksum, whole.checksum);
  });

  test("a bulk write's URLs become assets", async () => {
    const { api } = await withBooks();
    // The test server's own address, so that the download goes nowhere else.
    const source = { kind: 'picture', sourceUrl: `${getServer().backend.baseUrl}/cover.png` } as const;
    await api.mustPost('/objects/bulk', { media: [source, source] });
    const { media } = (await api.get('/changes')).body;
    assert.deepEqual(
      media.map(({ key, sourceUrl }: any) => [key, sourceUrl]),
      [[mediaKeyForUrl(source), source.sourceUrl]],
    );
  });

  test('another account sees nothing, and can use the same ids without touching the first', async () => {
    const { books, listed, book, first } = await withBooks();
    const other = apiClient(getServer().backend, (await getServer().createAccount()).token);
    assert.deepEqual((await other.get('/changes')).body.objects, []);
    assert.equal((await other.delete(`/objects/${first}`)).status, 404);
    assert.equal((await other.post('/objects', { id: first, ...book('Theirs') })).status, 404);
    assert.equal(
      (await other.post('/classes', { id: books.id, name: 'Theirs', presence: 'erased' })).status,
      200,
    );
    assert.deepEqual(await listed(), [['Dune', 412]]);
  });
}
