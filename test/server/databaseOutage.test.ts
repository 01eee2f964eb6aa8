import assert from 'node:assert/strict';
import type { ServerResponse } from 'node:http';
import { test } from 'node:test';
import pino from 'pino';
import { eventually } from '../support/eventually';
import { startInterruptibleDatabase } from '../support/interruptibleDatabase';
import { mediaApi } from '../support/mediaApi';
import { startMediaHost, testPicture } from '../support/mediaHost';
import { startTestServer } from '../support/testServer';

test('a download that ends while the database is away stops neither the process nor later downloads', async (t) => {
  const [database, host, picture] = await Promise.all([
    startInterruptibleDatabase(),
    startMediaHost(),
    testPicture(),
  ]);
  let log = '';
  const logger = pino({ level: 'warn' }, { write: (line) => void (log += line) });
  const server = await startTestServer({ databaseUrl: database.url, logger });
  t.after(async () => {
    for (const part of [server, host, database]) await part.close();
  });
  const media = mediaApi(server, await server.createAccount());
  const held = new Promise<ServerResponse>((resolve) =>
    host.serve('/cover.jpg', (_request, response) => resolve(response)),
  );
  await media.importUrls('picture', [host.url('/cover.jpg')]);

  const response = await held;
  await database.takeAway();
  response.end(picture);
  await eventually(() => log.includes('Failed to fail jobs'));
  await database.bringBack();

  host.serve('/later.jpg', picture);
  const [key] = await media.importUrls('picture', [host.url('/later.jpg')]);
  assert.equal((await media.settled(key!)).status, 'stored');
});

test('a page of changes that breaks off is no answer, and the next pull gets all of it', async (t) => {
  const server = await startTestServer({ logger: pino({ level: 'silent' }) });
  t.after(server.close);
  // Express prints an error that comes after the headers.
  t.mock.method(console, 'error', () => undefined);
  const { api, token } = await server.createAccount();
  const notes = Array.from({ length: 30 }, () => ['Lark '.repeat(4_000)]);
  await api.createClass('Notes', { Note: 'text' }, notes);
  const startPull = (encoding: string) =>
    fetch(`${server.url}/changes`, {
      headers: { Authorization: `Bearer ${token}`, 'Accept-Encoding': encoding },
    });
  const { pool } = server.context;

  // More callers leave in mid-page than an account has turns.
  for (let caller = 0; caller < 17; caller++) await (await startPull('identity')).body?.cancel();

  // Only a page's last query reads this column.
  await pool.query('ALTER TABLE users RENAME forgotten_version TO away');
  for (const encoding of ['identity', 'gzip'])
    await assert.rejects(startPull(encoding).then((answer) => answer.arrayBuffer()));
  await pool.query('ALTER TABLE users RENAME away TO forgotten_version');

  assert.equal((await api.get('/changes')).body.objects.length, notes.length);
});
