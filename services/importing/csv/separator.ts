import { SEPARATORS, sumOf } from '@rowlark/core';
import { isValueKind, kindOf } from '../cellKinds';
import { findTableStart, type TableStart } from '../grid/header';
import type { SampleRow } from '../grid/sample';
import type { KnownHeaders } from '../table';
import { CHUNK_LENGTH } from './rows';
import { sampleText } from './sampleText';

const ROWS_TO_WEIGH = 10;

interface Split {
  separator: string;
  rows: SampleRow[];
  start: TableStart;
}

function splitWith(text: string, separator: string, knownHeaders: KnownHeaders): Split {
  const rows = sampleText(text, separator);
  return { separator, rows, start: findTableStart(rows, knownHeaders) };
}

/** Whether the separator only occurs inside the cells of a single column, such as "1,5" or "Smith, Jo". */
function isOneColumn({ separator, rows, start }: Split): boolean {
  const [first, ...body] = rows.slice(start.index);
  if (!first || first.cells.length === 1) return true;
  if (start.index === 0 || first.followsGap || rows[0]?.cells.length !== 1) return false;
  const isProse = ({ cells, kinds }: SampleRow): boolean =>
    cells.slice(1).every((cell) => cell.startsWith(' ')) && (!start.isHeader || !kinds().some(isValueKind));
  const isValue = ({ cells }: SampleRow): boolean => isValueKind(kindOf(cells.join(separator)));
  const splitCount = body.filter(({ cells }) => cells.length > 1).length;
  return splitCount * 2 <= body.length || [first, ...body].every((row) => isProse(row) || isValue(row));
}

function countInText({ cells, kinds }: SampleRow, mark: string): number {
  const texts = cells.filter((_, column) => kinds()[column] === 'text');
  return sumOf(texts, (text) => text.split(mark).length - 1);
}

/** High when the rows are as wide as the header and little is left in their cells that could be a separator. */
function score({ separator, rows, start }: Split): number {
  const table = rows.slice(start.index);
  const width = table[0]?.cells.length;
  const splitRows = table.filter(({ cells }) => cells.length > 1);
  const fullRows = table.filter(({ cells }) => cells.length === width);
  const evenness = (splitRows.length + fullRows.length) / table.length;

  const top = table.slice(0, ROWS_TO_WEIGH);
  const others = SEPARATORS.filter((other) => other !== separator);
  const used = sumOf(top, ({ cells }) => cells.length - 1);
  const leftOver = sumOf(top, (row) => sumOf(others, (other) => countInText(row, other)));
  // A wrong separator, such as the bar in the tags "a|b", splits the rows but not the header above them.
  const unsplit = rows.slice(0, start.index + ROWS_TO_WEIGH).filter(({ cells }) => cells.length === 1);
  const missesHeader = others.some(
    (other) =>
      unsplit.some((row) => countInText(row, other) > 0) &&
      top.filter((row) => countInText(row, other) > 0).length * 2 > top.length,
  );
  return evenness * (0.5 + used / (used + leftOver)) * (missesHeader ? 0.3 : 1);
}

export function findSeparator(text: string, knownHeaders: KnownHeaders): string {
  const top = text.slice(0, CHUNK_LENGTH);
  const splits = SEPARATORS.filter((separator) => top.includes(separator))
    .map((separator) => splitWith(text, separator, knownHeaders))
    .filter((split) => !isOneColumn(split));
  // On a tie the comma loses, since it is the one that also occurs in ordinary text.
  const [best] = splits
    .reverse()
    .sort((a, b) => b.start.knownCount - a.start.knownCount || score(b) - score(a));
  if (best && (best.start.index === 0 || best.start.knownCount > 0)) return best.separator;

  // It may be one column, which any separator that the text lacks will read. Not the semicolon, which implies
  // decimal commas.
  const unused = SEPARATORS.find((separator) => separator !== ';' && !text.includes(separator));
  const whole = splitWith(text, unused ?? '\t', knownHeaders);
  return (best && whole.start.knownCount === 0 ? best : whole).separator;
}
