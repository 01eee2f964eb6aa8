import {
  LIMITS,
  linkedClassIdOf,
  mediaKeyForUrl,
  nameKey,
  sumOf,
  uniqueName,
  type MediaSource,
} from '@rowlark/core';
import type { AccountMedia } from '../media/accountMedia';
import type { SliceOptions } from '../async/steps';
import type { Change } from '../store/save';
import type { AccountSnapshot } from '../store/snapshot';
import type { BackedUpClass } from './format';
import { mediaCellsOf } from './mediaFiles';
import type { Backup } from './openBackup';
import { trackProgress } from './progress';
import { readClass, settleProperties, type NewClass } from './restoreClass';
import { assignRestoredIds } from './restoredIds';

interface RestoreTarget<Result> {
  classes: readonly { id: string; name: string }[];
  media: Pick<AccountMedia, 'add' | 'discard'>;
  save(change: Change): Promise<Result>;
}

/** Why the account cannot take these classes whole. */
export function findMisfit(
  chosen: readonly BackedUpClass[],
  account: Pick<AccountSnapshot, 'canWrite' | 'cap' | 'usedObjects' | 'classes'>,
): { reason: 'lapsed' | 'tooManyClasses' | 'limit'; count: number; room: number } | undefined {
  const count = sumOf(chosen, ({ objectCount }) => objectCount);
  const room = Math.max(account.cap - account.usedObjects, 0);
  if (!account.canWrite) return { reason: 'lapsed', count, room };
  if (account.classes.length + chosen.length > LIMITS.classesPerAccount)
    return { reason: 'tooManyClasses', count, room };
  return count > room ? { reason: 'limit', count, room } : undefined;
}

/** The links that would come back as strings, since their class is neither among `chosen` nor in the account. */
export function findLooseLinks(
  chosen: readonly BackedUpClass[],
  classes: RestoreTarget<unknown>['classes'],
): string[] {
  const classIds = new Set([...chosen, ...classes].map(({ id }) => id));
  return chosen
    .flatMap(({ properties }) => properties.filter(linkedClassIdOf))
    .filter((link) => !classIds.has(linkedClassIdOf(link)))
    .map(({ name }) => name);
}

/** Adds the classes under new ids, in one save that comes only after every byte has been checked. */
export async function restoreBackup<Result>(
  { manifest, read, sizeOf }: Backup,
  chosen: readonly BackedUpClass[],
  target: RestoreTarget<Result>,
  options: SliceOptions = {},
): Promise<Result> {
  const paths = [
    ...chosen.map(({ objectsFile }) => objectsFile),
    ...manifest.media.flatMap(({ file }) => file ?? []),
  ];
  const track = trackProgress(sumOf(paths, sizeOf), options);
  const readTracked = (path: string): AsyncIterable<Uint8Array> => track(read(path), sizeOf(path));

  const takenNames = new Set(target.classes.map(({ name }) => nameKey(name)));
  const classes: NewClass[] = [];
  for (const [backedUp, ids] of assignRestoredIds(chosen)) {
    const name = uniqueName(backedUp.name, takenNames, LIMITS.classNameLength);
    takenNames.add(nameKey(name));
    classes.push(await readClass({ ...backedUp, name }, ids, readTracked(backedUp.objectsFile)));
  }
  const accountClassIds = new Set(target.classes.map(({ id }) => id));
  for (const restored of classes) settleProperties(restored, accountClassIds);

  const cells = classes.flatMap(mediaCellsOf);
  const usedKeys = new Set(cells.map(({ key }) => key));
  const newKeys = new Map<string, string>();
  const downloads: MediaSource[] = [];
  try {
    for (const { key, kind, file, sourceUrl } of manifest.media) {
      if (!usedKeys.has(key) || newKeys.has(key)) continue;
      if (file !== null) newKeys.set(key, await target.media.add(kind, readTracked(file)));
      else if (sourceUrl !== null) {
        newKeys.set(key, mediaKeyForUrl({ kind, sourceUrl }));
        downloads.push({ kind, sourceUrl });
      }
    }
    for (const { values, propertyId, key } of cells) values[propertyId] = newKeys.get(key) ?? null;
    return await target.save({
      classes: classes.map(({ dataClass }) => dataClass),
      properties: classes.flatMap(({ properties }) => properties),
      views: classes.flatMap(({ views }) => views),
      feeds: classes.flatMap(({ feeds }) => feeds),
      objects: classes.flatMap(({ objects }) => objects),
      media: downloads,
    });
  } finally {
    // This removes the files only if the save failed. Those that a saved object refers to stay.
    await target.media.discard(newKeys.values());
  }
}
