import {
  gregorianDateFormat,
  holdsDates,
  isCalendarDay,
  isComparable,
  isYearOfLocalEra,
  parseValue,
  PLAIN,
  plainWallTime,
  readDate,
  rulesOf,
  toWallTime,
  withLatinDigits,
  type Notation,
  type Value,
  type ValueType,
} from '@rowlark/core';
import { formatterFor } from '../../services/views';

/** A draft is a value as the text of its field. */
export interface Drafts {
  write(property: ValueType, value: Value): string;
  /** Null when the draft is blank, undefined when it is no value of the property. */
  read(property: ValueType, draft: string): Value | undefined;
  /** For a number such as "1.200" where the comma is the decimal mark: how it is read, and what else it could mean. */
  readingsOf(property: ValueType, draft: string): { value: string; other: string } | undefined;
  /** Whether a date's year is counted as the region does, like 2567 or 67 in Thailand. It is then not read. */
  isInLocalEra(draft: string): boolean;
}

// A date and its time have a field each, neither of which can hold a line break.
const TIME_SEPARATOR = '\n';
// "9", "930" and "9.30" are quicker to type than "9:30".
const SHORT_TIME = /^(\d\d?)[.,h]?(\d\d)?(?=\D*$)/;
const ISO_DAY = /^\d{4}-\d\d-\d\d/;
const LEAP_YEAR = 2024;

/** The time is undefined while its field is closed. */
export function splitDateDraft(draft: string): { day: string; time: string | undefined } {
  const [day = '', time] = draft.split(TIME_SEPARATOR);
  return { day, time };
}

export function joinDateDraft(day: string, time: string | undefined): string {
  return time === undefined ? day : day + TIME_SEPARATOR + time;
}

export function createDrafts(locale: string, notation: Notation): Drafts {
  const clock = gregorianDateFormat(locale, { hour: 'numeric', minute: '2-digit' });

  function isInLocalEra(draft: string): boolean {
    const { day } = splitDateDraft(withLatinDigits(draft));
    const localEraOnly = (year: string): number => (isYearOfLocalEra(year, locale) ? LEAP_YEAR : NaN);
    // ISO's form is always Gregorian, so that every stored date can be typed.
    return !ISO_DAY.test(day) && readDate(day, notation, localEraOnly) !== undefined;
  }

  function readDateDraft(draft: string): Value | undefined {
    if (isInLocalEra(draft)) return undefined;
    const { day, time = '' } = splitDateDraft(withLatinDigits(draft));
    const fullTime = time.trim().replace(SHORT_TIME, (_, hour, minute = '00') => `${hour}:${minute}`);
    return parseValue(PLAIN.date, `${day} ${fullTime}`.trim(), notation);
  }

  /** In the locale's own form where that reads back as the same date, and else in ISO's. */
  function writeDate(date: string): string {
    const wallTime = toWallTime(date);
    const [isoDay = '', isoTime] = plainWallTime(wallTime, 'minute').split('T');
    const localDay = formatterFor(locale).date(wallTime, 'day');
    const day = readDateDraft(localDay) === isoDay ? localDay : isoDay;
    if (isCalendarDay(date)) return day;
    const iso = joinDateDraft(isoDay, isoTime);
    const local = [clock(wallTime).replace(/\s/g, ' '), isoTime].map((time) => joinDateDraft(day, time));
    return local.find((draft) => readDateDraft(draft) === readDateDraft(iso)) ?? iso;
  }

  function write(property: ValueType, value: Value): string {
    if (value === null) return '';
    return holdsDates(property) ? writeDate(String(value)) : rulesOf(property).write(value, notation);
  }

  function read(property: ValueType, draft: string): Value | undefined {
    // The draft of a picture or movie is its key, where a file's cell would hold its address.
    if (!isComparable(property)) return draft === '' ? null : rulesOf(property).check(draft);
    return holdsDates(property) ? readDateDraft(draft) : parseValue(property, draft, notation);
  }

  function readingsOf(property: ValueType, draft: string): ReturnType<Drafts['readingsOf']> {
    const value = read(property, draft);
    const other = parseValue(property, draft, { ...notation, decimalMark: '.' });
    if (!draft.includes('.') || !value || !other || value === other) return undefined;
    return { value: write(property, value), other: write(property, other) };
  }

  return { write, read, readingsOf, isInLocalEra };
}
