import { currencyIn, LIMITS, type CellFormat } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { kindOf } from './cellKinds';
import { currenciesOf, commonUnitOf } from './columns/convert';
import { isDecimalMark } from './columns/formats';
import type { Mapping } from './mapping';
import { asList, excerpt, type ImportNotice } from './messages';
import { textAt, type ReadColumn } from './reading';
import { columnLabel, oneLine, type SourceTable } from './table';
import { describeAnswer, describeSources } from './wording';

/** One notice for each run of lines that were left out for the same reason. */
export function leftOutNotices({ leftOut }: SourceTable): ImportNotice[] {
  const runs: Extract<ImportNotice, { lastLine: number }>[] = [];
  for (const { reason, line, lastLine } of leftOut) {
    if (reason === 'tooManyCells') continue;
    const previous = runs.at(-1);
    if (previous?.code === reason && previous.lastLine === line - 1) {
      previous.lastLine = lastLine;
      previous.count = lastLine - previous.line + 1;
    } else runs.push({ code: reason, line, lastLine, count: lastLine - line + 1 });
  }
  return runs;
}

export function tableNotices(
  table: SourceTable,
  { unmatched, isOverLimit }: Mapping,
  t: TFunction,
): ImportNotice[] {
  const notices = [...(table.notices ?? [])];
  const nameless = table.columns.filter(({ header }) => header === '').map(({ position }) => position);
  const repeated = table.columns.filter(
    ({ header, key }) => header !== '' && !oneLine(header).startsWith(key),
  );

  if (table.isGarbled) notices.push({ code: 'garbled' });
  const broken = table.leftOut.filter(({ reason }) => reason === 'tooManyCells').map(({ line }) => line);
  if (broken.length > 0) notices.push({ code: 'brokenRows', ...asList(broken) });
  if (table.unevenLines.length > 0) notices.push({ code: 'unevenRows', ...asList(table.unevenLines) });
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

function currenciesIn(read: ReadColumn): string[] {
  const unread = read.unreadable.slice(0, 100).map((row) => textAt(read, row));
  const others = unread.flatMap((text) => (kindOf(text) === 'number' && currencyIn(text)) || []);
  return others.length > 0 ? [...new Set([...currenciesOf(read.source), ...others])] : [];
}

interface Circumstances {
  isMixed: boolean | undefined;
  strayCell: string | undefined;
  /** The order that the last file was read in, where this one's dates contradict it. */
  earlierOrder: CellFormat | null | undefined;
}

/** What reading a column left out or assumed. */
export function columnNotices(
  read: ReadColumn,
  { isMixed, strayCell, earlierOrder }: Circumstances,
  t: TFunction,
): ImportNotice[] {
  const notices: ImportNotice[] = [];
  const column = excerpt(columnLabel(read.source, t));
  const isNumeric = isDecimalMark(read.format);
  const isPlainNumber = isNumeric && !read.property.format;
  const unit = isPlainNumber && commonUnitOf(read.source);
  const currencies = isPlainNumber ? currenciesIn(read) : [];

  if (isMixed) notices.push({ code: isNumeric ? 'mixedDecimalMarks' : 'mixedDateOrders', column });
  if (earlierOrder && read.format)
    notices.push({
      code: 'otherOrder',
      column,
      order: describeAnswer(read.format, t),
      earlierOrder: describeAnswer(earlierOrder, t),
    });
  if (read.joined)
    notices.push({ code: 'joined', column: describeSources(read, t), name: read.property.name });
  if (unit) notices.push({ code: 'unitDropped', column, text: unit });
  if (currencies.length > 1) notices.push({ code: 'mixedCurrencies', column, text: asList(currencies).list });
  if (read.format === 'serialDays') notices.push({ code: 'serialDates', column });
  if (strayCell !== undefined) notices.push({ code: 'keptAsText', column, text: excerpt(strayCell, 40) });
  return notices;
}
