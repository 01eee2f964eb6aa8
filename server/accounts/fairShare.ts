import { memoize } from '@rowlark/core';
import { Semaphore } from 'async-mutex';
import type { Pool } from 'pg';

interface LaneLimits {
  perAccount: number;
  inAll?: number;
}

/** The most that is held in memory as one JSON text. */
export const ORDINARY_BYTES = 8 * 1024 * 1024;

/**
 * How many tasks of each kind may run at once in one process. The others wait, and hold neither a connection nor
 * their data. A lane that moves at a caller's pace has no limit in all, or slow callers would hold everyone up. To
 * rule out deadlocks, a task may enter only lanes that are listed after its own.
 */
const LANES = {
  // These two go by session, since the account is not known yet.
  lookups: { perAccount: 2 },
  /** Thousands of devices come at once after a restart, and must not queue up in front of other requests. */
  heldLookups: { perAccount: 1, inAll: 3 },

  pulls: { perAccount: 16 },
  answers: { perAccount: 32 },
  largeAnswers: { perAccount: 4 },
  bodies: { perAccount: 32 },
  largeBodies: { perAccount: 4 },
  uploads: { perAccount: 16 },

  smallWork: { perAccount: 1, inAll: 32 },
  // These leave three of the pool's ten connections to what is over quickly.
  ordinaryWork: { perAccount: 1, inAll: 2 },
  largeWork: { perAccount: 1, inAll: 2 },
  lastParts: { perAccount: 1, inAll: 3 },

  reads: { perAccount: 2, inAll: 6 },
  // Leaves one of Node's four threads to files and compression.
  fileChecks: { perAccount: 2, inAll: 3 },

  /** A second write would only wait for the account's lock, and hold a connection meanwhile. */
  writes: { perAccount: 1 },
} satisfies Record<string, LaneLimits>;

export type Lane = keyof typeof LANES;

type TakeTurn = <T>(ownerId: string, work: () => Promise<T>) => Promise<T>;

function createLane({ perAccount, inAll = Infinity }: LaneLimits): TakeTurn {
  const shared = new Semaphore(inAll);
  const accounts = new Map<string, Semaphore>();
  return async (ownerId, work) => {
    const own = accounts.get(ownerId) ?? new Semaphore(perAccount);
    accounts.set(ownerId, own);
    const [, release] = await own.acquire();
    try {
      return await shared.runExclusive(work);
    } finally {
      release();
      if (own.getValue() === perAccount) accounts.delete(ownerId);
    }
  };
}

const lanesOf = memoize((_pool: Pool) => memoize((lane: Lane) => createLane(LANES[lane])), new WeakMap());

/** Runs `work` when it is the account's turn among those that share the pool. */
export function inTurn<T>(pool: Pool, lane: Lane, ownerId: string, work: () => Promise<T>): Promise<T> {
  return lanesOf(pool)(lane)(ownerId, work);
}
