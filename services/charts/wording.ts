import { periodOf } from '@rowlark/core';
import type { TFunction } from 'i18next';
import {
  aggregateLabel,
  figureOf,
  filledColumns,
  spoken,
  type Column,
  type Columns,
  type Row,
} from '../views';
import type { Measure } from './measures';

export interface Language {
  t: TFunction;
  locale: string;
}

export interface Description {
  title: string;
  /** What the chart leaves out. */
  notes: string[];
}

/** What a tap shows. */
export interface TapDetails {
  cells: { label: string; value: string }[];
  /** The other slots of a single object, which often name it. */
  caption?: string;
  rows: readonly Row[];
}

const MOST_NAMES = 3;

/** "A, B and C", or "A, B, C and 4 more". */
export function listNames(names: readonly string[], t: TFunction): string {
  const more = names.length - MOST_NAMES;
  const parts = more > 0 ? [...names.slice(0, MOST_NAMES), t('chart.more', { count: more })] : names;
  return parts.length > 1
    ? t('chart.list', { first: parts.slice(0, -1).join(', '), last: parts.at(-1) })
    : parts.join('');
}

export function measureLabel({ column, aggregation }: Measure, t: TFunction): string {
  return aggregation ? aggregateLabel(column, aggregation, t) : column.property.name;
}

export function sharesAggregation(measures: readonly Measure[]): boolean {
  return new Set(measures.map(({ aggregation }) => aggregation)).size === 1;
}

/** "High and Low, average by month". Without measures, it is about the number of objects. */
export function chartTitle(
  measures: readonly Measure[],
  by: Column | null | undefined,
  t: TFunction,
): string {
  const aggregation = sharesAggregation(measures) && measures[0]?.aggregation;
  const names = listNames(
    measures.map((measure) => (aggregation ? measure.column.property.name : measureLabel(measure, t))),
    t,
  );
  const subject = aggregation ? t(`chart.title.${aggregation}`, { names }) : names || t('chart.objects');
  if (!by) return subject;
  const isByPeriod = by.family === 'date' && measures[0]?.aggregation !== null;
  return t('chart.title.by', {
    subject,
    by: isByPeriod ? t(`chart.periods.${periodOf(by.grain)}`) : by.property.name,
  });
}

export function oversizedNotes(count: number, t: TFunction): string[] {
  return count > 0 ? [t('chart.notes.oversized', { count })] : [];
}

/** An object's values in one line. A bare number carries its property's name. */
export function rowLabel(row: Row, columns: Columns): string {
  const texts = filledColumns(columns)
    .flatMap((column) => figureOf(row, column) ?? [])
    .map(spoken);
  return [...new Set(texts)].filter(Boolean).join(' · ');
}
