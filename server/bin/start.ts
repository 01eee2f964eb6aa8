import { existsSync } from 'node:fs';
import path from 'node:path';
import { createServer } from '../createServer';
import { listen } from '../http/listen';
import { loadEnvironment } from '../settings/readSettings';
import { configureRelease } from '../settings/release';
import { runCommand } from './runCommand';

const WEB_BUILD = path.join(__dirname, '..', '..', 'dist');
const REQUEST_GRACE_MS = 15_000;
const SHUTDOWN_DEADLINE_MS = 25_000;

runCommand(async () => {
  const { host, port, services } = configureRelease(loadEnvironment());
  const { logger } = services;
  const webRoot = existsSync(path.join(WEB_BUILD, 'index.html')) ? WEB_BUILD : undefined;
  if (!webRoot) logger.warn('There is no web build in dist/, so only the API is served');

  const server = await createServer({ ...services, webRoot });
  const listener = await listen(server.app, port, host);
  // The listeners stay, since Ctrl-C arrives twice: from the terminal and from npm.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ port: listener.port, url: services.publicUrl }, 'Listening');

  logger.info({ signal: await stopSignal }, 'Shutting down');
  setTimeout(() => {
    logger.error('Background work did not end in time');
    process.exit(1);
  }, SHUTDOWN_DEADLINE_MS).unref();
  server.stopHolding();
  await listener.close(REQUEST_GRACE_MS);
  await server.close();
});
