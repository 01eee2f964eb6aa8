import { wordsOf } from '../../meanings';
import { holdsForAll, type Steps } from '../../steps';
import { cellText, firstTexts, isEqualsQuoted } from '../cells';
import type { SourceColumn } from '../table';

const CODE_HEADER =
  /\b(?:isbn|ean|upc|gtin|imei|iban|sku|barcode|zip|zipcode|postcode|plz|phone|telephone|telefon|tel|fax|version|(?:postal|post|sort|zip) code|(?:account|card|phone|serial|tracking) (?:number|no)|kontonummer)(?: ?\d+)?$/;
const ID_HEADER =
  /\b(?:id|no|nr|number|code|ref|reference|account|konto|card|mobile|serial|tracking|order|parcel)$|nummer$/;

/**
 * A leading zero, more digits than a double holds, a phone number, an IP address, letters before digits, or years
 * from "2008-" on.
 */
const CODE =
  /^(?:0\d+(?: .*)?|-?\d{16,}|-?\d+(?:[,. ]\d{3}){5,}|\+\d[\d ]{8,}|[12]\d\d(?:\.[12]\d\d){3}|[A-Za-z]+-?\d+|(?:19|20)\d\d[-–])$/;
const BARE_EXPONENT = /^\d+e\d+$/i;

export function headerWords({ header }: SourceColumn): string {
  return wordsOf(header);
}

export function hasCodeHeader(column: SourceColumn): boolean {
  return CODE_HEADER.test(headerWords(column));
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
  if (areLongIds(column)) return true;
  const isNoCode = (cell: string): boolean =>
    !CODE.test(cellText(cell)) && !(isEqualsQuoted(cell) && /^="\d+"$/.test(cell));
  if (!(yield* holdsForAll(cells, isNoCode))) return true;
  // 482e3 is a lot number, unless the column has fractions or other exponents too.
  if (yield* holdsForAll(cells, (cell) => !BARE_EXPONENT.test(cell.trim()))) return false;
  return yield* holdsForAll(cells, (cell) => !/[.,]\d|e[-+]/i.test(cell));
}
