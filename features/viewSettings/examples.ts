import { holdsDates, roundDecimal, rulesOf, type DataObject, type Key } from '@rowlark/core';
import type { Column } from '../../services/views';

const SAMPLE_NUMBER = 1234.5678912;
const SAMPLE_DATE = '2024-03-14T15:09:00.000Z';

/** A number or date at the slot's precision: one of the class's own if there is one, but for integers a made-up average. */
export function exampleKey({ property, slot, keyOf }: Column, objects: readonly DataObject[]): Key {
  if (rulesOf(property).isWhole) return roundDecimal(SAMPLE_NUMBER, slot.precision);
  const own = objects.findLast(({ values }) => values[property.id])?.values[property.id];
  return keyOf(own ?? (holdsDates(property) ? SAMPLE_DATE : SAMPLE_NUMBER));
}
