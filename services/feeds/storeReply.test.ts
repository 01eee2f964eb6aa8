import fc from 'fast-check';
import { replyOf } from '../../test/support/feedDevice';
import { createFeedScene } from '../../test/support/feedScene';

const TYPES = { Id: 'string', Level: 'integer' } as const;

const levels = (byId: Record<string, number | null>) =>
  Object.entries(byId).map(([id, level]) => ({ id, level }));
const asText = (rows: unknown[][]) => rows.map((row) => row.join('')).join(' ');

async function scene(...settings: Partial<Parameters<typeof createFeedScene<string>>>) {
  const made = await createFeedScene<string>(settings[0] ?? TYPES, settings[1]);
  const { device, clock } = made;
  /** The class's objects after a tick with this reply, as in "a1 b2". */
  async function tick(reply: string | object) {
    device.answerWith(reply);
    await clock.pass(5);
    return asText(device.rows());
  }
  return { ...made, tick, message: () => device.status().last?.message };
}

test('append adds every fetched row, the same ones too', async () => {
  const { device, tick } = await scene();
  await device.start({ format: 'csv' });
  await tick('id,level\na,1');
  expect(await tick('level,id\n1,a\n2,b')).toBe('a1 a1 b2');
});

test('a column is passed over for as long as its property is calculated', async () => {
  const { device, ids, tick } = await scene();
  await device.start({ format: 'csv' });
  await tick('id,level\na,1');
  await device.store.save({ properties: [{ id: ids.Level, formula: '7' }] });
  await tick('id,level\nb,2');
  await device.store.save({ properties: [{ id: ids.Level, formula: null }] });
  expect(await tick('id,level\nc,3')).toBe('a1 b c3');
});

test('replace sends only the difference, in one request', async () => {
  const { device, server, tick, message } = await scene();
  await device.start({ mode: 'replace' });
  await tick(levels({ a: 1, b: 2, c: 3 })).then(device.sync);
  server.requests.length = 0;
  expect(await tick(levels({ c: 3, a: 1, d: 4 }))).toBe('a1 c3 d4');
  expect(message()).toBe('1 added, 1 removed');
  await device.sync();
  expect(server.requests.filter(({ method }) => method === 'POST')).toMatchObject([
    { body: { batches: [{ patches: [{ presence: 'erased' }, { presence: 'live' }] }] } },
  ]);
  expect(await tick([])).toBe('');
  expect(device.dataClass().deletedObjects).toEqual([]);
});

test('"Keep mine" spares objects made or edited by hand, before Start or after', async () => {
  const { device, ids, tick } = await scene(TYPES, [['mine', 0]]);
  await device.start({ mode: 'replace' });
  await tick(levels({ a: 1, b: 2 }));
  await device.store.save({
    objects: [{ id: device.dataClass().objects[1]!.id, values: { [ids.Level!]: 9 } }],
  });
  expect(await tick(levels({ c: 3 }))).toBe('mine0 a9 c3');
});

test('"Replace all" sends them to Recently deleted, also with the server away', async () => {
  const { device, classId, ids, tick } = await scene(TYPES, [['mine', 0]]);
  device.answerWith(levels({ a: 1 }));
  await device.start({ mode: 'replace', options: { replacesAll: true } });
  expect(await tick(levels({ b: 2 }))).toBe('b2');
  await device.store.save({ objects: [{ classId, values: { [ids.Id!]: 'later' } }] });
  expect(await tick(levels({ b: 2 }))).toBe('b2');
  expect(device.dataClass().deletedObjects.map(({ values }) => values[ids.Id!])).toEqual(['mine', 'later']);
});

test('a key updates its object in place, clears what the source drops and leaves hand edits alone', async () => {
  const { device, ids, tick, message } = await scene();
  await device.start({ options: { keyPropertyId: ids.Id } });
  await tick(levels({ a: 1, b: 2, c: 3 }));
  const [a] = device.dataClass().objects;
  expect(await tick(levels({ a: 5, b: null, d: 4 }))).toBe('a5 b c3 d4');
  expect(message()).toBe('1 added, 2 updated');
  await device.store.save({ objects: [{ id: a!.id, values: { [ids.Level!]: 9 } }] });
  expect(await tick([{ id: 'a' }, { id: 'd' }])).toBe('a9 b c3 d');
});

test('keeping the newest drops the oldest of the feed, and none made by hand', async () => {
  const { device, tick } = await scene(TYPES, [['mine', 0]]);
  await device.start({ options: { keepNewest: 3 } });
  expect(await tick(levels({ a: 1, b: 2, c: 3, d: 4 }))).toBe('mine0 b2 c3 d4');
  expect(await tick(levels({ e: 5 }))).toBe('mine0 c3 d4 e5');
});

