const FIRST_BACKOFF_MS = 1_000;

export const LONGEST_BACKOFF_MS = 30_000;

/** Doubles with each failure in a row. The jitter keeps devices from all returning at once after an outage. */
export function backoffDelay(failures: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (failures - 1), LONGEST_BACKOFF_MS) * (0.5 + Math.random() / 2);
}
