import {
  dimensionOf,
  holdsDates,
  holdsNumbers,
  isBasic,
  rateType,
  rulesOf,
  SHARE,
  unitOf,
  type ValueType,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { formulas } from '../../locales/en';
import type { Filler, Reference, References } from './references';

const AGGREGATES = ['SUM', 'COUNT', 'AVERAGE', 'MIN', 'MAX'] as const;
const TIME_UNITS = ['days', 'clock', 'M', 'Y'] as const;
const DIRECTIONS = ['until', 'since'] as const;
const SIGNS = ['-', '+'] as const;

/** What the places of recipes can be filled with. */
export type Fillers = Record<'numbers' | 'factors' | 'dates' | 'orders' | 'linked' | 'linking', Reference[]> &
  Record<'groups' | 'aggregates' | 'timeUnits' | 'directions' | 'signs' | 'sizes' | 'counts', Filler[]>;

export function isQuantity({ property }: Reference): boolean {
  return holdsNumbers(property) && !rulesOf(property).isCategory;
}

export function fillersOf({ own, linked, linking }: References, t: TFunction): Fillers {
  const worded = (
    texts: typeof AGGREGATES | typeof TIME_UNITS | typeof DIRECTIONS | typeof SIGNS,
  ): Filler[] => texts.map((text) => ({ text, label: t(`formulas.words.${text}`) }));
  const counted = (...numbers: number[]): Filler[] =>
    numbers.map((number) => ({ text: String(number), label: t('formulas.words.number', { number }) }));
  const numbers = own.filter(isQuantity);
  const dates = own.filter(({ property }) => holdsDates(property));
  const groups = own
    .filter((one) => isBasic(one.property) && !isQuantity(one) && !holdsDates(one.property))
    .map((one) => ({ ...one, label: t('formulas.words.forEach', { name: one.label }) }));
  return {
    numbers,
    factors: [...numbers, ...linked.filter(isQuantity)],
    dates,
    orders: [...dates, ...numbers],
    linked,
    linking,
    groups: [{ text: '', label: t('formulas.words.overAll') }, ...groups],
    aggregates: worded(AGGREGATES),
    timeUnits: worded(TIME_UNITS),
    directions: worded(DIRECTIONS),
    signs: worded(SIGNS),
    sizes: counted(1, 100, 1_000),
    counts: counted(2, 3, 4, 5, 7, 10, 12, 14, 30),
  };
}

export type PlaceName = keyof typeof formulas.places;

/** A formula as a sentence, whose places are filled from lists. */
export interface Recipe<Place extends PlaceName = PlaceName> {
  places: Record<Place, keyof Fillers>;
  write(picked: Record<Place, Filler>): string;
  /** Where the recipe knows better than its formula suggests. */
  type?(picked: Record<Place, Filler>): ValueType | undefined;
}

function recipe<Place extends PlaceName>(definition: Recipe<Place>): Recipe {
  return definition as Recipe;
}

export function writeCall(name: string, ...parts: Filler[]): string {
  return `${name}(${parts.flatMap(({ text }) => text || []).join(', ')})`;
}

export function changeIn(value: Filler, order: Filler, per: Filler): string {
  return `${value.text} - ${writeCall('PREVIOUS', value, order, per)}`;
}

const dimensionIn = ({ property }: Filler): string | undefined => property && dimensionOf(property);
const unitIn = ({ property }: Filler): string | undefined => property && unitOf(property);

/** Rates and speeds are by the hour. */
function inHours(filler: Filler): string {
  return dimensionIn(filler) === 'time' ? writeCall('HOURS', filler) : filler.text;
}

export const RECIPES = {
  product: recipe({
    places: { value: 'factors', factor: 'factors' },
    write: ({ value, factor }) => `${inHours(value)} * ${inHours(factor)}`,
  }),
  quotient: recipe({
    places: { value: 'factors', divisor: 'factors' },
    write: ({ value, divisor }) =>
      `${value.text} / ${dimensionIn(value) === 'time' ? divisor.text : inHours(divisor)}`,
  }),
  difference: recipe({
    places: { value: 'factors', sign: 'signs', other: 'factors' },
    write: ({ value, sign, other }) => `${value.text} ${sign.text} ${other.text}`,
  }),
  change: recipe({
    places: { value: 'numbers', order: 'orders', per: 'groups' },
    write: ({ value, order, per }) => changeIn(value, order, per),
  }),
  rate: recipe({
    places: { value: 'numbers', size: 'sizes', meter: 'numbers', order: 'orders', per: 'groups' },
    write: ({ value, size, meter, order, per }) =>
      `${value.text} / (${changeIn(meter, order, per)})${size.text === '1' ? '' : ` * ${size.text}`}`,
    type: ({ value, size, meter }) =>
      unitIn(value) ? rateType(unitIn(value), unitIn(meter), Number(size.text)) : undefined,
  }),
  runningTotal: recipe({
    places: { value: 'numbers', order: 'orders', per: 'groups' },
    write: ({ value, order, per }) => writeCall('RUNNINGSUM', value, order, per),
  }),
  balance: recipe({
    places: { value: 'numbers', sign: 'signs', other: 'numbers', order: 'orders', per: 'groups' },
    write({ value, sign, other, order, per }) {
      const text = `IFBLANK(${value.text}, 0) ${sign.text} IFBLANK(${other.text}, 0)`;
      return writeCall('RUNNINGSUM', { ...value, text }, order, per);
    },
  }),
  movingAverage: recipe({
    places: { value: 'numbers', last: 'counts', order: 'orders', per: 'groups' },
    write: ({ value, last, order, per }) => writeCall('MOVINGAVERAGE', value, last, order, per),
  }),
  share: recipe({
    places: { value: 'numbers', per: 'groups' },
    write: ({ value, per }) => `${value.text} / ${writeCall('TOTAL', value, per)}`,
    type: () => SHARE,
  }),
  between: recipe({
    places: { start: 'dates', end: 'dates', unit: 'timeUnits' },
    write({ start, end, unit }) {
      if (unit.text === 'days') return `${end.text} - ${start.text}`;
      return unit.text === 'clock'
        ? writeCall('DURATION', start, end)
        : `DATEDIF(${start.text}, ${end.text}, "${unit.text}")`;
    },
  }),
  fromToday: recipe({
    places: { direction: 'directions', date: 'dates' },
    // INT drops a date's time of day, so that noon tomorrow is 1 day ahead and not 1.5.
    write: ({ direction, date }) => `${direction.text === 'since' ? '-' : ''}INT(${date.text} - TODAY())`,
  }),
  linkedValue: recipe({ places: { value: 'linked' }, write: ({ value }) => value.text }),
  linkingTotal: recipe({
    places: { aggregate: 'aggregates', value: 'linking' },
    write: ({ aggregate, value }) => writeCall(aggregate.text, value),
  }),
};

export type RecipeName = keyof typeof RECIPES;

/** A recipe with its places filled. */
export interface Offer {
  name: RecipeName;
  picked: Record<PlaceName, Filler>;
}

export function placesOfRecipe(name: RecipeName): [PlaceName, keyof Fillers][] {
  return Object.entries(RECIPES[name].places) as [PlaceName, keyof Fillers][];
}

export function formulaOf({ name, picked }: Offer): string {
  return RECIPES[name].write(picked);
}

export function resultTypeOf({ name, picked }: Offer): ValueType | undefined {
  return RECIPES[name].type?.(picked);
}

// No recipe names more properties than this.
const MOST_REFERENCES = 4;

/** The offer that makes just this formula, so that it opens as a sentence again. */
export function recognizeOffer(formula: string, fillers: Fillers): Offer | undefined {
  function candidatesFor(list: keyof Fillers): Filler[] {
    const named = fillers[list].filter(({ property, text }) => property && formula.includes(text));
    return [...fillers[list].filter(({ property }) => !property), ...named.slice(0, MOST_REFERENCES)];
  }
  function everyOfferOf(name: RecipeName): Offer[] {
    let combinations: object[] = [{}];
    for (const [place, list] of placesOfRecipe(name)) {
      const soFar = combinations;
      combinations = candidatesFor(list).flatMap((filler) =>
        soFar.map((picked) => ({ ...picked, [place]: filler })),
      );
    }
    return combinations.map((picked) => ({ name, picked }) as Offer);
  }

  return (Object.keys(RECIPES) as RecipeName[])
    .flatMap(everyOfferOf)
    .find((offer) => formulaOf(offer) === formula);
}
