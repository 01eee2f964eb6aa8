import { extent, max, range, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Domain, Tick, TickRules } from './ticks';

/** The room for a drawing, in points, and the size of its labels. */
export interface Frame {
  width: number;
  height: number;
  fontSize: number;
}

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PlacedTick extends Tick {
  /** How far its label is moved along the axis to stay inside the frame. */
  shift: number;
}

export interface Axis {
  /** The values at the two edges of the plot. */
  domain: Domain;
  ticks: PlacedTick[];
  place(value: number): number;
}

export const LINE_HEIGHT = 1.25;
export const LABEL_GAP = 8;

/** Rough distances between ticks, in font sizes. */
const TICK_SPACING = { x: 5.5, y: 5 };
const MAX_TICKS = 12;

export function clamp(value: number, least: number, greatest: number): number {
  return Math.min(Math.max(value, least), greatest);
}

/** A phone cannot measure text before it draws it, so these err on the wide side of Inter. */
function emsOf(character: string): number {
  if (/[\s.,:]/.test(character)) return 0.3;
  if (/[\da-ln-vx-z-]/.test(character)) return 0.65;
  return /[A-LN-VX-Z]/.test(character) ? 0.78 : 1;
}

export function labelWidth({ lines }: Tick, fontSize: number): number {
  return (max(lines, (line) => sum(line, emsOf)) ?? 0) * fontSize;
}

export function domainOf(values: readonly number[], rules: TickRules): Domain {
  const [low, high] = extent(values) as Domain;
  // Closer than this, floats leave no room for ticks in between.
  return high - low > Math.max(Math.abs(low) * 1e-12, 1e-9) ? [low, high] : rules.around(low);
}

export function verticalAxis(
  values: Domain,
  rules: TickRules,
  [bottom, top]: Domain,
  { fontSize }: Frame,
): Axis {
  const count = Math.max(2, Math.floor((bottom - top) / (fontSize * TICK_SPACING.y)));
  const domain = rules.round(values, count);
  const ticks = rules.ticks(domain, count).map((tick) => ({ ...tick, shift: 0 }));
  return { domain, ticks, place: scaleLinear(domain, [bottom, top]) };
}

/** Takes the closest round ticks whose labels all fit. `inset` keeps the outermost marks off the plot's edges. */
export function horizontalAxis(
  values: Domain,
  rules: TickRules,
  plot: Box,
  inset: number,
  frame: Frame,
): Axis {
  const place = scaleLinear(values, [plot.left + inset, plot.right - inset]);

  function thoseThatFit(ticks: Tick[]): PlacedTick[] {
    let free = 0;
    return ticks.flatMap((tick) => {
      const half = labelWidth(tick, frame.fontSize) / 2;
      const centre = clamp(place(tick.value), half, frame.width - half);
      if (centre - half < free) return [];
      free = centre + half + LABEL_GAP;
      return { ...tick, shift: centre - place(tick.value) };
    });
  }

  const most = clamp(Math.round((plot.right - plot.left) / (frame.fontSize * TICK_SPACING.x)), 5, MAX_TICKS);
  let ticks = rules.ticks(values, most);
  for (const count of range(most - 1, 1, -1)) {
    if (thoseThatFit(ticks).length === ticks.length) break;
    const fewer = rules.ticks(values, count);
    if (fewer.length > 1) ticks = fewer;
  }
  return { domain: [place.invert(plot.left), place.invert(plot.right)], ticks: thoseThatFit(ticks), place };
}
