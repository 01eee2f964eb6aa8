import { COLUMN_WIDTHS, type Property } from '@rowlark/core';
import { bisector, sum } from 'd3-array';

/** The frozen column leaves the rest of the screen to those that scroll. */
const FROZEN_SHARE = { fitted: 0.4, chosen: 0.65 };

export interface ColumnSize {
  property: Property;
  width: number;
  /** The user has not chosen its width. */
  isFitted: boolean;
}

export interface ColumnPlace {
  property: Property;
  /** From the frozen column's right edge. */
  left: number;
  width: number;
}

export interface ColumnPlaces {
  frozen: ColumnPlace;
  others: readonly ColumnPlace[];
  /** Of all the others, with the room after them. */
  scrollWidth: number;
  /** How much of that is in sight. */
  viewportWidth: number;
}

export function withinLimits(width: number): number {
  return Math.min(Math.max(Math.round(width), COLUMN_WIDTHS.least), COLUMN_WIDTHS.most);
}

/** Takes at least one column. Those of no chosen width share any room that is left over. */
export function placeColumns(
  sizes: readonly ColumnSize[],
  tableWidth: number,
  endRoom: number,
): ColumnPlaces {
  const capped = sizes.map((size, index) => {
    const most = index === 0 ? tableWidth * FROZEN_SHARE[size.isFitted ? 'fitted' : 'chosen'] : Infinity;
    return { ...size, width: Math.min(size.width, most) };
  });
  const spare = Math.max(tableWidth - endRoom - sum(capped, ({ width }) => width), 0);
  const share = spare / capped.filter(({ isFitted }) => isFitted).length;
  let end = 0;
  const [frozen, ...others] = capped.map(({ property, width, isFitted }, index) => {
    const place = { property, left: end, width: Math.floor(isFitted ? width + share : width) };
    if (index > 0) end += place.width;
    return place;
  }) as [ColumnPlace, ...ColumnPlace[]];
  return { frozen, others, scrollWidth: end + endRoom, viewportWidth: tableWidth - frozen.width };
}

const byLeftEdge = bisector((place: ColumnPlace) => place.left);

/** The bounds, as `slice` takes them, of the columns that reach in between two offsets. */
export function columnsBetween(others: readonly ColumnPlace[], from: number, to: number): [number, number] {
  return [Math.max(byLeftEdge.right(others, from) - 1, 0), byLeftEdge.left(others, to)];
}

/** The nearest offset at which a stretch is in sight. Of one that is too long, the start shows. */
export function offsetShowing(start: number, length: number, offset: number, viewport: number): number {
  return Math.min(start, Math.max(offset, start + length - viewport));
}
