import { DAY_MS, instantInZone, memoize, rulesOf, type ValueType } from '@rowlark/core';
import { SERIAL_DAY_OF_1970 } from '../columns/countedDates';
import { isPlaceholder, isSymbol, type Token } from './formatCodes';
import type { Conventions, NumberFormat } from './numberFormat';

const SERIAL_DAY_OF_1970_FROM_1904 = 24_107;
/** Excel counts a 29 February 1900, so the days before it are one off. */
const FALSE_LEAP_DAY = 60;
/** The years 1 to 9999, in days from 1970. */
const [FIRST_DAY, LAST_DAY] = [-719_162, 2_932_896];
const TWO_DIGITS = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'));
const ISO_MOMENT = /^(\d{4}-\d\d-\d\d)?T?(\d\d:\d\d(?::\d\d(?:\.\d+)?)?)?Z?$/;

const DURATION: ValueType = { type: 'double', format: { kind: 'duration' } };

interface Clock {
  padsHour: boolean;
  showsSeconds: boolean;
  isTwelveHour: boolean;
}

const FULL_CLOCK: Clock = { padsHour: true, showsSeconds: true, isTwelveHour: false };

function serialDayOf1970({ countsFrom1904 }: Conventions): number {
  return countsFrom1904 ? SERIAL_DAY_OF_1970_FROM_1904 : SERIAL_DAY_OF_1970;
}

/** Strict workbooks write a date out. A cell has no zone, even where its writer adds a Z. */
export function serialOfIsoText(text: string, conventions: Conventions): number {
  const [found, day, time = '00:00'] = ISO_MOMENT.exec(text) ?? [];
  if (!found) return NaN;
  const days = Date.parse(`${day ?? '1970-01-01'}T${time}Z`) / DAY_MS;
  if (!day) return days;
  const serial = days + serialDayOf1970(conventions);
  return !conventions.countsFrom1904 && serial >= 2 && serial < FALSE_LEAP_DAY + 1 ? serial - 1 : serial;
}

function spellClock(milliseconds: number, { padsHour, showsSeconds, isTwelveHour }: Clock): string {
  const seconds = Math.floor(milliseconds / 1000);
  const hours = Math.floor(seconds / 3600);
  const hour = isTwelveHour ? hours % 12 || 12 : hours;
  let text = `${padsHour ? TWO_DIGITS[hour] : hour}:${TWO_DIGITS[Math.floor(seconds / 60) % 60]}`;
  if (showsSeconds) text += `:${TWO_DIGITS[seconds % 60]}`;
  if (showsSeconds && milliseconds % 1000) text += `.${String(milliseconds % 1000).padStart(3, '0')}`;
  return isTwelveHour ? `${text} ${hours < 12 ? 'AM' : 'PM'}` : text;
}

function dateFormat(
  showsTime: boolean,
  toMilliseconds: (serial: number) => number,
  conventions: Conventions,
): NumberFormat {
  const spellDay = memoize((serialDay: number) => {
    const isEarly = !conventions.countsFrom1904 && serialDay > 0 && serialDay <= FALSE_LEAP_DAY;
    const day = serialDay - serialDayOf1970(conventions) + (isEarly ? 1 : 0);
    return day < FIRST_DAY || day > LAST_DAY ? undefined : new Date(day * DAY_MS).toISOString().slice(0, 10);
  });
  return {
    holds: 'time',
    spell(serial) {
      const milliseconds = toMilliseconds(serial);
      const serialDay = Math.floor(milliseconds / DAY_MS);
      const sinceMidnight = milliseconds - serialDay * DAY_MS;
      // Day 0 is no date. A formula gives it for a blank cell.
      if (serialDay === 0 && !conventions.countsFrom1904 && !conventions.isOwnExport)
        return sinceMidnight === 0 ? '-' : spellClock(sinceMidnight, FULL_CLOCK);
      const day = spellDay(serialDay);
      if (day === undefined) return '#NUM!';
      if (!showsTime) return day;
      if (!conventions.zone) return `${day} ${spellClock(sinceMidnight, FULL_CLOCK)}`;
      const instant = instantInZone(Date.parse(day) + sinceMidnight, conventions.zone.offsetAt);
      return new Date(instant).toISOString();
    },
  };
}

function durationFormat({ isOwnExport }: Conventions): NumberFormat {
  const { toCell = String } = rulesOf(DURATION);
  return {
    holds: 'time',
    statedType: DURATION,
    spell(days) {
      const seconds = (days * DAY_MS) / 1000;
      if (!Number.isFinite(seconds)) return '#NUM!';
      return String(toCell(Number(isOwnExport ? seconds.toPrecision(15) : seconds.toFixed(3))));
    },
  };
}

/** Undefined for a format that shows no date, time of day or elapsed time. */
export function timeFormatOf(tokens: readonly Token[], conventions: Conventions): NumberFormat | undefined {
  // The letters of `0.0 days` are a unit.
  if (tokens.some(isPlaceholder)) return undefined;
  const shows = (pattern: RegExp): boolean => tokens.some(isSymbol(pattern));
  const [showsHours, showsSeconds] = [shows(/^h/i), shows(/^s/i)];
  // A serial number often falls just beside the second.
  const unit = conventions.isOwnExport || shows(/0$/) ? 1 : 1000;
  const toMilliseconds = (serial: number): number => Math.round((serial * DAY_MS) / unit) * unit;

  if (shows(/^\[/)) return durationFormat(conventions);
  if (shows(/^[yd]/i) || (shows(/^m/i) && !showsHours && !showsSeconds))
    return dateFormat(showsHours || showsSeconds, toMilliseconds, conventions);
  if (!showsHours) return showsSeconds ? durationFormat(conventions) : undefined;
  const clock = { padsHour: shows(/^hh/i), showsSeconds, isTwelveHour: shows(/^am?\/p/i) };
  return {
    holds: 'time',
    spell: (serial) => spellClock(toMilliseconds(serial - Math.floor(serial)) % DAY_MS, clock),
  };
}
