import type { Edit, Values } from '@rowlark/core';
import { BLANK, type CellNotes, type OriginCodec } from '../origins';
import { valuesAt, type ReadColumn, type CheckedTable } from '../reading';
import { noteOf } from './digests';
import type { Match, Verdict } from './recognizeRows';

function withNotes(notes: CellNotes, columns: readonly ReadColumn[], row: number): CellNotes {
  for (const column of columns) {
    const note = noteOf(column, row);
    if (note.digest === BLANK) notes.delete(column.property.id);
    else notes.set(column.property.id, note);
  }
  return notes;
}

/** The columns whose values a verdict writes into the matched object. */
export function writtenColumns(
  { standing, fills, conflicts }: Match,
  verdict: Verdict | undefined,
): ReadColumn[] {
  if (standing === 'deleted' || verdict === undefined || verdict === 'add') return [];
  return verdict === 'update' ? [...conflicts, ...fills] : fills;
}

export function additionOf(reading: CheckedTable, row: number, codec: OriginCodec): Edit<'objects'> {
  const origin = codec.begin();
  reading.columns.forEach((column) => {
    const { digest, offset } = noteOf(column, row);
    if (digest !== BLANK) origin.add(column.property.id, digest, offset);
  });
  return { values: valuesAt(reading, row), origin: origin.finish() };
}

/**
 * The edit that brings a row into its object. A cell that differs goes into the object's origin only once the user has
 * answered or the row updates it, since later imports do not ask about a cell that is noted there. The origin's other
 * notes stay, so that the file which the object first came from is still recognised.
 */
export function updateOf(
  { columns }: CheckedTable,
  row: number,
  match: Match,
  { verdict, isGiven }: { verdict: Verdict | undefined; isGiven: boolean },
  codec: OriginCodec,
): Edit<'objects'> {
  const { object, differences } = match;
  const values: Values = {};
  for (const column of writtenColumns(match, verdict))
    values[column.property.id] = column.values[row] ?? null;
  const isSettled = isGiven || verdict === 'update';
  const notes = codec.read(object.origin);
  const noted = columns.filter((column) =>
    differences.includes(column) ? isSettled : !notes.has(column.property.id),
  );
  return { id: object.id, values, origin: codec.write(withNotes(notes, noted, row)) };
}
