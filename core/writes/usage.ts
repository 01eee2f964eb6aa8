import type { StoredObject } from '../records/dataObject';

/** What objects take of the cap and of the limits on values. */
export interface Usage {
  liveObjects: number;
  liveBytes: number;
  deletedBytes: number;
}

export interface ClassUsage extends Usage {
  isLive: boolean;
}

export function noUsage(): Usage {
  return { liveObjects: 0, liveBytes: 0, deletedBytes: 0 };
}

function count(usage: Usage, object: StoredObject | undefined, sign: 1 | -1): void {
  const bytes = sign * (object?.byteSize ?? 0);
  if (object?.presence === 'deleted') usage.deletedBytes += bytes;
  if (object?.presence !== 'live') return;
  usage.liveObjects += sign;
  usage.liveBytes += bytes;
}

/** Changes `usage` by what a write does to it, and returns it. */
export function countWrite(
  usage: Usage,
  before: StoredObject | undefined,
  after: StoredObject | undefined,
): Usage {
  count(usage, before, -1);
  count(usage, after, 1);
  return usage;
}

/** All the objects of a deleted class count as deleted. */
export function totalUsage(classes: Iterable<ClassUsage>): Usage {
  const total = noUsage();
  for (const { isLive, liveObjects, liveBytes, deletedBytes } of classes) {
    total.deletedBytes += isLive ? deletedBytes : deletedBytes + liveBytes;
    if (!isLive) continue;
    total.liveObjects += liveObjects;
    total.liveBytes += liveBytes;
  }
  return total;
}
