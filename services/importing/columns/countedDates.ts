import {
  DAY_MS,
  NEUTRAL_NOTATION,
  readDate,
  wallTimeToInstant,
  type CellFormat,
  type Notation,
} from '@rowlark/core';

type CountFormat = Extract<CellFormat, 'serialDays' | 'epochSeconds' | 'epochMilliseconds'>;

/** Spreadsheets count days from 30 December 1899. */
export const SERIAL_DAY_OF_1970 = 25_569;

/** The sizes that tell the counts apart. Each spans at least the years 1973 to 2100. */
const RANGES: [CountFormat, number, number][] = [
  ['serialDays', 10_000, 80_000],
  ['epochSeconds', 1e8, 1e10],
  ['epochMilliseconds', 1e10, 1e13],
];

function readCount(text: string): number {
  return /^-?\d{1,13}(?:[.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function formatBySize(text: string): CountFormat | undefined {
  const count = readCount(text);
  // Only epoch times go below zero.
  const size = count < -1e8 ? -count : count;
  return RANGES.find(([, least, most]) => size >= least && size < most)?.[0];
}

/** Digits such as 20240301 and 2024030110, which spell a date out. */
export function spellsDate(text: string): boolean {
  return /^\d{8,14}$/.test(text) && readDate(text, NEUTRAL_NOTATION) !== undefined;
}

/** The kind of count that a cell would be if it stood for a date. */
export function countFormatOf(text: string): CountFormat | undefined {
  return spellsDate(text) ? undefined : formatBySize(text);
}

/** A spreadsheet turns only some dates of a column into counts, so the others are read as they are written. */
export function readCountedDate(format: CountFormat, text: string, notation: Notation): string | undefined {
  if (formatBySize(text) !== format) return /^\d{4}/.test(text) ? readDate(text, notation) : undefined;
  const count = readCount(text);
  if (format !== 'serialDays')
    return new Date(Math.round(format === 'epochSeconds' ? count * 1000 : count)).toISOString();
  const wallTime = Math.round(((count - SERIAL_DAY_OF_1970) * DAY_MS) / 1000) * 1000;
  return Number.isInteger(count)
    ? new Date(wallTime).toISOString().slice(0, 10)
    : new Date(wallTimeToInstant(wallTime, notation)).toISOString();
}
