import { usualYear, withLatinDigits, type Value, type YearNumbering } from '@rowlark/core';
import { firstTexts } from '../cells';
import type { SourceColumn } from '../table';
import { variantOf } from './variants';

const BUDDHIST_ERA = 543;
/** The Buddhist years 2400 to 2699, which are 1857 to 2156. */
const BUDDHIST_YEAR = /(?:^|\D)2[4-6]\d\d(?!\d)/;
/** Due dates lie this many years ahead without raising a doubt. */
const NEAR_FUTURE = 10;

const thisYear = (): number => new Date().getUTCFullYear();

export const YEAR_RULES: Record<YearNumbering, (written: string) => number> = {
  usual: usualYear,
  past: (written) => usualYear(written) - (written.length === 2 && usualYear(written) > thisYear() ? 100 : 0),
  buddhist: (written) => usualYear(written) - (BUDDHIST_YEAR.test(written) ? BUDDHIST_ERA : 0),
};

export function withYears(column: SourceColumn, years: YearNumbering = 'usual'): SourceColumn {
  return years === 'usual' ? column : variantOf(column, { years });
}

function mayBeBuddhist({ cells }: SourceColumn): boolean {
  const texts = firstTexts(cells, 20);
  return texts.filter((text) => BUDDHIST_YEAR.test(withLatinDigits(text))).length * 2 > texts.length;
}

/** For finding out which cells are dates: 29/02/2567 is one only in the Buddhist era. */
export function inLikelyEra(column: SourceColumn): SourceColumn {
  return mayBeBuddhist(column) ? withYears(column, 'buddhist') : column;
}

export interface YearDoubt {
  /** A row whose date differs between the usual numbering and the `other`. */
  row: number;
  other: YearNumbering;
  likelier: YearNumbering;
}

/** Whether dates that were read the usual way landed so far ahead that their years may mean something else. */
export function doubtYears(
  column: SourceColumn,
  dates: readonly Value[],
  locale = '',
): YearDoubt | undefined {
  const texts = firstTexts(column.cells, 20);
  const firstAfter = (year: number): number =>
    dates.findIndex((date) => date !== null && date >= `${year + 1}`);

  if (mayBeBuddhist(column)) {
    const row = firstAfter(2399);
    const isIso = texts.some((text) => /^\d{4}-/.test(text));
    const likelier = /^th\b/.test(locale) || !isIso ? 'buddhist' : 'usual';
    return row === -1 ? undefined : { row, other: 'buddhist', likelier };
  }
  if (texts.every((text) => /\d{4}/.test(text))) return undefined;
  const [ahead, farAhead] = [firstAfter(thisYear()), firstAfter(thisYear() + NEAR_FUTURE)];
  const reachesBack = dates.some((date) => date !== null && date < '2000');
  const row = farAhead === -1 && reachesBack ? ahead : farAhead;
  if (row === -1 || /\d{4}/.test(column.cells[row] ?? '')) return undefined;
  const isDueSoon = (date: Value): boolean =>
    date !== null && date >= `${thisYear() + 1}` && date < `${thisYear() + NEAR_FUTURE}`;
  return { row, other: 'past', likelier: reachesBack || !dates.some(isDueSoon) ? 'past' : 'usual' };
}
