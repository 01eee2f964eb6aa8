import { DAY_MS } from '../limits';

/** Hours ahead of UTC. Names that several zones share, such as CST and IST, are left unread. */
const ZONE_HOURS = new Map(
  Object.entries({
    ...{ z: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2, mez: 1, mesz: 2, eet: 2, eest: 3, jst: 9 },
    ...{ aest: 10, aedt: 11, edt: -4, est: -5, cdt: -5, mdt: -6, mst: -7, pdt: -7, pst: -8 },
  }),
);

// The parts of "2:30:15.5 pm CET" and "14:30+01:00". A bare hour needs its "am" or "pm".
const CLOCK = '(\\d\\d?)(?=:\\d\\d| ?[ap]\\.? ?m\\b)(?::(\\d\\d)(?::(\\d\\d)(?:[.,](\\d+))?)?)?';
const HALF_OF_DAY = '(?: ?([ap])\\.? ?m\\b\\.?)?';
const ZONE_NAME = `(?: ?(${[...ZONE_HOURS.keys()].join('|')})\\b)?`;
/** The zone's full name may follow it, as "(Central European Time)" or "[Europe/Paris]". */
const OFFSET = '(?: ?([-+])(\\d\\d?)(?::?([0-5]\\d))?(?!\\d)(?: \\([^()]+\\)|\\[[\\w/]+\\])?)?';
const TIME = new RegExp(`(?:^|[ T_,])${CLOCK}${HALF_OF_DAY}${ZONE_NAME}${OFFSET}`, 'i');
/** Times without colons: 20240301T1430, a weather service's 2024030114, and the Finnish 1.3.2024 14.30. */
const OTHER_TIMES = [
  /^(\d{8})[T _-]?(\d\d)(\d\d)(\d\d)?(?!\d)/,
  /^((?:19|20)\d{6})(\d\d)$/,
  /^(.*\d{4}|\d\d[./]\d\d[./]\d\d),? (?:klo? |kl\. )?(\d\d?)\.(\d\d)(?:\.(\d\d))?$/,
];

interface ClockTime {
  /** Milliseconds since midnight, or NaN when no clock shows this time. */
  sinceMidnight: number;
  /** Minutes ahead of UTC, where the text names a zone. */
  offset: number | undefined;
  /** The text without the time. */
  rest: string;
}

function to24Hours(hour: number, half: string | undefined): number {
  if (!half) return hour;
  return hour > 12 ? NaN : (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
}

function readOffset(zone?: string, sign?: string, hours = '0', minutes = '0'): number | undefined {
  if (sign) return +hours > 15 ? NaN : (sign === '-' ? -1 : 1) * (+hours * 60 + +minutes);
  return zone ? (ZONE_HOURS.get(zone.toLowerCase()) ?? NaN) * 60 : undefined;
}

function withColons(text: string): string {
  for (const pattern of OTHER_TIMES) {
    const [found, day, hour, minute = '00', second = '00'] = pattern.exec(text) ?? [];
    if (found) return `${day} ${hour}:${minute}:${second}${text.slice(found.length)}`;
  }
  return text;
}

/** Finds the time of day in a date's text, on a 12- or a 24-hour clock. */
export function findClockTime(text: string): ClockTime | undefined {
  const match = TIME.exec(text) ?? TIME.exec(withColons(text));
  if (!match) return undefined;
  const [, hours, minutes, seconds, fraction, half, zone, offsetSign, offsetHours, offsetMinutes] = match;
  const minute = Number(minutes ?? 0);
  const second = Number(seconds ?? 0);
  const millisecond = fraction ? Number(fraction.padEnd(3, '0').slice(0, 3)) : 0;
  const time = ((to24Hours(Number(hours), half) * 60 + minute) * 60 + second) * 1000 + millisecond;
  return {
    // ISO 8601 lets a day end at 24:00.
    sinceMidnight: minute < 60 && second < 60 && time <= DAY_MS ? time : NaN,
    offset: readOffset(zone, offsetSign, offsetHours, offsetMinutes),
    rest: `${match.input.slice(0, match.index)} ${match.input.slice(match.index + match[0].length)}`.trim(),
  };
}
