import Papa from 'papaparse';
import { isBlank } from '../cells';
import type { Steps } from '../steps';
import { tidyChunks } from './tidy';

type RowVisitor = (cells: string[], line: number) => void;

/** Returns the number of the line after the chunk. */
function visitChunk(chunk: string, separator: string, firstLine: number, visit: RowVisitor): number {
  const text = chunk.endsWith('\n') ? chunk.slice(0, -1) : chunk;
  const rows = Papa.parse<string[]>(text, { delimiter: separator, newline: '\n' }).data;
  const hasTallRows = text.includes('"') && text.split('\n').length > rows.length;
  let line = firstLine;
  rows.forEach((cells) => {
    visit(cells, line);
    line += hasTallRows ? cells.join('').split('\n').length : 1;
  });
  return line;
}

export function* visitRows(text: string, separator: string, visit: RowVisitor): Steps<void> {
  let line = 1;
  for (const chunk of tidyChunks(text, separator)) {
    line = visitChunk(chunk.text, separator, line, visit);
    yield chunk.end / text.length;
  }
}

export function visitFirstRows(text: string, separator: string, visit: RowVisitor): void {
  visitChunk(tidyChunks(text, separator).next().value?.text ?? '', separator, 1, visit);
}

export function countFilled(cells: readonly string[]): number {
  return cells.length - cells.filter(isBlank).length;
}

/** The number of cells up to the last one that is not blank. */
export function extentOf(cells: readonly string[]): number {
  return cells.findLastIndex((cell) => !isBlank(cell)) + 1;
}
