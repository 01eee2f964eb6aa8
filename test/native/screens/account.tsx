import { challengeOf, MINUTE_MS } from '@rowlark/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { createStandInBilling } from '../../../dev/billing/standIn';
import { loadSession, saveSession } from '../../../services/session/savedSession';
import { expectText, press, type } from '../gestures';
import { createPhone } from '../renderApp';

const status = (store: string) => ({ tier: 't999', expiresAt: null, willRenew: true, store });

async function signedOutPhone() {
  const phone = await createPhone();
  saveSession(phone.services, undefined);
  return phone;
}

test('signing in by mail keeps the form through a failure, and stores the token', async () => {
  const { server, account, services, open } = await signedOutPhone();
  server.interfere({ path: '/auth/signin', loses: 'request' });
  open();
  await type('E-mail', account.email);
  await press('Send code');
  await expectText(/^Cannot reach Rowlark/);
  expect(screen.queryByText(/^Continue with/)).toBeNull();
  await press('Send code');
  await type('Code', server.codeFor(account.email));
  await press('Sign in');
  await expectText('Create your first class');
  expect(loadSession(services)?.profile.id).toBe(account.id);
});

test('the app comes back to the code for as long as that works', async () => {
  const { account, services, open } = await signedOutPhone();
  open();
  await type('E-mail', account.email);
  await press('Send code');
  await expectText('Check your mail');
  screen.unmount();
  open();
  await expectText('Check your mail');
  screen.unmount();
  services.clock = { ...services.clock, now: () => Date.now() + 11 * MINUTE_MS };
  open();
  await expectText('Send code');
});

test('a social sign-in shows the browser only the challenge, and gives the server the verifier', async () => {
  const { server, account, open } = await signedOutPhone();
  server.interfere({ path: '/info', status: 200, body: { signInProviders: ['apple'], contactEmail: '' } });
  server.interfere({ path: '/auth/social', status: 200, body: account });
  const browser = jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: 'rowlark://sign-in?code=once' });
  open();
  await press('Continue with Apple');
  await expectText('Create your first class');
  const { code, verifier } = server.requests.find(({ path }) => path === '/auth/social')!.body as any;
  expect(code).toBe('once');
  expect(browser.mock.calls[0]![0]).toContain(`challenge=${challengeOf(verifier)}`);
  expect(browser.mock.calls[0]![0]).not.toContain(verifier);
});

test('a build without billing shows the tiers and says that they cannot be bought', async () => {
  (await createPhone('none')).open();
  await expectText('Plans cannot be bought in this build');
  expect(screen.getByText('9,999 objects')).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe')).toBeNull();
  await press('Terms');
  await expectText('When a plan ends');
});

test('prices that fail to load can be fetched again, and a purchase returns to Classes', async () => {
  const { server, services, open } = await createPhone('none');
  services.billing = createStandInBilling(services.preferences);
  jest.spyOn(services.billing, 'getOffers').mockRejectedValueOnce(new Error('Offline'));
  server.interfere({ path: '/subscription/verify', status: 200, body: status('appStore') });
  open();
  await press('Retry');
  await screen.findByText(/^Renews each month at \$2.99/);
  await press('Subscribe');
  await expectText('Your plan now holds 999 objects.');
  await waitFor(() => expect(screen.queryByText('Choose a plan')).not.toBeOnTheScreen());
});

test('a plan that the other store bills is managed there, and cannot be bought twice', async () => {
  const { server, account, services, open } = await createPhone('t999');
  services.billing = createStandInBilling(services.preferences);
  server.accountOf(account.id).profile.willRenew = true;
  server.interfere({ path: '/subscription', status: 200, body: status('googlePlay'), times: Infinity });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  open('/settings');
  await press(/^Manage subscription/);
  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  const changePlan = screen.getByRole('button', { name: 'Change plan' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(changePlan)));
  expect(await screen.findAllByText('Choose a plan', { includeHiddenElements: true })).toHaveLength(1);
  await screen.findByText(/^Renews each month/);
  await expectText(/billed by Google Play/);
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test("signing out ends the session and removes the account's database, exports and picked files", async () => {
  const copies = ['outgoing/Books.csv', 'picked-document', 'DocumentPicker/a.csv', 'ImagePicker/a.jpg'].map(
    (path) => new File(Paths.cache, path),
  );
  for (const copy of copies) copy.create({ intermediates: true });
  const { account, services, open } = await createPhone();
  const remove = jest.spyOn(services.databases, 'remove');
  open('/settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await expectText('Send code');
  expect(remove).toHaveBeenCalledTimes(1);
  expect(copies.filter(({ exists }) => exists)).toEqual([]);
  expect((await account.api.get('/classes')).status).toBe(401);
});

test('a deletion whose answer was lost still clears the device', async () => {
  const { server, services, open } = await createPhone();
  const remove = jest.spyOn(services.databases, 'remove');
  server.interfere({ path: '/account', loses: 'answer' });
  open('/delete-account');
  await press('Delete account');
  await press('Delete for good');
  await expectText(/^Your account was deleted/);
  expect(remove).toHaveBeenCalledTimes(1);
});
