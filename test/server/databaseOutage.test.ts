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
