import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, run, type Runner } from 'graphile-worker';
import type { ServerContext } from '../context';
import { removeAccountFiles } from './accountRemoval';
import { downloadMedia } from './downloadJob';
import type { AssetId } from './folders';

const CONCURRENT_JOBS = 8;
// Only for taking jobs: the jobs themselves use the server's pool.
const CONNECTIONS = 3;
const RESTART_MS = 1_000;

function startRunner(context: ServerContext): Promise<Runner> {
  return run({
    connectionString: context.databaseUrl,
    maxPoolSize: CONNECTIONS,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    parsedCronItems: [],
    // With these set, a failure to record a job's outcome stops the runner, which is then replaced. Without them it
    // would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: {
      downloadMedia: (payload, { abortSignal }) => downloadMedia(context, payload as AssetId, abortSignal),
      removeAccountFiles: (payload) => removeAccountFiles(context, (payload as AssetId).ownerId),
    },
  });
}

/** Waits for the database, and frees the jobs that the stopped runner held. Undefined once the server closes. */
async function replaceRunner(
  context: ServerContext,
  poolIds: string[],
  closing: AbortSignal,
): Promise<Runner | undefined> {
  for (; !closing.aborted; await delay(RESTART_MS)) {
    try {
      await context.pool.query('SELECT graphile_worker.force_unlock_workers($1)', [poolIds]);
      return await startRunner(context);
    } catch (err) {
      context.logger.debug({ err }, 'The media worker cannot start yet');
    }
  }
  return undefined;
}

async function keepRunning(context: ServerContext, first: Runner, closing: AbortSignal): Promise<void> {
  const closed = once(closing, 'abort');
  for (let runner: Runner | undefined = first; runner;) {
    const failedPools: string[] = [];
    runner.events.on('pool:fatalError', ({ workerPool }) => failedPools.push(workerPool.id));
    await Promise.race([runner.promise, closed]);
    // A runner that has stopped by itself refuses to be stopped.
    await Promise.allSettled([runner.stop(), runner.promise]);
    runner = await replaceRunner(context, failedPools, closing);
  }
}

/** Returns a function that stops the worker, and hands the downloads under way back to the queue. */
export async function startMediaWorker(context: ServerContext): Promise<() => Promise<void>> {
  const closing = new AbortController();
  const running = keepRunning(context, await startRunner(context), closing.signal);
  return () => {
    closing.abort();
    return running;
  };
}
