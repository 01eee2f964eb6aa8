import { decimalsOfCurrency, type Format } from '@rowlark/core';
import { rankCurrencies } from '../i18n/currencies';

export type UnitSystem = 'metric' | 'us' | 'uk';

/** `scale` turns the figure of a metric example into one that is usual in the unit. */
type Unit = [name: string, scale?: number];

const MILES: Unit = ['mi', 0.621];

const UNITS = {
  distance: { metric: ['km'], us: MILES, uk: MILES },
  speed: { metric: ['km/h'], us: ['mph'], uk: ['mph'] },
  volume: { metric: ['L'], us: ['gal', 0.264], uk: ['L'] },
  consumption: { metric: ['L/100 km'], us: ['mpg'], uk: ['mpg'] },
  weight: { metric: ['kg'], us: ['lb', 2.2], uk: ['kg'] },
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type Quantity = keyof typeof UNITS | 'money';

// A browser does not tell its system of measurement, so it goes by the region.
const SYSTEMS: Record<string, UnitSystem | undefined> = { US: 'us', LR: 'us', GB: 'uk' };

export function unitSystemOf(regionCode: string | null): UnitSystem {
  return SYSTEMS[regionCode ?? ''] ?? 'metric';
}

/** A quantity as the region has it. */
export function quantityIn(regionCode: string | null, quantity: Quantity): { format: Format; scale: number } {
  if (quantity === 'money') {
    const [currency = ''] = rankCurrencies([], regionCode);
    return { format: { kind: 'money', currency }, scale: decimalsOfCurrency(currency) === 0 ? 100 : 1 };
  }
  const [unit, scale = 1]: Unit = UNITS[quantity][unitSystemOf(regionCode)];
  return { format: { kind: 'unit', unit }, scale };
}
