import { extent, range, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

export type Domain = [number, number];

export interface Tick {
  value: number;
  /** A date's second line holds its year or day, where that changes. */
  lines: string[];
}

export interface TickRules {
  /** Gives a lone value room on both sides. */
  around(value: number): Domain;
  /** Widens a domain to round ends. */
  round(domain: Domain, count: number): Domain;
  /** About `count` round values, never finer than the data. */
  ticks(domain: Domain, count: number): Tick[];
}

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

export interface Axis {
  /** The values at the two edges of the plot. */
  domain: Domain;
  ticks: Tick[];
  place(value: number): number;
}

export const LINE_HEIGHT = 1.25;
export const LABEL_GAP = 8;

/** Rough distances between ticks, in font sizes. */
const TICK_SPACING = { x: 3.5, y: 4.5 };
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

export function textWidth(text: string, fontSize: number): number {
  return sum(text, emsOf) * fontSize;
}

/** Where to centre a text so that it stays inside the frame. */
export function centreInFrame(text: string, at: number, { width, fontSize }: Frame): number {
  const half = textWidth(text, fontSize) / 2;
  return clamp(at, half, width - half);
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
  return { domain, ticks: rules.ticks(domain, count), place: scaleLinear(domain, [bottom, top]) };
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

  function thoseThatFit(ticks: Tick[]): Tick[] {
    const freeFrom: number[] = [];
    return ticks.filter(({ value, lines }) => {
      const spans = lines.map((line) => {
        const centre = centreInFrame(line, place(value), frame);
        const half = (textWidth(line, frame.fontSize) + LABEL_GAP) / 2;
        return { from: centre - half, to: centre + half };
      });
      if (spans.some(({ from }, row) => from < (freeFrom[row] ?? from))) return false;
      spans.forEach(({ to }, row) => (freeFrom[row] = to));
      return true;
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
