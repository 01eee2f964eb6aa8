import { memoize } from '../collections';
import { DAY_MS } from '../limits';

// All local time comes from here. On Hermes, Date's local methods apply today's standard offset to every date and keep
// the old zone after travel, while Intl asks the operating system.

const SECOND_MS = 1_000;
const WEEK_MS = 7 * DAY_MS;
/** No zone has changed its offset twice within this time. */
const SPAN_MS = 3 * DAY_MS;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const A_SUNDAY = Date.UTC(1970, 0, 4);

// A weekday and not a date, which a phone gives by the Julian calendar before 1583.
const CLOCK = { weekday: 'short', hour: 'numeric', minute: '2-digit', second: '2-digit' } as const;
// An iPhone's 24-hour switch can overrule the locale.
const CLOCK_TEXT = /(\w{3})\D+(\d+):(\d+):(\d+)\s*([AP]M)?/;

export interface Zone {
  name: string;
  offsetAt(instant: number): number;
}

/**
 * The zone's offset at an instant, from the weekday and time that its clock shows. The text is taken apart here, since
 * Hermes's `formatToParts` is unreliable on iOS.
 */
function askOffset(clock: Intl.DateTimeFormat, instant: number): number {
  const [, weekday = '', hour, minute, second, half] = CLOCK_TEXT.exec(clock.format(instant)) ?? [];
  const hourOfDay = half ? (Number(hour) % 12) + (half === 'PM' ? 12 : 0) : Number(hour);
  const secondOfDay = (hourOfDay * 60 + Number(minute)) * 60 + Number(second);
  const ahead = A_SUNDAY + WEEKDAYS.indexOf(weekday) * DAY_MS + secondOfDay * SECOND_MS - instant;
  return ahead - Math.round(ahead / WEEK_MS) * WEEK_MS;
}

/**
 * Asking for an offset is a slow call to the operating system. So time is cut into spans of three days, and only their
 * ends are asked about. Where those differ, a binary search finds the moment at which the clocks changed.
 */
function readZone(timeZone?: string): Zone {
  // eslint-disable-next-line no-restricted-syntax -- the one formatter in the device's zone
  const clock = new Intl.DateTimeFormat('en-US', timeZone ? { ...CLOCK, timeZone } : CLOCK);
  const offsetAtStartOf = memoize((span: number) => askOffset(clock, span * SPAN_MS));

  const offsetsIn = memoize((span: number) => {
    const before = offsetAtStartOf(span);
    const after = offsetAtStartOf(span + 1);
    let lastBefore = span * SPAN_MS;
    let transition = lastBefore + SPAN_MS;
    while (before !== after && transition - lastBefore > SECOND_MS) {
      const middle = Math.round((lastBefore + transition) / 2 / SECOND_MS) * SECOND_MS;
      if (askOffset(clock, middle) === before) lastBefore = middle;
      else transition = middle;
    }
    return { before, transition, after };
  });

  return {
    name: clock.resolvedOptions().timeZone,
    offsetAt(instant) {
      const offsets = offsetsIn(Math.floor(instant / SPAN_MS));
      return instant < offsets.transition ? offsets.before : offsets.after;
    },
  };
}

/** Undefined for a name that the device does not know. */
export function zoneNamed(name: string): Zone | undefined {
  try {
    return readZone(name);
  } catch {
    return undefined;
  }
}

let zone: Zone | undefined;

/** How many milliseconds the device's clock is ahead of UTC at an instant. */
export function deviceOffsetAt(instant: number): number {
  return Number.isNaN(instant) ? NaN : (zone ??= readZone()).offsetAt(instant);
}

export function deviceZoneName(): string {
  return (zone ??= readZone()).name;
}

/** Takes up the zone that the device is in now, and gives its name. */
export function renewDeviceZone(): string {
  const current = readZone();
  if (!zone || zone.name !== current.name) zone = current;
  return zone.name;
}
