import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockHermesIntl } from '../support/hermes';
import { moveAppTo } from './gestures';
import { createPhone } from './renderApp';

const device = { locale: 'en-GB', timeZone: 'UTC' };
mockHermesIntl(device);
beforeEach(() => Object.assign(device, { locale: 'en-GB', timeZone: 'Europe/London' }));

async function createFlight() {
  const phone = await createPhone();
  const { id } = await phone.account.api.createClass('Flights', { To: 'string', At: 'date' }, [
    ['Almaty', '2023-05-31T18:30:00.000Z'],
  ]);
  const [flight] = (await phone.account.api.get('/objects')).body;
  return { phone, classPath: `/class/${id}`, flightPath: `/class/${id}/object/${flight.id}` };
}

test('an open list follows the phone into other time zones', async () => {
  const { phone, classPath } = await createFlight();
  phone.open(classPath);
  expect(await screen.findByText(/31 May 2023/)).toBeOnTheScreen();
  device.timeZone = 'Asia/Almaty';
  moveAppTo('active');
  expect(await screen.findByText(/1 Jun 2023/)).toBeOnTheScreen();
  device.timeZone = 'America/Vancouver';
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await screen.findByText(/31 May 2023/)).toBeOnTheScreen();
});

test('an open form shows its untouched time in the new zone', async () => {
  const { phone, flightPath } = await createFlight();
  phone.open(flightPath);
  expect(await screen.findByLabelText('Time of At')).toHaveDisplayValue('19:30');
  device.timeZone = 'America/Vancouver';
  moveAppTo('active');
  expect(screen.getByLabelText('Time of At')).toHaveDisplayValue('11:30');
});

test('the calendar of a phone set to Iran names and picks Gregorian days', async () => {
  Object.assign(device, { locale: 'fa-IR', timeZone: 'Asia/Almaty' });
  const { phone, flightPath } = await createFlight();
  phone.open(flightPath);
  fireEvent.press(await screen.findByLabelText('Pick At from a calendar'));
  expect(screen.getByLabelText('1 Jun 2023, chosen')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('June 2023'));
  fireEvent.press(screen.getByLabelText('2021'));
  fireEvent.press(screen.getByLabelText('Previous month'));
  fireEvent.press(screen.getByLabelText('31 May 2021'));
  expect(screen.getByLabelText('At')).toHaveDisplayValue('31 May 2021');
});
