import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { mapPropertyIds, propertyValue } from '@rowlark/core';
import { objectDraftSchema } from '../../features/objectEditor/objectDraft';
import { withToken } from '../../services/backend/backend';
import { createOriginCodec } from '../../services/importing/origins';
import { AccountStore } from '../../services/store/accountStore';
import { takeDraftToResume } from '../../services/store/formDrafts';
import type { ClassData } from '../../services/store/snapshot';
import { runSyncRound } from '../../services/sync/syncRound';
import { formatterFor } from '../../services/views';
import { apiClient } from '../support/apiClient';
import { createKeeper } from '../support/backups';
import { schemaOf, startServerOnDump } from '../support/databaseDumps';
import { TEST_MOVIE } from '../support/mediaHost';
import { createTestDatabases } from '../support/sqlite';
import { startTestServer } from '../support/testServer';
import { createDevice } from './device';

// The database, the device store and the backup are of one account. The product wrote them, and they never change.
const TOKEN = 'sample-token';
const now = () => Date.UTC(2027, 0, 10, 12);
const readSample = (file: string) => readFileSync(path.join(__dirname, file));

function rowsOf({ properties, objects }: ClassData) {
  const { value: show } = formatterFor('en-US');
  const shown = properties.filter(({ type }) => type !== 'picture' && type !== 'movie');
  return objects.map((object) =>
    shown.map((property) => show(property, propertyValue(object, property)).replace(/\s/g, ' ')).join('|'),
  );
}

/** A restore gives new ids, so properties go by their names. */
function withNames<T>(settings: T, { properties }: ClassData) {
  return mapPropertyIds(settings, (id) => properties.find((property) => property.id === id)!.name);
}

function assertRows([clients, work]: readonly ClassData[]) {
  assert.deepEqual(rowsOf(clients), ['007|Acme|acme.example|+44 113 496 0000|ann@acme.example|€1,080.00']);
  assert.deepEqual(rowsOf(work), [
    'Gate|Bolt (deleted)|Jan 4, 2027|Quoted|€340.50|0%|4 km|||||No||€340.50',
    'Porch|Acme|Dec 1, 2026|Finished|€1,200.00|15%|12.5 km|25:30|3|Wood, Paint|8 ★|Yes|Oak, "oiled" Café 😀|€1,020.00',
    'Stairs|Acme|Jan 8, 2027||€80.00|25%||||||||€60.00',
  ]);
}

function assertSettings([clients, work]: readonly ClassData[]) {
  const { required, isTitle } = clients.properties[1];
  assert.deepEqual([clients.icon, clients.color, required, isTitle], ['people', '#7C3AED', true, true]);
  assert.equal(clients.feed.url, 'https://example.com/clients.json');
  assert.deepEqual(
    work.properties.flatMap((property) => property.default ?? []),
    [{ kind: 'today' }, { kind: 'value', value: 'Quoted' }, { kind: 'last' }],
  );
  assert.deepEqual(work.properties[3].format, {
    kind: 'choice',
    options: [{ label: 'Quoted', color: '#7C3AED' }, { label: 'Finished' }],
  });
  assert.deepEqual(withNames(work.answer, work), {
    viewIndex: 0,
    measure: 'sum',
    propertyId: 'Due',
    datePropertyId: 'Day',
    period: 'year',
  });

  const { slots, filters, rowOrder, groupOrder, tableColumns, chartKind, rulers } = withNames(
    work.views[0],
    work,
  );
  assert.deepEqual([slots[0].period, slots[2].propertyId, chartKind], ['quarter', 'Due', 'groupBar']);
  assert.deepEqual(slots[2].filters, [{ op: 'gt', operand: '100' }]);
  assert.deepEqual(slots[2].highlights, [{ op: 'gte', operand: '1000', color: '#DC2626' }]);
  assert.deepEqual(filters, [
    { propertyId: 'Stage', op: 'anyOf', operand: '', operands: ['Quoted', 'Finished'] },
  ]);
  assert.deepEqual(
    [rowOrder, groupOrder],
    [
      { propertyId: 'Fee', sort: 'desc' },
      { slot: 2, sort: 'desc' },
    ],
  );
  assert.deepEqual(tableColumns, [
    { propertyId: 'Fee', width: 140, total: 'median' },
    { propertyId: 'Notes', isHidden: true },
  ]);
  assert.deepEqual(rulers, [{ axis: 'y', value: 500, scale: 'number', label: 'Goal' }]);

  const planned = withNames(work.importPlans[0], work).columns.map(({ propertyId }) => propertyId);
  assert.deepEqual(planned, ['Task', 'Client', 'Day', 'Fee', 'Discount']);
  const notes = createOriginCodec(work.properties.map(({ id }) => id)).read(work.objects[2].origin);
  assert.deepEqual(
    work.properties.filter(({ id }) => notes.has(id)).map(({ name }) => name),
    planned,
  );
}

