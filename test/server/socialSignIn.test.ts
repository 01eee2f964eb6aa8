import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test, type TestContext } from 'node:test';
import { challengeOf, createId, type ProviderName } from '@rowlark/core';
import { decodeJwt, decodeProtectedHeader } from 'jose';
import { startOpenIdProvider, type OpenIdProvider } from '../../dev/server/openIdProvider';
import { freshEmail } from '../support/accounts';
import { apiClient } from '../support/apiClient';
import { databaseText } from '../support/databaseText';
import { startTestServer, type TestServer } from '../support/testServer';

const APP = 'rowlark://sign-in';

let provider: OpenIdProvider;
let server: TestServer;
let lead = 0;
before(async () => {
  provider = await startOpenIdProvider();
  server = await startTestServer({ signInProviders: provider.signInProviders, now: () => Date.now() + lead });
});
after(async () => {
  for (const part of [server, provider]) await part.close();
});

const visit = (url: string, init?: RequestInit) => fetch(url, { ...init, redirect: 'manual' });
const redirectOf = async (answer: Promise<Response>) => new URL((await answer).headers.get('location')!);
const exchange = (body: object) => apiClient(server.backend).post('/auth/social', body);

function start(name: ProviderName, verifier: string, returnTo = APP) {
  return visit(
    `${server.url}/auth/social/start?${new URLSearchParams({ provider: name, challenge: challengeOf(verifier), returnTo })}`,
  );
}

/** Plays the browser, from the app to the provider and back. */
async function authorize(name: ProviderName, email: string, extra = {}) {
  const verifier = randomUUID();
  const atProvider = await redirectOf(start(name, verifier));
  const answer = await redirectOf(visit(`${atProvider}&${new URLSearchParams({ email, ...extra })}`));
  const form = name === 'apple' && new URL(answer.searchParams.get('to')!);
  const callBack = () =>
    form
      ? visit(form.origin + form.pathname, { method: 'POST', body: form.searchParams })
      : visit(answer.href);
  const atApp = await redirectOf(callBack());
  return { atApp, callBack, proof: { code: atApp.searchParams.get('code'), verifier } };
}

const signIn = async (name: ProviderName, email: string) => exchange((await authorize(name, email)).proof);

function listenTo(t: TestContext, event: string, listener: (...args: any[]) => unknown) {
  provider.service.on(event, listener);
  t.after(() => provider.service.off(event, listener));
}

/** Returns the function that sets which claims the provider's tokens get. */
function claimsOf(t: TestContext) {
  let claims = {};
  listenTo(t, 'beforeTokenSigning', ({ payload }) => Object.assign(payload, claims));
  return (next: object) => void (claims = next);
}

test('the server names the providers that it has', async () => {
  assert.deepEqual((await apiClient(server.backend).get('/info')).body.signInProviders, ['apple', 'google']);
});

test('an identity joins the account of its address only where the provider vouches for that address', async (t) => {
  const setClaims = claimsOf(t);
  const cases = [
    ['apple', 'example.com', { email_verified: true }, 200],
    ['apple', 'example.com', { email_verified: 'true' }, 200],
    ['apple', 'example.com', { email_verified: 'false' }, 202],
    ['google', 'gmail.com', { email_verified: true }, 200],
    ['google', 'example.com', { email_verified: true, hd: 'example.com' }, 200],
    ['google', 'example.com', { email_verified: true }, 202],
    ['google', 'gmail.com.example.com', { email_verified: true }, 202],
    ['google', 'example.com', { email_verified: false, hd: 'example.com' }, 202],
  ] as const;
  for (const [name, domain, claims, expected] of cases) {
    setClaims(claims);
    const email = `${createId().toLowerCase()}@${domain}`;
    const { status, body } = await signIn(name, email);
    assert.deepEqual(
      [status, body.profile?.email],
      [expected, expected === 200 ? email : undefined],
      JSON.stringify([name, domain, claims]),
    );
  }
});

