import {
  classIdOf,
  fieldsOf,
  fnv1a,
  hasContent,
  isDeepEqual,
  isLive,
  memoize,
  RECORD_KINDS,
  TYPE_FIELDS,
  VIEW_DEFAULTS,
  type Field,
  type Patch,
  type RecordKind,
  type StoredObject,
  type Write,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import { isFeedOwned } from '../store/feedRows';
import { heldObjects } from '../store/notSaved';
import type { Change, SaveResult } from '../store/save';
import type { DeviceState } from '../store/types';
import { writtenAt } from '../store/writtenValues';

export type Fields = Partial<Patch>;

/** What one save did to one record. Both sides hold its presence, and the fields and values that changed. */
export interface Revision {
  kind: RecordKind;
  id: string;
  classId: string;
  /** Undefined for a new record. */
  before?: Fields;
  after: Fields;
  /** Of a new object's values. It tells whether they have been edited since. */
  digest?: number;
}

export type Verb = 'added' | 'edited' | 'deleted' | 'restored' | 'erased';

type Sides = Pick<Revision, 'before' | 'after' | 'digest'>;

/**
 * History lists this many records of an entry. New objects past these keep only a digest, which is all that Undo
 * needs.
 */
export const SHOWN_REVISIONS = 100;

/**
 * Switching between list and chart or layouts, and what Import remembers. These make no entry, but Undo takes them
 * back with the rest of a save.
 */
export const INCIDENTAL_FIELDS: readonly string[] = ['displayMode', 'layout', 'importPlans', 'origin'];

// Odd, so that a product loses none of a value's hash.
const factorOf = memoize((propertyId: string) => fnv1a(propertyId) | 1);

/** A hash of the values that ignores their order, since PostgreSQL reorders an object's keys. */
export function digestOf({ values }: StoredObject): number {
  let digest = 0;
  for (const id in values) {
    const value = values[id];
    if (value !== null) digest ^= Math.imul(factorOf(id), fnv1a(String(value)));
  }
  return digest;
}

export function verbOf({ before, after }: Revision): Verb {
  if (!before) return 'added';
  if (before.presence === after.presence) return 'edited';
  return after.presence === 'live' ? 'restored' : (after.presence ?? 'edited');
}

/** Those that a person meant to change, apart from the presence. */
export function editedFields({ after }: Revision): Field[] {
  return fieldsOf(after as Patch).filter(
    (field) => field !== 'presence' && !INCIDENTAL_FIELDS.includes(field),
  );
}

/** A field that a record lacks becomes null, since JSON would drop it. */
export function pickFields(record: Fields, fields: readonly Field[]): Fields {
  return Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
}

function objectSides({ before, after, patch }: Write<'objects'>, isShown: boolean): Sides | undefined {
  if (!hasContent(before)) {
    const filled = isShown ? Object.keys(after.values).filter((id) => after.values[id] !== null) : [];
    return { after: { presence: after.presence, ...writtenAt(after, filled) }, digest: digestOf(after) };
  }
  if (after.presence === 'erased') {
    const whole = pickFields(before, ['presence', 'createdAt', 'values', 'writtenAs', 'origin']);
    return { before: whole, after: { presence: 'erased' } };
  }
  const ids = Object.keys(patch?.values ?? {});
  const hasNewOrigin = patch?.origin !== undefined;
  if (ids.length === 0 && !hasNewOrigin && before.presence === after.presence) return undefined;
  const sideOf = (object: StoredObject): Fields => {
    const side: Fields = ids.length > 0 ? writtenAt(object, ids) : {};
    side.presence = object.presence;
    if (hasNewOrigin) side.origin = object.origin ?? null;
    return side;
  };
  return { before: sideOf(before), after: sideOf(after) };
}

function settingSides(before: Patch | undefined, after: Patch): Sides | undefined {
  if (!hasContent(before)) return { after: pickFields(after, fieldsOf(after)) };
  const changed = fieldsOf(after).filter(
    (field) => !isDeepEqual(before[field] ?? null, after[field] ?? null),
  );
  if (changed.length === 0) return undefined;
  const isRetyped = TYPE_FIELDS.some((field) => changed.includes(field));
  const fields: Field[] = ['presence', ...changed, ...(isRetyped ? TYPE_FIELDS : [])];
  return { before: pickFields(before, fields), after: pickFields(after, fields) };
}

/** What a save has changed, without a feed's doings and without what was deleted for good. */
export function* revisionsOf(
  change: Change,
  { writes }: SaveResult,
  { notSaved }: DeviceState,
): Steps<Revision[]> {
  const revisions: Revision[] = [];

  function sidesOf(kind: RecordKind, write: Write<RecordKind>, index: number): Sides | undefined {
    const { after } = write;
    // An undo also erases new objects that the server has refused.
    const before =
      write.before ?? (after.presence === 'erased' ? heldObjects(notSaved).get(after.id) : undefined);
    if (isFeedOwned(after) || (after.presence === 'erased' && !isLive(before))) return undefined;
    if (kind === 'objects')
      return objectSides({ ...write, before } as Write<'objects'>, index < SHOWN_REVISIONS);
    if (kind !== 'views' || before) return settingSides(before, after);
    // A standard view shows before it is stored. Its first change is saved as two edits: the view as it showed, and
    // then the change. Only the second belongs in History.
    const [standard, edit] = change.views?.filter(({ id }) => id === after.id) ?? [];
    return edit && settingSides({ ...VIEW_DEFAULTS, presence: 'live', ...standard } as Patch, after);
  }

  for (const kind of RECORD_KINDS.filter((each) => each !== 'feeds')) {
    let index = 0;
    yield* forEachInSteps(writes[kind] ?? [], (write) => {
      const sides = sidesOf(kind, write, index++);
      if (sides) revisions.push({ kind, id: write.after.id, classId: classIdOf(write.after), ...sides });
    });
  }
  return revisions;
}
