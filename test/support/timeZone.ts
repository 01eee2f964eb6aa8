import { renewDeviceZone } from '@rowlark/core';

declare const setProcessTimeZone: (zone: string) => void;

function moveTo(zone: string): void {
  setProcessTimeZone(zone);
  renewDeviceZone();
}

/** Runs `body` as on a device in `zone`. Logic tests otherwise run in UTC. */
export function inTimeZone<T>(zone: string, body: () => T): T {
  moveTo(zone);
  try {
    return body();
  } finally {
    moveTo('UTC');
  }
}

export async function inTimeZoneAsync<T>(zone: string, body: () => Promise<T>): Promise<T> {
  moveTo(zone);
  return body().finally(() => moveTo('UTC'));
}
