import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { forgetExpiredSignIns } from '../../server/auth/expiry';
import { createSmtpMailer } from '../../server/mail/mailer';
import { freshEmail } from '../support/accounts';
import { apiClient } from '../support/apiClient';
import { databaseText } from '../support/databaseText';
import { startTestServer, type TestServer } from '../support/testServer';

const PER_HOUR = 20;

let server: TestServer;
let lead = 0;
let callers = 0;
before(
  async () =>
    void (server = await startTestServer({
      now: () => Date.now() + lead,
      trustedProxies: 1,
      signInsPerHour: PER_HOUR,
    })),
);
after(() => server.close());

/** Through a proxy, by default for a caller that has not been seen before. */
async function signIn(body: object, caller = `2001:db8:1:${++callers}::1`) {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': caller };
  const answer = await fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers,
    body: JSON.stringify(body),
  });
  return { status: answer.status, body: await answer.json(), retryAfter: answer.headers.get('retry-after') };
}

async function mailCode(email = freshEmail()) {
  assert.equal((await signIn({ email })).status, 202);
  const code = server.codeFor(email)!;
  return { right: { email, code }, wrong: { email, code: code === '000000' ? '000001' : '000000' } };
}

test('a mailed code makes an account without a tier, and works once', async () => {
  const { right } = await mailCode();
  const answers = await Promise.all([signIn(right), signIn(right)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);
  const { token, profile } = answers.find(({ status }) => status === 200)!.body;
  assert.deepEqual([profile.email, profile.tier], [right.email, 'none']);
  assert.equal((await apiClient(server.backend, token).get('/classes')).status, 200);
});

test('an address and a code are taken as people type and paste them', async () => {
  const account = await server.createAccount();
  const { code } = (await mailCode(account.email)).right;
  const { body } = await signIn({
    email: ` ${account.email.toUpperCase()} `,
    code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  });
  assert.equal(body.profile.id, account.id);
});

test('known and unknown addresses get the same answer', async () => {
  const email = freshEmail();
  const whileUnknown = await signIn({ email });
  assert.equal((await signIn({ email, code: server.codeFor(email) })).status, 200);
  assert.deepEqual(await signIn({ email }), whileUnknown);
});

test('a code is good for its own address only, and for ten minutes', async () => {
  const [first, second] = [await mailCode(), await mailCode()];
  assert.equal((await signIn({ ...first.right, email: freshEmail() })).status, 400);
  lead += 9 * 60_000;
  assert.equal((await signIn(first.right)).status, 200);
  lead += 61_000;
  assert.equal((await signIn(second.right)).body.error.code, 'wrongCode');
});

test('five wrong tries end the guessing, even at once and from many callers, and a new code buys no more', async () => {
  const { wrong } = await mailCode();
  const answers = await Promise.all(Array.from({ length: 8 }, () => signIn(wrong)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [400, 400, 400, 400, 400, 429, 429, 429]);
  const { status, retryAfter, body } = await signIn((await mailCode(wrong.email)).right);
  assert.equal(status, 429);
  assert.ok(Number(retryAfter) > 0 && Number(retryAfter) <= 600);
  assert.equal(body.retryAfterSeconds, Number(retryAfter));
});

test('an address gets at most ten mails an hour', async () => {
  const email = freshEmail();
  await Promise.all(Array.from({ length: 12 }, () => signIn({ email })));
  assert.equal(server.inbox.mails.filter(({ to }) => to === email).length, 10);
});

test('a caller is limited by its network, whatever it claims in front of the proxy', async () => {
  const from = (n: number) => signIn({ email: freshEmail() }, `192.0.2.${n}, 2001:db8:2:2::${n}`);
  const answers = await Promise.all(Array.from({ length: PER_HOUR + 3 }, (_, n) => from(n)));
  assert.equal(answers.filter(({ status }) => status === 429).length, 3);
  assert.equal((await signIn({ email: freshEmail() })).status, 202);
});

test('an address cannot carry further recipients or headers', async () => {
  for (const email of [
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'A <a@example.com>',
    'a@b@example.com',
    'a;b@example.com',
    'a@192.0.2.1',
    'a@xn--a.example',
  ])
    assert.equal((await signIn({ email })).status, 400);
});

test('a mail server that will not encrypt is sent nothing, and the caller hears that the mail failed', async (t) => {
  t.mock.method(
    server.context.mailer,
    'send',
    createSmtpMailer(server.inbox.smtpUrl, 'rowlark@example.com', true).send,
  );
  const email = freshEmail();
  const { status, body } = await signIn({ email });
  assert.deepEqual([status, body.error.code, server.codeFor(email)], [503, 'mailUnavailable', undefined]);
});

test('a new code that cannot be mailed leaves the one in hand good, and one that can replaces it', async (t) => {
  const { right } = await mailCode();
  const send = t.mock.method(server.context.mailer, 'send', () => Promise.reject(new Error('Down')));
  assert.equal((await signIn({ email: right.email })).status, 503);
  assert.equal((await signIn(right)).status, 200);
  send.mock.restore();
  const [first, second] = [(await mailCode(right.email)).right, (await mailCode(right.email)).right];
  if (first.code !== second.code) assert.equal((await signIn(first)).status, 400);
  assert.equal((await signIn(second)).status, 200);
});

test('any address that mail can reach signs in, and both spellings of a domain are one account', async () => {
  const profileOf = async (email: string) => (await signIn((await mailCode(email)).right)).body.profile;
  for (const email of [
    'r&d@example.com',
    "o'neil+a=b/c@example.com",
    'jö@example.com',
    'jo@müller.de',
    'jo@пример.рф',
  ])
    assert.equal((await profileOf(email)).email, email);
  const { code } = (await mailCode('jo@müller.de')).right;
  const { body } = await signIn({ email: 'jo@xn--mller-kva.de', code });
  assert.equal(body.profile.id, (await profileOf('jo@müller.de')).id);
});

test('the database holds neither a token nor a code', async () => {
  const { token } = await server.createAccount();
  const { code } = (await mailCode()).right;
  const stored = await databaseText(server);
  for (const secret of [
    token,
    `"${code}"`,
    Buffer.from(token).toString('hex'),
    Buffer.from(code).toString('hex'),
  ])
    assert.ok(!stored.includes(secret));
});

test('signing out ends that session and no other', async () => {
  const account = await server.createAccount();
  const elsewhere = apiClient(
    server.backend,
    (await signIn((await mailCode(account.email)).right)).body.token,
  );
  assert.equal((await account.api.post('/auth/signout')).status, 204);
  assert.equal((await account.api.get('/classes')).status, 401);
  assert.equal((await elsewhere.get('/classes')).status, 200);
});

test('a session ends after half a year without use', async () => {
  const [idle, busy] = [await server.createAccount(), await server.createAccount()];
  const age = (days: number) =>
    server.context.pool.query("UPDATE sessions SET used_at = used_at - $1 * interval '1 day'", [days]);
  await age(100);
  await busy.api.get('/classes');
  await age(100);
  await forgetExpiredSignIns(server.context);
  assert.equal((await idle.api.get('/classes')).status, 401);
  assert.equal((await busy.api.get('/classes')).status, 200);
});
