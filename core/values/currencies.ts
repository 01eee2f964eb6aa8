import { memoize } from '../collections';
import { currencyIn } from './numbers';
import { withPlainDigits } from './plainDigits';

const USUAL_DECIMALS = 2;
/** Whatever stands beside the digits and is no sign. It may end in a point, as "kr." does. */
const CURRENCY_MARK = /[\p{L}\p{Sc}]+(?:\.(?!\d))?/u;

export const decimalsOfCurrency = memoize(
  (currency: string): number =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ??
    USUAL_DECIMALS,
);

/** The code, and the signs for abroad and for at home: CAD, CA$ and $. */
const spellingsOf = memoize((currency: string) =>
  (['code', 'symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.\s]/g, '')
      .toUpperCase(),
  ),
);

/** Whether a sign or code, as people write it, can stand for a currency. */
export function namesCurrency(mark: string, currency: string): boolean {
  return [mark.replace('.', '').toUpperCase(), currencyIn(mark)].some((spelling) =>
    spellingsOf(currency).includes(spelling ?? ''),
  );
}

/** An amount without its currency. Any other currency stays in the text, so that it is not read as this one. */
export function withoutCurrency(text: string, currency: string): string {
  return withPlainDigits(text).replace(CURRENCY_MARK, (mark) => (namesCurrency(mark, currency) ? '' : mark));
}
