import type { Locator, Page } from '@playwright/test';
import { startFeedSource } from '../support/feedSource';
import { optionsOf } from '../support/formattedClasses';
import type { TestAccount } from '../support/testServer';
import { workbookOf } from '../support/workbooks';
import { button, choose, expect, FAILED_REQUEST, field, test, text } from './fixtures';
import { expectAccessible, expectNoOverflow } from './support/accessibility';
import { planOption } from './support/account';
import { selectedValues } from './support/chart';
import { answer, chooseAction, fromClassMenu, kindTile, openProperty, saveObject } from './support/entry';
import { pasteForImport, pickForImport, previewRows, startImport } from './support/importing';
import { feedStatus, fillFeed } from './support/feeds';
import { MOVIE_FILE, pickFile, pictureFile } from './support/media';
import { inFilters, inViewSettings, radio, seedView, setSlot, showView } from './support/views';

test.use({ viewport: { width: 320, height: 568 } });

const CLASS = 'Migratory birds of the northern Wadden Sea, spring to autumn';
const SPECIES = 'Scientific name of the observed species';
const SITE = 'Nature reserve or protected landscape';
const COUNT = 'Number of individuals counted in a flock';
const SEEN = 'Date and time of the first observation';

/** A class with the longest names there can be. Its views are a list, a line chart and a sector chart. */
async function createBirds({ api }: TestAccount) {
  const birds = await api.createClass(
    CLASS,
    {
      [SPECIES]: 'string',
      [SITE]: 'string',
      [COUNT]: 'integer',
      [SEEN]: 'date',
      Notes: 'text',
      Photo: 'picture',
    },
    [1, 2, 3].map((n) => [
      `Limosa lapponica taymyrensis, the Siberian bar-tailed godwit ${n}`,
      `Wattenmeernationalparkverwaltungsbezirk ${n % 2}`,
      n * 1_234_567_890,
      `2024-03-1${n}T10:30:00.000Z`,
    ]),
  );
  const count = { propertyId: COUNT, aggregation: 'sum' } as const;
  await seedView(api, birds, [SITE, SPECIES, { ...count, filters: [{ op: 'gt', operand: '5' }] }, SEEN]);
  await seedView(api, birds, [SITE, SEEN, count], { index: 1, displayMode: 'chart', chartKind: 'line' });
  await seedView(api, birds, [SITE], { index: 2, displayMode: 'chart', chartKind: 'sector' });
  return `/class/${birds.id}`;
}

/** Checks the screen once `landmark` is on it. */
async function inspect(landmark: Locator) {
  const page = landmark.page();
  await test.step(
    `the screen with ${landmark}`,
    async () => {
      await landmark.first().waitFor();
      await expectNoOverflow(page);
      await expectAccessible(page);
    },
    { box: true },
  );
}

function leave(page: Page) {
  return button(page, /^(Back|Close)$/).click();
}

/** Presses a button, inspects the screen that it opens, and returns. */
async function visit(page: Page, name: string | RegExp, landmark: Locator) {
  await button(page, name).click();
  await inspect(landmark);
  await leave(page);
}

test('sign-in, the legal pages and an unknown address', async ({ page }) => {
  await page.goto('/nowhere');
  await inspect(button(page, 'Go to Classes'));
  await button(page, 'Go to Classes').click();
  await button(page, 'Send code').click();
  await inspect(page.getByRole('alert'));
  for (const name of ['Terms', 'Privacy']) await visit(page, name, page.getByRole('heading', { name }));
  await field(page, 'E-mail').fill(`${'long'.repeat(12)}@example.com`);
  await button(page, 'Send code').click();
  await inspect(field(page, 'Code'));
});

