import type { ServerContext } from './context';

export const CHORE_INTERVAL_MS = 10 * 60_000;

/** Periodic work. Every process runs it, so a chore must be safe to run twice at once. A long one heeds `stop`. */
type Chore = (context: ServerContext, stop: AbortSignal) => Promise<void>;

/** An account that fails is logged and passed over, so that it cannot keep those behind it waiting for ever. */
export async function forEachAccount(
  { logger }: ServerContext,
  accounts: readonly { id: string }[],
  stop: AbortSignal | undefined,
  work: (userId: string) => Promise<void>,
): Promise<void> {
  for (const { id: userId } of accounts) {
    if (stop?.aborted) return;
    await work(userId).catch((err: unknown) =>
      logger.error({ err, userId }, 'A chore failed for an account'),
    );
  }
}

/** A slow chore delays no other. Returns a function that stops them all and waits for those under way. */
export function startHousekeeping(context: ServerContext, chores: readonly Chore[]): () => Promise<void> {
  const stop = new AbortController();
  const underWay = new Map<Chore, Promise<void>>();

  function startRound(): void {
    for (const chore of chores.filter((candidate) => !underWay.has(candidate))) {
      const run = chore(context, stop.signal)
        .catch((err: unknown) => context.logger.error({ err, chore: chore.name }, 'A chore failed'))
        .finally(() => underWay.delete(chore));
      underWay.set(chore, run);
    }
  }

  startRound();
  const timer = setInterval(startRound, CHORE_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    stop.abort();
    await Promise.all(underWay.values());
  };
}
