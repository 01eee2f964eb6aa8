import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VIEW_DEFAULTS } from '@rowlark/core';
import { type Scene } from './scene';

/** Views, feeds and answers. */
export function testSettings({ withBooks }: Scene) {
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
}
