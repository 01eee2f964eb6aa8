import { memoize } from '@rowlark/core';
import countryToCurrency from 'country-to-currency';

const BY_REGION: Record<string, string | undefined> = countryToCurrency;

/** The ISO 4217 codes that are in use. */
const CURRENCIES: string[] = [...new Set(Object.values(countryToCurrency))].sort();

/** What their signs usually stand for, where other currencies share them. */
const BEST_KNOWN = ['USD', 'EUR', 'GBP', 'JPY', 'INR'];

/** "US dollar". Hermes has no `Intl.DisplayNames`. */
export const nameOfCurrency = memoize((currency: string): string => {
  const whole = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    ...whole,
  });
  const name = format.format(1).replace('1', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
});

/** Every currency, the likeliest first: the account's own from the newest, then the region's. */
export function rankCurrencies(used: readonly string[], region: string | null): string[] {
  const local = BY_REGION[region ?? ''] ?? [];
  return [...new Set([...used].reverse().concat(local, BEST_KNOWN, CURRENCIES))];
}
