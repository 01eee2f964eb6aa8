import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export async function press(name: string | RegExp, role = 'button') {
  // A dialog's button comes after the one that opened it.
  const target = (await screen.findAllByRole(role, { name })).pop()!;
  await act(async () => void fireEvent.press(target));
}

export async function type(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export function moveAppTo(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  for (const [index, [event, listener]] of [...calls].entries()) {
    const isRemoved = results[index]!.value.remove.mock.calls.length > 0;
    if (event === 'change' && !isRemoved) act(() => void listener(state));
  }
}
