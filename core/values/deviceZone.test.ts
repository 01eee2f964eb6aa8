import fc from 'fast-check';
import { mockHermesIntl } from '../../test/support/hermes';
import { inTimeZone } from '../../test/support/timeZone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import { deviceOffsetAt, renewDeviceZone } from './deviceZone';
import { wallTimeToInstant } from './notation';

afterEach(() => jest.restoreAllMocks());

/** Node's own local time is right, so it is the reference. */
function agreesWithNode(time: number): boolean {
  const local = new Date(time);
  const wall = new Date(time + deviceOffsetAt(time));
  const withoutZone = local.toISOString().slice(0, -1);
  return (
    wall.getUTCDate() === local.getDate() &&
    wall.toISOString().slice(11, 19) === local.toTimeString().slice(0, 8) &&
    wallTimeToInstant(time, { decimalMark: '.', dateOrder: 'ymd' }) === Date.parse(withoutZone)
  );
}

describe.each([
  ['America/New_York', '2024-03-10T07:00:00Z', 'skips an hour'],
  ['America/New_York', '2024-11-03T06:00:00Z', 'repeats an hour'],
  ['Australia/Lord_Howe', '2024-04-06T15:00:00Z', 'repeats half an hour'],
  ['Asia/Almaty', '2024-02-29T18:00:00Z', 'changes its standard time'],
  ['Pacific/Apia', '2011-12-30T10:00:00Z', 'skips a day'],
  ['Pacific/Kwajalein', '1969-09-30T13:00:00Z', 'repeats 23 hours'],
  ['America/Recife', '2000-10-15T02:00:00Z', 'ends a summer time of one week'],
  ['Africa/Monrovia', '1972-01-07T00:44:30Z', 'leaves an offset with seconds'],
])('%s, which at %s %s,', (zone, at) => {
  const transition = Date.parse(at);

  it('is exact around that change', () =>
    inTimeZone(zone, () => {
      expect(deviceOffsetAt(transition - 1)).not.toBe(deviceOffsetAt(transition));
      const times = Array.from({ length: 200 }, (_, step) => transition + (step - 100) * 15 * MINUTE_MS);
      expect(times.filter((time) => !agreesWithNode(time) || !agreesWithNode(time - 1))).toEqual([]);
    }));

  it('is right in any year', () => {
    const between = (min, max) => fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
    const dates = fc.oneof(between('0001-01-03', '9999-12-29'), between('1880-01-01', '2040-01-01'));
    const agrees = fc.property(dates, (date) => agreesWithNode(date.getTime()));
    inTimeZone(zone, () => fc.assert(agrees, { seed: transition }));
  });
});

it('reads the clock of a phone that is set to 24 hours', () => {
  mockHermesIntl({ hourCycle: 'h23' });
  const hoursIn = (zone) => inTimeZone(zone, () => deviceOffsetAt(Date.UTC(2024, 6)) / HOUR_MS);
  expect(['Pacific/Auckland', 'Atlantic/Reykjavik', 'America/Chicago'].map(hoursIn)).toEqual([12, 0, -5]);
});

it("asks Intl little for a year's rows, and not again while the zone stays", () =>
  inTimeZone('Europe/Berlin', () => {
    const asked = jest.spyOn(Intl.DateTimeFormat.prototype as object, 'format' as never, 'get');
    const readRows = () => {
      for (let row = 0; row < 9_999; row++) deviceOffsetAt(Date.UTC(2024, 0) + (row * 366 * DAY_MS) / 9_999);
      return asked.mock.calls.length;
    };
    const atFirst = readRows();
    expect(atFirst).toBeGreaterThan(0);
    expect(atFirst).toBeLessThan(170);
    renewDeviceZone();
    expect(readRows()).toBe(atFirst);
  }));
