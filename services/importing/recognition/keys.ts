import { groupBy, holdsDates, holdsStrings } from '@rowlark/core';
import { BLANK } from '../origins';
import { forEachInSteps, type Steps } from '../../async/steps';
import type { ReadColumn } from '../reading';
import type { Comparer, ObjectComparison } from './comparer';
import type { Likeness } from './likeness';
import { pair, type Accepts, type OnPair, type Unpaired } from './pairing';

function hasRepeats(keys: readonly unknown[]): boolean {
  const filled = keys.filter((key) => key !== null && key !== undefined);
  return new Set(filled).size < filled.length;
}

/** Whether no two rows share a key, and no two objects. */
export function isUniqueKey(key: ReadColumn, { objects }: Pick<Comparer, 'objects'>): boolean {
  return !hasRepeats(key.values) && !hasRepeats(objects.map(({ values }) => values[key.property.id]));
}

/**
 * Whether a row reads as a later state of its object: it changes no more than it leaves, and no date, no name and
 * nothing that a person typed. With a payee or a line number as the key, it is more likely another thing.
 */
export function isPlainUpdate(
  { agreed, conflicts, edited, hasOrigin }: ObjectComparison,
  { identifying }: Likeness,
): boolean {
  const isDefining = (column: ReadColumn): boolean =>
    holdsDates(column.property) || (holdsStrings(column.property) && identifying.has(column));
  return (
    hasOrigin &&
    conflicts.length <= agreed.length &&
    conflicts.every((column) => !isDefining(column) && !edited.includes(column))
  );
}

/** Pairs each row with the one object that has its key. A key that several objects have pairs nothing. */
export function* pairByKey(
  unpaired: Unpaired,
  key: ReadColumn,
  onPair: OnPair,
  accepts: Accepts = () => true,
): Steps<void> {
  if (unpaired.rows.size === 0) return;
  const { columns, rows, current, imported, compare } = unpaired.comparer;
  const at = (index: number): number => index * columns.length + columns.indexOf(key);
  const byCurrentKey = groupBy(unpaired.objects, (object) => current[at(object)]);
  const byImportedKey = groupBy(unpaired.objects, (object) => imported[at(object)]);

  yield* forEachInSteps(unpaired.rows, (row) => {
    const digest = rows[at(row)];
    if (digest === BLANK) return;
    const sharers = byCurrentKey.get(digest) ?? byImportedKey.get(digest) ?? [];
    // Two different keys can share a digest, so the first few objects are compared in full.
    const [found, another] = sharers
      .slice(0, 3)
      .map((object) => ({ object, comparison: compare(row, object) }))
      .filter(({ comparison }) => comparison.agreed.includes(key));
    if (!found || another || !unpaired.objects.has(found.object)) return;
    if (!accepts(found.comparison, row, found.object)) return;
    pair(unpaired, row, found.object);
    onPair(found.comparison, row, found.object);
  });
}
