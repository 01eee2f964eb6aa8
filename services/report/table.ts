import { holdsPictures, propertyValue, rulesOf, type Aggregation } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { accentIn, PALETTES } from '../../theme';
import { asPart, inBatches, type Steps } from '../async/steps';
import {
  aggregate,
  aggregateLabel,
  filledColumns,
  formatAggregate,
  groupLabel,
  highlightIn,
  wordedFor,
  type Row,
  type Summary,
  type TotalledColumn,
  type ValueColumn,
  type ViewResult,
} from '../views';

const CELLS_PER_STEP = 1_000;

export interface ReportCell {
  text: string;
  /** Smaller, below the text. */
  note?: string;
  isNumeric?: boolean;
  color?: string;
  /** Bold, so that it shows without colour too. */
  isHighlighted?: boolean;
  /** Printed in place of the text, if the picture can be had. */
  pictureKey?: string;
}

/** A line has a cell for each column. In a group's and the total's, the first one names it. */
export interface ReportLine {
  kind: 'header' | 'group' | 'object' | 'total';
  cells: ReportCell[];
}

export interface TableContent {
  columns: readonly TotalledColumn[];
  header: ReportLine;
  lines: ReportLine[];
}

const BLANK: ReportCell = { text: '' };

function cellReader(
  column: TotalledColumn,
  result: ViewResult,
  { t, hasPictures }: TableOptions,
): (row: Row) => ReportCell {
  const { property, family } = column;
  const { marksNegatives } = rulesOf(property);
  const isPicture = hasPictures && holdsPictures(property);
  const mediaText =
    family === 'media' && t(isPicture ? 'report.noPicture' : 'report.media', { ...wordedFor(property) });
  return (row) => {
    const key = column.keyIn(row);
    if (key === null) return BLANK;
    if (mediaText)
      return { text: mediaText, color: PALETTES.light.muted, pictureKey: isPicture ? `${key}` : undefined };
    const highlight = highlightIn(row, property, result);
    const usual = marksNegatives && Number(key) < 0 ? PALETTES.light.error : undefined;
    return {
      text: column.format(key, propertyValue(row.object, property)),
      isNumeric: family === 'number',
      color: highlight ? accentIn('light', highlight) : usual,
      isHighlighted: highlight !== undefined,
    };
  };
}

/** Aggregates stand in their columns. Those of the view that have no place there follow the number of objects. */
function summaryCells(
  name: string,
  summary: Summary,
  columns: readonly TotalledColumn[],
  { columns: slots }: ViewResult,
  t: TFunction,
): ReportCell[] {
  function textOf(column: ValueColumn, aggregation: Aggregation): string {
    const value = aggregate(summary.members, column, aggregation);
    return value === null ? '' : formatAggregate(value, column, aggregation);
  }
  const placed = columns.slice(1);
  const unplaced = [...columns.slice(0, 1), ...filledColumns(slots.slice(1))].flatMap((column) => {
    const { property, aggregation } = column;
    const isPlaced = placed.some(
      (other) => other.property.id === property.id && other.aggregation === aggregation,
    );
    const text = aggregation && !isPlaced && textOf(column, aggregation);
    return text ? `${aggregateLabel(column, aggregation, t)} ${text}` : [];
  });
  return [
    {
      text: name,
      note: [t('common.objectCount', { count: summary.count }), ...new Set(unplaced)].join(' · '),
    },
    ...placed.map((column) => {
      const { property, aggregation } = column;
      const text = aggregation && textOf(column, aggregation);
      if (!text) return BLANK;
      return {
        text,
        isNumeric: column.family === 'number',
        note: t(`views.aggregateOf.${aggregation}`, { property: '', ...wordedFor(property) }).trim(),
      };
    }),
  ];
}

interface TableOptions {
  t: TFunction;
  hasPictures: boolean;
}

/** Every group with its objects, and the total. A view that is not grouped has only the total. */
export function* tableContent(
  result: ViewResult,
  columns: readonly TotalledColumn[],
  options: TableOptions,
): Steps<TableContent> {
  const { t } = options;
  const readers = columns.map((column) => cellReader(column, result, options));
  const lines: ReportLine[] = [];
  for (const [index, group] of result.groups.entries()) {
    const name = groupLabel(group.key, result.columns, t);
    if (result.columns[0])
      lines.push({ kind: 'group', cells: summaryCells(name, group, columns, result, t) });
    const addRows = (from: number, to: number): void => {
      for (const row of group.rows.slice(from, to))
        lines.push({ kind: 'object', cells: readers.map((read) => read(row)) });
    };
    yield* asPart(
      index,
      result.groups.length,
      inBatches(group.count, addRows, Math.ceil(CELLS_PER_STEP / columns.length)),
    );
  }
  lines.push({ kind: 'total', cells: summaryCells(t('report.total'), result.total, columns, result, t) });
  const header: ReportLine = {
    kind: 'header',
    cells: columns.map(({ property, family }) => ({ text: property.name, isNumeric: family === 'number' })),
  };
  return { columns, header, lines };
}
