import type { ViewSetting } from '@rowlark/core';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { viewOf } from '../support/viewFixtures';
import { createPhone } from './renderApp';

// The drawing is hidden from screen readers, which get its summary.
const DRAWN = { includeHiddenElements: true };

async function openChart(settings: Partial<ViewSetting>) {
  const phone = await createPhone();
  const { api } = phone.account;
  const { id, ids } = await api.createClass(
    'Books',
    { Author: 'string', Year: 'integer', Pages: 'integer' },
    [
      ['Herbert', 1965, 412],
      ['Herbert', 1969, 256],
      ['Le Guin', 1974, 341],
    ],
  );
  const { slots } = viewOf([ids.Author, ids.Year, ids.Pages]);
  await api.mustPost('/views', { classId: id, index: 0, slots, displayMode: 'chart', ...settings });
  phone.open(`/class/${id}`);
  await screen.findByText('Tap the chart to see values');
}

function nativeViews(testId: string, type: string) {
  return screen.getAllByTestId(testId, DRAWN).flatMap((part) => part.findAll((node) => node.type === type));
}

test.each([
  ['line', 'chart-line'],
  ['area', 'chart-area'],
  ['bar', 'chart-bars'],
  ['point', 'chart-dots'],
  ['sector', 'chart-sectors'],
] as const)('a %s chart hands the phone a painted path for each author', async (chartKind, testId) => {
  await openChart({ chartKind });
  const paths = nativeViews(testId, 'RNSVGPath').filter(({ props }) => props.d);
  for (const { props } of paths) expect(props.d).toMatch(/^M[-\d.,e ALMVZhqvz]+$/);
  expect(new Set(paths.map(({ props }) => (props.fill ?? props.stroke).payload)).size).toBe(2);
});

test('a ruler lies on its grid line, and a tap leads to the object', async () => {
  await openChart({ chartKind: 'bar', rulers: [{ axis: 'y', value: 200, label: 'Goal' }] });
  const labels = nativeViews('chart-axis-y', 'RNSVGTSpan').map(({ props }) => props.content);
  const gridLine = nativeViews('chart-axis-y', 'RNSVGLine').slice(-labels.length)[labels.indexOf('200')]!;
  expect(screen.getByTestId('chart-ruler', DRAWN).props.y1).toBeCloseTo(gridLine.props.y1);

  fireEvent(screen.getByLabelText(/^Bar chart/), 'responderRelease', {
    nativeEvent: { locationX: 0, locationY: 0 },
  });
  expect(within(screen.getByLabelText('Selected values')).getByText('412')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Open object'));
  expect(await screen.findByDisplayValue('1965')).toBeOnTheScreen();
});
