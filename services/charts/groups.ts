import type { ViewSetting } from '@rowlark/core';
import { extent, sort, sum } from 'd3-array';
import { filledColumns, type Column, type Columns, type Group, type ViewResult } from '../views';
import { groupColorOf, type Colorable } from './colors';
import { isAdditive, isDrawable, measureRows, type Measure } from './measures';

type GroupSettings = Pick<ViewSetting, 'sectorMode' | 'sectorSlot'>;

export interface GroupValue extends Colorable {
  group: Group;
  value: number;
}

/** What a sector chart and a chart of one bar per group both show. */
export interface GroupChart {
  /** Null where objects are counted. */
  measure: Measure | null;
  /** In the view's order, except that names go from the largest value down unless the view orders its groups. */
  values: GroupValue[];
  /** The groups that have nothing to aggregate. */
  blanks: Group[];
  oversizedCount: number;
}

/** From where to where something runs, as shares of a whole. */
export interface ShareRange {
  start: number;
  end: number;
}

export type Sector = GroupValue & ShareRange;

export function isGroupKind(kind: ViewSetting['chartKind']): boolean {
  return kind === 'sector' || kind === 'groupBar';
}

/** A slot without an aggregation is summed, or counted if it holds no numbers. */
export function groupMeasureOf(column: Column): Measure {
  return { column, aggregation: column.aggregation ?? (column.family === 'number' ? 'sum' : 'count') };
}

/** The chosen slot or, while that is empty, the first that holds numbers. */
export function sectorColumnOf({ sectorSlot }: GroupSettings, columns: Columns): Column | undefined {
  const shown = filledColumns(columns.slice(1));
  return (
    shown.find(({ index }) => index === sectorSlot) ??
    shown.find(({ family }) => family === 'number') ??
    shown[0]
  );
}

export function buildGroupChart(settings: GroupSettings, result: ViewResult): GroupChart {
  const { columns, groups, groupPlaces, groupOrder } = result;
  const slotColor = groupPlaces.size > 1 ? undefined : columns[0]?.color;
  const column = settings.sectorMode === 'aggregate' ? sectorColumnOf(settings, columns) : undefined;
  const measure = column ? groupMeasureOf(column) : null;
  const chart: GroupChart = { measure, values: [], blanks: [], oversizedCount: 0 };
  for (const group of groups) {
    const value = measure ? measureRows(group.members, measure) : group.count;
    const place = groupPlaces.get(group.key) as number;
    const ownColor = groupColorOf(group, result) ?? slotColor;
    if (value === null) chart.blanks.push(group);
    else if (isDrawable(value))
      chart.values.push({ id: JSON.stringify(group.key), place, ownColor, group, value });
    else chart.oversizedCount++;
  }
  if (columns[0]?.family === 'text' && !groupOrder)
    chart.values = sort(chart.values, ({ value }) => -Math.abs(value));
  return chart;
}

export function valuesOfSign({ values }: GroupChart, sign: number): GroupValue[] {
  return values.filter(({ value }) => Math.sign(value) === sign);
}

/** Null for averages and the like, which do not add up. */
export function totalOf(values: readonly GroupValue[], { measure }: GroupChart): number | null {
  // An object with several tags is in several groups, and counts once.
  const rows = [...new Set(values.flatMap(({ group }) => group.members))];
  if (!measure) return rows.length;
  return isAdditive(measure) ? measureRows(rows, measure) : null;
}

/** Clockwise from the top, as shares of a turn. */
export function sectorsOf(values: readonly GroupValue[]): Sector[] {
  const whole = sum(values, ({ value }) => value);
  let sumSoFar = 0;
  return values.map((item) => {
    // Where the values are negative, the first start would be -0.
    const start = Math.abs(sumSoFar / whole);
    sumSoFar += item.value;
    return { ...item, start, end: sumSoFar / whole };
  });
}

/** The sector in the direction of a point, given from the centre. */
export function sectorAt(sectors: readonly Sector[], right: number, down: number): Sector | undefined {
  const turn = (Math.atan2(right, -down) / (2 * Math.PI) + 1) % 1;
  return sectors.find(({ end }) => turn < end);
}

/** Bars on one track from the least value to the greatest, each running from zero. */
export function groupBarsOf(values: readonly GroupValue[]): (GroupValue & ShareRange)[] {
  const [least, greatest] = extent([0, ...values.map(({ value }) => value)]) as [number, number];
  const shareOf = (value: number): number => (value - least) / (greatest - least || 1);
  return values.map((item) => ({
    ...item,
    start: shareOf(Math.min(item.value, 0)),
    end: shareOf(Math.max(item.value, 0)),
  }));
}
