import {
  dimensionOf,
  isCalculated,
  isCalendarDay,
  isMistake,
  rulesOf,
  sumOf,
  type Dimension,
  type Key,
} from '@rowlark/core';
import {
  changeIn,
  formulaOf,
  isQuantity,
  placesOf,
  type Fillers,
  type Offer,
  type PlaceName,
  type RecipeName,
} from './recipes';
import type { Filler, Reference } from './references';
import type { Workbench } from './workbench';

// Offers go by formats and values alone, so that they work with names in any language.

const SAMPLE_SIZE = 200;
const MOST_TRIED = 5;
/** A meter may have been misread now and then. */
const RISING_SHARE = 0.9;

/** The results that are not blank. */
type ValuesOf = (formula: string) => Key[];

const measures = (dimension: Dimension) => (reference: Reference) =>
  dimensionOf(reference.property) === dimension;
const isMoney = measures('currency');

/** The first that passes the first test that any passes, or else the first of all. */
function best(
  references: readonly Reference[],
  ...tests: ((reference: Reference) => unknown)[]
): Reference | undefined {
  return tests.map((test) => references.find(test)).find(Boolean) ?? references[0];
}

/** Those that split a log into series, such as its cars. */
function seriesOf({ groups }: Fillers, valuesOf: ValuesOf): Filler[] {
  return groups.slice(0, MOST_TRIED).filter(({ property, text }) => {
    if (!property || dimensionOf(property) || rulesOf(property).partsOf) return false;
    const values = valuesOf(text);
    return rulesOf(property).isCategory || new Set(values).size < values.length;
  });
}

/** A number that only rises, as an odometer does, and the series within which it does. */
function findMeter(fillers: Fillers, valuesOf: ValuesOf): { meter?: Reference; per?: Filler } {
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
    .filter(
      ({ steps }) =>
        steps.length > 0 && steps.filter((step) => step > 0).length >= RISING_SHARE * steps.length,
    )
    .sort((a, b) => sizeOf(b.meter) - sizeOf(a.meter));
  if (largest || tried.some(({ steps }) => steps.length > 0)) return largest ?? { per: series[0] };

  // Without values to go by: one of several measures.
  const measured = stored.filter(measures('unit'));
  return {
    meter: measured[1] && best(measured, ({ property }) => rulesOf(property).isWhole),
    per: series[0],
  };
}

interface Proposal {
  name: RecipeName;
  /** A text stands for the filler that has it. */
  picked: Partial<Record<PlaceName, Filler | string>>;
  isLikely?: unknown;
}

function proposeForNumbers(fillers: Fillers, valuesOf: ValuesOf): Proposal[] {
  const { numbers, factors, dates } = fillers;
  const { meter, per = '' } = findMeter(fillers, valuesOf);
  const [order] = dates;
  const amounts = numbers.filter((one) => one !== meter);
  const amount = best(amounts, ({ property }) => rulesOf(property).addsUp && isCalculated(property), isMoney);
  const quantities = amounts.filter((one) => !isMoney(one) && !isCalculated(one.property));
  const quantity =
    best(quantities, ({ property }) => rulesOf(property).addsUp, measures('unit'), measures('ratio')) ??
    amount;
  const price = best(
    amounts.filter((one) => one !== quantity),
    isMoney,
  );
  const linkedPrice = best(factors.slice(numbers.length), isMoney);
  // Beside a quantity, stored money is mostly the price of one.
  const summed = price && !isCalculated(amount?.property ?? {}) ? quantity : amount;
  return [
    { name: 'product', picked: { value: quantity, factor: linkedPrice }, isLikely: true },
    { name: 'change', picked: { value: meter ?? quantity, order, per }, isLikely: meter },
    {
      name: 'rate',
      picked: { value: quantity, size: '100', meter: meter ?? price, order, per },
      isLikely: meter,
    },
    { name: 'product', picked: { value: quantity, factor: price ?? meter }, isLikely: price },
    { name: 'runningTotal', picked: { value: summed ?? meter, order, per: '' }, isLikely: true },
    { name: 'movingAverage', picked: { value: quantity ?? meter, last: '7', order, per } },
    { name: 'share', picked: { value: amount ?? meter, per: '' } },
    { name: 'quotient', picked: { value: price ?? meter, divisor: quantity } },
  ];
}

function proposeForDates({ dates }: Fillers, valuesOf: ValuesOf): Proposal[] {
  const [start, end] = dates;
  const hasTimes = end && valuesOf(end.text).some((date) => !isCalendarDay(String(date)));
  const ahead = dates.slice(0, MOST_TRIED).find(({ text }) => valuesOf(`${text} >= TODAY() + 1`).includes(1));
  const hasPassed = start && !ahead && valuesOf(start.text).length > 0;
  return [
    { name: 'between', picked: { start, end, unit: hasTimes ? 'clock' : 'days' }, isLikely: true },
    {
      name: 'fromToday',
      picked: { direction: hasPassed ? 'since' : 'until', date: ahead ?? end ?? start },
      isLikely: ahead,
    },
  ];
}

function proposeForLinks({ linked, linking }: Fillers): Proposal[] {
  const summed = best(
    linking.filter(isQuantity).reverse(),
    isMoney,
    ({ property }) => rulesOf(property).addsUp,
  );
  return [
    { name: 'linkingTotal', picked: { aggregate: 'SUM', value: summed }, isLikely: true },
    { name: 'linkingTotal', picked: { aggregate: 'COUNT', value: linking[0] }, isLikely: !summed },
    { name: 'linkedValue', picked: { value: linked.find(isQuantity) ?? linked[1] ?? linked[0] } },
  ];
}

/** Undefined where the class has nothing for one of the places. */
function offerOf({ name, picked }: Proposal, fillers: Fillers): Offer | undefined {
  const entries = placesOf(name).map(([place, list]) => {
    const given = picked[place];
    return [
      place,
      typeof given === 'string' ? fillers[list].find(({ text }) => text === given) : given,
    ] as const;
  });
  return entries.every(([, filler]) => filler)
    ? ({ name, picked: Object.fromEntries(entries) } as Offer)
    : undefined;
}

/** What the property could be, the likeliest first. What another property already works out comes last. */
export function findOffers(workbench: Workbench, fillers: Fillers): Offer[] {
  const { tryOut, dataClass, property } = workbench.sample(SAMPLE_SIZE);
  const valuesOf: ValuesOf = (formula) => {
    const trial = tryOut(formula);
    return isMistake(trial) ? [] : trial.evaluate().values.filter((value) => value !== null);
  };
  const taken = new Set(dataClass.properties.map(({ id, formula }) => id !== property.id && formula));
  return [proposeForLinks, proposeForDates, proposeForNumbers]
    .flatMap((propose) => propose(fillers, valuesOf))
    .flatMap((proposal) => {
      const offer = offerOf(proposal, fillers);
      const trial = offer && tryOut(formulaOf(offer));
      if (!trial || isMistake(trial)) return [];
      return { offer, rank: taken.has(trial.stored) ? 2 : Number(!proposal.isLikely) };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ offer }) => offer);
}
