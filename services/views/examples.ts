import { holdsDates, readerOf, roundDecimal, rulesOf, type DataObject, type Key } from '@rowlark/core';
import type { ValueColumn } from './columns';

const SAMPLE_NUMBER = 1234.5678912;
const SAMPLE_DATE = '2024-03-14T15:09:00.000Z';
/** The first that lies within a property's range serves: any number, a rating, a tick. */
const SAMPLE_AVERAGES = [SAMPLE_NUMBER, 11 / 3, 2 / 3];

/** A number or date at the slot's precision: one of the class's own if there is one. */
export function exampleKey({ property, keyOf }: ValueColumn, objects: readonly DataObject[]): Key {
  const read = readerOf(property);
  const latest = objects.findLast(read);
  const own = latest && read(latest);
  const sample = SAMPLE_NUMBER / 100 ** (rulesOf(property).hiddenDecimals ?? 0);
  return keyOf(own ?? (holdsDates(property) ? SAMPLE_DATE : sample));
}

/** For whole numbers, where precision shows only in an average. */
export function exampleAverage({ property, aggregateRules }: ValueColumn): string {
  const { decimals = 0, format } = aggregateRules('average');
  const average = SAMPLE_AVERAGES.find((sample) => rulesOf(property).check(Math.ceil(sample)));
  return format(roundDecimal(average ?? 0, decimals));
}