async function openDatabase(t: TestContext) {
  const server = await startServerOnDump('release2.sql', now);
  t.after(server.close);
  const { profile } = (await apiClient(server.backend, TOKEN).get('/changes')).body;
  async function openOnNewDevice() {
    const device = await createDevice(server.backend, { token: TOKEN, profile }, now);
    await device.sync();
    return device.store.snapshot();
  }
  return { server, profile, openOnNewDevice };
}

test('the database opens whole, and migrates to the schema of a new one', async (t) => {
  const { server, openOnNewDevice } = await openDatabase(t);
  const { classes, deletedClasses, assets, records } = await openOnNewDevice();
  assertRows(classes);
  assertSettings(classes);
  assert.equal(classes[1].views[0].layout, 'table');
  assert.deepEqual(deletedClasses.map(rowsOf), [['Shed']]);
  assert.deepEqual(
    [classes[1].deletedProperties[0].name, records.objects.get('porch').values.old],
    ['Old', 'gone'],
  );
  const [logo, film] = [classes[0].objects[0].values.logo, classes[1].objects[1].values.film];
  assert.deepEqual(
    [assets.get(`${logo}`).failure, assets.get(`${film}`).byteSize],
    ['notFound', TEST_MOVIE.length],
  );

  const fresh = await startTestServer();
  t.after(() => fresh.close());
  assert.deepEqual(await schemaOf(server), await schemaOf(fresh));
});

test('the device store opens whole, and its outbox, Not saved, conflict, History and draft all still work', async (t) => {
  const { server, profile, openOnNewDevice } = await openDatabase(t);
  const database = await createTestDatabases().open('account');
  await database.execAsync(readSample('stores/version2-full.sql').toString());
  const store = await AccountStore.open(database, profile, { now, elapsed: now });
  const { classes, waiting, held, conflicts } = store.snapshot();
  assertSettings(classes);
  assert.deepEqual([waiting, held, conflicts.length], [8, 1, 1]);
  const draft = objectDraftSchema.parse((await takeDraftToResume(store)).content);
  assert.equal(draft.fields[0].entered, 'Porch and st');

  const history = await store.readHistory({});
  assert.equal(history.length, 17);
  await store.undo({ entryIds: [history.find(({ lead }) => lead.id === 'old').id] });
  await store.keepFromConflicts(conflicts, 'both');
  await store.save({ classes: [{ id: 'ideas', presence: 'live' }] });
  for (let round = 0; round < 2; round++)
    await runSyncRound(
      store,
      withToken(server.backend, TOKEN, () => undefined),
    );
  assert.equal(store.snapshot().unsent, 0);

  const [customers, ideas, work] = (await openOnNewDevice()).classes;
  assert.deepEqual(
    [customers.name, customers.feed.intervalSec, work.views[0].layout],
    ['Customers', 900, 'gallery'],
  );
  assert.deepEqual([customers, work, ideas].flatMap(rowsOf), [
    '007|Acme|acme.example|+44 113 496 0000|ann@acme.example|€1,165.00|Leeds',
    '008|Bolt||||€430.50|',
    'Gate|Bolt|Jan 4, 2027|Quoted|€340.50|0%|4 km|||||No|Measure again||€340.50',
    'Porch|Acme|Dec 1, 2026|Finished|€1,300.00|15%|12.5 km|25:30|3|Wood, Paint|8 ★|Yes|Oak, "oiled" Café 😀|gone|€1,105.00',
    'Stairs|Acme|Jan 8, 2027||€80.00|25%|||||||||€60.00',
    'Fence|Bolt|||€100.00|10%|||||||||€90.00',
    'Shed',
    'Bench',
  ]);
});

test('the backup restores whole', async () => {
  const { store, files, restore } = await createKeeper();
  await restore(readSample('../fixtures/backup-v2-full.zip'));
  const { classes, outbox } = store.snapshot();
  assertRows(classes);
  assertSettings(classes);
  const { views, properties, objects } = classes[1];
  assert.equal(views[0].layout, 'table');
  assert.deepEqual(files.get(`${objects[1].values[properties[13].id]}`), TEST_MOVIE);
  assert.match(outbox.flatMap(({ media }) => media)[0].sourceUrl, /\/logo\.png$/);
});
