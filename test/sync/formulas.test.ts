import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  compileFormula,
  createCatalog,
  DAY_MS,
  NEUTRAL_NOTATION,
  newConversion,
  retype,
} from '@rowlark/core';
import { columnOf } from '../support/formulas';
import type { Device } from './device';
import { notSavedOn, setUpWorld, twice } from './world';

const world = setUpWorld();

async function books() {
  const scene = await world.twoDevices();
  const { account, classId, phone, tablet, syncBoth } = scene;
  return {
    ...scene,
    api: account.api,
    post: (formula: string, fields = {}) =>
      account.api.post('/properties', {
        id: 'sheets',
        classId,
        name: 'Sheets',
        type: 'integer',
        formula,
        ...fields,
      }),
    stored: (device: Device, formula: string) =>
      compileFormula(formula, classId, createCatalog(device.store.snapshot().classes)).stored,
    async onBoth(name: string) {
      await syncBoth();
      return [phone, tablet].map((device) => columnOf(device.classOf(classId), name));
    },
  };
}

test('the API writes and reads a formula with today’s names', async () => {
  const { api, ids, post, onBoth } = await books();
  assert.equal((await post('[pages] / 2')).body.formula, '[Pages] / 2');
  await api.patch(`/properties/${ids.Pages}`, { name: 'Length' });
  await api.patch(`/properties/${ids.Title}`, { name: 'Pages' });
  assert.deepEqual(
    (await api.get('/properties')).body.map(({ formula }) => formula),
    [null, null, '[Length] / 2'],
  );
  assert.deepEqual(await onBoth('Sheets'), twice([206]));
});

test('a formula may name what the same request adds, and outlasts the rename of a class', async () => {
  const { api, classId, dune, onBoth } = await books();
  await api.post('/classes', { id: 'loans', name: 'Loans' });
  await api.post('/properties', [
    { id: 'lent', classId, name: 'Lent', type: 'integer', formula: 'SUM([Loans].[Days])' },
    { id: 'book', classId: 'loans', name: 'Book', type: 'string', format: { kind: 'link', classId } },
    { id: 'days', classId: 'loans', name: 'Days', type: 'integer' },
  ]);
  await api.post(
    '/objects',
    [3, 4].map((days) => ({ classId: 'loans', values: { book: dune, days } })),
  );
  await api.patch('/classes/loans', { name: 'Lendings' });
  assert.equal((await api.get('/properties/lent')).body.formula, 'SUM([Lendings].[Days])');
  assert.deepEqual(await onBoth('Lent'), twice([7]));
});

test('the API refuses a mistake, and takes back a broken formula as it showed it', async () => {
  const { api, ids, post, onBoth } = await books();
  for (const [formula, message, fields] of [
    ['[Page] / 2', /No property is called “Page”/],
    ['[Title] / 2', /\[Title\] is text, where a number belongs/],
    ['[Sheets] + 1', /circle/],
    ['1'.repeat(2_001), /at most 2000 characters/],
    ['[Title]', /needs a basic type/, { type: 'text' }],
  ] as const) {
    const { status, body } = await post(formula, fields);
    assert.equal(status, 422);
    assert.match(JSON.stringify(body), message);
  }

  await post('[Pages] / 2');
  await api.delete(`/properties/${ids.Pages}`);
  const { body } = await api.get('/properties/sheets');
  assert.equal(
    (await api.patch('/properties/sheets', { name: 'Leaves', formula: body.formula })).status,
    200,
  );
  assert.deepEqual(await onBoth('Leaves'), twice([null]));
  await api.patch(`/properties/${ids.Pages}`, { presence: 'live' });
  assert.deepEqual(await onBoth('Leaves'), twice([206]));
});

test('the API writes no value to it, and an object can still be sent back whole', async () => {
  const { api, ids, dune, post } = await books();
  await post('[Pages] / 2');
  const path = `/objects/${dune}`;
  const { values } = (await api.get(path)).body;
  assert.equal((await api.patch(path, { values: { ...values, sheets: 1 } })).status, 422);
  const patched = await api.patch(path, { values: { ...values, [ids.Pages]: 500, sheets: null } });
  assert.deepEqual(patched.body.values, { [ids.Title]: 'Dune', [ids.Pages]: 500 });
});

test('a formula outlasts a rename that another device made meanwhile', async () => {
  const { phone, tablet, classId, ids, stored, onBoth } = await books();
  await tablet.store.save({ properties: [{ id: ids.Pages, name: 'Length' }] });
  await phone.store.save({
    properties: [{ classId, name: 'Sheets', type: 'integer', formula: stored(phone, '[Pages] / 2') }],
  });
  await tablet.sync();
  assert.deepEqual(await onBoth('Sheets'), twice([206]));
});

test('a circle that two devices close between them is flagged and blank', async () => {
  const { phone, tablet, classId, ids, stored, onBoth } = await books();
  await phone.store.save({ properties: [{ id: ids.Pages, formula: stored(phone, 'LEN([Title])') }] });
  await tablet.store.save({ properties: [{ id: ids.Title, formula: stored(tablet, '[Pages] & ""') }] });
  assert.deepEqual(await onBoth('Pages'), twice([null]));
  assert.deepEqual(
    phone.classOf(classId).properties.map(({ calculation }) => calculation.mistake().code),
    twice('circle'),
  );
});

test('a formula and a change of type win or lose whole', async () => {
  const { phone, tablet, classId, ids, stored, rowsOnBoth } = await books();
  await phone.store.save({ properties: [{ id: ids.Pages, formula: stored(phone, 'LEN([Title])') }] });
  world.pass(1_000);
  const retyped = retype(
    tablet.classOf(classId).properties[1],
    { type: 'text' },
    newConversion(NEUTRAL_NOTATION),
  );
  await tablet.store.save({ properties: [{ id: ids.Pages, ...retyped }] });
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', '412']]));
});

test('a late value for a property that became calculated waits in Not saved, and returns with Undo', async () => {
  const { phone, tablet, ids, stored, setPages, onBoth, rowsOnBoth } = await books();
  const saved = await phone.store.save({
    properties: [{ id: ids.Pages, formula: stored(phone, 'LEN([Title])') }],
  });
  await setPages(tablet, 500);
  assert.deepEqual(await onBoth('Pages'), twice([4]));
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', null]]));
  assert.deepEqual(notSavedOn(tablet), [['objects', 'propertyChanged', 1]]);
  await phone.store.undo(saved);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 500]]));
});

test('the store tells its screens when the day has changed, and only then', async () => {
  const { phone, classId, post, onBoth } = await books();
  await post('TODAY() - DATE(2000, 1, 1)');
  const [[days]] = await onBoth('Sheets');
  const before = phone.store.snapshot();
  phone.store.followClock();
  assert.equal(phone.store.snapshot(), before);
  phone.clockSkew = DAY_MS;
  phone.store.followClock();
  assert.deepEqual(columnOf(phone.classOf(classId), 'Sheets'), [Number(days) + 1]);
});
