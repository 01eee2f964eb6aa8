import { propertyValue, type Ruler } from '@rowlark/core';
import { extent } from 'd3-array';
import { groupLabel, type Columns } from '../views';
import type { SeriesLayout, Spot } from './layout';
import { formatMeasure, type Measure } from './measures';
import { fitsAxis } from './rulers';
import type { Series, SeriesChart } from './series';
import { measureLabel, oversizedNotes, rowLabel, sharesAggregation, chartTitle } from './wording';
import type { Description, Language, TapDetails } from './wording';

export function describeSeriesChart(
  chart: SeriesChart,
  rulers: readonly Ruler[],
  { t }: Language,
): Description {
  const blanks = [...chart.blanks].map(([{ property }, count]) =>
    t('chart.notes.blankObjects', { count, property: property.name }),
  );
  const unfit = rulers
    .filter((ruler) => !fitsAxis(ruler, chart))
    .map(({ axis }) => t(`chart.notes.unfitRuler.${axis}`));
  return {
    title: chartTitle(chart.ys, chart.x.column, t),
    notes: [...new Set([...blanks, ...oversizedNotes(chart.oversizedCount, t), ...unfit])],
  };
}

export function seriesLabel(
  { group, measure }: Series,
  { ys }: SeriesChart,
  columns: Columns,
  { t }: Language,
): string {
  const name = sharesAggregation(ys) ? measure.column.property.name : measureLabel(measure, t);
  if (!group) return name;
  const groupName = groupLabel(group.key, columns, t);
  return ys.length > 1 ? `${groupName} · ${name}` : groupName;
}

/** What a screen reader says in place of the drawing. */
export function summarizeSeries(
  chart: SeriesChart,
  { spots, rulers }: SeriesLayout,
  { t }: Language,
): string {
  const shown = [...spots.keys()];
  function rangeOf(measure: Measure, axis: Ruler['axis']): string[] {
    const within = shown.filter((series) => axis === 'x' || series.measure === measure);
    const [low, high] = extent(
      within.flatMap(({ marks }) => marks),
      (mark) => mark[axis],
    );
    if (low === undefined) return [];
    const [from, to] = [low, high].map((value) => formatMeasure(value, measure));
    return [
      t(low === high ? 'chart.summary.value' : 'chart.summary.range', {
        name: measureLabel(measure, t),
        from,
        to,
      }),
    ];
  }
  return [
    t('chart.summary.series', { kind: t(`chart.kinds.${chart.kind}`), count: shown.length }),
    ...rangeOf(chart.x, 'x'),
    ...chart.ys.flatMap((measure) => rangeOf(measure, 'y')),
    ...rulers.map(({ label, value }) =>
      t('chart.summary.ruler', { name: label || t('chart.summary.unnamedRuler'), value }),
    ),
  ].join(' ');
}

export function readSpot(
  { series, mark }: Spot,
  chart: SeriesChart,
  columns: Columns,
  { t }: Language,
): TapDetails {
  const { group, measure } = series;
  const [groupColumn] = columns;
  const only = mark.rows.length === 1 ? mark.rows[0] : undefined;
  const { property, format } = chart.x.column;
  const isOwnValue = only && measure.aggregation !== 'count';
  return {
    cells: [
      ...(group && groupColumn
        ? [{ label: groupColumn.property.name, value: groupLabel(group.key, columns, t) }]
        : []),
      { label: property.name, value: format(mark.x, only && propertyValue(only.object, property)) },
      {
        label: isOwnValue ? measure.column.property.name : measureLabel(measure, t),
        value: formatMeasure(mark.y, measure),
      },
    ],
    caption:
      only &&
      rowLabel(
        only,
        columns.slice(2).filter((column) => column !== measure.column),
      ),
    rows: mark.rows,
  };
}
