import { holdsDates, holdsNumbers, rulesOf, type JoinRole } from '@rowlark/core';
import { meaningOf } from './meanings';
import { firstTexts } from './cells';
import { headerWords } from './columns/codes';
import { directionsIn, isClockTime, JOINS, suitsRole } from './columns/joins';
import type { Destination } from './mapping';
import type { ReadColumn, CheckedTable, TargetProperty } from './reading';
import type { SourceColumn } from './table';

const TIME_HEADER = /^$|\b(?:time|hour|heure|hora|ora|tijd|tid|aika|godzina)\b|zeit$/;
const DIRECTION_HEADER = /^$|\/|soll|deb[ie]t|\b(?:sign|type|direction|dc|cd)\b/;

/** A column with the class's property that it fills. */
interface Filled {
  source: SourceColumn;
  property: TargetProperty;
}

function isNumeric(property: TargetProperty): boolean {
  return holdsNumbers(property) && !rulesOf(property).isCoded;
}

function isBeside(first: SourceColumn, second: SourceColumn): boolean {
  return Math.abs(first.position - second.position) === 1;
}

function givesTime(column: SourceColumn, { source, property }: Filled): boolean {
  return (
    holdsDates(property) &&
    // Further away, "Time" is as likely how long a run took.
    isBeside(column, source) &&
    TIME_HEADER.test(headerWords(column)) &&
    suitsRole(column, 'time') &&
    firstTexts(column.cells, 200).every((text) => !/\d/.test(text) || isClockTime(text)) &&
    !firstTexts(source.cells, 20).some((text) => /\d:\d|\d{10}/.test(text))
  );
}

function givesSign(column: SourceColumn, { source, property }: Filled): boolean {
  if (!isNumeric(property) || ![source.header, property.name].some((name) => meaningOf(name) === 'amount'))
    return false;
  const words = directionsIn(column);
  // Nothing but "S" or "D" could be a size or a grade.
  const isClear =
    words.join('').length > 1 || (words.length > 0 && DIRECTION_HEADER.test(headerWords(column)));
  return isClear && !source.cells.some((cell) => /[-−(]/.test(cell));
}

/** Like `meaningOf`, but takes plurals. "Credits" alone may be a course's, so they count only here, beside debits. */
function sideOf({ header }: SourceColumn): string | undefined {
  return meaningOf(header.replace(/s$/i, ''));
}

/** Where a statement has Credit and Debit and the class a place for neither, they fill its amount. */
export function suggestDifference(
  spare: readonly SourceColumn[],
  unfilled: readonly TargetProperty[],
): { credit: SourceColumn; amount: TargetProperty } | undefined {
  const credit = spare.find((column) => sideOf(column) === 'credit');
  const numbers = unfilled.filter(isNumeric);
  const amount = numbers.find(({ name }) => meaningOf(name) === 'amount' || numbers.length === 1);
  return credit && amount && spare.some((column) => sideOf(column) === 'debit')
    ? { credit, amount }
    : undefined;
}

const SIGNS_OF_ROLE: Record<JoinRole, (column: SourceColumn, first: Filled) => boolean> = {
  minus: (column, { source, property }) =>
    sideOf(column) === 'debit' &&
    sideOf(source) === 'credit' &&
    isNumeric(property) &&
    meaningOf(property.name) !== 'credit' &&
    property.name !== source.header,
  sign: givesSign,
  time: givesTime,
};

const ROLES = Object.keys(JOINS) as JoinRole[];

/** The column whose values would be wrong or incomplete without this one, for which the class has no place. */
export function suggestJoin(column: SourceColumn, filled: readonly Filled[]): Destination | undefined {
  for (const role of ROLES) {
    const first = filled.find((candidate) => SIGNS_OF_ROLE[role](column, candidate));
    if (first) return { kind: 'join', key: first.source.key, role };
  }
  return undefined;
}

/** The joins that a person may choose for a column. */
export function possibleJoins(
  source: SourceColumn,
  { columns }: CheckedTable,
): { role: JoinRole; first: ReadColumn }[] {
  if (columns.some((column) => column.source === source && column.joined)) return [];
  return ROLES.filter((role) => suitsRole(source, role)).flatMap((role) => {
    // In a table of many numbers, any could be taken from any other.
    const isNear = (first: ReadColumn): boolean =>
      role !== 'minus' || isBeside(source, first.source) || meaningOf(first.property.name) === 'amount';
    return columns
      .filter((first) => first.source !== source && !first.joined && isNear(first))
      .filter(({ property }) => rulesOf(property).family === JOINS[role].family)
      .map((first) => ({ role, first }));
  });
}
