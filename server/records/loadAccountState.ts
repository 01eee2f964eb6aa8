import {
  capOf,
  classIdOf,
  groupBy,
  isLive,
  isSubscribed,
  type AccountState,
  type IdentifiedEdit,
  type RecordKind,
  type RecordOf,
  type UserProfile,
} from '@rowlark/core';
import type { Queryable } from '../database/pool';
import { TABLES } from './tables';

interface ClassCount {
  id: string;
  isLive: boolean;
  objects: number;
}

async function countByClass(db: Queryable, ownerId: string): Promise<ClassCount[]> {
  const { rows } = await db.query<ClassCount>(
    `SELECT id, presence = 'live' AS "isLive",
       (SELECT count(*)::integer FROM objects
        WHERE owner_id = $1 AND class_id = classes.id AND presence = 'live') AS objects
     FROM classes WHERE owner_id = $1 AND presence <> 'erased'`,
    [ownerId],
  );
  return rows;
}

/** Reads just the part of an account that the write rules will ask about for these edits. */
export async function loadAccountState<K extends RecordKind>(
  db: Queryable,
  profile: UserProfile,
  kind: K,
  edits: readonly IdentifiedEdit<K>[],
  now: number,
): Promise<AccountState> {
  const ownerId = profile.id;
  const targets = await TABLES[kind].select(
    db,
    ownerId,
    'id = ANY($2)',
    edits.map(({ id }) => id),
  );
  const stored = new Map<string, RecordOf>(targets.map((record) => [record.id, record]));
  const classIds = [...new Set([...targets.map(classIdOf), ...edits.map(({ classId }) => classId)])];
  const classes = await TABLES.classes.select(db, ownerId, 'id = ANY($2)', classIds);
  const properties = groupBy(
    await TABLES.properties.select(db, ownerId, 'class_id = ANY($2)', classIds),
    classIdOf,
  );
  // Only a write that brings a record to life can pass a limit.
  const mayAdd = edits.some(({ id, presence = 'live' }) => presence === 'live' && !isLive(stored.get(id)));
  const counts = mayAdd ? await countByClass(db, ownerId) : [];

  return {
    isSubscribed: isSubscribed(profile, now),
    cap: capOf(profile),
    find: <F extends RecordKind>(wanted: F, id: string) =>
      ((wanted as RecordKind) === kind
        ? stored.get(id)
        : classes.find((dataClass) => dataClass.id === id)) as RecordOf<F> | undefined,
    propertiesOf: (classId) => properties.get(classId) ?? [],
    liveClassIds: () => counts.filter((count) => count.isLive).map(({ id }) => id),
    countLiveObjects: (classId) => counts.find(({ id }) => id === classId)?.objects ?? 0,
  };
}
