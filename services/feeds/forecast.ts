import type { Feed } from '@rowlark/core';

export interface Outlook extends Pick<Feed, 'mode' | 'intervalSec'> {
  keepNewest: number | null;
  hasKey: boolean;
  /** Unknown before the first reply. */
  rowsPerReply: number | undefined;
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
  /** A replace fits as long as its replies have at most `count` rows. */
  | { kind: 'byReplySize'; count: number }
  | { kind: 'firstRun' }
  /** At `count` objects a run. */
  | { kind: 'fills'; count: number; seconds: number };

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
  if (mode === 'replace' && !rowsPerReply && room + owned > 0)
    return { kind: 'byReplySize', count: room + owned };
  const perRun = Math.min(rowsPerReply || 1, keepNewest ?? Infinity);
  const most = mode === 'replace' ? perRun : (keepNewest ?? Infinity);
  if (most <= room + owned) return { kind: 'steady', count: most };
  const roomAfterFirstRun = room - (hasKey ? Math.max(0, perRun - owned) : perRun);
  if (mode === 'replace' || roomAfterFirstRun < 0) return { kind: 'firstRun' };
  if (hasKey) return { kind: 'byNewKeys', count: roomAfterFirstRun };
  return { kind: 'fills', count: perRun, seconds: Math.floor(room / perRun) * intervalSec };
}
