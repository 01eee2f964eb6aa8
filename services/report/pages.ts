import { sumOf } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { RECORDS_PER_STEP, type Steps } from '../async/steps';
import { MOST_LINES, sizeOf, type Band } from './bands';
import { METRICS } from './paper';
import type { ReportCell, ReportLine, TableContent } from './table';
import { fitText } from './textFit';

// WebKit, which prints on an iPhone, neither repeats a table's header nor keeps a row in one piece. So the rows are
// dealt out to pages here, and each page gets a table of its own.

const { size, line: lineHeight, across, down } = METRICS.cell;

export interface PlacedCell extends ReportCell {
  /** The place in its band where it starts. */
  start: number;
  span: number;
}

export interface PlacedLine {
  kind: ReportLine['kind'];
  cells: PlacedCell[];
  height: number;
  isShortened: boolean;
  /** An object's running number, by which the reader finds its line again in another band. */
  number?: number;
}

export interface Page {
  band: Band;
  /** The header first. A first page that the chart fills has none. */
  lines: PlacedLine[];
}

/** The name of a group or of the total runs on over the blank cells beside it. */
function spanOfName({ kind, cells }: ReportLine, band: Band): number {
  if (kind !== 'group' && kind !== 'total') return 1;
  const next = band.findIndex(({ index }, at) => at > 0 && cells[index]?.text);
  return next < 0 ? band.length : next;
}

function place(line: ReportLine, band: Band): PlacedLine {
  const { kind } = line;
  const span = spanOfName(line, band);
  const name = { index: 0, width: sumOf(band.slice(0, span), ({ width }) => width) };
  let tallest: number = lineHeight;
  let isShortened = false;
  const cells = [name, ...band.slice(span)].map(({ index, width }, at) => {
    const cell = line.cells[index] as ReportCell;
    const room = width - 2 * across;
    const text = fitText(cell.text, sizeOf(cell, kind), room, MOST_LINES[kind]);
    const note = cell.note ? fitText(cell.note, size, room, MOST_LINES[kind]) : undefined;
    const height = (text.lineCount + (note?.lineCount ?? 0)) * lineHeight;
    tallest = Math.max(tallest, cell.pictureKey ? METRICS.picture : height);
    isShortened ||= text.isShortened;
    return {
      ...cell,
      text: text.text,
      note: note?.text,
      start: at === 0 ? 0 : at + span - 1,
      span: at === 0 ? span : 1,
    };
  });
  // One point is for the rule below it.
  return { kind, cells, height: tallest + 2 * down + 1, isShortened };
}

function continuationOf({ cells }: ReportLine, t: TFunction): ReportLine {
  const name = t('report.continued', { name: cells[0]?.text });
  return { kind: 'group', cells: cells.map((_, index) => ({ text: index === 0 ? name : '' })) };
}

/** `taken` is how much of the first page is in use already. */
export function* paginate(
  { header, lines }: TableContent,
  band: Band,
  { height, taken }: { height: number; taken: number },
  t: TFunction,
): Steps<Page[]> {
  const head = place(header, band);
  let page: Page = { band, lines: [] };
  const pages = [page];
  let room = height - taken;
  let group: ReportLine | undefined;
  /** A group waits for its first object, so that it never ends a page. */
  let waiting: PlacedLine[] = [];
  const isOneOfSeveral = band.length < header.cells.length;
  let objectCount = 0;

  function add(added: readonly PlacedLine[]): void {
    page.lines.push(...added);
    room -= sumOf(added, (one) => one.height);
  }

  for (const [index, line] of lines.entries()) {
    if (index % RECORDS_PER_STEP === 0) yield index / lines.length;
    const number = isOneOfSeveral && line.kind === 'object' ? ++objectCount : undefined;
    waiting.push({ ...place(line, band), number });
    if (line.kind === 'group') {
      group = line;
      continue;
    }
    const needed = sumOf(waiting, (one) => one.height) + (page.lines.length > 0 ? 0 : head.height);
    if (needed > room) {
      pages.push((page = { band, lines: [] }));
      room = height;
      if (group && waiting[0]?.kind === 'object') waiting.unshift(place(continuationOf(group, t), band));
    }
    add(page.lines.length > 0 ? waiting : [head, ...waiting]);
    waiting = [];
  }
  return pages;
}
