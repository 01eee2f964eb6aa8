import {
  capOf,
  classIdOf,
  groupBy,
  idSchema,
  isSubscribed,
  linkedClassIdOf,
  type AccountState,
  type ClassUsage,
  type IdentifiedEdit,
  type Property,
  type RecordKind,
  type RecordOf,
  type UserProfile,
  type ValueType,
} from '@rowlark/core';
import type { Queryable } from '../database/pool';
import { selectPartialObjects } from '../objects/queries';
import { TABLES } from './tables';

const NO_PROPERTIES: Property[] = [];

export async function loadUsage(db: Queryable, ownerId: string): Promise<Map<string, ClassUsage>> {
  const { rows } = await db.query<ClassUsage & { id: string }>(
    `SELECT id, presence = 'live' AS "isLive", used.* FROM classes, LATERAL (
       SELECT count(*) FILTER (WHERE presence = 'live')::integer AS "liveObjects",
         coalesce(sum(value_bytes) FILTER (WHERE presence = 'live'), 0)::float8 AS "liveBytes",
         coalesce(sum(value_bytes) FILTER (WHERE presence = 'deleted'), 0)::float8 AS "deletedBytes"
       FROM objects WHERE owner_id = $1 AND class_id = classes.id AND presence < 'erased'
     ) AS used WHERE owner_id = $1 AND presence <> 'erased'`,
    [ownerId],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

function namedPropertyIds(edits: readonly IdentifiedEdit<'objects'>[]): string[] {
  const ids = new Set<string>();
  for (const { values } of edits) for (const id in values) ids.add(id);
  return [...ids].filter((id) => idSchema.safeParse(id).success);
}

/** An object comes with only the values that the edits name, which is all that the write rules look at. */
async function loadTargets(
  db: Queryable,
  ownerId: string,
  kind: RecordKind,
  edits: readonly IdentifiedEdit<RecordKind>[],
): Promise<RecordOf[]> {
  if (edits.length === 0) return [];
  const ids = edits.map(({ id }) => id);
  if (kind !== 'objects') return TABLES[kind].select(db, ownerId, 'id = ANY($2)', ids);
  return selectPartialObjects(db, ownerId, ids, namedPropertyIds(edits));
}

function linkedClassIds(edits: readonly IdentifiedEdit<RecordKind>[]): string[] {
  return edits.flatMap((edit) => linkedClassIdOf(edit as ValueType) ?? []);
}

function byId(records: RecordOf[]): Map<string, RecordOf> {
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * Reads just the part of an account that resolving these edits will ask about. Its `usage` is left empty.
 * `mayExist` spares the search for records that are known to be new.
 */
export async function loadAccountState<K extends RecordKind>(
  db: Queryable,
  profile: UserProfile,
  kind: K,
  edits: readonly IdentifiedEdit<K>[],
  now: number,
  mayExist: (edit: { id: string }) => boolean = () => true,
): Promise<AccountState> {
  const ownerId = profile.id;
  const targets = await loadTargets(db, ownerId, kind, edits.filter(mayExist));
  const stored = byId(targets);
  const classIds = [...new Set([...targets.map(classIdOf), ...edits.map(({ classId }) => classId)])];
  const { rows: classes } = await db.query<RecordOf>(
    `SELECT ${TABLES.classes.fieldsWith({ importPlans: "'[]'::json" })} FROM classes WHERE owner_id = $1 AND id = ANY($2)`,
    [ownerId, kind === 'properties' ? [...classIds, ...linkedClassIds(edits)] : classIds],
  );
  const needsProperties = kind === 'objects' || kind === 'properties';
  const properties = groupBy(
    needsProperties ? await TABLES.properties.select(db, ownerId, 'class_id = ANY($2)', classIds) : [],
    classIdOf,
  );
  const classesById = byId(classes);

  return {
    isSubscribed: isSubscribed(profile, now),
    cap: capOf(profile),
    find: <F extends RecordKind>(wanted: F, id: string) =>
      ((wanted as RecordKind) === kind ? stored : classesById).get(id) as RecordOf<F> | undefined,
    propertiesOf: (classId) => properties.get(classId) ?? NO_PROPERTIES,
    usage: new Map(),
  };
}
