import type { CellFormat } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { LeftOutReason } from './messages';
import type { Question, Warning } from './reading';
import { columnLabel, type Table } from './table';

export function describeQuestion({ column, text }: Question, t: TFunction): string {
  return t('importing.question', { column: columnLabel(column.source, t), text });
}

/** Names one of the formats that a question can be about. */
export function describeFormat(format: CellFormat | null, t: TFunction): string {
  if (format === 'dmy' || format === 'mdy' || format === 'ymd') return t(`importing.formats.${format}`);
  return t(format === ',' ? 'importing.formats.comma' : 'importing.formats.point');
}

export function describeWarning(
  { line, column, text }: Warning,
  { layout }: Table,
  t: TFunction,
): { place: string; fault: string } {
  return {
    place: t(`importing.warning.${layout.format ?? 'csv'}`, { line, column: columnLabel(column.source, t) }),
    fault: t(`importing.warning.${column.property.type}`, { text }),
  };
}

/** In a few words, as in "Line 49: a total" and "1 skipped (a total)". */
export function describeReason(reason: LeftOutReason, t: TFunction): string {
  return t(`importing.reasons.${reason}`);
}

const SEPARATOR_NAMES = new Map(
  Object.entries({ ',': 'comma', ';': 'semicolon', '\t': 'tab', '|': 'bar' } as const),
);

export function describeSeparator(separator: string, t: TFunction): string {
  return t(`importing.options.separators.${SEPARATOR_NAMES.get(separator) ?? 'other'}`, { separator });
}
