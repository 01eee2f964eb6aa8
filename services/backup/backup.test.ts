import { createHash, randomBytes } from 'node:crypto';
import { LIMITS, mediaKeyForUrl, sumOf } from '@rowlark/core';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { findMisfit, openBackup } from '.';
import {
  createKeeper,
  inMemory,
  repacked,
  sampleBackup,
  VERSION_1_BACKUP,
  withText,
} from '../../test/support/backups';
import { formatterFor } from '../views';
import { BACKUP_VERSION } from './format';

type Keeper = Awaited<ReturnType<typeof createKeeper>>;

const MANIFEST = 'rowlark-backup.json';
const BOOKS = 'objects/1.jsonl';
const PICTURE = 'media/file-4hTq8ZkWm2Rb7XcN.png';
const MOVIE = 'media/file-Vd3Ls9PaYe6Jg1Uo.webm';
const EMMA_COVER = { kind: 'picture', sourceUrl: 'https://covers.invalid/emma.jpg' } as const;

/** All that a person can see, with names in place of property ids and hashes in place of media keys. */
function contentOf({ store, files }: Keeper) {
  return store
    .snapshot()
    .classes.map(({ name, icon, color, importPlans, properties, objects, views, feed }) => {
      const bookkeeping = [
        'id',
        'classId',
        'createdAt',
        'updatedAt',
        'changeId',
        'changedAt',
        'retypes',
        'order',
      ];
      const rows = objects.map(({ createdAt, values }) => [
        createdAt,
        ...properties.map(({ id }) => values[id]),
      ]);
      const json = JSON.stringify(
        { name, icon, color, importPlans, properties, views, feed, rows },
        (field, value) => {
          if (bookkeeping.includes(field)) return undefined;
          if (files.has(value)) return createHash('sha1').update(files.get(value)!).digest('hex');
          return properties.find(({ id }) => id === value)?.name ?? value;
        },
      );
      return JSON.parse(json);
    });
}

async function restored(archive: Uint8Array = VERSION_1_BACKUP) {
  const keeper = await createKeeper();
  await keeper.restore(archive);
  return keeper;
}

function expectUntouched({ store, files }: Keeper) {
  expect({ ...store.snapshot(), files: [...files] }).toMatchObject({ classes: [], outbox: [], files: [] });
}

test('a backup made by version 1 opens whole, with its feed stopped', async () => {
  const keeper = await restored();
  const [books, weather] = contentOf(keeper);
  expect(books.rows).toEqual([
    [
      '2024-03-14T09:00:00.000Z',
      'Dune',
      412,
      9.995,
      '2024-03-14',
      '=Spice, "sand"\n砂の惑星',
      '5e06498a6ff01566e3b17d68fe4f219197f787f0',
      'db092edfdee9c7f5aab4102fbf5e4a2b9517b303',
    ],
    [
      '2024-11-03T09:00:00.000Z',
      'Emma',
      474,
      -0.5,
      '2024-11-03T06:30:00.250Z',
      null,
      mediaKeyForUrl(EMMA_COVER),
      null,
    ],
  ]);
  expect(books.properties.map(({ name, type }: any) => `${name}:${type}`).join()).toBe(
    'Title:string,Pages:integer,Price:double,Read:date,Notes:text,Cover:picture,Trailer:movie',
  );
  const pages = {
    propertyId: 'Pages',
    aggregation: 'average',
    sort: 'desc',
    filters: [{ op: 'gt', operand: '150' }],
  };
  expect(books).toMatchObject({
    name: 'Books',
    icon: 'book',
    color: '#7C3AED',
    importPlans: [{ columns: [{ header: 'Name', propertyId: 'Title' }], keyPropertyId: 'Title' }],
    views: [
      {
        index: 1,
        name: 'Long reads',
        chartKind: 'bar',
        rulers: [{ axis: 'y', value: 200, label: 'Long' }],
        slots: [{ propertyId: 'Read', precision: 0 }, { propertyId: 'Title' }, pages, {}, {}],
      },
    ],
  });
  expect(weather).toMatchObject({
    rows: [['2024-11-04T09:00:00.000Z', '2024-11-04T09:00:00.000Z', 7.25]],
    feed: {
      url: 'https://sensor.invalid/now.json',
      intervalSec: 300,
      state: 'stopped',
      options: { fetchTimePropertyId: 'At', mapping: { plan: { columns: [{ propertyId: 'Celsius' }] } } },
    },
  });
  expect(keeper.store.snapshot().outbox.flatMap(({ media }) => media)).toEqual([EMMA_COVER]);
});

