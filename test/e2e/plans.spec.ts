import { button, expect, FAILED_REQUEST, field, text } from './fixtures';
import { buyPlan, paywall } from './support/account';
import { expectStored } from './support/entry';
import { feedStatus, fillFeed, test } from './support/feeds';
import { pasteForImport, startImport } from './support/importing';

const LAPSE_NOTE = /^Your plan has ended\. Saving offers the plans/;

test('a lapse while typing keeps each form, whose save goes ahead after a purchase', async ({
  page,
  server,
  account,
  open,
  source,
  consoleGuard,
}) => {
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

test('an object that meets the cap at Save is added once the plan is larger', async ({
  page,
  server,
  open,
}) => {
  const account = await server.createAccount('t99');
  const rows = Array.from({ length: 99 }, (_, n) => [`Book ${n}`]);
  const books = await account.api.createClass('Books', { Title: 'string' }, rows);
  await open(`/class/${books.id}/new-object`, account);
  await field(page, 'Title').fill('Emma');
  await button(page, 'Save').click();
  await expect(paywall(page)).toBeVisible();
  await buyPlan(page, 't999');
  await expect(button(page, /^Books, 100 objects/)).toBeVisible();
});
