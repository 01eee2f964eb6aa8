import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { viewOf } from '../../support/viewFixtures';
import { createPhone } from '../renderApp';

async function openBooks() {
  const phone = await createPhone();
  const books = await phone.account.api.createClass('Books', { Title: 'string', Pages: 'integer' }, [
    ['Dune', 400],
    ['Emma', 300],
    ['Kim', 100],
  ]);
  phone.open(`/class/${books.id}`);
  await screen.findByLabelText('Kim, Pages 100');
}

// Only the count is compared, since Jest would print each row's whole tree at every failed try.
const expectRowCount = (count: number) =>
  waitFor(() => expect(screen.getAllByTestId('object-row').length).toBe(count));

test('View settings filters and aggregates the list', async () => {
  await openBooks();
  for (const label of ['View settings', 'Second', 'Average', 'Add condition'])
    fireEvent.press(await screen.findByText(label));
  fireEvent.changeText(screen.getByLabelText('Value 1'), '150');
  expect(await screen.findByText('V1 · 2 of 3 objects')).toBeOnTheScreen();
  expect(screen.getByText('Pages average 350')).toBeOnTheScreen();
  expect(screen.queryByText('Kim')).toBeNull();
});

test('the Filters sheet ticks values, and the chip’s cross removes the condition', async () => {
  await openBooks();
  fireEvent.press(screen.getByLabelText('Filters'));
  fireEvent.press(await screen.findByRole('button', { name: 'Pages' }));
  fireEvent.press(await screen.findByLabelText('Condition 1: at least'));
  fireEvent.press(await screen.findByText('is any of'));
  fireEvent.press(await screen.findByLabelText('300, 1 object'));
  await expectRowCount(1);
  fireEvent.press(screen.getByLabelText('Remove filter Pages: 300'));
  await expectRowCount(3);
});

test('a long press selects objects to delete', async () => {
  await openBooks();
  fireEvent(screen.getByText('Kim'), 'longPress');
  fireEvent.press(screen.getByText('Dune'));
  fireEvent.press(screen.getByText('Delete'));
  await screen.findByText('Delete 2 objects?');
  fireEvent.press(screen.getAllByText('Delete').at(-1));
  await expectRowCount(1);
  expect(await screen.findByRole('button', { name: 'Emma, Pages 300' })).toBeOnTheScreen();
});

test('at the top of a list nothing moves by an empty range, which iOS would divide by', async () => {
  const interpolate = jest.spyOn(Animated.Value.prototype, 'interpolate');
  await openBooks();
  const emptyRanges = interpolate.mock.calls.flatMap(([{ inputRange }], call) =>
    inputRange[0] === inputRange.at(-1) ? [interpolate.mock.results[call]!.value] : [],
  );
  // FlashList makes one for as long as no header sticks.
  expect(emptyRanges).not.toHaveLength(0);
  const moved = screen.UNSAFE_root.findAll(({ props }) =>
    emptyRanges.includes(props.style?.transform?.[0]?.translateY),
  );
  expect(moved.length).toBe(0);
});

test('the gallery draws a tile for each object, which opens it', async () => {
  const phone = await createPhone();
  const { api } = phone.account;
  const { id, ids } = await api.createClass('Wines', { Name: 'string', Label: 'picture' }, [
    ['Gavi'],
    ['Soave'],
  ]);
  const { slots } = viewOf([null, ids.Name]);
  await api.mustPost('/views', { classId: id, index: 0, slots, layout: 'gallery' });
  phone.open(`/class/${id}`);
  expect(await screen.findAllByTestId('object-tile')).toHaveLength(2);
  fireEvent.press(screen.getByLabelText('Soave'));
  expect(await screen.findByDisplayValue('Soave')).toBeOnTheScreen();
});
