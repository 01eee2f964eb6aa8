import { DAY_MS, MINUTE_MS } from '../../limits';
import { PLAIN } from '../../values/formats';
import { addMonths } from '../../values/relativeDates';
import { calendarDayAt, toWallTime, type WallTime } from '../../values/wallTime';
import { eachRow } from '../columns';
import { dayOf, instantOf, storedDay, storedInstant } from '../dates';
import { countsDays, SECONDS } from '../types';
import { wholePart } from './numbers';
import type { FormulaFunction } from './operation';

/** Months and days past their end roll over into the next. Unlike `Date.UTC`, it takes the years below 100 as they are. */
function dayFrom(year: number, monthIndex: number, day: number): WallTime {
  return new Date(0).setUTCFullYear(year, monthIndex, day);
}

function datePart(example: string, read: (wallTime: Date) => number): FormulaFunction {
  return {
    takes: { date: 'date' },
    example,
    gives: () => PLAIN.integer,
    calculate: () => eachRow((date: string) => read(new Date(toWallTime(date)))),
  };
}

function durationIn(example: string, unitSeconds: number): FormulaFunction {
  return {
    takes: { duration: 'number' },
    example,
    gives: ({ type }) => (countsDays(type) ? 'useDuration' : PLAIN.double),
    calculate: () => eachRow((seconds: number) => seconds / unitSeconds),
  };
}

/** A spreadsheet's ways to count: 1 from Sunday, 2 from Monday, 3 from Monday as 0, and 11 to 17 from Monday to Sunday. */
function weekday(date: string, counting = 1): number | null {
  const way = wholePart(counting);
  const firstDay = way >= 11 && way <= 17 ? way - 10 : [0, 1, 1][way - 1];
  if (firstDay === undefined) return null;
  return ((new Date(dayOf(date)).getUTCDay() + 7 - firstDay) % 7) + (way === 3 ? 0 : 1);
}

function wholeMonths(start: Date, end: Date): number {
  const months =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return end.getUTCDate() < start.getUTCDate() ? months - 1 : months;
}

function daysAfterMonths(start: Date, end: Date, months: number): number {
  return (
    (end.getTime() - dayFrom(start.getUTCFullYear(), start.getUTCMonth() + months, start.getUTCDate())) /
    DAY_MS
  );
}

const DIFFERENCES = new Map<string, (start: Date, end: Date, months: number) => number>([
  ['Y', (_start, _end, months) => Math.floor(months / 12)],
  ['M', (_start, _end, months) => months],
  ['D', (start, end) => daysAfterMonths(start, end, 0)],
  ['YM', (_start, _end, months) => months % 12],
  ['MD', daysAfterMonths],
  ['YD', (start, end, months) => daysAfterMonths(start, end, months - (months % 12))],
]);

function dateDifference(from: string, to: string, unit: string): number | null {
  const [start, end] = [new Date(dayOf(from)), new Date(dayOf(to))];
  const measure = DIFFERENCES.get(unit.toUpperCase());
  return measure && start <= end ? measure(start, end, wholeMonths(start, end)) : null;
}

export const DATE_FUNCTIONS = {
  TODAY: { takes: {}, example: '[End] - TODAY()', type: PLAIN.date, readClock: (now) => calendarDayAt(now) },
  NOW: {
    takes: {},
    example: 'DURATION([Start], NOW())',
    type: PLAIN.date,
    readClock: (now) => storedInstant(now - (now % MINUTE_MS)),
  },
  DURATION: {
    takes: { start: 'date', end: 'date' },
    example: 'DURATION([Start], [End])',
    gives: () => SECONDS,
    calculate: () => eachRow((start: string, end: string) => (instantOf(end) - instantOf(start)) / 1_000),
  },
  HOURS: durationIn('HOURS([Time]) * [Price]', 3_600),
  MINUTES: durationIn('MINUTES([Time])', 60),
  DATE: {
    takes: { year: 'number', month: 'number', day: 'number' },
    example: 'DATE([Year], 12, 31)',
    gives: () => PLAIN.date,
    calculate: () =>
      eachRow((year: number, month: number, day: number) =>
        storedDay(dayFrom(wholePart(year), wholePart(month) - 1, wholePart(day))),
      ),
    impossible: 'noSuchDate',
  },
  YEAR: datePart('YEAR([Date])', (time) => time.getUTCFullYear()),
  MONTH: datePart('MONTH([Date])', (time) => time.getUTCMonth() + 1),
  DAY: datePart('DAY([Date])', (time) => time.getUTCDate()),
  HOUR: datePart('HOUR([Start])', (time) => time.getUTCHours()),
  WEEKDAY: {
    takes: { date: 'date', counting: 'number' },
    optional: 1,
    example: 'WEEKDAY([Date], 2) > 5',
    gives: () => PLAIN.integer,
    calculate: () => eachRow(weekday),
    impossible: 'noSuchUnit',
  },
  EDATE: {
    takes: { date: 'date', months: 'number' },
    example: 'EDATE([Date], 6)',
    gives: () => PLAIN.date,
    calculate: () =>
      eachRow((date: string, months: number) => storedDay(addMonths(dayOf(date), wholePart(months)))),
    impossible: 'noSuchDate',
  },
  DATEDIF: {
    takes: { start: 'date', end: 'date', unit: 'text' },
    example: 'DATEDIF([Start], TODAY(), "Y")',
    gives: () => PLAIN.integer,
    calculate: () => eachRow(dateDifference),
    impossible: ([, , unit]) =>
      DIFFERENCES.has(String(unit).toUpperCase()) ? 'startsAfterEnd' : 'noSuchUnit',
  },
} satisfies Record<string, FormulaFunction>;