test('a date column says which rows are the newest, within a reply and across replies', async () => {
  const { device, ids, tick } = await scene({ Day: 'date' });
  await device.start({ format: 'csv', options: { keepNewest: 2, keyPropertyId: ids.Day } });
  expect(await tick('day\n2024-03-03\n2024-03-02\n2024-03-01')).toBe('2024-03-03 2024-03-02');
  expect(await tick('day\n2024-03-04')).toBe('2024-03-03 2024-03-04');
  expect(await tick('day\n2024-02-01')).toBe('2024-03-03 2024-03-04');
});

test('whichever way a source lists its events, and whenever the limit is set, the newest stay', async () => {
  const settings = fc.record({
    isNewestFirst: fc.boolean(),
    hasDates: fc.boolean(),
    keepNewest: fc.integer({ min: 1, max: 6 }),
    newEvents: fc.array(fc.nat(3), { minLength: 3, maxLength: 3 }),
    limitedFrom: fc.nat(2),
  });
  const property = fc.asyncProperty(
    settings,
    async ({ isNewestFirst, hasDates, keepNewest, newEvents, limitedFrom }) => {
      const { device, ids, tick } = await scene({ Id: 'integer', Day: 'date' });
      const newestRows = hasDates ? 'latestDate' : isNewestFirst ? 'first' : 'last';
      const upTo = (last: number) => Array.from({ length: last }, (_, i) => i + 1);
      await device.start({ options: { keyPropertyId: ids.Id } });
      let latest = 4;
      for (const [run, count] of newEvents.entries()) {
        if (run === limitedFrom) await device.start({ options: { keepNewest, newestRows } });
        latest += run > 0 ? count : 0;
        // Two events share each day.
        const events = upTo(latest)
          .slice(-4)
          .map((id) => ({ id, ...(hasDates && { day: `2024-03-${10 + (id >> 1)}` }) }));
        await tick(isNewestFirst ? events.reverse() : events);
      }
      expect(new Set(device.rows().map(([id]) => id))).toEqual(new Set(upTo(latest).slice(-keepNewest)));
    },
  );
  await fc.assert(property, { seed: 16, numRuns: 60 });
});

test('rows without a date are not ranked by a guess', async () => {
  const { device, tick, message } = await scene();
  await device.start({ options: { keepNewest: 2, newestRows: 'latestDate' } });
  await tick(levels({ a: 1 }));
  expect(await tick(levels({ c: 3, b: 2 }))).toBe('a1');
  expect(message()).toMatch(/first or last/);
});

describe.each([
  ['replace', false],
  ['replace', true],
  ['append', true],
] as const)('under %s (by a key: %s)', (mode, hasKey) => {
  const reply = levels({ a: 1, b: 2 });

  async function started() {
    const made = await scene();
    await made.device.start({ mode, options: { keyPropertyId: hasKey ? made.ids.Id : null } });
    await made.tick(reply).then(made.device.sync);
    return { ...made, id: made.device.dataClass().objects[0]!.id };
  }

  test('a row that is deleted, fetched again and restored is there once', async () => {
    const { device, tick, id } = await started();
    await device.store.save({ objects: [{ id, presence: 'deleted' }] });
    expect(await tick(reply)).toBe('b2 a1');
    await device.store.save({ objects: [{ id, presence: 'live' }] });
    expect(await tick(reply)).toBe('a1 b2');
  });

  test('an edited object still stands for its row, whatever was changed', async () => {
    const { device, ids, tick, id } = await started();
    await device.store.save({ objects: [{ id, values: { [ids.Id!]: 'mine', [ids.Level!]: 9 } }] });
    expect(await tick(reply)).toBe('mine9 b2');
  });
});

test('a keyed row that was set aside is not added a second time', async () => {
  const { device, ids, tick } = await scene();
  const { store } = device;
  await device.start({ options: { keyPropertyId: ids.Id } });
  await tick(levels({ a: 1 })).then(device.sync);
  await tick(levels({ b: 2 })).then(() => store.setAside(store.state.outbox[0]!));
  await tick(levels({ b: 2 })).then(() => store.retryNotSaved(store.state.notSaved));
  expect(asText(device.rows())).toBe('a1 b2');
});

test('the fetch time is stored in the objects that a tick adds or changes', async () => {
  const { device, ids, tick } = await scene({ ...TYPES, Seen: 'date' });
  await device.start({ options: { keyPropertyId: ids.Id, fetchTimePropertyId: ids.Seen } });
  await tick(levels({ a: 1, b: 2 }));
  await tick(levels({ a: 1, b: 3 }));
  expect(device.rows().map((row) => row[2])).toEqual([
    '2030-01-01T00:00:05.000Z',
    '2030-01-01T00:00:10.000Z',
  ]);
});

