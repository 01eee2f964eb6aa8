import {
  classIdOf,
  groupBy,
  isLive,
  liveDelta,
  type AccountState,
  type Property,
  type RecordKind,
  type RecordOf,
  type Write,
} from '@rowlark/core';

/** The account as it would be after `writes`, so that the next batch can be checked before any is stored. */
export function afterWrites(
  account: AccountState,
  kind: RecordKind,
  writes: readonly Write<RecordKind>[],
): AccountState {
  const written = new Map(writes.map(({ after }) => [after.id, after]));
  const byClass = groupBy(writes, ({ after }) => classIdOf(after));
  const staged: AccountState = {
    ...account,
    find: <K extends RecordKind>(wanted: K, id: string) =>
      (wanted === kind ? (written.get(id) as RecordOf<K> | undefined) : undefined) ??
      account.find(wanted, id),
  };
  if (kind === 'classes') {
    const ids = [...new Set([...account.liveClassIds(), ...written.keys()])];
    staged.liveClassIds = () => ids.filter((id) => isLive(staged.find('classes', id)));
  } else if (kind === 'properties') {
    const merged = new Map<string, Property[]>();
    byClass.forEach((classWrites, classId) => {
      const untouched = account.propertiesOf(classId).filter(({ id }) => !written.has(id));
      merged.set(classId, [...untouched, ...classWrites.map(({ after }) => after as Property)]);
    });
    staged.propertiesOf = (classId) => merged.get(classId) ?? account.propertiesOf(classId);
  } else if (kind === 'objects') {
    staged.countLiveObjects = (classId) =>
      (byClass.get(classId) ?? []).reduce(
        (count, write) => count + liveDelta(write),
        account.countLiveObjects(classId),
      );
  }
  return staged;
}
