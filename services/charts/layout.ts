import { PERIODS, type Ruler } from '@rowlark/core';
import { least, max } from 'd3-array';
import { clamp, domainOf, horizontalAxis, LABEL_GAP, LINE_HEIGHT, textWidth, verticalAxis } from './axes';
import type { Axis, Box, Frame } from './axes';
import { arrangeBars } from './bars';
import { periodOn, scaleOf } from './measures';
import { fitsAxis, placeRulers, positionOf, type PlacedRuler } from './rulers';
import type { Mark, Series, SeriesChart } from './series';
import { tickRulesFor } from './ticks';
import type { Language } from './wording';

/** Room for a dot on the outermost X. */
const EDGE_INSET = 7;

export interface Point {
  x: number;
  y: number;
}

/** A mark where it is drawn. */
export interface Spot extends Point {
  series: Series;
  mark: Mark;
  /** Where its bar starts. */
  base: number;
}

/** All positions are in points from the frame's top left corner. */
export interface SeriesLayout extends Frame {
  kind: SeriesChart['kind'];
  plot: Box;
  x: Axis;
  y: Axis;
  /** The value that bars and areas rise from. */
  baseValue: number;
  barWidth: number;
  isStacked: boolean;
  spots: Map<Series, Spot[]>;
  rulers: PlacedRuler[];
}

/** Lays out `shown`, which is at least one of the chart's series. The axes stretch to include the rulers. */
export function layOutSeries(
  chart: SeriesChart,
  shown: readonly Series[],
  allRulers: readonly Ruler[],
  frame: Frame,
  language: Language,
): SeriesLayout {
  const { kind } = chart;
  const { width, height, fontSize } = frame;
  const rulers = allRulers.filter((ruler) => fitsAxis(ruler, chart));
  const ruled = (on: Ruler['axis']): number[] =>
    rulers.filter(({ axis }) => axis === on).map((ruler) => positionOf(ruler, chart));
  const marks = shown.flatMap((series) => series.marks);
  const period = periodOn(chart.x);
  // A bar may be wider than its period where its neighbours are far off, unless it could then cover a ruler's date.
  const widest = period && ruled('x').length > 0 ? PERIODS[period].usualLength : undefined;
  const bars = kind === 'bar' ? arrangeBars(marks, chart, widest) : undefined;
  const topOf = (mark: Mark): number => mark.y + (bars?.bases.get(mark) ?? 0);

  const roomForLabels = (lineCount: number): number =>
    Math.ceil(LABEL_GAP + lineCount * fontSize * LINE_HEIGHT);
  // This leaves room for the label of a ruler at the very top.
  const top = roomForLabels(1) - 4;
  const bottom = height - roomForLabels(2);
  const hasZero = scaleOf(chart.ys[0]) === 'number';
  const zero = hasZero && (kind === 'bar' || kind === 'area') ? [0] : [];
  const yRules = tickRulesFor(chart.ys[0], language);
  const y = verticalAxis(
    domainOf(marks.map(topOf).concat(ruled('y'), zero), yRules),
    yRules,
    [bottom, top],
    frame,
  );

  const yLabels = y.ticks.flatMap(({ lines }) => lines);
  const left = Math.ceil((max(yLabels, (line) => textWidth(line, fontSize)) ?? 0) + LABEL_GAP);
  const plot = { left, right: width - 1, top, bottom };
  const xRules = tickRulesFor(chart.x, language);
  const xDomain = domainOf(marks.map((mark) => mark.x).concat(ruled('x')), xRules);
  const { band = 0, lane = 0, bar: barWidth = 0 } = bars?.widthsIn(plot.right - left, xDomain) ?? {};
  const x = horizontalAxis(xDomain, xRules, plot, Math.max(band / 2, EDGE_INSET), frame);

  const baseValue = hasZero ? clamp(0, ...y.domain) : y.domain[0];
  const spotsOf = (series: Series): Spot[] =>
    series.marks.map((mark) => ({
      series,
      mark,
      x: x.place(mark.x) + (bars?.lanes.get(mark) ?? 0) * lane,
      y: y.place(topOf(mark)),
      base: y.place(bars?.bases.get(mark) ?? baseValue),
    }));
  const spots = new Map(shown.map((series) => [series, spotsOf(series)]));
  const surface = { plot, x, y, fontSize, spots: [...spots.values()].flat() };
  return {
    ...frame,
    height: bottom + roomForLabels(max(x.ticks, ({ lines }) => lines.length) ?? 1),
    kind,
    plot,
    x,
    y,
    baseValue,
    barWidth,
    isStacked: bars?.isStacked ?? false,
    spots,
    rulers: placeRulers(rulers, chart, surface, language.locale),
  };
}

/** Stays the same while the data around the spot changes. */
export function spotId({ series, mark }: Spot): string {
  return `${series.id} ${series.measure.aggregation ? mark.x : mark.rows[0]?.object.id}`;
}

/** The spot that a tap means. Anywhere on a bar counts, and of bars under one finger the one that ends nearest. */
export function nearestSpot({ kind, spots, barWidth }: SeriesLayout, tap: Point): Spot | undefined {
  return least([...spots.values()].flat(), ({ x, y, base }) => {
    const toEnd = Math.hypot(tap.x - x, tap.y - y);
    if (kind !== 'bar') return toEnd;
    const across = Math.max(0, Math.abs(tap.x - x) - Math.max(barWidth / 2, 2));
    const along = tap.y - clamp(tap.y, Math.min(y, base), Math.max(y, base));
    // Above a short bar, a tap still means that bar and not its tall neighbour.
    return Math.hypot(across, along / 20) + toEnd / 1e5;
  });
}