test('a feed goes on without its fetch time once that property is retyped', async () => {
  const { device, ids, tick } = await scene({ ...TYPES, Seen: 'date' });
  await device.start({ options: { fetchTimePropertyId: ids.Seen } });
  await device.store.save({ properties: [{ id: ids.Seen, type: 'integer' }] });
  expect(await tick(levels({ a: 1 }))).toBe('a1');
});

test('a reply is stored although a property is retyped while it is read', async () => {
  const { device, clock, ids } = await scene({ Id: 'string', Level: 'string' });
  await device.start();
  device.source.answer = () => {
    void device.store.save({ properties: [{ id: ids.Level, type: 'integer' }] });
    return replyOf(levels({ a: 1 }));
  };
  await clock.pass(5);
  expect(device.rows()).toEqual([['a', 1]]);
});

test('picture URLs are handed to the server once, for the rows that are kept', async () => {
  const { device, tick } = await scene({ Photo: 'picture' });
  const photos = ['https://feed.invalid/1.png', 'https://feed.invalid/2.png'].map((photo) => ({ photo }));
  await device.start({ mode: 'replace', options: { keepNewest: 1 } });
  await tick(photos).then(() => tick(photos));
  expect(device.store.state.outbox.flatMap(({ media }) => media)).toEqual([
    { kind: 'picture', sourceUrl: photos[1]!.photo },
  ]);
});

test('the first reply settles the formats and the table', async () => {
  const { device, tick } = await scene({ Day: 'date' });
  await device.start();
  await tick({ data: [{ day: '03/25/2024' }] });
  const other = Array.from({ length: 9 }, () => ({ day: '01/01/2000' }));
  expect(await tick({ data: [{ day: '04/05/2024' }], other })).toBe('2024-03-25 2024-04-05');
});

test('a new address is mapped anew', async () => {
  const { device, tick } = await scene();
  await device.start();
  await tick({ results: levels({ a: 1 }) });
  device.answerWith(levels({ b: 2 }));
  await device.start({ url: 'https://feed.invalid/flat' });
  expect(device.rows()).toContainEqual(['b', 2]);
});

test('a key that only some replies have fills its property while it is there', async () => {
  const { device, tick } = await scene();
  await device.start({ mode: 'replace' });
  expect(await tick({ id: 'a' })).toBe('a');
  expect(await tick({ id: 'a', level: 1 })).toBe('a1');
  expect(await tick({ id: 'a' })).toBe('a');
});

test('a replace feed does not look for a second table or a total that its first reply lacked', async () => {
  const { device, tick } = await scene({ Id: 'integer', Level: 'integer' });
  device.answerWith('id,level\n1,5\n2,6\n3,7');
  await device.start({ format: 'csv', mode: 'replace' });
  await tick('id,level\n1,5\n2,6\n3,7');
  expect(await tick('id,level\n1,5\n\nsensor,offline\n2,6\n3,7')).toBe('15 26 37 ');
  expect(await tick('id,level\n1,5\n\nRoof\nsensor,offline\n2,6\n3,7\nTotal,18')).toMatch(/^15 26 37 +18$/);
});

test('a reply that was read only in part removes nothing, and says so', async () => {
  const { device, classId, ids, tick, message } = await scene();
  await device.start({ format: 'csv', mode: 'replace', options: { replacesAll: true } });
  await tick('id,level\na,1\nb,2');
  await device.store.save({ objects: [{ classId, values: { [ids.Id!]: 'mine' } }] });
  expect((await tick('id,level\nb,2,5\nc,3')).split(' ').sort()).toEqual(['a1', 'b2', 'c3', 'mine']);
  expect(message()).toMatch(/read only in part, so nothing was removed/);
  expect(await tick('id,level\nb,2\nc,3')).toBe('b2 c3');
});

test.each([
  ['rows above its header', 'csv', 'b,2\nid,level\na,1'],
  ['an error that cuts it off', 'csv', 'id,level\na,1\n<b>Fatal error</b>'],
  ['half a header', 'csv', 'id,lev'],
  ['an error with an id of its own', 'json', '{"id": "request-7", "error": "quota"}'],
] as const)('a reply with %s removes nothing', async (_, format, reply) => {
  const { device, tick, message } = await scene();
  const whole = format === 'csv' ? 'id,level\na,1\nb,2' : levels({ a: 1, b: 2 });
  await device.start({ format, mode: 'replace' });
  await tick(whole);
  expect(await tick(reply)).toMatch(/^a1 b2/);
  expect(message()).toMatch(/read only in part/);
  expect(await tick(whole)).toBe('a1 b2');
});

