import {
  DAY_MS,
  MINUTE_MS,
  NEUTRAL_NOTATION,
  parseValue,
  PERIODS,
  PLAIN,
  plainWallTime,
  toWallTime,
  truncateWallTime,
  withFractions,
  type Ruler,
  type Value,
  type ValueType,
} from '@rowlark/core';
import { least, range, sum } from 'd3-array';
import { formatterFor } from '../views';
import { textWidth, type Axis, type Box } from './axes';
import { isDrawable, periodOn, scaleOf, valueTypeOf, type Measure, type Scale } from './measures';
import type { Plot, SeriesChart } from './series';

const SIDES = ['right', 'left'] as const;
const MARK_RADIUS = 4;
const LABEL_PADDING = 10;

/** A label has a strip across the plot to itself, and starts `indent` in from one side where it can. */
interface Strip {
  top: number;
  height: number;
  side: (typeof SIDES)[number];
  indent: number;
}

export interface PlacedRuler {
  line: { x1: number; y1: number; x2: number; y2: number };
  label: string;
  value: string;
  strip: Strip;
}

function measureOn(axis: Ruler['axis'], { x, ys }: Plot): Measure {
  return axis === 'x' ? x : ys[0];
}

export function scaleOn(axis: Ruler['axis'], plot: Plot | undefined): Scale {
  return plot ? scaleOf(measureOn(axis, plot)) : 'number';
}

/** What a ruler's place is typed as. It may lie between two whole numbers, as their averages do. */
export function rulerTypeOn(axis: Ruler['axis'], plot: Plot | undefined): ValueType {
  return plot ? withFractions(valueTypeOf(measureOn(axis, plot))) : PLAIN.double;
}

/** False for a ruler that was set as a number on what is now a date axis, and the other way round. */
export function fitsAxis({ axis, value, scale }: Ruler, plot: Plot | undefined): boolean {
  const actual = scaleOn(axis, plot);
  return (scale ?? actual) === actual && isDrawable(value, actual);
}

/**
 * Where on its axis a ruler is drawn. A period's mark stands for all of the period, which reaches halfway to the next
 * mark on either side. So 28 September is at the far edge of September's bar, and a day meets that day's mark.
 */
export function positionOf({ axis, value }: Ruler, plot: Plot): number {
  const measure = measureOn(axis, plot);
  const period = periodOn(measure);
  if (!period) return value;
  const start = measure.column.startOf?.(value) as number;
  const [before, after] = [PERIODS[period].shift(start, -1), PERIODS[period].shift(start, 1)];
  const isWholeDay = after - start >= DAY_MS && truncateWallTime(value, 'day') === value;
  const middle = value + (isWholeDay ? DAY_MS : MINUTE_MS) / 2;
  const share = (middle - start) / (after - start);
  return (before + start) / 2 + (share * (after - before)) / 2;
}

/** A ruler that starts in the middle of the data, where it can be seen. */
export function suggestRuler(axis: Ruler['axis'], chart: SeriesChart | undefined): Ruler {
  const values = Float64Array.from(
    chart?.series.flatMap(({ marks }) => marks) ?? [],
    (mark) => mark[axis],
  ).sort();
  return { axis, value: values[Math.floor(values.length / 2)] ?? 0, label: '', scale: scaleOn(axis, chart) };
}

/** The ruler on another axis. A value that the user has set goes with it if it can. */
export function turnRuler(ruler: Ruler, axis: Ruler['axis'], chart: SeriesChart | undefined): Ruler {
  const wasSet = ruler.value !== suggestRuler(ruler.axis, chart).value;
  const keepsValue = wasSet && scaleOn(axis, chart) === scaleOn(ruler.axis, chart);
  return keepsValue ? { ...ruler, axis } : { ...ruler, ...suggestRuler(axis, chart), label: ruler.label };
}

/** A ruler's place as a stored number or date. Null when it does not fit its axis. */
export function rulerValue(ruler: Ruler, plot: Plot | undefined): Value {
  const { axis, value } = ruler;
  if (!fitsAxis(ruler, plot)) return null;
  if (scaleOn(axis, plot) === 'number') return value;
  const plain = plainWallTime(value, truncateWallTime(value, 'day') === value ? 'day' : 'minute');
  return parseValue(PLAIN.date, plain, NEUTRAL_NOTATION) ?? null;
}

