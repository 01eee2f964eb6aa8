import { LIMITS, sumOf } from '@rowlark/core';
import fc from 'fast-check';
import { buildReport, gatherThumbnails, paperFor, pictureKeysOf, reportHtml, type Report } from '.';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { BackendError } from '../backend/backend';
import { createI18n } from '../i18n';
import { runNow } from '../async/steps';
import { createViewEngine, formatterFor } from '../views';
import { heightWithin, widthWithin } from './paper';

const { t } = createI18n('en-US');

function reportOf(table: ReturnType<typeof tableOf>, view = viewOf([]), settings = {}) {
  const query = { ...table, view, ...settings };
  const result = createViewEngine('en-US').run(query);
  const source = {
    title: 'Shop',
    hasPictures: true,
    paper: paperFor('DE'),
    now: Date.UTC(2025, 2, 14),
    result,
  };
  return runNow(buildReport({ ...source, ...query }, formatterFor('en-US'), t)) as Report;
}

const textsOf = ({ pages }: Report) =>
  pages[0].lines.map(({ cells }) =>
    cells.map(({ text, note }) => (note ? `${text} (${note})` : text)).join('|'),
  );

const shop = tableOf(
  {
    Item: 'string',
    Aisle: 'string',
    Price: { kind: 'money', currency: 'USD' },
    Stock: 'integer',
    Photo: 'picture',
  },
  [
    ['Tea', 'Drinks', 4.5, 12, 'file-tea'],
    ['Refund', 'Drinks', -1, 3],
    ['Jam', null, 20, 7],
    ['Salt', 'Spices', 1, 0],
  ],
);

test('it says what the view shows, with each group’s aggregates and a total. Hidden columns stay out', () => {
  const view = viewOf(
    [
      'Aisle',
      {
        propertyId: 'Price',
        aggregation: 'sum',
        highlights: [{ op: 'gt', operand: '10', color: '#047857' }],
      },
      { propertyId: 'Stock', aggregation: 'max', filters: [{ op: 'gt', operand: '0' }] },
    ],
    {
      name: 'In stock',
      tableColumns: ['Aisle', 'Stock'].map((propertyId) => ({ propertyId, isHidden: true })),
    },
  );
  const report = reportOf(shop, view);
  expect(report).toMatchObject({
    facts: ['In stock', '3 of 4 objects', 'Mar 14, 2025'],
    filters: 'Stock > 0',
  });
  expect(textsOf(report)).toEqual([
    'Item|Price|Photo',
    'Drinks (2 objects · Stock max 12)|$3.50 (sum)|',
    'Refund|-$1.00|',
    'Tea|$4.50|Missing',
    '(empty) (1 object · Stock max 7)|$20.00 (sum)|',
    'Jam|$20.00|',
    'Total (3 objects · Stock max 12)|$23.50 (sum)|',
  ]);
  expect(report.pages[0].lines.flatMap(({ cells }) => cells[1].color ?? [])).toEqual(['#DC2626', '#047857']);
  expect(pictureKeysOf(report)).toEqual(['file-tea']);
  expect(pictureKeysOf(reportOf(shop, view, { hasPictures: false }))).toEqual([]);
});

test('users’ text stays text, wherever it is printed', () => {
  const markup = '"><script>&amp;';
  const table = tableOf({ [markup]: 'string' }, [[markup]]);
  const view = viewOf([markup, { propertyId: markup, aggregation: 'count' }], { name: markup });
  const html = runNow(reportHtml(reportOf(table, view, { title: markup, search: markup }), new Map(), t));
  expect(html).not.toContain('<script');
  expect(html.split('&quot;&gt;&lt;script&gt;&amp;amp;')).toHaveLength(10);
  expect(html).toContain(`content="default-src 'none'`);
});

