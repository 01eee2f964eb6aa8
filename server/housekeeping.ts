import type { ServerContext } from './context';

const INTERVAL_MS = 10 * 60_000;

/** Periodic work. Every process runs it, so a chore must be safe to run twice at once. */
export type Chore = (context: ServerContext) => Promise<void>;

/** Returns a function that stops the rounds and waits for one that is under way. */
export function startHousekeeping(context: ServerContext, chores: readonly Chore[]): () => Promise<void> {
  async function runChores(): Promise<void> {
    for (const chore of chores) {
      await chore(context).catch((error: unknown) =>
        context.logger.error({ err: error, chore: chore.name }, 'A chore failed'),
      );
    }
  }
  let round = runChores();
  const timer = setInterval(() => (round = round.then(runChores)), INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
