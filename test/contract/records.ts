import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mediaKeyForUrl } from '@rowlark/core';
import { numbered, secondsAgo, type Scene } from './scene';

/** Writing, erasing and pulling objects. */
export function testRecords({ getServer, withBooks }: Scene) {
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

  test('text is stored in NFC without NULs or lone surrogates, and otherwise as it is', async () => {
    const { api, listed, book } = await withBooks([]);
    const titles = ['Cafe\u0301\0\ud800', "'); DROP TABLE objects; --", '__proto__', '😀 <b>'];
    await api.mustPost('/objects/bulk', { puts: titles.map((title) => book(title)) });
    assert.deepEqual(
      (await listed()).map(([title]: string[]) => title),
      ['Café', ...titles.slice(1)],
    );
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
}
