import { sumOf } from '@rowlark/core';
import type { Steps } from '../../async/steps';
import { isValueKind } from '../cellKinds';
import { countFilled, isBlank } from '../cells';
import { excerpt } from '../messages';
import type { KnownHeaders, TableChoice } from '../table';
import { MENTIONS_TOTAL } from './closingWords';
import type { Grid } from './grid';
import { findTableStart, LONGEST_USUAL_PREAMBLE, type TableStart } from './header';
import { isAboutTheFile, roleOf } from './rowRoles';
import { commonKinds, SAMPLE_ROWS, sampleOf, type SampleRow } from './sample';
import { SECTION_NAME, type TableBreak } from './tableBreaks';

const MOST_CHOICES = 50;
/**
 * When tables are compared by size, a cell counts for this many characters at most, or a few remarks would
 * outweigh many rows.
 */
const LONGEST_COUNTED_CELL = 16;

/** The rows of a file that belong to one table, its titles and notes included. */
export interface Section {
  from: number;
  to: number;
  title: string | undefined;
  sample: SampleRow[];
  start: TableStart;
}

/**
 * Whether a section is no table but details about the next, as an account's number and totals above its entries
 * are.
 */
function holdsOnlyDetails({ title = '', sample, start }: Section, next: Section): boolean {
  const [first, ...rest] = sample.slice(start.index);
  if (!first || first.filled < 2 || rest.length === 0 || isAboutTheFile(first)) return true;
  if (rest.length > LONGEST_USUAL_PREAMBLE || start.knownCount > 1 || SECTION_NAME.test(title)) return false;
  if (rest.every(({ cells }) => MENTIONS_TOTAL.test(cells[0] ?? ''))) return true;
  const arePairs = first.filled === 2 && roleOf(first, sample) !== 'header' && first.kinds()[0] !== 'date';
  return arePairs && commonKinds(next.sample.slice(1, 10)).some(isValueKind);
}

export function* toSections(
  grid: Grid,
  breaks: readonly TableBreak[],
  knownHeaders: KnownHeaders,
): Steps<Section[]> {
  const sections: Section[] = [];
  const starts: TableBreak[] = [{ from: 0, header: 0, title: undefined }, ...breaks];
  for (const [index, { from, header, title }] of starts.entries()) {
    const to = starts[index + 1]?.from ?? grid.lines.length;
    const sample = sampleOf(grid, header, to);
    const start = findTableStart(sample, knownHeaders);
    const lineAbove = sample[start.index - 1];
    const isTitled = lineAbove?.filled === 1 && !sample[start.index]?.followsGap;
    sections.push({ from, to, title: isTitled ? lineAbove.cells.join('') : title, sample, start });
    yield index / starts.length;
  }
  const firstTable = sections.findIndex((section, index) => {
    const next = sections[index + 1];
    return !next || !holdsOnlyDetails(section, next);
  });
  return sections
    .slice(firstTable)
    .map((section, index) => (index === 0 ? { ...section, from: 0 } : section));
}

/** About how much text a table holds. */
function sizeOf({ to, sample, start }: Section): number {
  const rows = sample.slice(start.index);
  const first = rows[0]?.gridRow ?? 0;
  const last = rows.at(-1)?.gridRow ?? 0;
  const size = sumOf(rows, ({ cells }) =>
    sumOf(cells, ({ length }) => Math.min(length, LONGEST_COUNTED_CELL)),
  );
  return sample.length < SAMPLE_ROWS ? size : (size * (to - first)) / (last + 1 - first);
}

/**
 * The table with most of the class's names comes first, and of those the largest. A single name may match by
 * chance.
 */
function byLikelihood(sections: readonly Section[]): Section[] {
  if (sections.length === 1) return [...sections];
  return sections
    .map((section) => ({
      section,
      known: section.start.knownCount > 1 ? section.start.knownCount : 0,
      size: section.sample.length > section.start.index + 1 ? sizeOf(section) : 0,
    }))
    .sort((a, b) => b.known - a.known || b.size - a.size)
    .map(({ section }) => section);
}

function withHeaderOn(line: number, sections: readonly Section[], grid: Grid): Section | undefined {
  const row = grid.lines.findLastIndex((start, at) => start <= line && countFilled(grid.rowAt(at)) > 0);
  const section = sections.find(({ to }) => row < to);
  const start = { index: 0, isHeader: true, knownCount: 0 };
  return section && { ...section, sample: sampleOf(grid, Math.max(0, row), section.to), start };
}

function toChoice(grid: Grid, { to, title, sample, start }: Section, isChosen: boolean): TableChoice {
  const { gridRow = 0, line = 0, cells = [] } = sample[start.index] ?? {};
  const first = start.isHeader ? gridRow + 1 : gridRow;
  const firstCells = grid.columns[0]?.slice(first, to) ?? [];
  return {
    layout: { headerLine: start.isHeader ? line : 0 },
    name: excerpt(title?.replace(/^[#[ ]+|\]$/g, '') || cells.filter(Boolean).join(', '), 40),
    rowCount: firstCells.filter((cell, at) => !isBlank(cell) || countFilled(grid.rowAt(first + at)) > 0)
      .length,
    isChosen,
  };
}

/** The table whose header line was set, or else the likeliest, and those to offer beside it. */
export function chooseSection(
  grid: Grid,
  sections: readonly Section[],
  headerLine: number | undefined,
): { section: Section; tables: TableChoice[] } {
  const ranked = byLikelihood(sections);
  const asked = headerLine
    ? withHeaderOn(headerLine, sections, grid)
    : ranked.find(({ start }) => headerLine === 0 && !start.isHeader);
  const found = asked ?? (ranked[0] as Section);
  const section = headerLine === 0 ? { ...found, start: { ...found.start, isHeader: false } } : found;
  const offered = ranked.length > 1 ? ranked.slice(0, MOST_CHOICES).sort((a, b) => a.from - b.from) : [];
  return { section, tables: offered.map((other) => toChoice(grid, other, other.from === section.from)) };
}
