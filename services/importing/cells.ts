import { unescapeFormula } from '../files/spreadsheetText';

const EQUALS_QUOTED = /^="((?:[^"]|"")*)"$/;
const NO_VALUE_WORDS =
  'n[/.]?[ad]\\.?|k\\. ?a\\.|na[nt]|null|nil|none|missing|unknown|undefined|unavailable|no data|' +
  'not (?:available|applicable)|pending|tb[acd]|-?inf(?:inity)?';
const NO_VALUE = new RegExp(
  `^(?:[-–—−.…?:*/]{1,4}|[(<]?(?:${NO_VALUE_WORDS})[)>]?|\\\\n|#n/?[av]|#[a-z/0]+[!?])$`,
  'i',
);

/** Whether a cell is written `="0123"`, which stops a spreadsheet from reading it as a number. */
export function isEqualsQuoted(cell: string): boolean {
  return cell.startsWith('="') && cell.endsWith('"') && cell.length < 1_000 && EQUALS_QUOTED.test(cell);
}

/** A cell without its padding, and without the marks that only tell a spreadsheet how to treat it. */
export function cellText(cell: string): string {
  const text = cell.trim();
  return (isEqualsQuoted(text) ? text.slice(2, -1).replaceAll('""', '"') : unescapeFormula(text)).trim();
}

/** "-", "n/a", a spreadsheet's "#DIV/0!" and the like. */
export function isNoValueMark(text: string): boolean {
  return NO_VALUE.test(text);
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

export function countFilled(cells: readonly string[]): number {
  return cells.length - cells.filter(isBlank).length;
}

/** The number of cells up to the last one that is not blank. */
export function extentOf(cells: readonly string[]): number {
  return cells.findLastIndex((cell) => !isBlank(cell)) + 1;
}

/** The texts of the first cells that hold a value. */
export function firstTexts(cells: readonly string[], count: number): string[] {
  const texts: string[] = [];
  for (let row = 0; row < cells.length && texts.length < count; row++) {
    const text = cells[row] ? cellText(cells[row] ?? '') : '';
    if (text !== '' && !isNoValueMark(text)) texts.push(text);
  }
  return texts;
}
