import { setTimeout as delay } from 'node:timers/promises';
import { Client } from 'pg';
import type { ServerServices } from '../context';

const RECONNECT_MS = 1_000;
// A connection that only listens would never find out that it was cut off silently.
const PROBE_INTERVAL_MS = 20_000;
const ANSWER_TIMEOUT_MS = 10_000;

interface Listener {
  channel: string;
  onNotification(payload: string): void;
  /** Whatever was sent since the last connection ended is lost. */
  onConnected(): void;
}

async function listenUntilLost(databaseUrl: string, listener: Listener, stop: AbortSignal): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: ANSWER_TIMEOUT_MS,
    query_timeout: ANSWER_TIMEOUT_MS,
  });
  const lost = new AbortController();
  const letGo = (reason: unknown): void => lost.abort(reason);
  stop.addEventListener('abort', letGo);
  client.on('error', letGo).on('notification', ({ payload = '' }) => listener.onNotification(payload));
  const listen = (): Promise<unknown> => client.query(`LISTEN ${listener.channel}`);
  try {
    await client.connect();
    await listen();
    listener.onConnected();
    for (;;) {
      await delay(PROBE_INTERVAL_MS, undefined, { signal: lost.signal });
      await listen();
    }
  } finally {
    stop.removeEventListener('abort', letGo);
    await client.end();
  }
}

/** Listens on a connection of its own, and on a new one whenever that is lost. Resolves after `stop`. */
export async function keepListening(
  { databaseUrl, logger }: ServerServices,
  listener: Listener,
  stop: AbortSignal,
): Promise<void> {
  while (!stop.aborted) {
    await listenUntilLost(databaseUrl, listener, stop).catch((err: unknown) => {
      if (!stop.aborted) logger.warn({ err }, 'Cannot listen to the database');
    });
    await delay(RECONNECT_MS, undefined, { signal: stop }).catch(() => undefined);
  }
}
