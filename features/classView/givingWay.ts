/** How far the list has to go one way before the controls follow. */
const TRAVEL = 32;

export interface ScrollPosition {
  offset: number;
  /** The list's own height, and that of all its rows. */
  height: number;
  contentHeight: number;
}

export interface Stance {
  isAway: boolean;
  /** The offset at which the list last turned round. */
  turn: number;
  /** The list's, or 0 until it has been scrolled. */
  height: number;
}

export const AT_TOP: Stance = { isAway: false, turn: 0, height: 0 };

/**
 * Whether controls that are `room` tall should give way to the list. They leave only when more than that has been
 * scrolled, so a list that gains their room can still be scrolled back. While they move, and when the list changes its
 * height, the offset shifts without the user's doing and does not count.
 */
export function stanceAfter(
  before: Stance,
  reading: ScrollPosition,
  room: number,
  isMoving: boolean,
): Stance {
  const { height, contentHeight } = reading;
  // iOS reports the bounce past either end.
  const offset = Math.max(0, Math.min(reading.offset, contentHeight - height));
  if (offset === 0) return AT_TOP;
  const wasResized = before.height > 0 && height !== before.height;
  if (isMoving || wasResized) return { isAway: before.isAway, turn: offset, height };
  const turn = before.isAway ? Math.max(before.turn, offset) : Math.min(before.turn, offset);
  const hasTurned = Math.abs(offset - turn) > TRAVEL && (before.isAway || offset > room + TRAVEL);
  return hasTurned ? { isAway: !before.isAway, turn: offset, height } : { ...before, turn, height };
}
