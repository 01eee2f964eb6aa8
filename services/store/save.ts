import {
  assignIds,
  EMPTY_REPORT,
  RECORD_KINDS,
  reportOf,
  sumOf,
  type AccountState,
  type Batch,
  type Edit,
  type MediaSource,
  type RecordKind,
  type Refusal,
  type Stamp,
  type Write,
  type WriteReport,
} from '@rowlark/core';
import { withProgress, type Steps } from '../async/steps';
import { mediaUsedBy } from './mediaUsedBy';
import { noChanges } from './deviceState';
import { StagedAccount } from './stagedAccount';
import type { RecordChanges } from './types';

/** Everything that one user action changes. It is stored whole or not at all, but for objects past the cap. */
export type Change = { [K in RecordKind]?: readonly Edit<K>[] } & {
  /** The URLs behind new media keys, for the server to download. */
  media?: readonly MediaSource[];
  /** For History: the name of an import's file, which is empty for pasted text. */
  importedFrom?: string;
};

/** The counts are of objects. */
export interface SaveResult extends WriteReport {
  /** The id of each edit in `change.objects`, in order. Those in `refused` did not fit under the cap. */
  objectIds: string[];
  /** Its entries in History, one for each class that it changed. */
  entryIds: string[];
  writes: { [K in RecordKind]?: Write<RecordKind>[] };
}

export class SaveRefusedError extends Error {
  constructor(
    readonly refusal: Refusal,
    /** How many objects the classes that it restores would bring back. */
    readonly roomNeeded: number,
  ) {
    super(`The change was refused: ${refusal.detail ?? refusal.reason}`);
  }
}

function objectsRestoredBy({ classes = [] }: Change, { usage }: AccountState): number {
  return sumOf(classes, ({ id = '', presence = 'live' }) => {
    const used = usage.get(id);
    return used && !used.isLive && presence === 'live' ? used.liveObjects : 0;
  });
}

/** Runs a change through the same rules as the server will, and returns what to queue and what to show. */
export function* planSave(
  change: Change,
  current: AccountState,
  stamp: Stamp,
): Steps<{ batches: Batch[]; visible: RecordChanges; result: SaveResult }> {
  const batches: Batch[] = [];
  const visible = noChanges();
  const result: SaveResult = { ...EMPTY_REPORT, objectIds: [], entryIds: [], writes: {} };
  const account = new StagedAccount(current);

  for (const kind of RECORD_KINDS) {
    const edits = assignIds<RecordKind>(kind, change[kind] ?? []);
    const writes: Write<RecordKind>[] = [];
    const refused: Refusal[] = [];
    for (const outcome of account.apply(kind, edits, stamp)) {
      const refusal = outcome.refused.find(({ reason }) => kind !== 'objects' || reason !== 'limit');
      if (refusal) throw new SaveRefusedError(refusal, objectsRestoredBy(change, current));
      writes.push(...outcome.writes.filter(({ patch }) => patch));
      refused.push(...outcome.refused);
      yield kind === 'objects' ? (writes.length + refused.length) / edits.length : 0;
    }

    const patches = writes.flatMap(({ patch }) => patch ?? []);
    const offered = kind === 'objects' ? (change.media ?? []) : [];
    // Objects past the cap need no downloads.
    const media = refused.length > 0 ? yield* withProgress(1, mediaUsedBy(patches, offered)) : offered;
    if (patches.length + media.length > 0) batches.push({ kind, patches, media });
    for (const { after } of writes) visible[kind].set(after.id, after);
    result.writes[kind] = writes;
    if (kind === 'objects')
      Object.assign(result, reportOf({ writes, refused }), { objectIds: edits.map(({ id }) => id) });
  }
  return { batches, visible, result };
}