test('an empty account, its three starts and its settings', async ({ page, open }) => {
  await open();
  await inspect(text(page, 'Create your first class'));
  await button(page, 'New class').click();
  await button(page, 'Add property').click();
  await inspect(field(page, 'Property name').nth(1));
  for (const name of ['Add property', 'Save']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await leave(page);
  await answer(page, 'Discard');
  await visit(page, 'Start from a file', button(page, 'Paste'));
  await visit(page, 'Start from a template', text(page, 'Workouts'));
  await button(page, 'Settings').click();
  await radio(page, 'Dark').click();
  await inspect(button(page, 'Sign out'));
  await visit(page, 'Change plan', planOption(page, 't99'));
  await visit(page, 'Delete account', button(page, 'Back up first'));
  await page.goto('/not-saved');
  await inspect(text(page, 'Nothing is held back'));
});

test('without a plan: the plans in sight, a template’s preview and a workbook’s sheets', async ({
  page,
  server,
  open,
}) => {
  await open('/', await server.createAccount('none'));
  await inspect(planOption(page, 't9999'));
  await expect(planOption(page, 't9999')).toBeInViewport({ ratio: 1 });
  await leave(page);
  await button(page, 'Start from a template').click();
  await visit(page, /^Clients with Hours/, page.getByTestId('object-row'));
  await leave(page);

  await button(page, 'Start from a file').click();
  const sheets = ['Spring migration of waders', 'Autumn'].map((name) => ({
    name,
    rows: [
      [SPECIES, SEEN],
      ['Lark', '03/04/2024'],
    ],
  }));
  await pickForImport(page, `${CLASS}.xlsx`, Buffer.from(workbookOf(sheets)));
  await inspect(previewRows(page));
  await button(page, 'Make a class of each sheet').click();
  await inspect(page.getByRole('checkbox', { name: /^Autumn/ }));
});

test('a class in each layout and as charts, with its settings and export', async ({
  page,
  account,
  open,
}) => {
  await open(await createBirds(account));
  await inspect(page.getByTestId('object-row'));
  await fromClassMenu(page, 'Select objects');
  await inspect(button(page, 'Set property'));
  await button(page, 'Stop selecting').click();
  await inViewSettings(page, async () => {
    await setSlot(page, 2);
    await inspect(field(page, 'Value 1'));
  });
  await inFilters(page, async () => {
    await choose(page, 'Condition 1', 'is any of');
    await inspect(page.getByRole('group', { name: 'Value 1' }));
    await choose(page, 'Condition 1', 'greater than');
  });
  await button(page, 'Export').click();
  await inspect(button(page, 'Copy'));
  for (const control of [page.getByRole('radio', { name: /^Group summary/ }), button(page, 'Save/Share')])
    await expect(control).toBeInViewport({ ratio: 1 });
  await radio(page, 'Excel').click();
  await inspect(page.getByRole('table', { name: 'Preview' }));
  await radio(page, 'PDF').click();
  await inspect(page.getByTestId('report-page'));
  await leave(page);

  await button(page, 'Layout: Rows').click();
  await chooseAction(page, 'Gallery');
  await inspect(page.getByTestId('object-tile'));
  await button(page, 'Layout: Gallery').click();
  await chooseAction(page, 'Table');
  await button(page, new RegExp(`^Column ${SPECIES}`)).click();
  await inspect(button(page, 'Hide column'));
  await answer(page, 'Close');
  await button(page, new RegExp(`^${SPECIES} of .* 2: `)).click();
  await inspect(button(page, 'Cancel this edit'));
  await button(page, 'Cancel this edit').click();
  for (const [view, summary] of [
    ['V2', /^Line chart.*2 series/],
    ['V3', /^Sector chart.*largest is/],
  ] as const) {
    await showView(page, view);
    await button(page, 'Next value').click();
    await inspect(page.getByRole('img', { name: summary }));
  }
});

test('the editors and what keeps data safe, offline and in the dark', async ({
  page,
  context,
  account,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  await page.emulateMedia({ colorScheme: 'dark' });
  await open(await createBirds(account));
  await fromClassMenu(page, 'Edit class');
  await inspect(button(page, 'Add property'));
  await leave(page);
  await page.getByTestId('object-row').first().click();
  await saveObject(page, { [COUNT]: 'many' });
  await inspect(page.getByRole('alert'));
  await context.setOffline(true);
  await button(page, 'Delete object').click();
  await inspect(page.getByRole('dialog'));
  await answer(page, 'Delete');
  await button(page, /^Sync: Offline/).click();
  await inspect(button(page, 'Sync now'));
  await leave(page);
  await leave(page);
  await inspect(button(page, 'New class'));
  await button(page, 'Settings').click();
  await visit(page, /^Recently deleted/, page.getByRole('checkbox'));
  await visit(page, /^Backup/, button(page, /^Choose a backup/));
});

test('an answer, its card and the search of all classes', async ({ page, account, open }) => {
  await open(`${await createBirds(account)}/answer`);
  await radio(page, 'Another total').click();
  await inspect(radio(page, 'Median'));
  await button(page, 'Pin').click();
  await inspect(button(page, /^7,407,407,340, /));
  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, 'Search all classes').click();
  await page.getByRole('searchbox').fill('watten');
  await inspect(page.getByTestId('match'));
});

test("a property's own screen", async ({ page, account, open }) => {
  await open(`${await createBirds(account)}/edit`);
  await openProperty(page, 1);
  await inspect(kindTile(page, 'Choice'));
  await kindTile(page, 'Choice').click();
  await inspect(field(page, 'New option'));
  await button(page, /, 2 objects$/).click();
  await inspect(field(page, 'Label'));
  await button(page, 'Cancel').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, 'Choice Change').click();
  await kindTile(page, 'Link').click();
  await inspect(text(page, 'Create the 2 missing objects'));
  await button(page, 'Link Change').click();
  await kindTile(page, 'Measure').click();
  await inspect(field(page, 'Unit'));
});

