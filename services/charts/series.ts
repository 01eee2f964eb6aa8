import { groupBy, type Aggregation, type ViewSetting } from '@rowlark/core';
import type { Column, Columns, Group, Row, ViewResult } from '../views';
import { groupColorOf, type Colorable } from './colors';
import { isDrawable, measureRows, scaleOf, type Measure } from './measures';

type SeriesSettings = Pick<ViewSetting, 'chartKind' | 'plotsExtraSlots'>;

export interface Plot {
  x: Measure;
  /** Slot 2, then those of slots 3 and 4 that are plotted beside it. */
  ys: [Measure, ...Measure[]];
}

/** One point or bar, and the objects behind it. */
export interface Mark {
  x: number;
  y: number;
  rows: readonly Row[];
}

export interface Series extends Colorable {
  /** Null where the chart is not split into groups. */
  group: Group | null;
  measure: Measure;
  /** By rising X. Never empty. */
  marks: Mark[];
}

export interface SeriesChart extends Plot {
  kind: ViewSetting['chartKind'];
  series: Series[];
  /** How many objects lack X, and how many of the others lack each Y. */
  blanks: Map<Column, number>;
  oversizedCount: number;
}

function hasAxis(column: Column | null | undefined): column is Column {
  return column?.family === 'number' || column?.family === 'date';
}

/** Undefined unless slots 1 and 2 both hold numbers or dates. */
export function plotOf({ chartKind, plotsExtraSlots }: SeriesSettings, columns: Columns): Plot | undefined {
  const [, x, y, ...extras] = columns;
  if (!hasAxis(x) || !hasAxis(y)) return undefined;
  const usual: Aggregation = chartKind === 'bar' && y.family === 'number' ? 'sum' : 'average';
  const measureOf = (column: Column): Measure => ({
    column,
    aggregation: chartKind === 'point' ? null : (column.aggregation ?? y.aggregation ?? usual),
  });
  const main = measureOf(y);
  const beside = (plotsExtraSlots ? extras : [])
    .filter(hasAxis)
    .map(measureOf)
    .filter((extra) => extra.column.family === y.family && scaleOf(extra) === scaleOf(main));
  return { x: { column: x, aggregation: null }, ys: [main, ...beside] };
}

/** A line, bar, point or area chart of the result. */
export function buildSeriesChart(settings: SeriesSettings, result: ViewResult): SeriesChart | undefined {
  const plot = plotOf(settings, result.columns);
  if (!plot) return undefined;
  const chart: SeriesChart = {
    ...plot,
    kind: settings.chartKind,
    series: [],
    blanks: new Map(),
    oversizedCount: 0,
  };

  function rowsWith(column: Column, rows: readonly Row[]): Row[] {
    const filled = rows.filter(({ keys }) => keys[column.index] !== null);
    const blankCount = rows.length - filled.length;
    if (blankCount > 0) chart.blanks.set(column, (chart.blanks.get(column) ?? 0) + blankCount);
    return filled;
  }

  const [groupColumn] = result.columns;
  const isSplit = groupColumn && groupColumn.property !== plot.x.column.property;
  const hasSeveralGroups = isSplit && result.groupPlaces.size > 1;
  for (const group of isSplit ? result.groups : [null]) {
    const rows = rowsWith(plot.x.column, (group ?? result.total).members);
    const groupPlace = group ? (result.groupPlaces.get(group.key) as number) : 0;
    const groupColor = group && plot.ys.length === 1 ? groupColorOf(group, result) : undefined;
    for (const [position, measure] of plot.ys.entries()) {
      const all = marksOf(rowsWith(measure.column, rows), measure);
      const marks = all.filter(({ x, y }) => isDrawable(x) && isDrawable(y));
      chart.oversizedCount += all.length - marks.length;
      const id = JSON.stringify([group?.key, measure.column.index]);
      const place = groupPlace * plot.ys.length + position;
      const ownColor = hasSeveralGroups ? groupColor : measure.column.color;
      if (marks.length > 0) chart.series.push({ id, place, ownColor, group, measure, marks });
    }
  }
  return chart;
}

function marksOf(filled: readonly Row[], measure: Measure): Mark[] {
  const rowsAt = groupBy(filled, ({ keys }) => keys[1] as number);
  const marks: Mark[] = [];
  // A typed array sorts without calling back into JavaScript, which counts where there is no JIT.
  for (const x of Float64Array.from(rowsAt.keys()).sort()) {
    const together = rowsAt.get(x) as Row[];
    for (const rows of measure.aggregation ? [together] : together.map((row) => [row]))
      marks.push({ x, y: measureRows(rows, measure) as number, rows });
  }
  return marks;
}
