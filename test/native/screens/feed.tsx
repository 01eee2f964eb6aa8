import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { fetchReply } from '../../../services/feeds/fetchReply';
import { expectText, moveAppTo, press, type } from '../gestures';
import { createPhone } from '../renderApp';

test('a sensor is tested, started with its fetch time, and polled only in the foreground', async () => {
  const phone = await createPhone();
  const { id } = await phone.account.api.createClass('Greenhouse', { Note: 'string' });
  phone.open(`/class/${id}/feed`);
  await type('URL', 'http://sensor.invalid/now');
  await press('Test');
  await expectText(/^1 new property is created/);

  for (const name of [/^Store the fetch time/, /^Keep the screen on/]) await press(name, 'switch');
  expect(useKeepAwake).not.toHaveBeenCalled();
  await press('Start');
  await expectText('1 added');
  expect(screen.getByText('Fetch time in Fetched at')).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();

  moveAppTo('background');
  await act(() => jest.advanceTimersByTimeAsync(600_000));
  expect(fetchReply).toHaveBeenCalledTimes(2);
  moveAppTo('active');
  await waitFor(() => expect(fetchReply).toHaveBeenCalledTimes(3));

  await press('Stop');
  await expectText('Stopped');
});

test('signing out stops the feed that this device polls', async () => {
  const { account, server, open } = await createPhone();
  const { id } = await account.api.createClass('Greenhouse', { Temperature: 'double' });
  const expectState = (state: string) =>
    waitFor(() => expect(server.accountOf(account.id).shown('feeds')).toMatchObject([{ state }]));
  open(`/class/${id}/feed`);
  await type('URL', 'http://sensor.invalid/now');
  await press('Start');
  await expectState('running');
  // The device has yet to store the server's answer.
  await act(() => jest.advanceTimersByTimeAsync(100));
  act(() => router.push('/settings'));
  await press('Sign out');
  await expectText('Sign out?');
  await press('Sign out');
  await expectState('stopped');
});
