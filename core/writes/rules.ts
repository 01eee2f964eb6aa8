import type { z } from 'zod';
import type { RecordBase } from '../records/base';
import type { Edit, RecordKind, RecordOf } from '../records/kinds';
import type { AccountState } from './account';
import { patchBetween, type Patch } from './patch';
import { describeZodError, invalidEdit, type Refusal } from './refusal';

export interface Write<K extends RecordKind> {
  before: RecordOf<K> | undefined;
  /** The same record as `before` when the edit lost to it. */
  after: RecordOf<K>;
  /** What turns the one into the other. Undefined when the edit lost. */
  patch: Patch | undefined;
}

export interface WriteOutcome<K extends RecordKind> {
  writes: Write<K>[];
  refused: Refusal[];
}

/** What is particular to writing one kind of record. */
export interface WriteRules<K extends RecordKind> {
  /** The id of an edit that brings none. `nextId` gives ids in creation order. */
  idFor(edit: Edit<K>, nextId: () => string): string;
  /** What an edit changes in the stored record. `base` holds the record's id, presence and new stamp. */
  patchFor(
    edit: Edit<K>,
    base: RecordBase,
    stored: RecordOf<K> | undefined,
    account: AccountState,
    indexInBatch: number,
  ): Patch | Refusal;
  /** Applies the rules that concern the batch as a whole, such as the cap. */
  admit?(writes: Write<K>[], account: AccountState): WriteOutcome<K>;
}

/** Stands in for the name of an erased record, which keeps nothing that a person wrote. */
export const ERASED_NAME = '-';

/** Puts back, at any depth, the fields that parsing dropped because only a newer Rowlark knows them. */
function withUnknownFields(given: unknown, parsed: unknown): unknown {
  if (typeof parsed !== 'object' || parsed === null) return parsed;
  const source = given as Record<string, unknown>;
  if (Array.isArray(parsed)) return parsed.map((item, index) => withUnknownFields(source[index], item));
  const known = Object.entries(parsed).map(([field, value]) => [
    field,
    withUnknownFields(source[field] ?? value, value),
  ]);
  return { ...source, ...Object.fromEntries(known) };
}

/** The patch that turns `stored` into `wanted`, if that passes the schema. */
export function checkedPatch(
  kind: RecordKind,
  schema: z.ZodType,
  stored: RecordOf | undefined,
  { basedOn, changedAt = null, ...fields }: RecordBase & Record<string, unknown>,
): Patch | Refusal {
  // A device's patch brings the times at which its fields were changed. Those of any other edit count as changed now.
  const wanted = { ...fields, changedAt: basedOn === undefined ? null : changedAt };
  const { data, error } = schema.safeParse(wanted);
  if (error) return invalidEdit(wanted.id, describeZodError(error));
  return patchBetween(kind, stored, withUnknownFields(wanted, data) as Patch);
}

/** 1 when a write brings a record to life, -1 when it ends one, else 0. */
export function liveDelta({ before, after }: Write<RecordKind>): number {
  return Number(after.presence === 'live') - Number(before?.presence === 'live');
}

/** Goes through the writes in order, and refuses each for which `findReason` gives a reason. */
export function admitEach<K extends RecordKind>(
  writes: Write<K>[],
  findReason: (write: Write<K>) => Refusal['reason'] | undefined,
): WriteOutcome<K> {
  const outcome: WriteOutcome<K> = { writes: [], refused: [] };
  for (const write of writes) {
    const reason = findReason(write);
    if (reason) outcome.refused.push({ id: write.after.id, reason });
    else outcome.writes.push(write);
  }
  return outcome;
}
