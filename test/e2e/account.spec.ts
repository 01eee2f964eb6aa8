import type { Page } from '@playwright/test';
import { standInVerifier } from '../../dev/billing/verifier';
import { startOpenIdProvider } from '../../dev/server/openIdProvider';
import { findAccount } from '../../server/accounts/queries';
import { startSession } from '../../server/auth/sessions';
import { storedAddress } from '../../server/mail/addresses';
import { freshEmail } from '../support/accounts';
import { apiClient } from '../support/apiClient';
import { mediaApi } from '../support/mediaApi';
import { testPicture } from '../support/mediaHost';
import { startTestServer } from '../support/testServer';
import { WEB_BUILD } from '../support/webBuild';
import {
  button,
  expect,
  FAILED_REQUEST,
  field,
  reloadAt,
  signInByMail,
  test as base,
  text,
} from './fixtures';
import { expectAccessible } from './support/accessibility';
import { buyPlan, paywall, planOption, setPurchaseResult, signOut } from './support/account';
import { expectPicture } from './support/media';

const test = base.extend({
  server: [
    async ({}, provide) => {
      const provider = await startOpenIdProvider();
      const server = await startTestServer({ webRoot: WEB_BUILD, signInProviders: provider.signInProviders });
      await provide(server);
      for (const part of [server, provider]) await part.close();
    },
    { scope: 'worker' },
  ],
});

async function continueWith(page: Page, provider: string, email?: string) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, `Continue with ${provider}`).click(),
  ]);
  if (email) await field(popup, 'E-mail').fill(email);
  await Promise.all([popup.waitForEvent('close'), button(popup, email ? 'Continue' : 'Cancel').click()]);
}

/** Looks through the bytes of every file that the page's origin has stored. */
function deviceHolds(page: Page, words: string) {
  return page.evaluate(async (wanted) => {
    const entries: any[] = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === 'directory') for await (const child of entry.values()) entries.push(child);
      else if ((await (await entry.getFile()).text()).includes(wanted)) return true;
    }
    return JSON.stringify(localStorage).includes(wanted);
  }, words);
}

test('a new user signs in with the mailed code, subscribes and stays signed in', async ({
  page,
  server,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => console.error(event.blockedURI)),
  );
  const email = freshEmail();
  await page.goto('/');
  await field(page, 'E-mail').fill('not an address');
  await button(page, 'Send code').click();
  await expect(text(page, /^Enter an e-mail address/)).toBeVisible();
  await expect(button(page, /^Continue with/)).toHaveCount(2);
  await expectAccessible(page);

  await page.route('**/auth/signin', (route) => route.abort(), { times: 1 });
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(text(page, /^Cannot reach Rowlark/)).toBeVisible();
  await button(page, 'Privacy').click();
  await expect(text(page, 'What is stored')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'E-mail')).toHaveValue(email);

  await field(page, 'E-mail').press('Enter');
  await field(page, 'Code').waitFor();
  await page.reload();
  await field(page, 'Code').fill(server.codeFor(email) === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(text(page, 'That code is wrong or has expired.')).toBeVisible();
  await button(page, 'Send a new code').click();
  await expect(text(page, /^A new code is on its way/)).toBeVisible();
  await field(page, 'Code').fill(server.codeFor(email)!);
  await button(page, 'Sign in').click();

  await expect(planOption(page, 't9999')).toContainText('$5.99 a month');
  await button(page, 'Close').click();
  await button(page, 'New class').click();
  await field(page, 'Name').fill('Books');
  await field(page, 'Property name').fill('Title');
  await button(page, 'Save').click();
  await buyPlan(page, 't9999');
  await reloadAt(page, '/');
  await expect(button(page, 'Books, 0 objects')).toBeVisible();
});

