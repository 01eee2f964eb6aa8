import { act, fireEvent, screen } from '@testing-library/react-native';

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
