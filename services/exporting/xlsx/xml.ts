import { escapeMarkup } from '../../files/markup';

export const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;

// XML holds no control characters and loses carriage returns, so a workbook writes them as `_x000D_`. An underscore
// that could be taken for the start of such a code is written as one itself.
const CODED = /[\u0000-\u0008\u000b-\u001f\ufffe\uffff]|_(?=x[\da-f])/gi;

export function escapeText(text: string): string {
  return escapeMarkup(text).replace(
    CODED,
    (sign) => `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** A, B, … Z, AA, for an index from 0. */
export function columnLetters(index: number): string {
  const before = index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1);
  return before + String.fromCharCode(65 + (index % 26));
}

/** Numbers each different text from 0, in the order that they come. */
export class Numbering {
  private readonly numbers = new Map<string, number>();

  numberOf(text: string): number {
    let number = this.numbers.get(text);
    if (number === undefined) this.numbers.set(text, (number = this.numbers.size));
    return number;
  }

  texts(): string[] {
    return [...this.numbers.keys()];
  }
}
