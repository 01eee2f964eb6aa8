import type { Notation } from './notation';
import { withPlainDigits } from './plainDigits';

type DecimalMark = Notation['decimalMark'];

const LONGEST_DECORATED_NUMBER = 400;

const CURRENCY_CODES =
  'USD|EUR|GBP|CHF|JPY|CNY|CAD|AUD|NZD|SEK|NOK|DKK|ISK|PLN|CZK|HUF|RON|BGN|TRY|RUB|UAH|INR|BRL|MXN|ARS|CLP|COP|' +
  'ZAR|NGN|KES|SGD|HKD|TWD|KRW|THB|MYR|IDR|PHP|VND|ILS|AED|SAR';
const CURRENCY = new RegExp(
  `[A-Z]{0,2}[$¥]|[£฿₠-₿￡￥￦元円원]|${CURRENCY_CODES}|(?:[Kk]r|S?Fr|Rs|Rp|руб|грн|лв)\\.?|zł|Kč|Ft|lei|RM|TL`,
);

/** Other ways to write a currency that has a sign. */
const CURRENCY_SIGNS = new Map(
  Object.entries({ USD: '$', US$: '$', EUR: '€', GBP: '£', JPY: '¥', '￥': '¥', 円: '¥', INR: '₹', RS: '₹' }),
);

const UNDECORATED = /^[-+]?[\d.,' ]+(?:e[-+]?\d+)?$/i;

/** How a spreadsheet's accounting format writes 0: "$ -". */
const ACCOUNTING_ZERO = /^(?:¤ *-|- *¤)$/;

/** What may stand around the digits, "n". Banks mark credits CR and debits DR. */
const SIGNS = new Map([
  ...['n', '+n', 'n+', 'ncr', 'n(cr)'].map((pattern) => [pattern, 1] as const),
  ...['-n', 'n-', '(n)', 'ndr', 'n(dr)'].map((pattern) => [pattern, -1] as const),
]);

function amountPattern(decimal: string, thousands: string): RegExp {
  const grouped = `[1-9]\\d{0,2}(?:(?:${thousands}\\d{3})+|(?: \\d{3})+|(?:'\\d{3})+)`;
  const inLakhs = `[1-9]\\d?(?:${thousands}\\d\\d)+${thousands}\\d{3}`;
  // The dash of "12,-" stands for no cents, and is no minus.
  const fraction = `(?:${decimal}(?:--?|(\\d*)))?`;
  return new RegExp(
    `^([-+(¤ ]*)(?=${decimal}?\\d)(${grouped}|${inLakhs}|\\d*)${fraction}(e[-+]?\\d+)?([-+)¤ ]*(?:\\(?[cd]r\\.?\\)?)?)$`,
    'i',
  );
}

const AMOUNTS: Record<DecimalMark, RegExp> = {
  '.': amountPattern('\\.', ','),
  ',': amountPattern(',', '\\.'),
};

const PLUS = '+'.charCodeAt(0);
const ZERO = '0'.charCodeAt(0);
const NINE = '9'.charCodeAt(0);

/**
 * Most numbers are bare digits with a point, which `Number` reads far sooner than a pattern does. Undefined for
 * any other.
 */
export function readBareNumber(text: string): number | undefined {
  // Adding zero turns -0 into 0.
  const value = +text + 0;
  const first = text.charCodeAt(0);
  // `Number` also takes blanks, which come before the signs, and "0x1F", whose second character is a letter.
  const isBare = first > ZERO || (first >= PLUS && !(text.charCodeAt(1) > NINE));
  const isFinite = value < Infinity && value > -Infinity;
  return isBare && first <= NINE && isFinite ? value : undefined;
}

function readDecorated(text: string, decimalMark: DecimalMark): number | undefined {
  if (text.length > LONGEST_DECORATED_NUMBER) return undefined;
  const plain = withPlainDigits(text).replace(CURRENCY, '¤');
  const match = AMOUNTS[decimalMark].exec(plain);
  if (!match) return ACCOUNTING_ZERO.test(plain) ? 0 : undefined;
  const [, before, whole = '', fraction = '', exponent = '', after] = match;
  const sign = SIGNS.get(`${before}n${after}`.replace(/[¤ .]/g, '').toLowerCase());
  const value = Number(`${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
  return sign && Number.isFinite(value) ? sign * value + 0 : undefined;
}

/** Reads a cell of a column that is known to hold numbers, with any thousands marks, currency and accounting sign. */
export function readNumberWith(decimalMark: DecimalMark, text: string): number | undefined {
  if (decimalMark === '.') return readBareNumber(text) ?? readDecorated(text, '.');
  return (
    (text.includes('.') ? undefined : readBareNumber(text.replace(',', '.'))) ?? readDecorated(text, ',')
  );
}

/**
 * Reads a typed number, with the point or the notation's own decimal mark, and with none of a bank's notations.
 * What could be read two ways, such as "1.200", is read as the notation prints numbers.
 */
export function readNumber(text: string, { decimalMark }: Notation): number | undefined {
  if (!UNDECORATED.test(withPlainDigits(text))) return undefined;
  return readNumberWith(decimalMark, text) ?? readNumberWith('.', text);
}

/** The sign or code of a currency, as a text has it. */
export function currencyMarkIn(text: string): string | undefined {
  return CURRENCY.exec(text)?.[0];
}

/** The currency that a text names, spelled the same way for "€" and "EUR". */
export function currencyIn(text: string): string | undefined {
  const written = currencyMarkIn(text)?.replace('.', '').toUpperCase();
  return written && (CURRENCY_SIGNS.get(written) ?? written);
}
