import type { Feed } from '@rowlark/core';

export interface Outlook extends Pick<Feed, 'mode' | 'intervalSec'> {
  keepNewest: number | null;
  hasKey: boolean;
  rowsPerReply: number;
  /** How many more objects the plan allows. It is negative over the cap. */
  room: number;
  /** The objects that the feed owns now. */
  owned: number;
}

export type Forecast =
  /** The feed never holds more than `count` objects, and they fit. */
  | { kind: 'steady'; count: number }
  /** How fast the remaining `count` objects come depends on the source. */
  | { kind: 'byNewKeys'; count: number }
  | { kind: 'firstRun' }
  | { kind: 'fills'; seconds: number };

/** How soon a feed would reach the cap. */
export function forecastCap({
  mode,
  intervalSec,
  keepNewest,
  hasKey,
  rowsPerReply,
  room,
  owned,
}: Outlook): Forecast {
  const perRun = Math.min(rowsPerReply, keepNewest ?? Infinity);
  const most = mode === 'replace' ? perRun : (keepNewest ?? Infinity);
  if (most <= room + owned) return { kind: 'steady', count: most };
  const roomAfterFirstRun = room - (hasKey ? Math.max(0, perRun - owned) : perRun);
  if (mode === 'replace' || roomAfterFirstRun < 0) return { kind: 'firstRun' };
  if (hasKey) return { kind: 'byNewKeys', count: roomAfterFirstRun };
  return { kind: 'fills', seconds: Math.floor(room / perRun) * intervalSec };
}