test('an address that is not vouched for takes our own code, once', async () => {
  const account = await server.createAccount();
  const { proof } = await authorize('google', account.email);
  assert.deepEqual((await exchange(proof)).body, { sent: true, email: account.email });
  const mailedCode = server.codeFor(account.email)!;
  assert.equal(
    (await exchange({ ...proof, mailedCode: mailedCode === '000000' ? '000001' : '000000' })).body.error.code,
    'wrongCode',
  );
  assert.equal((await exchange({ ...proof, mailedCode })).body.profile.id, account.id);
  assert.equal((await signIn('google', account.email)).body.profile.id, account.id);
});

test('the identity is the provider and its subject, whatever the address becomes', async (t) => {
  const setClaims = claimsOf(t);
  setClaims({ sub: 'one-subject', email: undefined });
  const { profile } = (await signIn('apple', '')).body;
  assert.equal(profile.email, null);
  assert.notEqual((await signIn('google', '')).body.profile.id, profile.id);
  setClaims({ sub: 'one-subject' });
  assert.equal((await signIn('apple', (await server.createAccount()).email)).body.profile.id, profile.id);
});

test('a token with the wrong issuer, audience, expiry, nonce or signature signs no one in', async (t) => {
  const setClaims = claimsOf(t);
  const outcome = async () => (await authorize('google', freshEmail())).atApp.search;
  for (const claims of [
    { iss: 'https://other.example' },
    { aud: 'other-client' },
    { exp: 1 },
    { nonce: 'other' },
    { nonce: undefined },
  ]) {
    setClaims(claims);
    assert.equal(await outcome(), '?error=providerFailed', JSON.stringify(claims));
  }
  setClaims({ iss: provider.signInProviders.google!.issuer.host });
  assert.match(await outcome(), /^\?code=/);
  listenTo(
    t,
    'beforeResponse',
    ({ body }) => (body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2])),
  );
  assert.equal(await outcome(), '?error=providerFailed');
});

test('the callback and the code each work once, the code only with its verifier and not for long', async () => {
  const { proof, callBack } = await authorize('apple', freshEmail());
  assert.equal((await callBack()).status, 400);
  assert.equal((await exchange({ ...proof, verifier: randomUUID() })).status, 400);
  const answers = await Promise.all([exchange(proof), exchange(proof)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);

  const late = await authorize('apple', freshEmail());
  lead += 21 * 60_000;
  assert.equal((await exchange(late.proof)).body.error.code, 'signInExpired');
});

test('backing out at the provider returns to the app with neither a code nor an error', async () => {
  assert.equal((await authorize('apple', '', { cancel: 'yes' })).atApp.href, APP);
});

test("the browser is only ever sent back to the app's own addresses", async () => {
  for (const returnTo of [
    'https://other.example/sign-in',
    `${server.url}/other`,
    `${server.url}@other.example/sign-in`,
    'other://sign-in',
  ])
    assert.equal((await start('apple', randomUUID(), returnTo)).status, 400, returnTo);
  assert.equal((await start('apple', randomUUID(), `${server.url}/sign-in`)).status, 303);
});

test("Apple's token is kept encrypted and revoked with the account, even if Apple then fails", async (t) => {
  let refreshToken = '';
  let revocation: Record<string, string> = {};
  listenTo(t, 'beforeResponse', ({ body }) => (refreshToken = body.refresh_token));
  listenTo(t, 'beforeRevoke', (answer, { body }) => {
    revocation = body;
    answer.statusCode = 500;
  });
  const email = freshEmail();
  const { token } = (await signIn('apple', email)).body;
  assert.ok(!(await databaseText(server)).includes(refreshToken));

  assert.equal((await apiClient(server.backend, token).delete('/account')).status, 204);
  assert.equal(revocation.token, refreshToken);
  const { iss, sub, aud } = decodeJwt(revocation.client_secret!);
  assert.deepEqual(
    { iss, sub, aud, ...decodeProtectedHeader(revocation.client_secret!) },
    { iss: 'TEAM', sub: 'apple-client', aud: 'https://appleid.apple.com', alg: 'ES256', kid: 'KEY' },
  );
  assert.ok(!(await databaseText(server)).includes(email));
});
