import { AT_TOP, stateAfterScroll } from './collapseOnScroll';

const ROOM = 100;

/** Whether the controls are away after each offset. The list gains their room while they are. */
function scroll(contentHeight: number, offsets: number[], movingAt = -1) {
  let state = AT_TOP;
  return offsets.map((offset, step) => {
    const height = 500 + (state.isCollapsed ? ROOM : 0);
    state = stateAfterScroll(state, { offset, height, contentHeight }, ROOM, step === movingAt);
    return state.isCollapsed;
  });
}

test('the controls leave on the way down and return on the way up, but not for a tremor', () => {
  expect(scroll(5000, [50, 200, 210, 900, 880, 860])).toEqual([false, true, true, true, true, false]);
});

test('a list that is barely longer than the screen keeps them, however far it is pulled', () => {
  expect(scroll(620, [60, 120, 300])).toEqual([false, false, false]);
});

test('the end of a list that has just grown, and its bounce, do not bring them back', () => {
  expect(scroll(800, [300, 200, 280, 200])).toEqual([true, true, true, true]);
});

test('the list sliding under a resting finger does not bring them back, but its top does', () => {
  expect(scroll(5000, [300, 300, 200, 200, -20], 2)).toEqual([true, true, true, true, false]);
});
