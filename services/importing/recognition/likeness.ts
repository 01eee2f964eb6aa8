import { holdsDates, holdsFractions, sumOf } from '@rowlark/core';
import { BLANK } from '../origins';
import type { Steps } from '../../async/steps';
import type { ReadColumn } from '../reading';
import type { Comparer, ObjectComparison } from './comparer';
import type { Digests } from './digests';

// Two books can share a title, and it still names them.
const DISTINCT_SHARE_OF_NAMES = 0.9;

export interface ColumnProfile {
  column: ReadColumn;
  position: number;
  /** What it tells when two cells agree or differ: little for a currency, much for a balance. */
  weight: number;
  /** How many different values the objects have, and how many of those the file has too. */
  distinctCount: number;
  sharedCount: number;
  isName: boolean;
}

/** Weighs comparisons by what the columns of this file and this class can tell. */
export interface Likeness {
  /** Of the columns in which any object has a value. */
  profiles: ColumnProfile[];
  /** The first column that tells nearly all rows apart, and nearly all objects. */
  name: ColumnProfile | undefined;
  /** All such columns. */
  identifying: ReadonlySet<ReadColumn>;
  agreesOnName(comparison: ObjectComparison): boolean;
  /** Nothing speaks against the row being the object, and enough speaks for it. */
  isCertain(comparison: ObjectComparison): boolean;
  /** Higher for more alike. Zero unless more speaks for it than against it, or just one of several cells differs. */
  scoreOf(comparison: ObjectComparison): number;
}

function distinctIn(digests: Digests, position: number, width: number): Set<number | undefined> {
  const distinct = new Set<number | undefined>();
  for (let at = position; at < digests.length; at += width) distinct.add(digests[at]);
  distinct.delete(BLANK);
  return distinct;
}

function profileOf(
  { columns, rows, rowCount, imported, objects }: Comparer,
  position: number,
): ColumnProfile {
  const column = columns[position] as ReadColumn;
  const inFile = distinctIn(rows, position, columns.length);
  const inClass = distinctIn(imported, position, columns.length);
  const sharedCount = [...inClass].filter((digest) => inFile.has(digest)).length;
  return {
    column,
    position,
    weight: Math.log2(1 + inFile.size + inClass.size - sharedCount),
    distinctCount: inClass.size,
    sharedCount,
    // Amounts and measurements differ from row to row without naming anything.
    isName:
      !holdsFractions(column.property) &&
      inFile.size >= rowCount * DISTINCT_SHARE_OF_NAMES &&
      inClass.size >= objects.length * DISTINCT_SHARE_OF_NAMES,
  };
}

export function isDated({ property }: ReadColumn): boolean {
  return holdsDates(property);
}

/**
 * A blank cell counts like a conflict where its value may have moved, as from Debit to Credit, and where it leaves
 * the row without a date: a pending coffee is like every earlier one.
 */
export function differencesOf({ agreed, conflicts, fills, lacks }: ObjectComparison): ReadColumn[] {
  if (lacks.length === 0) return conflicts;
  if (fills.length > 0) return [...conflicts, ...lacks];
  return agreed.some(isDated) ? conflicts : [...conflicts, ...lacks.filter(isDated)];
}

export function* weighColumns(comparer: Comparer): Steps<Likeness> {
  const all: ColumnProfile[] = [];
  for (const position of comparer.columns.keys()) {
    all.push(profileOf(comparer, position));
    yield all.length / comparer.columns.length;
  }
  const profiles = all.filter(({ distinctCount }) => distinctCount > 0);
  const names = profiles.filter(({ isName }) => isName);
  const [name] = names;
  const weights = new Map(all.map(({ column, weight }) => [column, weight]));
  const weightOf = (columns: ReadColumn[]): number => sumOf(columns, (column) => weights.get(column) ?? 0);

  const agreesOnName = ({ agreed }: ObjectComparison): boolean =>
    name !== undefined && agreed.includes(name.column);
  const agreesEnough = (comparison: ObjectComparison): boolean =>
    comparison.agreed.length >= Math.min(2, profiles.length) || agreesOnName(comparison);

  return {
    profiles,
    name,
    identifying: new Set(names.map(({ column }) => column)),
    agreesOnName,
    isCertain(comparison) {
      const isComplete = comparison.fills.length + comparison.lacks.length === 0;
      return differencesOf(comparison).length === 0 && (isComplete || agreesEnough(comparison));
    },
    scoreOf(comparison) {
      if (!agreesEnough(comparison)) return 0;
      const { agreed } = comparison;
      const differences = differencesOf(comparison);
      const inFavour = weightOf(agreed) + (agreesOnName(comparison) ? (name?.weight ?? 0) : 0);
      const against = weightOf(differences);
      const isAlike = inFavour > against || (differences.length === 1 && agreed.length > 1);
      return isAlike ? inFavour / (1 + against) : 0;
    },
  };
}
