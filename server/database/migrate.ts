import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Brings the schema up to date. A second process that starts meanwhile waits for the first. */
export async function migrate(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(__dirname, '..', 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
