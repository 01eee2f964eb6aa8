import { setSubscription } from '../../server/accounts/setSubscription';
import { setGrant } from '../../server/subscriptions/grant';
import { button, expect, FAILED_REQUEST, field, text } from './fixtures';
import { buyPlan, paywall, planOption } from './support/account';
import { chooseAction, expectStored, holdStore } from './support/entry';
import { feedStatus, fillFeed, test } from './support/feeds';
import { pasteForImport, startImport } from './support/importing';
import { seedView } from './support/views';

const LAPSE_NOTE = /^Your plan has ended\. Saving offers the plans/;

test('a lapse while typing keeps each form, whose save goes ahead after a purchase', async ({
  page,
  server,
  account,
  open,
  source,
  consoleGuard,
}) => {
  test.slow();
  consoleGuard.allow(FAILED_REQUEST);
  const books = await account.api.createClass('Books', { Title: 'string' }, [['Dune']]);
  async function lapse() {
    await server.setPlan(account.id, 't99', -1);
    await expect(text(page, LAPSE_NOTE)).toBeVisible();
  }

  await open(`/class/${books.id}`);
  await text(page, 'Dune').click();
  await field(page, 'Title').fill('Dune Mess');
  await lapse();
  await field(page, 'Title').fill('Dune Messiah');
  await button(page, 'Save').click();
  await expect(text(page, /^An object is one row/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(field(page, 'Title')).toHaveValue('Dune Messiah');
  await button(page, 'Save').click();
  await buyPlan(page, 't99');
  await expect(page.getByRole('toolbar')).toBeVisible();
  await expect(page).toHaveURL(`/class/${books.id}`);
  await expectStored(account, books.id, [['Dune Messiah']]);

  await page.goto(`/class/${books.id}/edit`);
  await field(page, 'Name').fill('Novels');
  await lapse();
  await button(page, 'Save').click();
  await buyPlan(page, 't99');
  await expect(button(page, /^Novels, 1 object/)).toBeVisible();

  await button(page, 'Actions for Novels').click();
  await chooseAction(page, 'Rename');
  await field(page, 'Name').fill('Fiction');
  await server.setPlan(account.id, 't99', -1);
  await buyPlan(page, 't99');
  await expect(field(page, 'Name')).toHaveValue('Fiction');

  await page.goto(`/class/${books.id}/import`);
  await pasteForImport(page, 'Title\nEmma\nWalden');
  await lapse();
  await startImport(page);
  await buyPlan(page, 't99');
  await expect(text(page, '2 added, 0 skipped')).toBeVisible();

  source.answerInTurn('Title\nBeowulf', 'Title');
  await page.goto(`/class/${books.id}/feed`);
  await fillFeed(page, source.url, 'CSV');
  await lapse();
  await button(page, 'Start').click();
  await buyPlan(page, 't99');
  await expect(feedStatus(page)).toContainText('Running');
  await expectStored(account, books.id, [['Dune Messiah'], ['Emma'], ['Walden'], ['Beowulf']]);
});

test('a lapse while typing in a cell keeps the entry, which is saved after a purchase', async ({
  page,
  server,
  account,
  open,
}) => {
  const books = await account.api.createClass('Books', { Title: 'string', Pages: 'integer' }, [['Dune', 1]]);
  await seedView(account.api, books, [null, 'Title', 'Pages'], { layout: 'table' });
  await open(`/class/${books.id}`);
  await button(page, /^Pages of Dune: /).click();
  await field(page, 'Pages of Dune').fill('412');
  await server.setPlan(account.id, 't99', -1);
  await button(page, 'Save').click();
  await button(page, 'Close').click();
  await expect(text(page, 'You entered “412”.')).toBeVisible();
  await button(page, 'Save').click();
  await buyPlan(page, 't99');
  await expectStored(account, books.id, [['Dune', 412]]);
  await expect(text(page, 'Pages of Dune is not saved')).toBeHidden();
});

test('an object that meets the cap at Save is added once the plan is larger', async ({
  page,
  server,
  open,
}) => {
  const account = await server.createAccount('t99');
  const rows = Array.from({ length: 99 }, (_, n) => [`Book ${n}`]);
  const books = await account.api.createClass('Books', { Title: 'string' }, rows);
  await open(`/class/${books.id}/new-object`, account);
  await expect(field(page, 'Title')).toBeVisible();
  const releaseStore = await holdStore(page);
  await field(page, 'Title').fill('Emma');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Kim');
  await releaseStore();
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Close').click();

  // The refused form comes back, and then the one that was typed in meanwhile.
  await expect(field(page, 'Title')).toHaveValue('Emma');
  await button(page, 'Save').click();
  await buyPlan(page, 't999');
  await expect(field(page, 'Title')).toHaveValue('Kim');
  await button(page, 'Save').click();
  await expect(button(page, /^Books, 101 objects/)).toBeVisible();
});

test('Settings gives each tier its own date, and an ending plan is offered again', async ({
  page,
  server,
  account,
  open,
}) => {
  const { pool } = server.context;
  await server.setPlan(account.id, 't999', 3);
  await open('/settings');
  await button(page, 'Change plan').click();
  await expect(planOption(page, 't999')).toBeChecked();
  await buyPlan(page, 't999');
  await expect(text(page, /^Active · renews on/)).toBeVisible();

  await setGrant(
    pool,
    account.email,
    { tier: 't9999', expiresAt: Date.parse('2099-06-15T12:00Z') },
    Date.now(),
  );
  await expect(text(page, '9,999-object plan')).toBeVisible();
  await expect(text(page, 'Active · until Jun 15, 2099, then 999 objects')).toBeVisible();

  await setSubscription(pool, account.id, {
    tier: 't999',
    subscriptionExpiresAt: '2020-01-01T00:00:00.000Z',
    willRenew: true,
  });
  await expect(text(page, 'Active · waiting for the store to confirm its renewal')).toBeVisible();
});
