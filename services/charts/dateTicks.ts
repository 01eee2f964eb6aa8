import {
  gregorianDateFormat,
  memoize,
  periodOf,
  PERIODS,
  truncateWallTime,
  type Period,
  type WallTime,
} from '@rowlark/core';
import { scaleUtc } from 'd3-scale';
import { formatterFor, type Column } from '../views';
import type { Domain, Tick, TickRules } from './axes';
import type { Language } from './wording';

/** What a label's second line names, where that changes from one tick to the next. */
const SURROUNDINGS: Partial<Record<Period, Period>> = {
  quarter: 'year',
  month: 'year',
  week: 'year',
  day: 'year',
  hour: 'day',
  minute: 'day',
};

/** No month starts on a week's edge, so weeks are counted off until the ticks are a quarter apart. */
const MOST_WEEKS_BETWEEN_TICKS = 13;

const shortFormatsIn = memoize((locale: string) => {
  const day = gregorianDateFormat(locale, { month: 'short', day: 'numeric' });
  return {
    year: gregorianDateFormat(locale, { year: 'numeric' }),
    month: gregorianDateFormat(locale, { month: 'short' }),
    week: day,
    day,
    hour: gregorianDateFormat(locale, { hour: 'numeric' }),
    minute: gregorianDateFormat(locale, { hour: 'numeric', minute: '2-digit' }),
  };
});

function labelled(starts: WallTime[], period: Period, { t, locale }: Language): Tick[] {
  const nameOf = (start: WallTime): string =>
    period === 'quarter'
      ? t('chart.quarter', { number: new Date(start).getUTCMonth() / 3 + 1 })
      : shortFormatsIn(locale)[period](start);
  const around = SURROUNDINGS[period];
  const rests = around ? starts.map((start) => formatterFor(locale).date(start, around)) : [];
  return starts.map((value, i) => ({
    value,
    lines: [nameOf(value), ...(rests[i] === rests[i - 1] ? [] : [rests[i] as string])],
  }));
}

/** A period stands at its start, with its mark and its label. */
export function dateRules(column: Column, language: Language): TickRules {
  const period = periodOf(column.grain);
  const { usualLength, shift } = PERIODS[period];
  const startOf = column.startOf as (time: WallTime) => WallTime;
  const startFrom = (time: WallTime): WallTime => (startOf(time) === time ? time : shift(startOf(time), 1));

  /** How many periods lie between two ticks. Undefined where a longer unit suits better. */
  function strideIn([low, high]: Domain, count: number): number | undefined {
    const stride = Math.ceil((high - low) / usualLength / count);
    return stride <= (period === 'week' ? MOST_WEEKS_BETWEEN_TICKS : 1) ? stride : undefined;
  }

  function roundTicks(domain: Domain, count: number): Tick[] {
    const times = scaleUtc().domain(domain).ticks(count).map(Number);
    const units: Period[] = ['year', period === 'quarter' ? period : 'month', 'day', 'hour'];
    const longest = units.find((unit) => times.every((time) => truncateWallTime(time, unit) === time));
    return labelled(times, longest ?? 'minute', language);
  }

  return {
    around: (time) => [shift(startOf(time), -1), shift(startOf(time), 1)],
    round: (domain, count) =>
      strideIn(domain, count)
        ? [startOf(domain[0]), startFrom(domain[1])]
        : (scaleUtc().domain(domain).nice(count).domain().map(Number) as Domain),
    ticks(domain, count) {
      const stride = strideIn(domain, count);
      if (!stride) return roundTicks(domain, count);
      const starts: WallTime[] = [];
      for (let start = startFrom(domain[0]); start <= domain[1]; start = shift(start, stride))
        starts.push(start);
      return labelled(starts, period, language);
    },
  };
}
