import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { standInPurchase } from '../../dev/billing/standIn';
import { startMailInbox, type MailInbox } from '../../dev/server/mailInbox';
import { createHttpBackend } from '../../services/backend/httpBackend';
import { freshEmail } from '../support/accounts';
import { apiClient } from '../support/apiClient';
import { eventually } from '../support/eventually';
import { startInterruptibleDatabase } from '../support/interruptibleDatabase';

const commands: ReturnType<typeof run>[] = [];
let folder: string;
let inbox: MailInbox;
let database: Awaited<ReturnType<typeof startInterruptibleDatabase>>;
let settings: Record<string, string>;
let first: Awaited<ReturnType<typeof startRelease>>;
let second: typeof first;

/** In a folder of its own, so that a developer's .env is not read. */
function run(command: string, env: object, ...args: string[]) {
  const entry = path.join(__dirname, '..', '..', 'server', 'bin', `${command}.ts`);
  const child = spawn(process.execPath, ['--require', require.resolve('tsx/cjs'), entry, ...args], {
    cwd: folder,
    env: { ...env } as NodeJS.ProcessEnv,
  });
  const running = { child, output: '', exitCode: once(child, 'close').then(([code]) => code as number) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (running.output += text));
  return running;
}

async function startRelease() {
  const command = run('start', settings);
  commands.push(command);
  const port = await eventually(() => {
    assert.equal(command.child.exitCode, null, command.output);
    return /"port":(\d+)/.exec(command.output)?.[1];
  });
  return Object.assign(command, { backend: createHttpBackend(`http://127.0.0.1:${port}`) });
}

/** Asks one process for the code, and gives it to the other. */
async function newUser() {
  const email = freshEmail();
  await apiClient(first.backend).mustPost('/auth/signin', { email });
  const code = inbox.mails.at(-1)!.text.match(/\d{6}/)![0];
  const { token, profile } = await apiClient(second.backend).mustPost('/auth/signin', { email, code });
  return { id: profile.id, email, code, token, api: apiClient(first.backend, token) };
}

before(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'rowlark-'));
  inbox = await startMailInbox();
  database = await startInterruptibleDatabase();
  settings = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://localhost',
    SERVER_SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Rowlark <rowlark@example.com>',
    MEDIA_DIR: 'media',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'debug',
  };
  // Together, on an empty database.
  [first, second] = await Promise.all([startRelease(), startRelease()]);
});

after(async () => {
  for (const { child } of commands) child.kill('SIGKILL');
  await Promise.all(commands.map(({ exitCode }) => exitCode));
  await Promise.all([database.close(), inbox.close(), rm(folder, { recursive: true })]);
});

test('wrong settings stop the start and are named', async () => {
  const command = run('start', { ...settings, SERVER_SECRET: 'too short', SMTP_URL: '' });
  assert.equal(await command.exitCode, 1);
  assert.match(command.output, /SERVER_SECRET: must be at least 32.*\n +SMTP_URL: is missing/);
});

test('with no store or provider set up, every receipt is refused and no social sign-in is offered', async () => {
  const { id, api } = await newUser();
  for (const store of ['appStore', 'googlePlay']) {
    const { status, body } = await api.post('/subscription/verify', {
      store,
      receipt: standInPurchase('t99', id).receipt,
    });
    assert.deepEqual([status, body.error.code], [422, 'storeNotConfigured']);
  }
  assert.equal((await api.post('/classes', { name: 'Books' })).status, 402);
  assert.deepEqual((await api.get('/info')).body, {
    signInProviders: [],
    contactEmail: 'rowlark@example.com',
  });
});

test("the operator's command gives a tier through a day, and takes it away again", async () => {
  const { email, api } = await newUser();
  const grant = (...args: string[]) =>
    run('grant', { DATABASE_URL: database.url }, email.toUpperCase(), ...args);
  const [given, impossible] = [grant('t999', '2099-12-31'), grant('t9999', '2099-02-30')];
  assert.deepEqual([await given.exitCode, await impossible.exitCode], [0, 1]);
  assert.equal(given.output, `${email} has t999 until 2099-12-31T23:59:59.999Z.\n`);
  assert.equal((await api.post('/classes', { name: 'Books' })).status, 201);
  assert.equal(await grant('none').exitCode, 0);
  assert.equal((await api.post('/classes', { name: 'Films' })).status, 402);
});

test('the server answers 503 while the database is away, and goes on when it is back', async () => {
  const { api, email } = await newUser();
  const statuses = () =>
    Promise.all(['/health', '/ready', '/changes'].map(async (route) => (await api.get(route)).status));
  await database.takeAway();
  assert.deepEqual(await statuses(), [200, 503, 503]);
  assert.equal((await api.post('/auth/signin', { email })).body.error.code, 'databaseUnavailable');
  await database.bringBack();
  assert.deepEqual(await statuses(), [200, 200, 200]);
});

test('the log is JSON lines that hold no secret, address or query', async () => {
  const { api, id, email, code, token } = await newUser();
  await api.get('/classes?signature=private');
  await eventually(() => first.output.includes(id));
  const log = first.output + second.output;
  const entries = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.ok(
    entries.some((entry) => entry.path === '/classes' && entry.status === 200 && entry.userId === id),
  );
  for (const secret of [email, token, 'signature=', settings.SERVER_SECRET!])
    assert.ok(!log.includes(secret));
  assert.doesNotMatch(log, new RegExp(`(?<!"pid":)\\b${code}\\b`));
});

test('on SIGTERM a request under way is finished, a held one is answered, and the process ends cleanly', async () => {
  const api = apiClient(second.backend, (await newUser()).token);
  const held = api.get('/changes/wait?since=0');
  await api.get('/classes');
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${second.backend.baseUrl}/auth/signin`, { method: 'POST', headers });
  await once(slow, 'continue');
  second.child.kill('SIGTERM');
  await eventually(() => second.output.includes('Shutting down'));
  const [answer] = await once(slow.end(JSON.stringify({ email: freshEmail() })), 'response');
  assert.equal(answer.resume().statusCode, 202);
  assert.deepEqual((await held).body, { version: 0 });
  assert.equal(await second.exitCode, 0);
});
