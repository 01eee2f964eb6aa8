import { read, utils } from '@e965/xlsx';
import { mediaApi } from '../support/mediaApi';
import { testPicture } from '../support/mediaHost';
import type { TestAccount } from '../support/testServer';
import { button, expect, FAILED_REQUEST, test, text } from './fixtures';
import { savedFile } from './support/exporting';
import { pickForImport, previewRows, startImport } from './support/importing';
import { misfits, printedReport, watchPrinting } from './support/report';
import { radio, seedView } from './support/views';

const TRIPS = {
  Place: 'string',
  Kind: 'string',
  Cost: { kind: 'money', currency: 'EUR' },
  Took: { kind: 'duration' },
  Paid: { kind: 'yesNo' },
  When: 'date',
} as const;

const TRIP_ROWS = [
  ['=Ulm', 'Rail', 1.749, 5_400, 1, '2024-03-01'],
  ['007', 'Rail', -20, 93_600, 0, '2024-07-01T12:30:00.000Z'],
  ['京都', 'Air', 980, null, 1, '1899-12-31'],
];

async function rowsOnServer({ api }: TestAccount, { id, properties }) {
  const objects = (await api.get('/objects')).body.filter(({ classId }) => classId === id);
  return objects.map(({ values }) => properties.map((property) => values[property.id] ?? null)).sort();
}

test('a workbook is made offline and after a lapse, and imports back to the same values', async ({
  page,
  context,
  server,
  account,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const trips = await account.api.createClass('Trips', TRIPS, TRIP_ROWS);
  const copy = await account.api.createClass('Copy', TRIPS);
  await seedView(account.api, trips, ['Kind', { propertyId: 'Cost', aggregation: 'sum' }]);
  await server.setPlan(account.id, 't9999', -1);
  await open(`/class/${trips.id}/export?view=0`);
  await expect(radio(page, 'CSV')).toBeChecked();
  await context.setOffline(true);

  await radio(page, 'Excel').click();
  await expect(previewRows(page)).toHaveText([/^京都Air€980.00/, /^007Rail/, /^=UlmRail/]);
  await expect(button(page, 'Copy')).toBeHidden();
  await radio(page, 'Summary').click();
  await expect(text(page, '3 objects in 2 groups')).toBeVisible();
  const { name, buffer } = await savedFile(page);
  const { Sheets } = read(buffer);
  expect([name, ...Object.values(Sheets).map((sheet) => utils.sheet_to_csv(sheet).split('\n'))]).toEqual([
    'Trips.xlsx',
    [
      'Place,Kind,Cost,Took,Paid,When',
      '京都,Air,€980.000,,TRUE,1899-12-31',
      '007,Rail,-€20.000,26:00:00,FALSE,2024-07-01 08:30',
      '=Ulm,Rail,€1.749,1:30:00,TRUE,2024-03-01',
    ],
    ['Kind,Count,Cost sum', 'Air,1,€980.00', 'Rail,2,-€18.25'],
  ]);

  await context.setOffline(false);
  await server.setPlan(account.id, 't9999');
  await page.goto(`/class/${copy.id}/import`);
  await pickForImport(page, name, buffer);
  await startImport(page);
  await expect(text(page, '3 added, 0 skipped')).toBeVisible();
  await expect.poll(() => rowsOnServer(account, copy)).toEqual([...TRIP_ROWS].sort());
});

test('a report has its chart, pictures and totals, and every row and column fits a page', async ({
  page,
  context,
  server,
  account,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const { key } = (await mediaApi(server, account).upload('picture', await testPicture())).body;
  const names = [
    '<img src=x onerror=alert(1)>',
    '甲州きいろ香'.repeat(9),
    'نبيذ أحمر معتق',
    'Gavi 🍇',
    'WM'.repeat(40),
  ];
  const readings = Array.from({ length: 17 }, (_, at) => [`Reading ${at + 1}`, 'double']);
  const wines = await account.api.createClass(
    'Cellar <b>',
    { Wine: 'string', Label: 'picture', Region: 'string', ...Object.fromEntries(readings) },
    Array.from({ length: 61 }, (_, row) => [
      names[row % names.length],
      row % 10 === 1 ? key : null,
      row % 2 ? 'Mosel' : 'Rioja',
      ...readings.map((_, at) => row * (at + 1)),
    ]),
  );
  const first = { propertyId: 'Reading 1', aggregation: 'sum', filters: [{ op: 'gt', operand: '0' }] } as any;
  await seedView(account.api, wines, ['Region', first], { displayMode: 'chart', chartKind: 'sector' });
  await watchPrinting(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await open(`/class/${wines.id}/export?view=0`);
  await radio(page, 'PDF').click();
  const promised = parseInt(await text(page, /^\d+ pages, US Letter$/).innerText());

  const { report, pageCount } = await printedReport(page);
  expect([pageCount, await report.locator('section').count()]).toEqual([promised, promised]);
  expect(await misfits(report)).toEqual([]);
  await expect(report.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(report.locator('.intro')).toHaveText(/^Cellar <b>60 of 61 objects · .*Reading 1 > 0/);
  await expect(report.locator('table:not(:has(th:first-child:text-is("Wine")))')).toHaveCount(0);
  await expect(report.locator('tr.object')).toHaveCount(2 * 60);
  await expect(report.locator('tr.group').first()).toHaveText(/^Mosel30 objects900.*sum$/);
  await expect(report.locator('tr.total').first()).toHaveText(/^Total60 objects1,830.*sum$/);
  for (const name of names) await expect(report.getByText(name, { exact: true })).toHaveCount(2 * 12);
  const pictures = await report
    .locator('img')
    .evaluateAll((all: HTMLImageElement[]) => all.map((one) => one.naturalWidth > 0 && one.alt));
  expect(pictures).toEqual(['Chart', ...Array(6).fill('')]);

  await context.setOffline(true);
  await page.getByRole('switch', { name: /^All objects/ }).click();
  const offline = await printedReport(page);
  await expect(offline.report.locator('.intro')).toHaveText(/^Cellar <b>61 objects · [^>]*$/);
  await expect(offline.report.locator('img')).toHaveCount(7);
});

test('a report can be cancelled while it fetches pictures, and asks before it leaves any out', async ({
  page,
  server,
  account,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const { key } = (await mediaApi(server, account).upload('picture', await testPicture())).body;
  const { id } = await account.api.createClass('Album', { Name: 'string', Photo: 'picture' }, [['Cat', key]]);
  await page.route('**/media/*?size=thumbnail', () => undefined);
  await watchPrinting(page);
  await open(`/class/${id}/export?view=0`);
  await radio(page, 'PDF').click();
  await button(page, 'Print or save as PDF').click();
  await button(page, 'Cancel').click();
  await expect(text(page, 'Preparing the export')).toBeHidden();

  await page.route('**/media/*?size=thumbnail', (route) => route.abort());
  const { report } = await printedReport(page, async () => {
    await button(page, 'Print or save as PDF').click();
    await expect(text(page, '1 picture is missing')).toBeVisible();
    await button(page, 'Go on without').click();
  });
  await expect(report.locator('tr.object')).toHaveText('CatMissing');
});
