import {
  applyEdits,
  assignIds,
  RECORD_KINDS,
  reportOf,
  type AccountState,
  type Edit,
  type MediaSource,
  type RecordKind,
  type Refusal,
  type Stamp,
  type Write,
  type WriteOutcome,
  type WriteReport,
} from '@rowlark/core';
import { mediaUsedBy } from './batches';
import { backdateIncidental } from './incidentalEdits';
import { afterWrites } from './stagedAccount';
import type { Batch } from './types';

/** Everything that one user action changes. It is stored whole or not at all, but for objects past the cap. */
export type Change = { [K in RecordKind]?: readonly Edit<K>[] } & {
  /** The URLs behind new media keys, for the server to download. */
  media?: readonly MediaSource[];
};

/** The counts are of objects. */
export interface SaveResult extends WriteReport {
  /** The id of each edit in `change.objects`, in order. Those in `refused` did not fit under the cap. */
  objectIds: string[];
  /** What `undo` needs. */
  writes: { [K in RecordKind]?: Write<RecordKind>[] };
}

export class SaveRefusedError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The change was refused: ${refusal.detail ?? refusal.reason}`);
  }
}

/** Leaves out the URLs that only objects past the cap would have used. */
function mediaToDownload(
  media: readonly MediaSource[],
  { writes, refused }: WriteOutcome<RecordKind>,
): readonly MediaSource[] {
  return refused.length > 0
    ? mediaUsedBy(
        writes.map(({ after }) => after),
        media,
      )
    : media;
}

/** Runs a change through the same rules as the server will, and returns what to queue. */
export function planSave(
  change: Change,
  current: AccountState,
  stamp: Stamp,
): { batches: Batch[]; result: SaveResult } {
  const batches: Batch[] = [];
  const result: SaveResult = { ...reportOf({ writes: [], refused: [] }), objectIds: [], writes: {} };
  let account = current;

  for (const kind of RECORD_KINDS) {
    const edits = backdateIncidental(kind, assignIds<RecordKind>(kind, change[kind] ?? []), account);
    // View settings stay open after a lapse, so that a saved filter can never hide objects from an export.
    const outcome = applyEdits(
      kind,
      edits,
      kind === 'views' ? { ...account, isSubscribed: true } : account,
      stamp,
    );
    const refusal = outcome.refused.find(({ reason }) => kind !== 'objects' || reason !== 'limit');
    if (refusal) throw new SaveRefusedError(refusal);

    const writes = outcome.writes.filter(({ before, after }) => before !== after);
    const media = kind === 'objects' ? mediaToDownload(change.media ?? [], outcome) : [];
    if (writes.length + media.length > 0)
      batches.push({ kind, records: writes.map(({ after }) => after), media });
    result.writes[kind] = writes;
    if (kind === 'objects')
      Object.assign(result, reportOf(outcome), { objectIds: edits.map(({ id }) => id) });
    else account = afterWrites(account, kind, writes);
  }
  return { batches, result };
}