test('every cell is printed once, on a page that has its header and room for it', () => {
  const texts = fc.oneof(
    fc.lorem({ maxCount: 6 }),
    fc.constantFrom('語'.repeat(2_000), 'a\n'.repeat(900), null),
  );
  const tables = fc.constantFrom(1, 3, 20, 200).chain((width) =>
    fc.array(fc.array(texts, { minLength: width, maxLength: width }), {
      minLength: 1,
      maxLength: 25,
      size: 'max',
    }),
  );
  const fits = fc.property(tables, fc.boolean(), fc.constantFrom('US', 'DE'), (rows, isGrouped, region) => {
    const names = rows[0].map((_, at) => `${at}`.padEnd(40, 'W'));
    const table = tableOf(Object.fromEntries(names.map((name) => [name, 'text'])), rows);
    const chart = { uri: 'data:,', width: 700, height: 1_200 };
    const { paper, pages } = reportOf(table, viewOf([isGrouped ? names[0] : null]), {
      paper: paperFor(region),
      chart,
    });

    const printed = names.map(() => 0);
    for (const { band, lines } of pages.filter((page) => page.lines.length > 0)) {
      expect(sumOf(band, ({ width }) => width)).toBeCloseTo(widthWithin(paper));
      expect(sumOf(lines, ({ height }) => height)).toBeLessThanOrEqual(heightWithin(paper));
      expect([band[0].index, lines[0].kind, lines.at(-1).kind === 'group']).toEqual([0, 'header', false]);
      for (const { index } of band) printed[index] += lines.filter(({ kind }) => kind === 'object').length;
    }
    expect(printed.slice(1)).toEqual(names.slice(1).map(() => rows.length));
    expect(printed[0] % rows.length).toBe(0);
  });
  fc.assert(fits, { seed: 20, numRuns: 20 });
});

test('the paper follows the region, and turns for a wide table', () => {
  const wide = tableOf(
    Object.fromEntries(Array.from({ length: 20 }, (_, at) => [`Reading ${at}`, 'double'])),
    [],
  );
  expect(reportOf(shop).paper).toEqual({ name: 'a4', width: 595, height: 842 });
  expect(reportOf(wide, viewOf([]), { paper: paperFor('CA') }).paper).toEqual({
    name: 'letter',
    width: 792,
    height: 612,
  });
});

test('one long note does not put its column on pages of its own', () => {
  const types = Object.fromEntries(Array.from({ length: 5 }, (_, at) => [`P${at}`, 'string' as const]));
  const row = [...Array(5).fill('Twenty letters or so, and more'), 'Lorem ipsum. '.repeat(200)];
  expect(reportOf(tableOf({ ...types, Note: 'text' }, [row])).pages.map(({ band }) => band.length)).toEqual([
    6,
  ]);
});

test('objects are numbered where their columns are printed in parts', () => {
  const numbersOf = ({ pages }: Report) =>
    pages.map(({ lines }) => lines.flatMap(({ number }) => number ?? []));
  const types = Object.fromEntries(
    Array.from({ length: 20 }, (_, at) => [`Measured ${at}`, 'double' as const]),
  );
  expect(numbersOf(reportOf(tableOf(types, [[1], [1]])))).toEqual([
    [1, 2],
    [1, 2],
  ]);
  expect(numbersOf(reportOf(shop))).toEqual([[]]);
});

test('a report past a limit is refused', () => {
  const types = Object.fromEntries(Array.from({ length: 200 }, (_, at) => [`P${at}`, 'integer' as const]));
  const rows = (count: number, row) => Array.from({ length: count }, () => row);
  expect(reportOf(tableOf(types, rows(LIMITS.reportCells / 200 + 1, [])))).toEqual({ limit: 'reportCells' });
  const album = tableOf({ Photo: 'picture' }, rows(LIMITS.reportPictures + 1, ['file-1']));
  expect(reportOf(album)).toEqual({ limit: 'reportPictures' });
  expect(reportOf(album, viewOf([]), { hasPictures: false }).pages.length).toBeGreaterThan(1);
});

test('when the server stops answering, the pictures on the device are still gathered', async () => {
  const keys = Array.from({ length: 40 }, (_, at) => `file-${at}`);
  const fetchPicture = jest.fn(() => Promise.reject(new BackendError('unreachable')));
  const media = {
    fetchPicture,
    findPicture: async (key) => (/[37]9/.test(key) ? `file:///${key}` : undefined),
  };
  const source = { media, isOnServer: () => true, shrink: async (uri) => `data:,${uri}` };
  const thumbnails = await gatherThumbnails(keys, source, () => {}, new AbortController().signal);
  expect([...thumbnails]).toEqual([['file-39', 'data:,file:///file-39']]);
  expect(fetchPicture.mock.calls.length).toBeLessThan(10);
});
