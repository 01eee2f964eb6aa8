import { Logger, run } from 'graphile-worker';
import type { ServerContext } from '../context';
import { removeAccountFiles } from './accountRemoval';
import { downloadMedia } from './downloadJob';
import type { AssetId } from './folders';

const CONCURRENT_JOBS = 8;
// Only for taking jobs: the jobs themselves use the server's pool.
const CONNECTIONS = 3;

/** Returns a function that stops the worker, and hands the downloads under way back to the queue. */
export async function startMediaWorker(context: ServerContext): Promise<() => Promise<void>> {
  const runner = await run({
    connectionString: context.databaseUrl,
    maxPoolSize: CONNECTIONS,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    parsedCronItems: [],
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: {
      downloadMedia: (payload, { abortSignal }) => downloadMedia(context, payload as AssetId, abortSignal),
      removeAccountFiles: (payload) => removeAccountFiles(context, (payload as AssetId).ownerId),
    },
  });
  return () => runner.stop();
}
