import { meaningOf, wordsOf } from '../meanings';
import { holdsForAll, type Steps } from '../../async/steps';
import { cellText, firstTexts, isEqualsQuoted } from '../cells';
import type { SourceColumn } from '../table';

const CODE_HEADER =
  /\b(?:isbn|ean|upc|gtin|imei|iban|sku|barcode|zip|zipcode|postcode|plz|phone|telephone|telefon|tel|fax|version|(?:postal|post|sort|zip) code|(?:account|card|phone|serial|tracking) (?:number|no)|kontonummer)(?: ?\d+)?$/;
const ID_HEADER =
  /\b(?:id|no|nr|number|code|ref|reference|account|konto|card|mobile|serial|tracking|order|parcel)$|nummer$/;

const MONEY_HEADER = /\b(?:amount|balance|price|cost|fee|saldo|preis)(?: ?\(.*\))?$/;

/** A leading zero, more digits than a double holds, a phone number, or letters before digits. */
const CODE = /^(?:0\d+(?: .*)?|-?\d{16,}|-?\d+(?:[,. ]\d{3}){5,}|\+\d[\d ]{8,}|[A-Za-z]+-?\d+)$/;
const IP_ADDRESS = /^\d{1,3}(?:\.(?:1\d\d|2[0-4]\d|25[0-5])){3}$/;
/**
 * Brackets, a currency code in front, or a sign or "DR" behind. On a statement these mark amounts, but elsewhere
 * "(1979)" is a year, "RM 101" a room, "8+" an age and "4dr" a car.
 */
const BANK_NOTATION = /^\(|^[a-z]{2,3}\.? ?\d|(?:\d ?[-+–]|[cd]r\.?\)?)$/i;
/** What shows such a cell to be an amount: cents, a thousands mark or a currency sign. "1,000+" means "at least". */
const SURE_AMOUNT = /\d[.,]\d\d(?!\d)|(?:\d[.,']\d{3}|[$€£¥₹])[^+]*$/;
/** The number of a section or a version: "3", "3.1", "3.10". */
const LEVEL = /^\d+(?:\.(?:0|[1-9]\d?))?$/;
const BARE_EXPONENT = /^\d+e\d+$/i;

export function headerWords({ header }: SourceColumn): string {
  return wordsOf(header);
}

export function hasCodeHeader(column: SourceColumn): boolean {
  return CODE_HEADER.test(headerWords(column));
}

export function hasMoneyHeader(column: SourceColumn): boolean {
  const meaning = meaningOf(column.header);
  return (
    meaning === 'amount' ||
    meaning === 'debit' ||
    meaning === 'credit' ||
    MONEY_HEADER.test(headerWords(column))
  );
}

function* someCell({ cells }: SourceColumn, test: (text: string) => boolean): Steps<boolean> {
  return !(yield* holdsForAll(cells, (cell) => !cell || !test(cellText(cell))));
}

/** Whether some cells are written in a bank's notation, and none of those is surely an amount. */
function* onlyResemblesAmounts(column: SourceColumn): Steps<boolean> {
  if (!(yield* someCell(column, (text) => BANK_NOTATION.test(text)))) return false;
  return !(yield* someCell(
    column,
    (text) => BANK_NOTATION.test(text) && SURE_AMOUNT.test(text.slice(0, 100)),
  ));
}

/** Sections and versions, where 1.10 follows 1.9 and is not 1.1. */
function* areLevels(column: SourceColumn): Steps<boolean> {
  if (yield* someCell(column, (text) => /\d/.test(text) && !LEVEL.test(text))) return false;
  const texts = new Set(column.cells.map(cellText));
  return yield* someCell(column, (text) => {
    if (!/\.[12]0$/.test(text)) return false;
    // As decimals, 1.10 would not be written beside 1.1 or 1.9.
    const withoutZero = text.slice(0, -1);
    const levelBefore = text.replace(/10$/, '9');
    return texts.has(withoutZero) || (levelBefore !== text && texts.has(levelBefore));
  });
}

function isIsbn10(digits: string): boolean {
  return (
    digits.length === 10 &&
    [...digits].reduce((sum, digit, at) => sum + Number(digit) * (10 - at), 0) % 11 === 0
  );
}

/** Long ids are all of one length, while amounts that large differ in length or end in zeros. */
function areLongIds(column: SourceColumn): boolean {
  const texts = firstTexts(column.cells, 200);
  if (!texts.every((text) => /^[\d ]{10,}$/.test(text))) return false;
  if (ID_HEADER.test(headerWords(column))) return true;
  if (texts.some((text) => text.includes(' '))) return false;
  if (texts.every((text) => isIsbn10(text) || /^97[89]\d{10}$/.test(text))) return true;
  return (
    texts.every(({ length }) => length >= 12 && length === texts[0]?.length) &&
    !texts.every((text) => text.endsWith('000'))
  );
}

/** Whether a column that reads as numbers really holds codes, which must stay as they are written. */
export function* holdsCodes(column: SourceColumn): Steps<boolean> {
  const { cells } = column;
  if (areLongIds(column) || firstTexts(cells, 20).every((text) => IP_ADDRESS.test(text))) return true;
  const isNoCode = (cell: string): boolean =>
    !CODE.test(cellText(cell)) && !(isEqualsQuoted(cell) && /^="\d+"$/.test(cell));
  if (!(yield* holdsForAll(cells, isNoCode))) return true;
  if (!hasMoneyHeader(column) && ((yield* onlyResemblesAmounts(column)) || (yield* areLevels(column))))
    return true;
  // 482e3 is a lot number, unless the column has fractions or other exponents too.
  if (!(yield* someCell(column, (text) => BARE_EXPONENT.test(text)))) return false;
  return !(yield* someCell(column, (text) => /[.,]\d|e[-+]/i.test(text)));
}
