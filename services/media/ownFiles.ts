import type { MediaFailure, MediaKind, Patch } from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import type { DeviceState } from '../store/types';

// A file counts as waiting work only once a save has referred to it.
const SAVED_PREFIX = 'unsent:media:';
const DRAFT_PREFIX = 'draft:media:';

type Local = DeviceState['local'];

/** A file that was added on this device, of which the device still holds the copy. */
export interface OwnFile {
  key: string;
  kind: MediaKind;
  isSaved: boolean;
  /** Why the server refused it. */
  failure?: MediaFailure;
  /** The file whose place it took, to be put back if this one is refused. */
  replacedKey?: string;
}

/** iOS plays a file only if its extension is a movie's. It need not be that of the file's real format. */
export function ownFileName({ key, kind }: Pick<OwnFile, 'key' | 'kind'>): string {
  return `${key}.${kind === 'movie' ? 'mp4' : 'jpg'}`;
}

/** Whether another try could succeed, because the server refused the file for no fault of its own. */
export function mayPassLater({ failure }: OwnFile): boolean {
  return failure === 'overQuota' || failure === 'notStored';
}

export function findOwnFile(local: Local, key: string): OwnFile | undefined {
  return (local.get(SAVED_PREFIX + key) ?? local.get(DRAFT_PREFIX + key)) as OwnFile | undefined;
}

export function listOwnFiles(local: Local): OwnFile[] {
  return [...local]
    .filter(([name]) => name.startsWith(SAVED_PREFIX) || name.startsWith(DRAFT_PREFIX))
    .map(([, file]) => file as OwnFile);
}

/** The files that a save refers to: those that are still to be sent, and those that the server would not take. */
export function splitSavedFiles(local: Local): Record<'waiting' | 'refused', OwnFile[]> {
  const saved = listOwnFiles(local).filter(({ isSaved }) => isSaved);
  return {
    waiting: saved.filter(({ failure }) => !failure),
    refused: saved.filter(({ failure }) => failure),
  };
}

/** The change to the store's local entries that records `kept` and forgets `dropped`. */
export function localChange(
  kept: readonly OwnFile[],
  dropped: readonly OwnFile[] = [],
): { local: Local } | undefined {
  const local = new Map<string, OwnFile | undefined>();
  for (const { key } of [...kept, ...dropped])
    local.set(SAVED_PREFIX + key, undefined).set(DRAFT_PREFIX + key, undefined);
  for (const file of kept) local.set((file.isSaved ? SAVED_PREFIX : DRAFT_PREFIX) + file.key, file);
  return local.size > 0 ? { local } : undefined;
}

/** Those of `files` to which none of the records refers. */
function* unusedBy(files: readonly OwnFile[], lists: () => (readonly Patch[])[]): Steps<OwnFile[]> {
  const unused = new Map<unknown, OwnFile>(files.map((file) => [file.key, file]));
  for (const records of files.length > 0 ? lists() : []) {
    yield* forEachInSteps(records, ({ values }) => {
      if (unused.size > 0) for (const id in values) unused.delete(values[id]);
    });
  }
  return [...unused.values()];
}

function unsentRecords({ outbox, notSaved }: DeviceState): (readonly Patch[])[] {
  return [...outbox.map(({ patches }) => patches), ...notSaved.map(({ records }) => records)];
}

function unusedFiles(state: DeviceState, files: readonly OwnFile[]): Steps<OwnFile[]> {
  return unusedBy(files, () => [...unsentRecords(state), state.visible.objects.all()]);
}

/**
 * A draft becomes saved when an object refers to it, and then uploads whatever happens to that object, since an undo
 * may need it. A refused file that was taken out of its object is a draft again.
 */
export function* filesWithChangedUse(state: DeviceState): Steps<OwnFile[]> {
  const candidates = listOwnFiles(state.local).filter(({ isSaved, failure }) => !isSaved || failure);
  const unused = new Set(yield* unusedFiles(state, candidates));
  return candidates.flatMap((file) => {
    const isUsed = !unused.has(file);
    return isUsed === file.isSaved ? [] : { ...file, isSaved: isUsed };
  });
}

/** The device's copy is no longer needed when both the file and every object with it are on the server. */
export function deliveredFiles(state: DeviceState): Steps<OwnFile[]> {
  const stored = listOwnFiles(state.local).filter(({ key }) => state.assets.get(key)?.status === 'stored');
  return unusedBy(stored, () => unsentRecords(state));
}
