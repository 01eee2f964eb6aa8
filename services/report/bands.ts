import { splitBySize, sumOf } from '@rowlark/core';
import { max, quantile } from 'd3-array';
import type { Steps } from '../async/steps';
import { METRICS, turned, widthWithin, type Paper } from './paper';
import type { ReportCell, ReportLine, TableContent } from './table';
import { boldSize, printedWidth } from './textFit';

const { size, across } = METRICS.cell;

/**
 * Widths of a column's text, in points. On a full page a column is sure of no more than `name` for a word of its
 * header, `squeezed` for its texts and `number` for its numbers. What is wider may wrap.
 */
const WIDTHS = { least: 20, name: 60, squeezed: 90, number: 130, most: 320 };
/** Only this many characters of a text are measured, since no column is wider. */
const MEASURED_LENGTH = 150;
/** The usual width of a character, in font sizes, with its share of the room that is lost at the ends of lines. */
const USUAL_EM = 0.6;

/** With these a header, a group and an object always fit on a page that lies on its side. */
export const MOST_LINES: Record<ReportLine['kind'], number> = { header: 6, group: 3, object: 26, total: 10 };

/** The widths that a column could use. */
interface Need {
  index: number;
  /** Enough for most of its values. */
  least: number;
  /** Enough that its longest text wraps without being shortened. */
  whole: number;
  /** Enough that nothing wraps. */
  wanted: number;
}

/** The columns that share a page. Each band starts with the table's first column. */
export type Band = { index: number; width: number }[];

export function sizeOf({ isHighlighted }: ReportCell, kind: ReportLine['kind']): number {
  return isHighlighted || kind !== 'object' ? boldSize(size) : size;
}

function needOf({ columns, header, lines }: TableContent, index: number): Need {
  function widthIn({ kind, cells }: ReportLine): number | undefined {
    const cell = cells[index] as ReportCell;
    if (cell.pictureKey) return METRICS.picture;
    if (!cell.text) return undefined;
    const width = printedWidth(cell.text.slice(0, MEASURED_LENGTH), sizeOf(cell, kind));
    return Math.max(width, printedWidth((cell.note ?? '').slice(0, MEASURED_LENGTH), size));
  }
  const widths = lines.map(widthIn) as number[];
  const widest = max(widths) ?? 0;
  const words = (header.cells[index] as ReportCell).text.split(' ');
  const name = Math.min(max(words, (word) => printedWidth(word, boldSize(size))) ?? 0, WIDTHS.name);
  const values =
    columns[index]?.family === 'number'
      ? Math.min(widest, WIDTHS.number)
      : Math.min(quantile(widths, 0.9) ?? 0, WIDTHS.squeezed);
  const longest = max(lines, ({ cells }) => cells[index]?.text.length) ?? 0;
  const least = Math.max(values, name, WIDTHS.least);
  const whole = Math.max(least, Math.min((longest * USUAL_EM * size) / MOST_LINES.object, WIDTHS.most));
  const wanted = Math.max(whole, Math.min(Math.max(widest, widthIn(header) ?? 0), WIDTHS.most));
  const padded = (width: number): number => Math.ceil(width) + 2 * across + 1;
  return { index, least: padded(least), whole: padded(whole), wanted: padded(wanted) };
}

const leastOf = ({ least }: Need): number => least;
const wholeOf = ({ whole }: Need): number => whole;

/** Long texts get their room, but give up to half of it rather than double the pages with another band. */
function withLongTexts(needs: readonly Need[], room: number): Need[] {
  const least = sumOf(needs, leastOf);
  const share = (room - least) / (sumOf(needs, wholeOf) - least);
  const granted = share >= 0.5 && share < 1 ? share : 1;
  return needs.map((need) => ({
    ...need,
    least: need.least + Math.floor((need.whole - need.least) * granted),
  }));
}

/** Spare room goes first to the columns whose text would wrap, and then to all alike. */
function fill(needs: readonly Need[], room: number): Band {
  const spare = room - sumOf(needs, leastOf);
  const wish = sumOf(needs, ({ least, wanted }) => wanted - least);
  const granted = Math.min(spare / (wish || 1), 1);
  const extra = (spare - wish * granted) / needs.length;
  return needs.map(({ index, least, wanted }) => ({
    index,
    width: least + (wanted - least) * granted + extra,
  }));
}

/** Turns the paper for a wide table. One that is wider still is printed in several bands, one after the other. */
export function* arrangeBands(table: TableContent, upright: Paper): Steps<{ paper: Paper; bands: Band[] }> {
  const needs: Need[] = [];
  for (const index of table.columns.keys()) {
    needs.push(needOf(table, index));
    yield index / table.columns.length;
  }
  const paper = sumOf(needs, wholeOf) <= widthWithin(upright) ? upright : turned(upright);
  const room = widthWithin(paper);
  const [first, ...others] = withLongTexts(needs, room) as [Need, ...Need[]];
  const runs = others.length > 0 ? [...splitBySize(others, leastOf, room - first.least)] : [[]];
  return { paper, bands: runs.map((run) => fill([first, ...run], room)) };
}
