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
import { formatterFor } from '../views';
import type { Axis, Box } from './axes';
import { isDrawable, periodOn, scaleOf, valueTypeOf, type Measure, type Scale } from './measures';
import type { Plot, SeriesChart } from './series';

export interface PlacedRuler {
  line: { x1: number; y1: number; x2: number; y2: number };
  label: string;
  value: string;
  /** The label has a strip across the plot to itself, and starts `indent` in from one side where it can. */
  strip: { top: number; height: number; side: 'left' | 'right'; indent: number };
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

  function takeStrip(tops: number[]): number {
    const isFree = (top: number): boolean =>
      top >= 0 &&
      top + height <= plot.bottom &&
      taken.every((other) => top + height <= other.top || top >= other.bottom);
    const top = tops.find(isFree) ?? plot.top;
    taken.push({ top, bottom: top + height });
    return top;
  }

  /** The side on which a label hides fewer marks. */
  function clearerSide(top: number): 'left' | 'right' {
    const inStrip = spots.filter((spot) => Math.abs(spot.y - top - height / 2) < height);
    const countBy = (edge: number): number =>
      inStrip.filter((spot) => Math.abs(spot.x - edge) < (plot.right - plot.left) / 3).length;
    // The newest values are on the right, so a tie keeps those in sight.
    return countBy(plot.right) >= Math.max(1, countBy(plot.left)) ? 'left' : 'right';
  }

  return rulers.map((ruler) => {
    const texts = { label: ruler.label.trim(), value: formatRuler(ruler, chart, locale) };
    if (ruler.axis === 'y') {
      const at = y.place(positionOf(ruler, chart));
      // Just above the line if that is free, else just below it, and so on outwards.
      const top = takeStrip([-1, 0, -2, 1, -3, 2].map((steps) => at + 1 + steps * step));
      const line = { x1: plot.left, x2: plot.right, y1: at, y2: at };
      return { ...texts, line, strip: { top, height, side: clearerSide(top), indent: 0 } };
    }
    const at = x.place(positionOf(ruler, chart));
    const top = takeStrip([0, 1, 2, 3].map((steps) => plot.top + steps * step));
    const side = at - plot.left < plot.right - at ? 'left' : 'right';
    const line = { x1: at, x2: at, y1: plot.top, y2: plot.bottom };
    return { ...texts, line, strip: { top, height, side, indent: Math.abs(at - plot[side]) + 2 } };
  });
}
