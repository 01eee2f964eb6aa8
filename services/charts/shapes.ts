import { groupBy } from '@rowlark/core';
import { greatest, least, max, min } from 'd3-array';
import type { Point, SeriesLayout, Spot } from './layout';

// An element for each of 9,999 marks takes seconds to draw. So a colour's marks make one path, and those that
// fall on the same point of the screen are drawn once.

const BAR_CORNER = 3;

function short(value: number): number {
  return Math.round(value * 100) / 100;
}

function byColumn(spots: readonly Spot[]): Map<number, Spot[]> {
  return groupBy(spots, ({ x }) => Math.floor(x));
}

/** The corners that show of a line: in each column one point wide, the first, highest, lowest and last. */
export function thinLine(spots: readonly Spot[]): Spot[] {
  return [...byColumn(spots).values()].flatMap((column) => {
    const kept = [column[0], least(column, ({ y }) => y), greatest(column, ({ y }) => y), column.at(-1)];
    return column.filter((spot) => kept.includes(spot));
  });
}

/** To be stroked with round caps, as wide as a dot. */
export function dotsPath(points: readonly Point[]): string {
  const dots = points.map(({ x, y }) => `M${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}h0.01`);
  return [...new Set(dots)].join('');
}

function hairlinesPath(spots: readonly Spot[]): string {
  return Array.from(byColumn(spots), ([left, column]) => {
    const top = min(column, ({ y, base }) => Math.min(y, base)) as number;
    const bottom = max(column, ({ y, base }) => Math.max(y, base)) as number;
    return `M${left} ${short(bottom)}V${short(Math.min(top, bottom - 1))}h1V${short(bottom)}z`;
  }).join('');
}

/** To be filled. A bar of zero is one point tall, so that it differs from no bar. */
export function barsPath(spots: readonly Spot[], { barWidth, isStacked }: SeriesLayout): string {
  if (barWidth <= 1) return hairlinesPath(spots);
  return spots
    .map(({ x, y, base }) => {
      const length = Math.max(Math.abs(y - base), isStacked ? 0 : 1);
      const corner = isStacked ? 0 : short(Math.min(BAR_CORNER, barWidth / 4, length));
      const direction = y > base ? 1 : -1;
      const side = short(direction * (length - corner));
      const rise = direction * corner;
      const end = `q0 ${rise} ${corner} ${rise}h${short(barWidth - 2 * corner)}q${corner} 0 ${corner} ${-rise}`;
      return `M${short(x - barWidth / 2)} ${short(base)}v${side}${end}v${-side}z`;
    })
    .join('');
}
