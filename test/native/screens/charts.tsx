import type { PropertyType, ViewSetting } from '@rowlark/core';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { viewOf } from '../../support/viewFixtures';
import { createPhone } from '../renderApp';

// The drawing is hidden from screen readers, which get its summary.
const DRAWN = { includeHiddenElements: true };

const BOOKS = [
  ['Herbert', 1965, 412],
  ['Herbert', 1969, 256],
  ['Le Guin', 1974, 341],
];

async function openChart(settings: Partial<ViewSetting>, rows = BOOKS, yearType: PropertyType = 'integer') {
  const phone = await createPhone();
  const { api } = phone.account;
  const { id, ids } = await api.createClass(
    'Books',
    { Author: 'string', Year: yearType, Pages: 'integer' },
    rows,
  );
  const { slots } = viewOf([ids.Author, ids.Year, ids.Pages]);
  await api.mustPost('/views', { classId: id, index: 0, slots, displayMode: 'chart', ...settings });
  phone.open(`/class/${id}`);
  await screen.findByText('Tap the chart to see values');
  const room = screen.queryByTestId('chart-room');
  if (room) fireEvent(room, 'layout', { nativeEvent: { layout: { width: 328, height: 340 } } });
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

// The guard in renderApp checks what each of these hands to the native views.
describe.each(['line', 'area', 'bar', 'point', 'sector'] as const)(
  'a %s chart draws and can be tapped',
  (chartKind) => {
    const crowd = Array.from({ length: 40 }, (_, row) => [
      `Author ${row % 20}`,
      `${1980 + row}-03-01`,
      9 * row - 99,
    ]);

    test.each([
      ['one object, so that no axis has a range', [['Herbert', 0, 0]], 'integer'],
      ['dates, negative values and more series than colours', crowd, 'date'],
    ] as const)('with %s', async (_case, rows, yearType) => {
      await openChart(
        { chartKind, rulers: [{ axis: 'x', value: 0, label: 'Start' }] },
        rows as typeof BOOKS,
        yearType,
      );
      fireEvent(screen.getByRole('img', { name: /chart/ }), 'responderRelease', {
        nativeEvent: { locationX: 130, locationY: 20 },
      });
      expect(await screen.findByLabelText('Selected values')).toBeOnTheScreen();
    });
  },
);

test('a chart of groups has a bar for each', async () => {
  await openChart({ chartKind: 'groupBar' });
  expect(screen.getAllByTestId('chart-group-bar')).toHaveLength(2);
});