test('a backup made by version 2 opens whole, with its formats and links', async () => {
  const [clients, work] = (await restored(sampleBackup(2))).store.snapshot().classes;
  const { value: show } = formatterFor('en-US');
  expect(
    work.objects.map(({ values }) =>
      work.properties.map((property) => show(property, values[property.id]).replace(/\s/g, ' ')).join('|'),
    ),
  ).toEqual([
    'Logo|Acme|Yes|Design|print, urgent|8 ★|3|€19.99|15%|12.5 km|25:30|example.com|+1 555 0100|jo@example.com',
    'Audit|Bolt (deleted)|No|||||||||||',
  ]);
  expect(clients.properties[1]).toMatchObject({ name: 'Name', isTitle: true, required: true });
  expect(work.properties.slice(1, 4)).toMatchObject([
    { format: { classId: clients.id }, default: { kind: 'value', value: clients.objects[0].id } },
    { default: { kind: 'last' } },
    { format: { options: [{ label: 'Design', color: '#7C3AED' }, { label: 'Advice' }] } },
  ]);
});

test.each(Array.from({ length: BACKUP_VERSION }, (_, index) => index + 1))(
  'version %i has a sample, and all its objects restore',
  async (version) => {
    const { manifest } = await openBackup(inMemory(sampleBackup(version)));
    const { usedObjects } = (await restored(sampleBackup(version))).store.snapshot();
    expect([manifest.version, usedObjects]).toEqual([
      version,
      sumOf(manifest.classes, ({ objectCount }) => objectCount),
    ]);
  },
);

test('a backup holds what its classes show today, and restores to the same', async () => {
  const source = await restored();
  const { id: classId, properties, objects } = source.store.snapshot().classes[0];
  const [title, pages, price, , notes, , trailer] = properties.map(({ id }) => id);
  source.files.set(`${objects[0].values[trailer]}`, Buffer.concat([randomBytes(700_000), VERSION_1_BACKUP]));
  const added = Array.from({ length: 1_500 }, (_, i) => ({
    classId,
    values: {
      [title]: `Book ${1_500 - i}`,
      [notes]: `${'é😀\u2028'.repeat(i % 90)}${Math.sqrt(i)}`,
      [trailer]: objects[0].values[trailer],
    },
  }));
  await source.store.save({
    properties: [
      { id: pages, type: 'string' },
      { id: price, presence: 'deleted' },
    ],
    objects: [...added, { id: objects[1].id, presence: 'deleted' }],
  });

  const progress: number[] = [];
  const archive = await source.backUp({ onProgress: (done) => progress.push(done) });
  const copy = await restored(archive);
  expect(contentOf(copy)).toEqual(contentOf(source));
  expect(copy.files.size).toBe(2);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(strFromU8(unzipSync(archive)['Books.csv'])).toMatch(
    /Title,Pages,Read,Notes,Cover,Trailer\r\nDune,412,2024-03-14,"'=Spice.*\n.*,media\/file-\w+\.png,/,
  );
});

test('restoring adds classes beside those that are there', async () => {
  const keeper = await restored();
  const before = keeper.store.snapshot().classes;
  await keeper.restore(VERSION_1_BACKUP);
  const { classes, usedObjects } = keeper.store.snapshot();
  expect(classes.map(({ name }) => name).sort()).toEqual(['Books', 'Books (2)', 'Weather', 'Weather (2)']);
  expect(classes).toEqual(expect.arrayContaining([...before]));
  expect(usedObjects).toBe(6);
});

test('a backup that was unpacked and packed again as a folder still restores', async () => {
  const files = unzipSync(VERSION_1_BACKUP);
  const archive = zipSync({
    __MACOSX: { 'Rowlark backup': { [`._${MANIFEST}`]: strToU8('x') } },
    'Rowlark backup': files,
  });
  expect(contentOf(await restored(archive))).toEqual(contentOf(await restored()));
});

const edited = (file: string, from: string | RegExp, to: string) =>
  withText(VERSION_1_BACKUP, file, from, to);
const filled = (file: string, size: number) =>
  repacked(VERSION_1_BACKUP, (files) => (files[file] = new Uint8Array(size)));

