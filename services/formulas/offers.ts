import { isCalculated, isCalendarDay, isMistake, linkedClassIdOf, memoize, rulesOf } from '@rowlark/core';
import {
  areSerial,
  ascending,
  best,
  findAlike,
  findInAndOut,
  findMeter,
  findUsedUp,
  isMoney,
  measures,
  MOST_TRIED,
  type ValuesOf,
} from './clues';
import {
  formulaOf,
  isQuantity,
  placesOfRecipe,
  type Fillers,
  type Offer,
  type PlaceName,
  type RecipeName,
} from './recipes';
import type { Filler, Reference } from './references';
import type { Workbench } from './workbench';

const SAMPLE_SIZE = 200;
/** With no more objects than this, a pattern in their values may be chance. */
const FEW_OBJECTS = 3;

const RANKS = { likely: 0, possible: 1, useless: 2 };

interface Proposal {
  name: RecipeName;
  /** A filler may be given by its `text`, such as '100' or 'SUM'. */
  picked: Partial<Record<PlaceName, Filler | string>>;
  isLikely?: unknown;
}

/** Leaves out numbers that only count the objects off. With few objects they just go last: 1, 2, 3 may be quantities. */
function withoutSerials(fillers: Fillers, valuesOf: ValuesOf, objectCount: number): Fillers {
  function rest(references: Reference[], read: ValuesOf): Reference[] {
    const serials = references
      .slice(0, MOST_TRIED)
      .filter(({ property, text }) => !property.format && areSerial(read(text)));
    const others = references.filter((one) => !serials.includes(one));
    return others.length > 0 && objectCount > FEW_OBJECTS ? others : [...others, ...serials];
  }
  const numbers = rest(fillers.numbers, valuesOf);
  const linked = rest(fillers.factors.slice(fillers.numbers.length), (text) => [...new Set(valuesOf(text))]);
  return { ...fillers, numbers, factors: [...numbers, ...linked] };
}

function proposeBalances({ numbers, dates: [order] }: Fillers, valuesOf: ValuesOf): Proposal[] {
  const holds = (condition: string): boolean => valuesOf(condition).includes(1);
  const [value, other] = findInAndOut(numbers, valuesOf) ?? [];
  const sign = other && holds(`${other.text} > 0`) ? '-' : '+';
  const signed = numbers
    .slice(0, MOST_TRIED)
    .find(({ text }) => holds(`${text} < 0`) && holds(`${text} > 0`));
  return [
    { name: 'balance', picked: { value, sign, other, order, per: '' }, isLikely: true },
    { name: 'runningTotal', picked: { value: signed, order, per: '' }, isLikely: true },
  ];
}

function proposeForNumbers(fillers: Fillers, valuesOf: ValuesOf): Proposal[] {
  const { numbers, factors, dates } = fillers;
  const { meter, per = fillers.groups[0] } = findMeter(fillers, valuesOf);
  const [order] = dates;
  const amounts = numbers.filter((one) => one !== meter);
  const amount = best(amounts, ({ property }) => rulesOf(property).addsUp && isCalculated(property), isMoney);
  const quantities = amounts.filter((one) => !isMoney(one) && !isCalculated(one.property));
  const usedUp = meter && order && per && findUsedUp(quantities, [meter, order, per], valuesOf);
  const quantity =
    best(
      quantities,
      ({ property }) => rulesOf(property).addsUp,
      measures('unit'),
      measures('ratio'),
      (one) => one === usedUp,
    ) ?? amount;
  const price = best(
    amounts.filter((one) => one !== quantity),
    isMoney,
  );
  const linkedPrice = best(factors.slice(numbers.length), isMoney);
  // Beside a quantity, stored money is mostly the price of one.
  const summed = price && !isCalculated(amount?.property ?? {}) ? quantity : amount;
  const [first, second] = findAlike(meter ? [...amounts, meter] : amounts);
  const [less, more] = ascending(first, second, valuesOf);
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
    { name: 'difference', picked: { value: more, sign: '-', other: less }, isLikely: more && isMoney(more) },
    { name: 'runningTotal', picked: { value: amount, order, per: '' } },
    { name: 'movingAverage', picked: { value: quantity ?? meter, last: '7', order, per } },
    { name: 'share', picked: { value: amount ?? meter, per: '' } },
    { name: 'quotient', picked: { value: price ?? meter, divisor: quantity } },
  ];
}

function proposeForDates({ dates }: Fillers, valuesOf: ValuesOf): Proposal[] {
  const [start, end] = ascending(dates[0], dates[1], valuesOf);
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

function proposeForLinks({ numbers, factors, linked, linking }: Fillers, classId: string): Proposal[] {
  const summed = best(
    linking.filter(isQuantity).reverse(),
    isMoney,
    ({ property }) => rulesOf(property).addsUp,
  );
  // COUNT skips blanks, and the link is the one property that every linking object has a value for.
  const counted = linking.find(({ property }) => linkedClassIdOf(property) === classId);
  const linkedNumber = best(factors.slice(numbers.length), isMoney);
  return [
    { name: 'linkingTotal', picked: { aggregate: 'SUM', value: summed }, isLikely: true },
    { name: 'linkingTotal', picked: { aggregate: 'COUNT', value: counted }, isLikely: !summed },
    { name: 'linkedValue', picked: { value: linkedNumber ?? linked[1] ?? linked[0] } },
  ];
}

/** Undefined where the class has nothing for one of the places. */
function offerOf({ name, picked }: Proposal, fillers: Fillers): Offer | undefined {
  const entries = placesOfRecipe(name).map(([place, list]) => {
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

/** What the property could be, the likeliest first. Last comes what is blank throughout, or worked out already. */
export function findOffers(workbench: Workbench, allFillers: Fillers): Offer[] {
  const { tryOut, dataClass, property } = workbench.sample(SAMPLE_SIZE);
  const trialOf = memoize((formula: string) => tryOut(formula));
  const valuesOf: ValuesOf = (formula) => {
    const trial = trialOf(formula);
    return isMistake(trial) ? [] : trial.evaluate().values.filter((value) => value !== null);
  };
  const fillers = withoutSerials(allFillers, valuesOf, dataClass.objects.length);
  const taken = new Set(dataClass.properties.map(({ id, formula }) => id !== property.id && formula));
  const ranked = [
    ...proposeForLinks(fillers, dataClass.id),
    ...proposeBalances(fillers, valuesOf),
    ...proposeForDates(fillers, valuesOf),
    ...proposeForNumbers(fillers, valuesOf),
  ]
    .flatMap((proposal) => {
      const offer = offerOf(proposal, fillers);
      const trial = offer && trialOf(formulaOf(offer));
      if (!trial || isMistake(trial)) return [];
      const isBlank = dataClass.objects.length > FEW_OBJECTS && valuesOf(formulaOf(offer)).length === 0;
      if (isBlank || taken.has(trial.stored)) return { offer, rank: RANKS.useless };
      return { offer, rank: proposal.isLikely ? RANKS.likely : RANKS.possible };
    })
    .sort((a, b) => a.rank - b.rank);
  return [...new Map(ranked.map(({ offer }) => [formulaOf(offer), offer])).values()];
}
