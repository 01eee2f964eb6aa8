import { memoize } from '../collections';
import { withPlainDigits } from './plainDigits';

const USUAL_DECIMALS = 2;
/** A run of letters and currency signs, such as "€", "US$" or "kr.". */
const CURRENCY_MARK = /[\p{L}\p{Sc}]+(?:(?<=\p{L})\.)?/gu;

/** What each sign can stand for. A phone's Intl knows only the signs for abroad, such as CA$. */
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP',
    '¥': 'JPY CNY',
    元: 'CNY TWD',
    KR: 'SEK NOK DKK ISK',
    RS: 'INR PKR LKR NPR',
    '€': 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    円: 'JPY',
    '₩ 원': 'KRW',
    'FR SFR': 'CHF',
    SKR: 'SEK',
    NKR: 'NOK',
    DKR: 'DKK',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    LEI: 'RON',
    ЛВ: 'BGN',
    '₺ TL': 'TRY',
    '₽ РУБ': 'RUB',
    '₴ ГРН': 'UAH',
    R$: 'BRL',
    NT$: 'TWD',
    '฿': 'THB',
    '₫': 'VND',
    '₪': 'ILS',
    '₱': 'PHP',
    '₦': 'NGN',
    R: 'ZAR',
    RM: 'MYR',
    RP: 'IDR',
  }).flatMap(([signs, codes]) => signs.split(' ').map((sign) => [sign, codes.split(' ')] as const)),
);

export const decimalsOfCurrency = memoize(
  (currency: string): number =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ??
    USUAL_DECIMALS,
);

function spelledPlainly(mark: string): string {
  return mark.normalize('NFKC').replace('.', '').toUpperCase();
}

/** The ISO codes that a sign or code, as people write it, can stand for. The commonest is first. */
export function currenciesNamedBy(written: string): string[] {
  const mark = spelledPlainly(written);
  const listed = CURRENCIES_BY_SIGN.get(mark);
  if (listed) return listed;
  if (/^[A-Z]{3}$/.test(mark)) return [mark];
  // "US$", "$US" and "A$" add the start of the code to the sign.
  const [letters = ''] = /[A-Z]+/.exec(mark) ?? [];
  return (CURRENCIES_BY_SIGN.get(mark.replace(letters, '')) ?? [])
    .filter((currency) => currency.startsWith(letters))
    .slice(0, 1);
}

const homeSignOf = memoize((currency: string) =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .format(0)
    .replace(/[\d.\s]/g, '')
    .toUpperCase(),
);

/** An ISO code starts with its country's two letters, so the "US" of "5 $ US" names USD too. */
function namesCurrency(written: string, currency: string): boolean {
  const mark = spelledPlainly(written);
  return (
    currenciesNamedBy(mark).includes(currency) ||
    mark === homeSignOf(currency) ||
    mark.replace(/\p{Sc}/u, '') === currency.slice(0, 2)
  );
}

/** Makes the function that takes a currency off an amount. Any other stays, so that it is not read as this one. */
export function createCurrencyRemover(currency: string): (text: string) => string {
  const isOwn = memoize((mark: string) => namesCurrency(mark, currency));
  return (given) => {
    const text = withPlainDigits(given);
    const amount = text.replace(CURRENCY_MARK, (mark, at: number) => {
      // Taking the mark out of "3€50" would leave 350.
      const isBetweenDigits = /^\d\d$/.test(text.charAt(at - 1) + text.charAt(at + mark.length));
      return isOwn(mark) && !isBetweenDigits ? '' : mark;
    });
    // A spreadsheet's accounting format writes 0 as "$ -".
    return amount !== text && amount.trim() === '-' ? '0' : amount;
  };
}
