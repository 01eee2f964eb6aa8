import { groupBy, holdsStrings, memoize, type Value } from '@rowlark/core';
import { coversRow } from '../origins';
import type { ReadColumn } from '../reading';
import { areDaysApart, differInDetail, isInDateRange, mayBeZonesApart } from './dateGaps';
import { differencesOf, isDated } from './likeness';
import { hasLocalTimes } from './localTimes';
import type { Accepts, Unpaired } from './pairing';

// A file that shares this many names with the class is the same list again. With fewer it may be next month's bills.
const FEWEST_NAMES_OF_A_LIST = 10;
const USUAL_PENDING_PAYMENTS = 5;

/** Judges pairs of a row and an object that are alike, but not the same. */
export interface DoubtJudge {
  /** The file is most likely a later state of the whole class. */
  holdsMostObjects: boolean;
  /** Whether to ask the user about the pair. If not, the row is added as a new object. */
  isWorthAsking: Accepts;
  /** For a pair with the same `amount`. Booking can change all else that a pending payment says. */
  mayBeBookedLater(amount: ReadColumn): Accepts;
  /** "The same" may be preselected. */
  isLikelySame: Accepts;
}

/** Whether one of two texts has all the words of the other, as "Corner bakery" has those of "Bakery". */
function shareAllWordsOfOne(texts: readonly Value[]): boolean {
  const [first = [], second = []] = texts.map((text) => `${text}`.toLowerCase().split(/[\s\p{P}]+/u));
  const all = new Set([...first, ...second]);
  return all.size === Math.max(new Set(first).size, new Set(second).size);
}

/** `unpaired` are what is left once the certain pairs have been made. */
export function createDoubtJudge(unpaired: Unpaired): DoubtJudge {
  const { objects } = unpaired.comparer;
  const { name, agreesOnName } = unpaired.likeness;
  const missed = [...unpaired.objects];
  const certainCount = objects.length - missed.length;
  const holdsMostObjects = certainCount >= missed.length;
  const holdsMostNames =
    name !== undefined && name.sharedCount >= Math.max(FEWEST_NAMES_OF_A_LIST, name.distinctCount / 2);
  const mayBeExport = objects.some(
    ({ origin }, object) => !unpaired.objects.has(object) && !coversRow(origin),
  );

  const valueOf = ({ property }: ReadColumn, object: number): Value =>
    objects[object]?.values[property.id] ?? null;
  const bothOf = (column: ReadColumn, row: number, object: number): [Value, Value] => [
    column.values[row] ?? null,
    valueOf(column, object),
  ];
  const occurrencesIn = memoize((column: ReadColumn) =>
    groupBy([...column.values, ...objects.map((_, object) => valueOf(column, object))], (value) => value),
  );
  // Whether the file has nearly all the objects from its range of dates. One that it lacks may then be in it under
  // another date. That does not follow where many are lacking, as when the class holds a second bank account too.
  const holdsItsPeriod = memoize((column: ReadColumn) => {
    const lacking = missed.filter((object) => isInDateRange(column, valueOf(column, object)));
    return certainCount > 0 && lacking.length <= Math.max(USUAL_PENDING_PAYMENTS, certainCount / 2);
  });

  return {
    holdsMostObjects,

    isWorthAsking(comparison, row, object) {
      const { agreed, conflicts, hasOrigin } = comparison;
      const hasSameName = agreesOnName(comparison);
      const otherDates = conflicts.filter(isDated);
      if (agreed.some(isDated) || conflicts.length === 0) return true;
      if (otherDates.length === 0) return hasSameName || holdsMostObjects || !name;
      if (hasSameName && (holdsMostNames || (holdsMostObjects && mayBeExport))) return true;
      // Another date makes another event: April's rent is not March's.
      const mayBeFromOtherZone = !hasOrigin && otherDates.length === conflicts.length;
      return otherDates.every((column) => {
        const dates = bothOf(column, row, object);
        return (
          (holdsItsPeriod(column) && isInDateRange(column, valueOf(column, object))) ||
          differInDetail(dates) ||
          (mayBeFromOtherZone && hasLocalTimes(column) && mayBeZonesApart(dates))
        );
      });
    },

    mayBeBookedLater: (amount) => (comparison, row, object) => {
      const date = [...comparison.agreed, ...comparison.conflicts].find(isDated);
      if (!date || !areDaysApart(bothOf(date, row, object))) return false;
      const mayBePending = comparison.fills.length > 0 || isInDateRange(date, valueOf(date, object));
      // A fare or a coffee costs the same every time, so only an amount that nothing else has tells anything.
      return mayBePending && occurrencesIn(amount).get(valueOf(amount, object))?.length === 2;
    },

    isLikelySame(comparison, row, object) {
      const { agreed, edited, hasOrigin } = comparison;
      // An export that comes back with other words was edited in a spreadsheet.
      if (mayBeExport || (hasOrigin && holdsMostObjects) || !agreed.some(isDated)) return false;
      const isOwnWording = (column: ReadColumn): boolean =>
        holdsStrings(column.property) && (!hasOrigin || edited.includes(column));
      return differencesOf(comparison).every(
        (column) => isOwnWording(column) && shareAllWordsOfOne(bothOf(column, row, object)),
      );
    },
  };
}
