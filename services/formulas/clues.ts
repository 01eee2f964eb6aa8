import { dimensionOf, groupBy, isCalculated, rulesOf, sumOf, type Dimension, type Key } from '@rowlark/core';
import { writeCall, changeIn, type Fillers } from './recipes';
import type { Filler, Reference } from './references';

// What a class's formats and values tell of its properties. Names play no part, so they can be in any language.

export const MOST_TRIED = 5;
/** A meter may have been misread now and then. */
const MOST_FALLING_SHARE = 0.1;
/** It may also stand still, as a solar panel's does at night. */
const LEAST_RISING_SHARE = 0.3;

/** The results that are not blank. */
export type ValuesOf = (formula: string) => Key[];

export const measures =
  (dimension: Dimension) =>
  (reference: Reference): boolean =>
    dimensionOf(reference.property) === dimension;
export const isMoney = measures('currency');

/** Picks by `tests`, the most wanted quality first. Where no reference passes any, it picks the first. */
export function best(
  references: readonly Reference[],
  ...tests: ((reference: Reference) => unknown)[]
): Reference | undefined {
  return tests.map((test) => references.find(test)).find(Boolean) ?? references[0];
}

/** The properties that could split a log into series, as Car does a fuel log. */
function seriesOf({ groups }: Fillers, valuesOf: ValuesOf): Filler[] {
  return groups.slice(0, MOST_TRIED).filter(({ property, text }) => {
    if (!property || dimensionOf(property) || rulesOf(property).partsOf) return false;
    const values = valuesOf(text);
    return rulesOf(property).isCategory || new Set(values).size < values.length;
  });
}

function keepsRising(steps: readonly number[]): boolean {
  const risingShare = steps.filter((step) => step > 0).length / steps.length;
  const fallingShare = steps.filter((step) => step < 0).length / steps.length;
  return risingShare >= LEAST_RISING_SHARE && fallingShare <= MOST_FALLING_SHARE;
}

/** A number that only rises, as an odometer does, and the series within which it does. */
export function findMeter(fillers: Fillers, valuesOf: ValuesOf): { meter?: Reference; per?: Filler } {
  const [order] = fillers.dates;
  if (!order) return {};
  const stored = fillers.numbers.filter(
    (one) => !isCalculated(one.property) && !rulesOf(one.property).addsUp,
  );
  const series = seriesOf(fillers, valuesOf);
  // While there is one car only, its odometer rises over all objects too.
  const single = series.filter(({ text }) => new Set(valuesOf(text)).size < 2);
  const groupings = [...new Set([...single, ...fillers.groups.slice(0, 1), ...series])];
  const tried = stored
    .slice(0, MOST_TRIED)
    .flatMap((meter) =>
      groupings.map((per) => ({ meter, per, steps: valuesOf(changeIn(meter, order, per)) as number[] })),
    );
  const sizeOf = ({ text }: Filler): number => sumOf(valuesOf(text), Number);
  const [largest] = tried
    .filter(({ steps }) => keepsRising(steps))
    .sort((a, b) => sizeOf(b.meter) - sizeOf(a.meter));
  if (largest) return largest;
  const hasValues = tried.some(({ steps }) => steps.length > 0);
  if (hasValues) return { per: series[0] };

  // A class without values yet: of two or more numbers with units, the whole one is likely the meter.
  const measured = stored.filter(measures('unit'));
  return {
    meter: measured[1] && best(measured, ({ property }) => rulesOf(property).isWhole),
    per: series[0],
  };
}

/** 1, 2, 3: numbers that only count the objects off. */
export function areSerial(values: readonly Key[]): boolean {
  const sorted = values.map(Number).sort((a, b) => a - b);
  const [first = 0] = sorted;
  return sorted.length > 1 && sorted.every((value, at) => value === Math.trunc(first) + at);
}

/** The quantity that is most nearly in proportion to a meter's steps: litres, and not the price of a litre. */
export function findUsedUp(
  quantities: readonly Reference[],
  [meter, order, per]: Parameters<typeof changeIn>,
  valuesOf: ValuesOf,
): Reference | undefined {
  const [steadiest] = quantities
    .slice(0, MOST_TRIED)
    .flatMap((quantity) => {
      const rate = { ...quantity, text: `${quantity.text} / (${changeIn(meter, order, per)})` };
      const swings = valuesOf(`ABS(LN(${rate.text} / ${writeCall('PREVIOUS', rate, order, per)}))`);
      return swings.length > 0 ? { quantity, swing: sumOf(swings, Number) / swings.length } : [];
    })
    .sort((a, b) => a.swing - b.swing);
  return steadiest?.quantity;
}

/** Two numbers that no object has both of, as a statement's money in and out. Money comes in less often. */
export function findInAndOut(
  numbers: readonly Reference[],
  valuesOf: ValuesOf,
): [Reference, Reference] | undefined {
  const countOf = (formula: string): number => valuesOf(formula).filter(Boolean).length;
  const used = numbers
    .slice(0, MOST_TRIED)
    .map((one) => ({ one, count: countOf(one.text) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.count - b.count)
    .map(({ one }) => one);
  return used
    .flatMap((rarer, at) => used.slice(at + 1).map((other): [Reference, Reference] => [rarer, other]))
    .filter(([a, b]) => dimensionOf(a.property) === dimensionOf(b.property))
    .find(([a, b]) => countOf(writeCall('AND', a, b)) === 0);
}

/** The two, with the one that is mostly the smaller or earlier first. */
export function ascending(
  a: Reference | undefined,
  b: Reference | undefined,
  valuesOf: ValuesOf,
): (Reference | undefined)[] {
  const countOf = (operator: string): number =>
    a && b ? sumOf(valuesOf(`${a.text} ${operator} ${b.text}`), Number) : 0;
  return countOf('>') > countOf('<') ? [b, a] : [a, b];
}

/** Several that measure the same thing, money before any other. */
export function findAlike(numbers: readonly Reference[]): Reference[] {
  const byFormat = groupBy(numbers, ({ property }) => JSON.stringify(property.format ?? null));
  const alike = [...byFormat.values()].filter((members) => members.length > 1);
  return alike.find((members) => members.some(isMoney)) ?? alike[0] ?? [];
}