test('/delete-account is reached through Sign-in, which says how long too many tries last', async ({
  page,
  server,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const [locked, email] = [freshEmail(), 'r&d@müller.de'];
  const stranger = apiClient(server.backend);
  for (let tries = 0; tries < 5; tries++)
    await stranger.post('/auth/signin', { email: locked, code: '000000' });
  await page.goto('/delete-account');
  await signInByMail(page, server, locked);
  await expect(page.getByRole('alert')).toContainText(/Try again in (9|10) minutes\./);
  await button(page, 'Use another address').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(text(page, /^The code that we sent to r&d@müller\.de /)).toBeVisible();
  await field(page, 'Code').fill(server.codeFor(email)!);
  await button(page, 'Sign in').click();
  await expect(text(page, 'This does not end store billing')).toBeVisible();
  await expect(text(page, email)).toBeVisible();

  await server.context.pool.query('DELETE FROM sessions USING users WHERE user_id = id AND email = $1', [
    storedAddress(email),
  ]);
  await expect(text(page, /^Your sign-in has ended/)).toBeVisible();
  await signInByMail(page, server, email);
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(text(page, /^Your account was deleted/)).toBeVisible();
});

test('Apple signs in at once, and Google after a code for an address that it does not vouch for', async ({
  page,
  server,
  account,
}) => {
  await account.api.createClass('Books', { Title: 'string' });
  await page.goto('/');
  await continueWith(page, 'Google');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await continueWith(page, 'Apple', account.email);
  await expect(text(page, 'Books')).toBeVisible();

  await button(page, 'Settings').click();
  await signOut(page);
  await continueWith(page, 'Google', account.email);
  await expect(text(page, /^Confirm this address once/)).toBeVisible();
  await field(page, 'Code').fill(server.codeFor(account.email)!);
  await button(page, 'Sign in').click();
  await expect(text(page, 'Books')).toBeVisible();
});

test('only a purchase that goes through gives a plan', async ({ page, server, open, consoleGuard }) => {
  consoleGuard.allow(FAILED_REQUEST);
  const account = await server.createAccount('none');
  const canWrite = async () => (await account.api.post('/classes', { name: 'Books' })).status === 201;
  await open('/', account);
  await expect(paywall(page)).toBeVisible();

  await setPurchaseResult(page, 'failed');
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('Your plan is unchanged.');
  await setPurchaseResult(page, 'cancelled');
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await account.api.get('/subscription')).body.tier).toBe('none');

  await setPurchaseResult(page, 'expired');
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('That subscription has expired.');
  await setPurchaseResult(page, 'pending');
  await button(page, 'Subscribe').click();
  await expect(text(page, /^The store is waiting for approval/)).toBeVisible();
  expect(await canWrite()).toBe(false);

  await setPurchaseResult(page, 'success');
  await expect(text(page, 'Your plan now holds 999 objects.')).toBeVisible();
  await expect(paywall(page)).toBeHidden();
  expect(await canWrite()).toBe(true);
});

test('a purchase that cannot be confirmed outlasts the paywall, a launch and a sign-out', async ({
  page,
  server,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const account = await server.createAccount('none');
  const { stores } = server.context;
  const warning = text(page, /so do not buy again\.$/);
  const outage = () => Promise.reject(new Error('The store is down.'));
  try {
    stores.appStore = { verify: outage, refresh: outage };
    await open('/', account);
    await button(page, 'Subscribe').click();
    await expect(warning).toBeVisible();
    await button(page, 'Close').click();
    await expect(paywall(page)).toBeHidden();
    await expect(warning).toBeVisible();

    // A server that is not set up for the store has not judged the receipt either.
    stores.appStore = undefined;
    await reloadAt(page, '/');
    await Promise.all([
      page.waitForResponse('**/subscription/verify'),
      button(page, 'Check my purchase again').click(),
    ]);
    await expect(button(page, 'Subscribe')).toHaveCount(0);
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(text(page, 'Sign out before your purchase is confirmed?')).toBeVisible();
    await button(page, 'Cancel').click();
    await signOut(page);
  } finally {
    stores.appStore = standInVerifier;
  }

  await signInByMail(page, server, account.email);
  await expect(text(page, 'Create your first class')).toBeVisible();
  await expect(warning).toHaveCount(0);
  await expect
    .poll(async () => (await findAccount(server.context.pool, account.id)).profile.tier)
    .toBe('t999');
});

test('Restore brings a plan back to its own account and to no other', async ({
  page,
  server,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const account = await server.createAccount('none');
  await open('/', account);
  await button(page, 'Restore purchases').click();
  await expect(text(page, /no Rowlark subscription to restore/)).toBeVisible();
  await buyPlan(page, 't99');

  await server.setPlan(account.id, 'none');
  await button(page, 'Restore purchases').click();
  await expect(paywall(page)).toBeHidden();
  await button(page, 'Settings').click();
  await expect(text(page, '0 of 99')).toBeVisible();
  await expect(text(page, /^Active · renews on/)).toBeVisible();
  await expect(button(page, /^Manage subscription/)).toContainText('the App Store');

  await signOut(page);
  await signInByMail(page, server, freshEmail());
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('belongs to another Rowlark account');
});

test('an export is advised before a lapse, and still works after it', async ({
  page,
  server,
  account,
  open,
}) => {
  await account.api.createClass('Books', { Title: 'string' }, [['Dune']]);
  await server.setPlan(account.id, 't99', 3);
  await open();
  await expect(text(page, /^Export your data before then/)).toBeVisible();

  await server.setPlan(account.id, 't99', -1);
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(page, /Your data is read-only/)).toBeVisible();
  await text(page, 'Books').click();
  await button(page, 'Export').click();
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Title\s+Dune/);
});