/** The ruler at a stored number or date. Undefined when it cannot be drawn there. */
export function moveRuler(ruler: Ruler, to: Value, plot: Plot | undefined): Ruler | undefined {
  if (to === null) return undefined;
  const moved = {
    ...ruler,
    scale: scaleOn(ruler.axis, plot),
    value: typeof to === 'string' ? toWallTime(to) : to,
  };
  return fitsAxis(moved, plot) ? moved : undefined;
}

/** As it was set: a ruler is not rounded to its slot's precision. */
function formatRuler(ruler: Ruler, plot: Plot, locale: string): string {
  return formatterFor(locale).value(valueTypeOf(measureOn(ruler.axis, plot)), rulerValue(ruler, plot));
}

interface Surface {
  plot: Box;
  x: Axis;
  y: Axis;
  fontSize: number;
  /** Where the data is drawn. */
  spots: readonly { x: number; y: number }[];
}

export function placeRulers(
  rulers: readonly Ruler[],
  chart: Plot,
  { plot, x, y, fontSize, spots }: Surface,
  locale: string,
): PlacedRuler[] {
  const height = Math.ceil(fontSize * 1.45);
  const step = height + 2;
  const taken = rulers
    .filter(({ axis }) => axis === 'y')
    .map((ruler) => y.place(positionOf(ruler, chart)))
    .map((at) => ({ top: at, bottom: at }));

  const isFree = (top: number): boolean =>
    top >= 0 &&
    top + height <= plot.bottom &&
    taken.every((other) => top + height <= other.top || top >= other.bottom);

  /** Right above or below its line, and further off only where another ruler is in the way. */
  function stripsAlong(at: number): Strip[] {
    const topsAt = (...offsets: number[]): number[] =>
      offsets.map((steps) => at + 1 + steps * step).filter(isFree);
    const tops = [topsAt(-1, 0), topsAt(-2, 1), topsAt(-3, 2)].find(({ length }) => length > 0) ?? [];
    return tops.flatMap((top) => SIDES.map((side) => ({ top, height, side, indent: 0 })));
  }

  /** At any height, on the side of its line that has more room. */
  function stripsBeside(at: number): Strip[] {
    const side = at - plot.left < plot.right - at ? 'left' : 'right';
    const indent = Math.abs(at - plot[side]) + 2;
    return range(plot.top, plot.bottom, step)
      .filter(isFree)
      .map((top) => ({ top, height, side, indent }));
  }

  function countHiddenMarks({ top, side, indent }: Strip, labelWidth: number): number {
    const start = Math.min(indent, plot.right - plot.left - labelWidth);
    return sum(spots, (spot) => {
      const inset = Math.abs(spot.x - plot[side]);
      const isInStrip = spot.y > top - MARK_RADIUS && spot.y < top + height + MARK_RADIUS;
      return Number(isInStrip && inset > start - MARK_RADIUS && inset < start + labelWidth + MARK_RADIUS);
    });
  }

  return rulers.map((ruler) => {
    const label = ruler.label.trim();
    const value = formatRuler(ruler, chart, locale);
    const labelWidth = textWidth(`${label} ${value}`, fontSize) + LABEL_PADDING;
    const isLevel = ruler.axis === 'y';
    const at = (isLevel ? y : x).place(positionOf(ruler, chart));
    const line = isLevel
      ? { x1: plot.left, x2: plot.right, y1: at, y2: at }
      : { x1: at, x2: at, y1: plot.top, y2: plot.bottom };
    const strips = isLevel ? stripsAlong(at) : stripsBeside(at);
    const clearest = least(strips, (candidate) => countHiddenMarks(candidate, labelWidth));
    const strip = clearest ?? { top: plot.top, height, side: 'right', indent: 0 };
    taken.push({ top: strip.top, bottom: strip.top + height });
    return { label, value, line, strip };
  });
}
