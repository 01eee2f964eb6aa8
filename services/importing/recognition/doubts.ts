import { HOUR_MS, memoize, MINUTE_MS, PROPERTY_TYPES, type TypeFamily, type Value } from '@rowlark/core';
import { DATE_PRECISIONS, toWallTime, truncateWallTime } from '../../views';
import type { ReadColumn } from '../reading';
import type { Comparison } from './comparer';
import { differencesOf } from './likeness';
import { hasLocalTimes, isInstant } from './localTimes';
import type { Singles } from './pairing';

const ZONE_STEP_MS = 15 * MINUTE_MS;
const WIDEST_ZONE_GAP_MS = 23 * HOUR_MS;
// A handful of bills have the same names every month, and are still new ones.
const FEWEST_NAMES_OF_A_LIST = 10;

/** Judges pairs of a row and an object that are alike, but not the same. */
export interface DoubtJudge {
  /** Otherwise the row is new. */
  isWorthAsking(comparison: Comparison, row: number, object: number): boolean;
  /** "The same" may be preselected. */
  isLikelySame(comparison: Comparison, row: number, object: number): boolean;
}

function ofFamily(family: TypeFamily, columns: readonly ReadColumn[]): ReadColumn[] {
  return columns.filter(({ property }) => PROPERTY_TYPES[property.type].family === family);
}

/** As "Bakery" and "Corner bakery" do. */
function shareAllWordsOfOne(a: Value, b: Value): boolean {
  const [first = [], second = []] = [a, b].map((text) => `${text}`.toLowerCase().split(/[\s\p{P}]+/u));
  const all = new Set([...first, ...second]);
  return all.size === Math.max(new Set(first).size, new Set(second).size);
}

function periodOf({ values }: ReadColumn): { first: string; last: string } {
  const dates = values.filter((value) => typeof value === 'string');
  return {
    first: dates.reduce((first, date) => (date < first ? date : first)),
    last: dates.reduce((last, date) => (date > last ? date : last)),
  };
}

/** `certainCount` rows of the file are known to be objects of the class. */
export function createDoubtJudge({ comparer, likeness }: Singles, certainCount: number): DoubtJudge {
  const { objects } = comparer;
  const { name, identifying, agreesOnName } = likeness;
  const overlaps = certainCount > 0;
  const holdsMostObjects = certainCount * 2 >= objects.length;
  const holdsMostNames =
    name !== undefined && name.sharedCount >= Math.max(FEWEST_NAMES_OF_A_LIST, name.distinctCount / 2);
  const periods = memoize(periodOf);
  const valueOf = ({ property }: ReadColumn, object: number): Value =>
    objects[object]?.values[property.id] ?? null;

  /** The file covers the object's date and yet lacks it, as when a payment is booked two days later. */
  function isMissedByFile(column: ReadColumn, object: number): boolean {
    const date = `${valueOf(column, object)}`;
    return overlaps && date > periods(column).first && date < periods(column).last;
  }

  /** One side lacks the time of day, or the seconds, which a spreadsheet drops. */
  function differsInDetail(column: ReadColumn, row: number, object: number): boolean {
    const dates = [valueOf(column, object), column.values[row]].filter((date) => typeof date === 'string');
    const precision = dates.every(isInstant) ? DATE_PRECISIONS.minute : DATE_PRECISIONS.day;
    const [first, second] = dates.map((date) => truncateWallTime(toWallTime(date), precision));
    return first === second;
  }

  function mayBeZonesApart(column: ReadColumn, row: number, object: number): boolean {
    const date = valueOf(column, object);
    if (!hasLocalTimes(column) || !isInstant(date)) return false;
    const gap = Math.abs(Date.parse(date) - Date.parse(`${column.values[row]}`));
    return gap <= WIDEST_ZONE_GAP_MS && gap % ZONE_STEP_MS === 0;
  }

  return {
    isWorthAsking(comparison, row, object) {
      const { agreed, conflicts, hasOrigin } = comparison;
      const otherDates = ofFamily('date', conflicts);
      if (ofFamily('date', agreed).length > 0) return true;
      if (otherDates.length === 0) return agreesOnName(comparison) || holdsMostObjects || !name;
      // Another date makes another event: April's rent is not March's.
      const onlyDatesDiffer = otherDates.length === conflicts.length;
      return (
        (holdsMostNames && agreesOnName(comparison)) ||
        otherDates.every(
          (column) => differsInDetail(column, row, object) || isMissedByFile(column, object),
        ) ||
        (!hasOrigin && onlyDatesDiffer && otherDates.every((column) => mayBeZonesApart(column, row, object)))
      );
    },

    isLikelySame(comparison, row, object) {
      const { agreed, conflicts, edited, hasOrigin } = comparison;
      const differences = differencesOf(comparison);
      if (!agreesOnName(comparison) && ofFamily('date', agreed).length === 0) return false;
      if (hasOrigin) return differences.every((column) => edited.includes(column));
      // Nothing says what was edited, but people reword a payee or a category and leave the figures alone.
      if (ofFamily('number', differences).length + ofFamily('date', differences).length > 0) return false;
      return conflicts.every(
        (column) =>
          (overlaps && !identifying.has(column)) ||
          shareAllWordsOfOne(column.values[row] ?? null, valueOf(column, object)),
      );
    },
  };
}