test('signing out offline warns of unsent work and keeps it; with none, it clears the device', async ({
  page,
  server,
  account,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const books = await account.api.createClass('Books', { Title: 'string' });
  await open(`/class/${books.id}/new-object`);
  await field(page, 'Title').fill('Middlemarch');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(text(page, 'Sign out with unsent changes?')).toBeVisible();
  await button(page, 'Cancel').click();
  await signOut(page);
  expect(await deviceHolds(page, 'Middlemarch')).toBe(true);
  expect((await account.api.get('/classes')).status).toBe(200);

  await page.context().setOffline(false);
  await expect.poll(async () => (await account.api.get('/classes')).status).toBe(401);
  await expect.poll(() => deviceHolds(page, account.token)).toBe(false);
  const api = apiClient(server.backend, await startSession(server.context.pool, account.id));
  await signInByMail(page, server, account.email);
  await expect.poll(async () => (await api.get('/objects')).body).toHaveLength(1);
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await signOut(page);
  expect(await deviceHolds(page, 'Middlemarch')).toBe(false);
});

test('deleting the account clears the server and the device', async ({
  page,
  account,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  await account.api.createClass('Books', { Title: 'string' }, [['Middlemarch']]);
  await open('/settings');
  await button(page, 'Delete account').click();
  await expect(text(page, 'This does not end store billing')).toBeVisible();
  expect(await deviceHolds(page, 'Middlemarch')).toBe(true);

  await page.route('**/account', (route) => route.abort(), { times: 1 });
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('alert')).toContainText('did not confirm the deletion');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();

  await expect(text(page, /^Your account was deleted/)).toBeVisible();
  expect((await account.api.get('/classes')).status).toBe(401);
  for (const trace of ['Middlemarch', account.email]) expect(await deviceHolds(page, trace)).toBe(false);
});

test('a deletion elsewhere clears a device that is signed in, and one whose session had ended', async ({
  page,
  server,
  account,
  open,
  openElsewhere,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const { key } = (await mediaApi(server, account).upload('picture', await testPicture())).body;
  const { id } = await account.api.createClass('Books', { Title: 'string', Cover: 'picture' }, [
    ['Middlemarch', key],
  ]);
  const token = await startSession(server.context.pool, account.id);
  const [, tablet] = await Promise.all([
    open(`/class/${id}`),
    openElsewhere(`/class/${id}`, { ...account, token }),
  ]);
  for (const device of [page, tablet]) await expectPicture(device, 'Cover');
  await server.backend.request({ method: 'POST', path: '/auth/signout', token });
  await button(tablet, 'Send code').waitFor();
  await tablet.reload();
  await expect(text(tablet, /^Your sign-in has ended/)).toBeVisible();
  expect(await deviceHolds(tablet, 'Middlemarch')).toBe(true);

  await account.api.delete('/account');
  await tablet.reload();
  for (const device of [page, tablet]) {
    await expect(text(device, /^Your account was deleted/)).toBeVisible();
    await expect(async () => expect(await deviceHolds(device, 'Middlemarch')).toBe(false)).toPass();
    expect(await device.evaluate(() => caches.keys())).toEqual([]);
  }
});