test('tags in each place, and the pickers of tags, links and currencies', async ({ page, account, open }) => {
  const tags = ['Feeding on the mudflats at low tide near the old lighthouse', 'Resting', 'Ringed'];
  const sites = await account.api.createClass(CLASS, { Name: 'string' }, [[`${SITE} of Hallig Hooge`]]);
  const sightings = await account.api.createClass(
    'Sightings',
    {
      Tags: { kind: 'tags', options: optionsOf(...tags) },
      Site: { kind: 'link', classId: sites.id },
      Fee: { kind: 'money', currency: 'BAM' },
    },
    [[tags.join(', ')]],
  );
  const tableColumns = [{ propertyId: sightings.ids.Tags, width: 160 }];
  await seedView(account.api, sightings, [null, 'Tags'], { layout: 'table', tableColumns });
  await seedView(account.api, sightings, ['Tags', 'Tags'], { index: 1 });
  await open(`/class/${sightings.id}`);
  await expect(text(page, '+2')).toBeInViewport({ ratio: 1 });
  await showView(page, 'V2');
  await inspect(page.getByTestId('object-row'));
  await page.getByTestId('object-row').first().click();
  await inspect(page.getByRole('checkbox', { name: 'Resting' }));
  for (const opener of ['New value for Tags', /^Site: /]) {
    await button(page, opener).click();
    await inspect(field(page, 'Search or add'));
    await answer(page, 'Cancel');
  }
  await leave(page);
  await fromClassMenu(page, 'Edit class');
  await openProperty(page, 2);
  await button(page, /^Bosnia/).click();
  // As in the formula editor, axe refuses the dialog below this one.
  await field(page, 'Search').waitFor();
  await expectNoOverflow(page);
});

test('the picture viewer and the movie player', async ({ page, account, open }) => {
  const { id } = await account.api.createClass(CLASS, { [SPECIES]: 'picture', [SITE]: 'movie' });
  await open(`/class/${id}/new-object`);
  await pickFile(page, SPECIES, await pictureFile());
  await pickFile(page, SITE, MOVIE_FILE);
  await button(page, `View ${SPECIES}`).click();
  await inspect(button(page, 'Zoom in'));
  await answer(page, 'Close');
  await button(page, `Play ${SITE}`).click();
  await inspect(page.locator('video'));
});

test('History, with a conflict and an open entry', async ({ page, context, account, open, consoleGuard }) => {
  consoleGuard.allow(FAILED_REQUEST);
  await open(await createBirds(account));
  await page.getByTestId('object-row').first().click();
  await context.setOffline(true);
  await saveObject(page, { [COUNT]: '7654321' });
  await button(page, /^Sync: Offline, 1/).waitFor();
  const puts = (await account.api.get('/objects')).body.map(({ id }) => ({ id }));
  await account.api.mustPost('/objects/bulk', { puts });
  await context.setOffline(false);
  await inspect(button(page, 'Review 1 conflict'));
  await button(page, 'Review 1 conflict').click();
  await inspect(button(page, /^Undo: Edited/));
  await button(page, /^Edited/).click();
  await inspect(page.getByRole('dialog').getByText('7,654,321'));
});

