import { currencyIn, LIMITS } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { firstTexts } from './cells';
import { unitOf } from './columns/convert';
import type { Mapping } from './mapping';
import { asList, excerpt, type Notice } from './messages';
import type { ReadColumn } from './reading';
import { columnLabel, oneLine, type Table } from './table';

/** One notice for each run of lines that were left out for the same reason. */
export function leftOutNotices({ leftOut }: Table): Notice[] {
  const runs: Extract<Notice, { lastLine: number }>[] = [];
  for (const { reason, line, lastLine } of leftOut) {
    if (reason === 'tooManyCells') continue;
    const last = runs.at(-1);
    const first = last?.code === reason && last.lastLine === line - 1 ? (runs.pop()?.line ?? line) : line;
    runs.push({ code: reason, line: first, lastLine, count: lastLine - first + 1 });
  }
  return runs;
}

export function tableNotices(table: Table, { unmatched, isOverLimit }: Mapping, t: TFunction): Notice[] {
  const notices: Notice[] = [];
  const nameless = table.columns.filter(({ header }) => header === '').map(({ position }) => position);
  const repeated = table.columns.filter(
    ({ header, key }) => header !== '' && !oneLine(header).startsWith(key),
  );

  if (table.isGarbled) notices.push({ code: 'garbled' });
  const broken = table.leftOut.filter(({ reason }) => reason === 'tooManyCells').map(({ line }) => line);
  if (broken.length > 0) notices.push({ code: 'brokenRows', ...asList(broken) });
  if (table.layout.headerLine === 0) notices.push({ code: 'noHeader' });
  else if (nameless.length > 0) notices.push({ code: 'blankHeaders', ...asList(nameless) });
  for (const column of new Set(repeated.map(({ header }) => excerpt(header))))
    notices.push({ code: 'duplicateHeader', column });
  if (unmatched.length > 0)
    notices.push({
      code: 'unmatchedColumns',
      ...asList(unmatched.map((column) => excerpt(columnLabel(column, t)))),
    });
  if (isOverLimit) notices.push({ code: 'tooManyProperties', limit: LIMITS.propertiesPerClass });
  return notices;
}

function currenciesIn({ source, values }: ReadColumn): string[] {
  if (!firstTexts(source.cells, 20).some(currencyIn)) return [];
  const read = source.cells.slice(0, 10_000).filter((_, row) => values[row] !== null);
  return [...new Set(read.flatMap((cell) => currencyIn(cell) ?? []))];
}

/** What reading a column left out or assumed. */
export function columnNotices(
  read: ReadColumn,
  isMixed: boolean,
  obstacle: string | undefined,
  t: TFunction,
): Notice[] {
  const notices: Notice[] = [];
  const column = excerpt(columnLabel(read.source, t));
  const isNumeric = read.format === '.' || read.format === ',';
  const unit = isNumeric && unitOf(read.source);
  const currencies = isNumeric ? currenciesIn(read) : [];

  if (isMixed) notices.push({ code: isNumeric ? 'mixedDecimalMarks' : 'mixedDateOrders', column });
  if (unit) notices.push({ code: 'unitDropped', column, text: unit });
  if (currencies.length > 1) notices.push({ code: 'mixedCurrencies', column, text: asList(currencies).list });
  if (read.format === 'serialDays') notices.push({ code: 'serialDates', column });
  if (obstacle !== undefined) notices.push({ code: 'keptAsText', column, text: excerpt(obstacle, 40) });
  return notices;
}
