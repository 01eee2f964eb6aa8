import {
  holdsStrings,
  isHttpUrl,
  LIMITS,
  valueKindOf,
  withPlainDigits,
  type DateOrder,
  type PropertyType,
  type ValueKind,
} from '@rowlark/core';
import { holdsForAll, type Steps } from '../../async/steps';
import { kindOf } from '../cellKinds';
import { cellText, firstTexts, isNoValueMark } from '../cells';
import type { ReadColumn } from '../reading';
import type { SourceColumn } from '../table';
import { hasCodeHeader, hasMoneyHeader, headerWords, holdsCodes } from './codes';
import { areAllWhole, convertColumn, currenciesOf } from './convert';
import { spellsDate } from './countedDates';
import { weighDateFormats, weighNumberFormats, type Evidence } from './formats';
import { suggestFormat } from './suggestFormat';
import { inLikelyEra } from './years';

const DAY_HEADER = /(?<!to )\b(?:date|fecha|yyyymmdd|buchungstag)\b|datum\b|^(?:day|when)$/;
const MOMENT_HEADER = new RegExp(
  `${DAY_HEADER.source}|\\b(?:time|timestamp|datetime|epoch|unix|created|updated|modified|sunrise|sunset)\\b| at$|^(?:t|ts|dt|dat[ao])$`,
);
/** A spreadsheet's day numbers, and Unix seconds or milliseconds, from about the year 2000 to 2040. */
const RECENT_SERIAL_DAY = /^(?:3[6-9]|4\d)\d{3}(?!\d)/;
const RECENT_EPOCH = /^(?:9|1\d|2[01])\d{8}(?:\d{3})?(?!\d)/;
/** Like the version 1.2.12 or the shelf 3-4-15. Dates with such short years have their zeros. */
const VERSION = /^(?:\d[-.]\d\d?|\d\d[-.]\d)[-.]\d\d?$/;
/** As 1403/01/15 in Iran's calendar, which is not read. */
const OTHER_CALENDAR = /^1[34]\d\d[/.]|[/.]1[34]\d\d\b/;

const MEDIA_HINTS = [
  {
    type: 'picture',
    file: /\.(?:jpe?g|png|gif|webp|avif)(?:[?#]|$)/i,
    header: /\b(?:image|img|photo|picture|cover|thumbnail|poster|avatar)\b/,
  },
  { type: 'movie', file: /\.(?:mp4|mov|m4v|webm)(?:[?#]|$)/i, header: /\bclip\b/ },
] as const;

interface Suggestion {
  type: PropertyType;
  /** The cell that kept a column of numbers or dates from being suggested as such. */
  strayCell?: string;
}

/** 20240301 and 1709298000 look like any other number, so it takes the header to make dates of them. */
function areNumericDates(column: SourceColumn, texts: readonly string[]): boolean {
  const words = headerWords(column);
  if (texts.every((text) => RECENT_SERIAL_DAY.test(text))) return DAY_HEADER.test(words);
  // In a log without headers, or a JSON list of lists, the first column is nearly always the time.
  const mayBeTime = MOMENT_HEADER.test(words) || (column.position === 1 && /^1?$/.test(words));
  return mayBeTime && (texts.every(spellsDate) || texts.every((text) => RECENT_EPOCH.test(text)));
}

/** "2011-12" may be the season 2011/2012 and not December. */
function isSeason(text: string): boolean {
  return /^\d{4}-\d\d$/.test(text) && (Number(text.slice(0, 4)) + 1) % 100 === Number(text.slice(5));
}

function onlyResembleDates(column: SourceColumn, texts: readonly string[]): boolean {
  if (texts.every((text) => OTHER_CALENDAR.test(withPlainDigits(text)))) return true;
  const words = headerWords(column);
  if (DAY_HEADER.test(words) || words === 'month') return false;
  return texts.some((text) => VERSION.test(text)) || texts.every(isSeason);
}

/** Pictures or movies, if at least half of the cells are their addresses. The other cells then become warnings. */
function suggestMedia(column: SourceColumn, texts: readonly string[]): Suggestion {
  const urls = texts.filter(isHttpUrl);
  const media = MEDIA_HINTS.find(
    ({ file, header }) => urls.every((url) => file.test(url)) || header.test(headerWords(column)),
  );
  if (!media || urls.length === 0) return { type: 'string' };
  if (urls.length * 2 >= texts.length) return { type: media.type };
  return { type: 'string', strayCell: texts.find((text) => !isHttpUrl(text)) };
}

/** The first cell that no possible format reads, marks for "no value" aside. */
function* findStrayCell(column: SourceColumn, { possible }: Evidence): Steps<string | undefined> {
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
  const strayCell = yield* findStrayCell(column, evidence);
  if (strayCell !== undefined) return { type: 'string', strayCell };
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
  if (texts.length === 0) return { type: hasMoneyHeader(column) ? 'double' : 'string' };
  if (hasCodeHeader(column) && !holdsAmounts) return { type: 'string' };

  if (areNumericDates(column, texts) || mostlyAre('date')) {
    if (onlyResembleDates(column, texts)) return { type: 'string' };
    const strayCell = yield* findStrayCell(inLikelyEra(column), yield* weighDateFormats(column, localOrder));
    return strayCell === undefined ? { type: 'date' } : { type: 'string', strayCell };
  }
  return mostlyAre('number', 'year') ? yield* suggestNumber(column) : suggestMedia(column, texts);
}

type SuggestedKind = Pick<Suggestion, 'strayCell'> & { kind: ValueKind };

const suggestions = new WeakMap<SourceColumn, SuggestedKind>();

/**
 * The type or format that keeps every cell of a column. Plain numbers come out as doubles, since only their decimal
 * mark can tell whether 1.200 is whole.
 */
export function* suggestKind(column: SourceColumn, localOrder: DateOrder): Steps<SuggestedKind> {
  if (column.statedType) return { kind: valueKindOf(column.statedType) };
  const known = suggestions.get(column);
  if (known) return known;
  const plain = yield* suggestByContent(column, localOrder);
  const fitsString = (cell: string): boolean => cell.length <= LIMITS.stringLength;
  if (holdsStrings(plain) && !(yield* holdsForAll(column.cells, fitsString))) plain.type = 'text';
  const format = yield* suggestFormat(column, plain);
  const suggestion = format ? { kind: format } : { kind: plain.type, strayCell: plain.strayCell };
  suggestions.set(column, suggestion);
  return suggestion;
}

/** Whether numbers make an integer property. Money and 12.00 do not: the next file will have cents. */
export function areCounts({ source, values, format }: ReadColumn): boolean {
  if (!areAllWhole(values) || hasMoneyHeader(source) || currenciesOf(source).length > 0) return false;
  const decimals = format === ',' ? /,\d+(?![\de])/i : /\.\d+(?![\de])/i;
  return !firstTexts(source.cells, 100).some((text) => decimals.test(text));
}
