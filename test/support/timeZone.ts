declare const setProcessTimeZone: (zone: string) => void;

/** Runs `body` as on a device in `zone`. Logic tests otherwise run in UTC. */
export function inTimeZone<T>(zone: string, body: () => T): T {
  setProcessTimeZone(zone);
  try {
    return body();
  } finally {
    setProcessTimeZone('UTC');
  }
}
