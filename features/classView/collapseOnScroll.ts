/** How far the list has to go one way before the controls follow. */
const MIN_TRAVEL = 32;

export interface ScrollPosition {
  offset: number;
  /** The list's own height, and that of all its rows. */
  height: number;
  contentHeight: number;
}

export interface CollapseState {
  isCollapsed: boolean;
  /** The offset at which the list last turned round. */
  turningPoint: number;
  /** The list's height, or 0 until it has been scrolled. */
  height: number;
}

export const AT_TOP: CollapseState = { isCollapsed: false, turningPoint: 0, height: 0 };

/**
 * The controls collapse on the way down and return on the way up. They collapse only when more than their height has
 * been scrolled, so that the list, which grows by as much, can still be scrolled back. While they move, and when the
 * list changes its height, the offset shifts without the user's doing and does not count.
 */
export function stateAfterScroll(
  before: CollapseState,
  position: ScrollPosition,
  controlsHeight: number,
  isMoving: boolean,
): CollapseState {
  const { height, contentHeight } = position;
  // iOS reports the bounce past either end.
  const offset = Math.max(0, Math.min(position.offset, contentHeight - height));
  if (offset === 0) return AT_TOP;
  const wasResized = before.height > 0 && height !== before.height;
  if (isMoving || wasResized) return { isCollapsed: before.isCollapsed, turningPoint: offset, height };
  const turningPoint = before.isCollapsed
    ? Math.max(before.turningPoint, offset)
    : Math.min(before.turningPoint, offset);
  const toggles =
    Math.abs(offset - turningPoint) > MIN_TRAVEL &&
    (before.isCollapsed || offset > controlsHeight + MIN_TRAVEL);
  return toggles
    ? { isCollapsed: !before.isCollapsed, turningPoint: offset, height }
    : { ...before, turningPoint, height };
}
