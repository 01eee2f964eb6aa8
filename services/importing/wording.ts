import { valueKindOf, type ValueType } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { LeftOutReason } from './messages';
import type { FormatAnswer, ColumnRecipe, ColumnQuestion, RetypeOffer, Warning } from './reading';
import { columnLabel, type SourceTable } from './table';

export function describeQuestion({ column, text }: ColumnQuestion, t: TFunction): string {
  return t('importing.question', { column: describeSources(column, t), text });
}

/** Names a way to read a column that a question can be about. */
export function describeAnswer(answer: FormatAnswer, t: TFunction): string {
  if (answer === '.' || answer === ',') return t(`importing.formats.${answer === ',' ? 'comma' : 'point'}`);
  const isCount = answer === 'epochSeconds' || answer === 'epochMilliseconds' || answer === 'serialDays';
  return t(`importing.formats.${isCount ? 'usual' : answer}`);
}

/** "Amount", or "Credit − Debit". */
export function describeSources({ source, joined }: ColumnRecipe, t: TFunction): string {
  const first = columnLabel(source, t);
  return joined
    ? t(`importing.joins.${joined.role}.sources`, { first, second: columnLabel(joined.source, t) })
    : first;
}

export function describeRetype(
  { property, to, text }: RetypeOffer,
  t: TFunction,
): { offer: string; reason: string } {
  const { name } = property;
  // A property with a unit keeps that format, so the offer names its stored type: from integer to double.
  const kindOf = property.format ? ({ type }: ValueType) => type : valueKindOf;
  return {
    offer: t('importing.retype.offer', {
      name,
      from: t(`common.types.${kindOf(property)}`),
      to: t(`common.types.${kindOf(to)}`),
    }),
    reason:
      text === undefined
        ? t('importing.retype.wasBlank', { name })
        : t('importing.retype.wouldLose', { text }),
  };
}

export function describeWarning(
  { line, column, text, isError }: Warning,
  { format }: SourceTable,
  t: TFunction,
): { place: string; fault: string } {
  return {
    place: t(`importing.warning.${format}`, { line, column: describeSources(column, t) }),
    fault: t(`importing.warning.${isError ? 'error' : valueKindOf(column.property)}`, {
      ...column.property.format,
      text,
    }),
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
