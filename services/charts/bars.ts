import { groupBy } from '@rowlark/core';
import { max, min, pairs } from 'd3-array';
import { clamp, type Domain } from './axes';
import { isAdditive } from './measures';
import type { Mark, SeriesChart } from './series';

const MOST_BARS_SIDE_BY_SIDE = 48;
const WIDEST_LANE = 56;
/** A few bars stay this easy to see even when two of them nearly coincide. */
const NARROWEST_SPARSE_BAND = 8;
const FILLED_SHARE = 0.8;

/** How the bars that share an X stand. */
interface BarArrangement {
  isStacked: boolean;
  /** Where a bar starts that stands on others. */
  bases: Map<Mark, number>;
  /** How many lanes a bar stands to the right of its X. */
  lanes: Map<Mark, number>;
  /** The width of all the bars at one X with their margin, of one lane, and of the bar in it. */
  widthsIn(plotWidth: number, domain: Domain): { band: number; lane: number; bar: number };
}

/** Side by side, or stacked where they add up and would otherwise be slivers. `widest` is in the units of X. */
export function arrangeBars(marks: readonly Mark[], { ys }: SeriesChart, widest = Infinity): BarArrangement {
  const marksAt = groupBy(marks, ({ x }) => x);
  const shared = [...marksAt.values()].filter((together) => together.length > 1);
  const mostShared = max(shared, (together) => together.length) ?? 1;
  const isCrowded = mostShared > 1 && mostShared * marksAt.size > MOST_BARS_SIDE_BY_SIDE;
  const isStacked = isCrowded && ys.length === 1 && isAdditive(ys[0]);
  const laneCount = isStacked ? 1 : mostShared;

  const bases = new Map<Mark, number>();
  const lanes = new Map<Mark, number>();
  for (const together of shared) {
    const reached = { up: 0, down: 0 };
    together.forEach((mark, position) => {
      if (!isStacked) return lanes.set(mark, position - (together.length - 1) / 2);
      const direction = mark.y < 0 ? 'down' : 'up';
      bases.set(mark, reached[direction]);
      reached[direction] += mark.y;
    });
  }

  const closest = min(pairs(Float64Array.from(marksAt.keys()).sort(), (a, b) => b - a));
  return {
    isStacked,
    bases,
    lanes,
    widthsIn(plotWidth, [low, high]) {
      const gap = Math.min(closest ?? high - low, widest);
      const narrowest = Math.min(NARROWEST_SPARSE_BAND, plotWidth / marksAt.size / 2);
      const band = clamp(plotWidth * (gap / (high - low + gap)), narrowest, WIDEST_LANE * laneCount);
      const lane = (band * FILLED_SHARE) / laneCount;
      return { band, lane, bar: laneCount > 1 ? lane * 0.9 : lane };
    },
  };
}
