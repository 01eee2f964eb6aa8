export type MovableClock = ReturnType<typeof createMovableClock>;

/** True time for a test. Every reading is later than the one before, as between any two real actions. */
export function createMovableClock() {
  let time = Date.now();
  return { now: () => ++time, pass: (ms: number) => void (time += ms) };
}
