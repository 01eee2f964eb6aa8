import { unescapeFormula } from '../formulaText';

const EQUALS_QUOTED = /^="((?:[^"]|"")*)"$/;
const NO_VALUE =
  /^(?:[-–—−.…?:*]{1,3}|n[/.]?[ad]\.?|k\.a\.|nan|null|nil|none|missing|unknown|pending|tb[acd]|\\n|-?inf(?:inity)?|#n\/?[av]|#[a-z/0]+[!?])$/i;

/** Whether a cell is written `="0123"`, which stops a spreadsheet from reading it as a number. */
export function isEqualsQuoted(cell: string): boolean {
  return cell.startsWith('="') && cell.endsWith('"') && cell.length < 1_000 && EQUALS_QUOTED.test(cell);
}

/** A cell without its padding, and without the marks that only tell a spreadsheet how to treat it. */
export function cellText(cell: string): string {
  const text = cell.trim();
  return (isEqualsQuoted(text) ? text.slice(2, -1).replaceAll('""', '"') : unescapeFormula(text)).trim();
}

/** False where `cellText` would only trim each of some cells, which are given with a space before each. */
export function mayHoldSpreadsheetMarks(cells: string): boolean {
  return cells.includes('="') || (cells.includes("'") && /\s'/.test(cells));
}

/** "-", "n/a", a spreadsheet's "#DIV/0!" and the like. */
export function isNoValueMark(text: string): boolean {
  return NO_VALUE.test(text);
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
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