test('short rows are no sign of trouble where the first reply had them', async () => {
  const { device, tick } = await scene();
  await device.start({ format: 'csv', mode: 'replace' });
  await tick('id,level\na,1\nb,2\nc');
  expect(await tick('id,level\na,1\nd,4\nc')).toBe('a1 c d4');
});

test('a feed keeps to its table among several, and removes nothing while there are more than it knows', async () => {
  const { device, tick } = await scene();
  const station = 'station,town,height\nRoof,Oslo,12\n\n';
  await device.start({ format: 'csv', mode: 'replace' });
  await tick(`${station}id,level\na,1\nb,2`);
  expect(await tick(`${station}id,level\nb,2`)).toBe('b2');
  expect(await tick(`${station}id,level\nc,3\n\nlate,rows,from,cache\nb,2,0,0`)).toBe('b2 c3');
});

test('a mapping that does not say which lines are left out learns that from its next reply', async () => {
  const { device, tick } = await scene();
  await device.start({ format: 'csv', mode: 'replace' });
  await tick('id,level\na,1\nb,2\nTotal,3');
  const { id, options } = device.dataClass().feed!;
  const plan = {
    ...options.mapping!.plan,
    layout: { format: 'csv' as const, separator: ',', headerLine: 1 },
  };
  await device.store.save({
    feeds: [{ id, options: { ...options, mapping: { ...options.mapping!, plan } } }],
  });
  await tick('id,level\nb,2\nc,4\nTotal,6');
  expect(await tick('id,level\nb,2\nc,4\nTotal,6')).toBe('b2 c4');
});

test('rows and cells that cannot be read are reported', async () => {
  const { device, tick, message } = await scene();
  await device.start({ format: 'csv' });
  expect(await tick('id,level\na,1\nb,high\nc,3,4,5\nd,4')).toBe('a1 b d4');
  expect(message()).toBe('3 added, 1 skipped (too many cells), 1 unreadable cell left blank');
});

test.each([
  ['<!doctype html><title>Sign in</title>', /web page/],
  [' \n', /reply is empty/],
  ['{"error": "quota"}', /No column/],
  ['{}', /No column/],
  ['123', /single value/],
  ['[{"id": "a", "lev', /cut off/],
  ['[{"level": 2}]', /key property/],
  ['No /v1?key=secret', /^(?!.*secret).*not valid JSON/],
])('the reply %j changes nothing and names the cause', async (reply, cause) => {
  const { device, ids, tick, message } = await scene();
  await device.start({ mode: 'replace', options: { keyPropertyId: ids.Id } });
  await tick(levels({ a: 1 }));
  expect(await tick(reply)).toBe('a1');
  expect(message()).toMatch(cause);
  expect(device.status().failures).toBe(1);
});

test('an error object in place of one array per column is no empty table', async () => {
  const { device, tick } = await scene();
  await device.start({ mode: 'replace' });
  await tick({ id: ['a', 'b'], level: [1, 2] });
  expect(await tick({ error: 'quota' })).toBe('a1 b2');
});

test('in replace and key mode, any reply that comes again writes nothing', async () => {
  const row = fc.record({ id: fc.option(fc.constantFrom(...'abcde')), level: fc.option(fc.nat(2)) });
  const settings = fc.record({
    kind: fc.constantFrom('replace', 'replace by key', 'append by key'),
    keepNewest: fc.option(fc.integer({ min: 1, max: 4 }), { freq: 2 }),
    mine: fc.array(row, { maxLength: 2 }),
    replies: fc.array(fc.array(row, { maxLength: 7 }), { minLength: 1, maxLength: 3 }),
  });
  const property = fc.asyncProperty(settings, async ({ kind, keepNewest, mine, replies }) => {
    const { device, ids, tick } = await scene({ ...TYPES, Seen: 'date' }, mine.map(Object.values));
    const keyPropertyId = kind.endsWith('key') ? ids.Id : null;
    const mode = kind.startsWith('replace') ? 'replace' : 'append';
    await device.start({ mode, options: { keyPropertyId, keepNewest, fetchTimePropertyId: ids.Seen } });
    for (const reply of replies) {
      await tick(reply);
      const { outbox } = device.store.state;
      await tick(reply);
      expect(device.store.state.outbox).toBe(outbox);
      expect(device.status().failures).toBe(0);
      const held = device.rows().map((values) => values.slice(0, 2));
      expect(held.slice(0, mine.length)).toEqual(mine.map(Object.values));
      expect(held.length - mine.length).toBeLessThanOrEqual(keepNewest ?? Infinity);
      if (mode === 'replace' && keepNewest === null && mine.length === 0)
        expect(held.sort()).toEqual(reply.map(Object.values).sort());
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});
