import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@rowlark/core';
import { numbered, type Scene } from './scene';

/** The cap, a lapse and the other limits. */
export function testLimits({ getServer, withBooks }: Scene) {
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
}