test('the formula editor, and results in the Object editor', async ({ page, account, open }) => {
  await open(await createBirds(account));
  await fromClassMenu(page, 'Edit class');
  await openProperty(page, 1);
  await button(page, /^Calculated/).click();
  await page.getByRole('radio', { name: /Running total/ }).click();
  await inspect(text(page, 'Preview'));
  await button(page, 'Functions').click();
  // Under a second dialog, react-native-web takes the first one's role and leaves its aria-modal, which axe refuses.
  await button(page, /^IF\(/).waitFor();
  await expectNoOverflow(page);
  await button(page, /^IF\(/).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await inspect(page.getByRole('alert'));
  await button(page, 'Delete the last part').click();
  for (const name of ['Done', 'Done', 'Save', 'Clear and save']) await button(page, name).click();
  await page.getByTestId('object-row').first().click();
  await inspect(page.getByRole('list', { name: 'Calculated' }));
});

test('import and feed', async ({ page, account, open }) => {
  const csv = `${SPECIES},${SEEN},${COUNT}\nLark,03/04/26,12\nGull,01/04/26,many`;
  const source = await startFeedSource();
  source.answerWith(csv);
  await open(`${await createBirds(account)}/import`);
  await pasteForImport(page, csv);
  await inspect(previewRows(page));
  await startImport(page);
  await inspect(text(page, '2 added, 0 skipped'));
  await button(page, 'Done').click();

  await button(page, 'Feed').click();
  await fillFeed(page, source.url, 'CSV');
  await button(page, 'Test').click();
  await inspect(previewRows(page));
  await button(page, 'Start').click();
  await inspect(feedStatus(page).filter({ hasText: 'Running' }));
  await button(page, 'Stop').click();
  await source.close();
});

/** Presses Tab until `target` has the focus, which must then show. */
async function tabTo(target: Locator) {
  await target.waitFor();
  for (let presses = 0; presses < 40; presses++) {
    await target.page().keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(target).toBeFocused();
  await expect(target).not.toHaveCSS('outline-style', 'none');
}

test('the keyboard reaches and works each kind of control', async ({ page, account, open }) => {
  const work = async (target: Locator, key: 'Enter' | 'Space') => {
    await tabTo(target);
    await page.keyboard.press(key);
  };
  const openAndEscape = async (opener: Locator, inside: Locator) => {
    await work(opener, 'Enter');
    await tabTo(inside);
    // The action sheet takes no input until it has slid in.
    await expect(async () => {
      if (await inside.isVisible()) await page.keyboard.press('Escape');
      await expect(inside).toBeHidden({ timeout: 3_000 });
    }).toPass({ timeout: 15_000 });
    await expect(opener).toBeFocused();
  };
  await createBirds(account);
  await open();
  await openAndEscape(button(page, `Actions for ${CLASS}`), button(page, 'Back up'));
  await work(button(page, `${CLASS}, 3 objects`), 'Enter');

  await openAndEscape(button(page, 'More'), button(page, 'Select objects'));
  await fromClassMenu(page, 'Select objects');
  await work(page.getByTestId('object-row').first(), 'Space');
  await expect(text(page, '1 selected')).toBeVisible();
  await work(button(page, 'Set property'), 'Enter');
  await work(button(page, /^Property: /), 'Space');
  await work(page.getByRole('menuitem', { name: SEEN }), 'Space');
  await openAndEscape(button(page, /from a calendar$/), button(page, 'Next month'));
  await page.keyboard.press('Escape');
  await work(button(page, 'Stop selecting'), 'Enter');

  await work(page.getByRole('tab', { name: 'V2' }), 'Space');
  await work(button(page, 'Next value'), 'Enter');
  await expect(selectedValues(page)).toContainText(COUNT);
  await work(radio(page, 'List'), 'Space');
  await expect(radio(page, 'List')).toBeChecked();
  await openAndEscape(button(page, 'View settings'), button(page, /^Group by/));

  await work(button(page, 'Export'), 'Enter');
  await work(page.getByRole('switch').first(), 'Space');
  await expect(page.getByRole('switch').first()).toBeChecked();
});

test('Tab goes down a long list row by row', async ({ page, account, open }) => {
  const names = Array.from({ length: 32 }, (_, index) => `Row ${index + 10}`);
  const { id } = await account.api.createClass(
    'Rows',
    { Name: 'string' },
    names.map((name) => [name]),
  );
  await open(`/class/${id}`);
  await tabTo(page.getByLabel('Row 10'));
  for (const name of names.slice(1)) {
    await page.getByLabel(name).waitFor();
    await page.keyboard.press('Tab');
    await expect(page.getByLabel(name)).toBeFocused();
  }
});