test.each([
  ['an empty file', () => new Uint8Array(), 'notZip'],
  ['a CSV file', () => strToU8('Title,Pages\n'.repeat(9)), 'notZip'],
  ['half a backup', () => VERSION_1_BACKUP.subarray(0, 2_000), 'incomplete'],
  ['a workbook', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), 'foreign'],
  ['another format', () => edited(MANIFEST, '"rowlark-backup"', '"other"'), 'foreign'],
  ['a later version', () => edited(MANIFEST, /"version": 1,[^]*/, '"version": 999}'), 'newer'],
  [
    'an unknown type',
    () => edited(MANIFEST, '"integer"', '"money"'),
    `damaged ${MANIFEST} (classes.0.properties.1.type)`,
  ],
  [
    'a format on the wrong type',
    () => edited(MANIFEST, '"integer"', '"integer", "format": { "kind": "tags" }'),
    `damaged ${MANIFEST} (classes.0.properties.1.format)`,
  ],
  ['a missing movie', () => repacked(VERSION_1_BACKUP, (files) => delete files[MOVIE]), `damaged ${MOVIE}`],
  ['a value of the wrong type', () => edited(BOOKS, '474', '4.5'), `damaged ${BOOKS}:2`],
  ['a value of no property', () => edited(BOOKS, '"notes"', '"__proto__"'), `damaged ${BOOKS}:1`],
  ['a missing object', () => edited(BOOKS, /.*\n/, ''), `damaged ${BOOKS}`],
  ['more objects than it says', () => edited(BOOKS, /.*\n/, '$&$&'), `damaged ${BOOKS}:3`],
  ['an oversized picture', () => filled(PICTURE, LIMITS.pictureBytes + 1), `mediaTooLarge ${PICTURE}`],
  ['a movie of zeros', () => filled(MOVIE, 3_000_000), 'overblown'],
  ['a manifest of zeros', () => filled(MANIFEST, 3_000_000), 'overblown'],
  ['an endless line', () => filled('objects/2.jsonl', 3_000_000), 'overblown'],
])('%s is refused with the cause, and changes nothing', async (_, archive, cause) => {
  const keeper = await createKeeper();
  expect(await keeper.restore(archive()).catch(({ code, path = '' }) => `${code} ${path}`.trim())).toBe(
    cause,
  );
  expectUntouched(keeper);
});

test('an archive past the limits is refused before its content is read', async () => {
  const read = jest.fn();
  await expect(openBackup({ size: LIMITS.backupBytes + 1, read })).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(read).not.toHaveBeenCalled();

  const archive = Buffer.from(VERSION_1_BACKUP);
  const statedSize = archive.lastIndexOf(BOOKS) - 22;
  archive.writeUInt32LE(LIMITS.backupDataBytes, statedSize);
  await expect(openBackup(inMemory(archive))).rejects.toMatchObject({ code: 'tooMuchData' });
});

test('no backup is made of more objects than a restore would take', async () => {
  const keeper = await restored();
  const { manifest, sizeOf } = await openBackup(inMemory(await keeper.backUp()));
  const dataBytes = sumOf(manifest.classes, ({ objectsFile }) => sizeOf(objectsFile));

  const limit = jest.replaceProperty(LIMITS as { backupDataBytes: number }, 'backupDataBytes', dataBytes);
  const attempt = () =>
    keeper.backUp().then(
      () => 'made',
      ({ code }) => code,
    );
  const atLimit = await attempt();
  limit.replaceValue(dataBytes - 1);
  const pastLimit = await attempt();
  limit.restore();
  expect([atLimit, pastLimit]).toEqual(['made', 'tooMuchData']);
});

test('with any byte changed, a backup either restores exactly or is refused and changes nothing', async () => {
  const intact = contentOf(await restored());
  const isAllOrNothing = fc.asyncProperty(
    fc.nat(VERSION_1_BACKUP.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (at, bits) => {
      const archive = Buffer.from(VERSION_1_BACKUP);
      archive[at] ^= bits;
      const keeper = await createKeeper();
      const error = await keeper.restore(archive).then(
        () => undefined,
        (thrown) => thrown,
      );
      if (!error) return expect(contentOf(keeper)).toEqual(intact);
      expect(error).toHaveProperty('code');
      expectUntouched(keeper);
    },
  );
  await fc.assert(isAllOrNothing, { seed: 1, numRuns: 200, unbiased: true });
});

test('cancelling stops a backup, and leaves nothing of a restore', async () => {
  function cancelledAt(fraction: number) {
    const controller = new AbortController();
    return {
      signal: controller.signal,
      onProgress: (done: number) => done >= fraction && controller.abort(),
    };
  }
  await expect((await restored()).backUp(cancelledAt(0.2))).rejects.toThrow('cancelled');
  const keeper = await createKeeper();
  await expect(keeper.restore(VERSION_1_BACKUP, cancelledAt(1))).rejects.toThrow('cancelled');
  expectUntouched(keeper);
});

test('a restore that will not fit is known from the manifest', async () => {
  const { classes } = (await openBackup(inMemory(VERSION_1_BACKUP))).manifest;
  const account = { canWrite: true, cap: 99, usedObjects: 97, classes: [] };
  expect(findMisfit(classes, account)).toEqual({ reason: 'limit', count: 3, room: 2 });
  expect(findMisfit(classes.slice(0, 1), account)).toBeUndefined();
  expect(findMisfit(classes, { ...account, canWrite: false })?.reason).toBe('lapsed');
  expect(findMisfit(classes, { ...account, classes: Array(199) })?.reason).toBe('tooManyClasses');
});

test.each([
  ['a blank last line', /\n$/, '\n\n'],
  ['Windows line ends and blank lines', /\n/g, '\r\n \r\n'],
])('objects restore from a file with %s', async (_, from, to) => {
  const keeper = await restored(withText(VERSION_1_BACKUP, BOOKS, from, to));
  expect(contentOf(keeper)).toEqual(contentOf(await restored()));
});
