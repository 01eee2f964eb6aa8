export interface Clock {
  /** The device's wall clock, which its owner can set to anything. */
  now(): number;
  /** Never goes back, but may stand still while the device sleeps. */
  elapsed(): number;
}

export const systemClock: Clock = { now: () => Date.now(), elapsed: () => performance.now() };

export interface ServerClock {
  /** The best guess at the server's time. */
  now(offset: number): number;
  /** Notes a reading of the server's clock that has just arrived. */
  observe(serverTime: number): void;
}

/** Counting on from the last reading keeps stamps right when the device's clock is set back while offline. */
export function createServerClock(clock: Clock): ServerClock {
  let serverTimeAtZero = -Infinity;
  return {
    now: (offset) => Math.floor(Math.max(clock.now() + offset, serverTimeAtZero + clock.elapsed())),
    observe(serverTime) {
      serverTimeAtZero = serverTime - clock.elapsed();
    },
  };
}
