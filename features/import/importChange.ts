import { sumOf } from '@rowlark/core';
import type { TFunction } from 'i18next';
import {
  mediaAt,
  propertyEditsFor,
  rememberPlan,
  valuesAt,
  type Reading,
  type RowMatch,
  type Rows,
} from '../../services/importing';
import type { Change, SaveResult } from '../../services/store/save';
import type { ClassData } from '../../services/store/snapshot';

/** The class that an import goes into. A new one has only its id and name so far. */
type TargetClass = Pick<ClassData, 'id' | 'name' | 'properties' | 'views' | 'objects' | 'importPlans'>;

/** What the user asked for by pressing Import. */
export interface ImportOrder {
  into: TargetClass;
  reading: Reading;
  keyPropertyId: string | null;
  /** Undefined to add every row, whatever is there already. */
  match: RowMatch<{ id: string }> | undefined;
}

/** An import so far. Each "Import the rest" adds a save. */
export interface ImportRecord {
  order: ImportOrder;
  saves: SaveResult[];
}

function countAdded({ saves }: ImportRecord): number {
  return sumOf(saves, ({ added }) => added);
}

/** How many rows the cap has kept out. */
export function countRest(record: ImportRecord): number {
  const { match, reading } = record.order;
  return (match?.fresh.length ?? reading.rowCount) - countAdded(record);
}

function nextRows(record: ImportRecord, room: number): number[] {
  const from = countAdded(record);
  const length = Math.min(countRest(record), room);
  return Array.from({ length }, (_, index) => record.order.match?.fresh[from + index] ?? from + index);
}

function additions(classId: string, reading: Rows, rows: readonly number[]): NonNullable<Change['objects']> {
  return rows.map((row) => ({ classId, values: valuesAt(reading, row) }));
}

/** The next save of an import: the rows that fit in `room`, and the first time all else that it changes. */
export function nextChange(record: ImportRecord, room: number): Change {
  const { into, reading, keyPropertyId, match } = record.order;
  const rows = nextRows(record, room);
  if (record.saves.length > 0)
    return { objects: additions(into.id, reading, rows), media: mediaAt(reading, rows) };

  const changed = match?.changed ?? [];
  return {
    classes: [
      {
        id: into.id,
        name: into.name,
        importPlans: rememberPlan(into.importPlans, { ...reading.plan, keyPropertyId }),
      },
    ],
    ...propertyEditsFor(reading, into),
    objects: [
      ...changed.map(({ object, values }) => ({ id: object.id, values })),
      ...additions(into.id, reading, rows),
    ],
    media: mediaAt(reading, [...changed.map(({ row }) => row), ...rows]),
  };
}

/** "N added, M skipped (reason)" */
export function summarize(record: ImportRecord, t: TFunction): string {
  const { match, reading } = record.order;
  const counts = {
    limit: countRest(record),
    known: match?.unchanged.length ?? 0,
    broken: reading.table.leftOut.filter(({ reason }) => reason === 'tooManyCells').length,
  };
  const reasons = (['limit', 'known', 'broken'] as const)
    .filter((reason) => counts[reason] > 0)
    .map((reason) => t(`importing.summary.reasons.${reason}`))
    .join(', ');
  const added = countAdded(record);
  const skipped = counts.limit + counts.known + counts.broken;
  return t(skipped > 0 ? 'importing.summary.withSkips' : 'importing.summary.clean', {
    added,
    skipped,
    reasons,
  });
}

/** "reading_list (2).csv" gives "Reading list". Account numbers and time stamps are left out. */
export function classNameFromFile(fileName: string): string {
  const words = fileName
    .replace(/(?: \(\d+\))?\.\w+$/, '')
    .replace(/_+|(?<=\D)-+|-+(?=\D)/g, ' ')
    .replace(/ (?:[A-Z]{2})?\d{8,}\b/g, '')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
