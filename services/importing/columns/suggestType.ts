import {
  isHttpUrl,
  LIMITS,
  NEUTRAL_NOTATION,
  readDate,
  type DateOrder,
  type PropertyType,
} from '@rowlark/core';
import { cellText, firstTexts, isNoValueMark } from '../cells';
import { kindOf } from '../csv/sample';
import { holdsForAll, type Steps } from '../../steps';
import type { SourceColumn } from '../table';
import { hasCodeHeader, headerWords, holdsCodes } from './codes';
import { convertColumn } from './convert';
import { countFormatOf } from './countedDates';
import { weighDateFormats, weighNumberFormats, type Evidence } from './formats';

const DAY_HEADER = /\b(?:date|dato|data|fecha|day|when|yyyymmdd|buchungstag)\b|datum\b/;
const MOMENT_HEADER = new RegExp(
  `${DAY_HEADER.source}|\\b(?:time|timestamp|datetime|epoch|unix|ts|dt|t|at$|created|updated|modified|sunrise|sunset)\\b`,
);
/** Like the version 1.2.12 or the shelf 3-4-15. Dates with such short years have their zeros. */
const VERSION = /^(?:\d[-.]\d\d?|\d\d[-.]\d)[-.]\d\d?$/;

const MEDIA_HINTS = [
  {
    type: 'picture',
    file: /\.(?:jpe?g|png|gif|webp|avif)(?:[?#]|$)/i,
    header: /\b(?:image|img|photo|picture|cover|thumbnail|poster|avatar)\b/,
  },
  { type: 'movie', file: /\.(?:mp4|mov|m4v|webm)(?:[?#]|$)/i, header: /\bclip\b/ },
] as const;

export interface Suggestion {
  type: PropertyType;
  /** The cell that kept a column of numbers or dates from being suggested as such. */
  obstacle?: string;
}

/** 20240301 and 1709298000 look like any other number, so it takes the header to make dates of them. */
function areNumericDates(column: SourceColumn, texts: readonly string[]): boolean {
  const spellsDate = (text: string): boolean =>
    /^\d{8,14}$/.test(text) && readDate(text, NEUTRAL_NOTATION) !== undefined;
  if (texts.every(spellsDate)) return column.header === '' || MOMENT_HEADER.test(headerWords(column));
  const format = countFormatOf(texts[0] ?? '');
  if (!format || !texts.every((text) => countFormatOf(text) === format)) return false;
  if (format !== 'serialDays') return MOMENT_HEADER.test(headerWords(column));
  return (
    DAY_HEADER.test(headerWords(column)) && texts.every((text) => /^(?:3[6-9]|4\d)\d{3}(?!\d)/.test(text))
  );
}

/** The first cell that no possible format reads, marks for "no value" aside. */
function* findObstacle(column: SourceColumn, { possible }: Evidence): Steps<string | undefined> {
  let rows: number[] | undefined;
  for (const format of possible) {
    if (rows?.length === 0) break;
    const { values, unreadable } = yield* convertColumn(column, format);
    rows = rows?.filter((row) => values[row] === null) ?? unreadable;
  }
  return rows?.map((row) => cellText(column.cells[row] ?? '')).find((text) => !isNoValueMark(text));
}

function* suggestNumber(column: SourceColumn): Steps<Suggestion> {
  const evidence = yield* weighNumberFormats(column);
  if (yield* holdsCodes(column)) return { type: 'string' };
  const obstacle = yield* findObstacle(column, evidence);
  if (obstacle !== undefined) return { type: 'string', obstacle };
  return { type: 'double' };
}

function* suggestByContent(column: SourceColumn, localOrder: DateOrder): Steps<Suggestion> {
  const texts = firstTexts(column.cells, 20);
  const kinds = texts.map(kindOf);
  const mostlyAre = (...wanted: string[]): boolean =>
    kinds.filter((kind) => wanted.includes(kind)).length * 2 > kinds.length;
  // A "Phone" column in a budget holds amounts.
  const holdsAmounts =
    texts.some((text) => /^[^.]*\d[.,]\d\d$/.test(text)) && !/version/i.test(column.header);
  if (texts.length === 0 || (hasCodeHeader(column) && !holdsAmounts)) return { type: 'string' };

  if (areNumericDates(column, texts) || mostlyAre('date')) {
    if (texts.some((text) => VERSION.test(text)) && !DAY_HEADER.test(headerWords(column)))
      return { type: 'string' };
    const obstacle = yield* findObstacle(column, yield* weighDateFormats(column, localOrder));
    return obstacle === undefined ? { type: 'date' } : { type: 'string', obstacle };
  }
  if (mostlyAre('number', 'year')) return yield* suggestNumber(column);

  const media = MEDIA_HINTS.find(
    ({ file, header }) => texts.every((text) => file.test(text)) || header.test(headerWords(column)),
  );
  const isUrlOrNothing = (cell: string): boolean => firstTexts([cell], 1).every(isHttpUrl);
  return { type: media && (yield* holdsForAll(column.cells, isUrlOrNothing)) ? media.type : 'string' };
}

const suggestions = new WeakMap<SourceColumn, Suggestion>();

/**
 * The type that keeps every cell of a column. Numbers come out as doubles, since only their format can tell
 * whether 1.200 is whole.
 */
export function* suggestType(column: SourceColumn, localOrder: DateOrder): Steps<Suggestion> {
  const known = suggestions.get(column);
  if (known) return known;
  const suggestion = yield* suggestByContent(column, localOrder);
  const fitsString = (cell: string): boolean => cell.length <= LIMITS.stringLength;
  if (suggestion.type === 'string' && !(yield* holdsForAll(column.cells, fitsString)))
    suggestion.type = 'text';
  suggestions.set(column, suggestion);
  return suggestion;
}
