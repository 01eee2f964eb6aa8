import { asPart, type Steps } from '../../async/steps';
import type { ImportSource } from '../decode';
import { withoutMargin } from '../grid/grid';
import { placeTable, readGridTable } from '../grid/gridTable';
import { skippedLines, type FoundTable, type KnownHeaders, type LayoutChoices } from '../table';
import { hasExportForm } from './exportForm';
import { readGrid } from './readGrid';
import { findSeparator } from './separator';

/**
 * A first line such as `sep=;` names the separator for Excel, which may save it again in quotes and with empty
 * cells.
 */
const SEPARATOR_LINE = /^(?:"(?=sep=."))?sep=([\t -!#-~])"?[,;\t]*(?:\r\n?|\n)/i;
/** Ctrl-Z, with which old Windows programs end a file. */
const END_OF_FILE = '\x1a';

/** A file's rows as text, without what stands around them. */
interface Content {
  text: string;
  firstLine: number;
  namedSeparator?: string;
}

function contentOf(file: string, knownHeaders: KnownHeaders): Content {
  const text = file.endsWith(END_OF_FILE) ? file.slice(0, -1) : file;
  const match = SEPARATOR_LINE.exec(text);
  if (!match) return { text, firstLine: 1 };
  const [separatorLine, namedSeparator] = match;
  const isHeader = knownHeaders.has(`sep=${namedSeparator}`);
  return isHeader
    ? { text, firstLine: 1 }
    : { text: text.slice(separatorLine.length), firstLine: 2, namedSeparator };
}

function* readWithLayout(file: string, layout: LayoutChoices, knownHeaders: KnownHeaders): Steps<FoundTable> {
  const { text, firstLine, namedSeparator } = contentOf(file, knownHeaders);
  const separator = layout.separator ?? namedSeparator ?? findSeparator(text, knownHeaders);

  // Parsing is the first half of the progress, and each of the other two steps a quarter.
  const grid = withoutMargin(yield* asPart(0, 2, readGrid(text, separator, firstLine)));
  const placement = yield* asPart(2, 4, placeTable(grid, layout, knownHeaders));
  const { table } = yield* asPart(
    3,
    4,
    readGridTable(grid, placement, { ...layout, separator }, knownHeaders),
  );
  return table;
}

/**
 * In a file that Export wrote every line is an object, also one that looks like a total. So unless the user has chosen
 * which lines to keep, such a file is read a second time, with its skipped lines taken back in.
 */
export function* readCsvTable(
  text: string,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
  source: ImportSource,
): Steps<FoundTable> {
  const table = yield* readWithLayout(text, layout, knownHeaders);
  const areLinesChosen = Boolean(layout.keptLines ?? layout.leavesOut);
  if (areLinesChosen) return { ...table, keptLines: layout.keptLines };

  const keptLines = skippedLines(table).map(({ line }) => line);
  if (keptLines.length === 0 || !hasExportForm(source, text, table)) return table;
  const withAllLines = yield* readWithLayout(text, { ...layout, keptLines }, knownHeaders);
  return hasExportForm(source, text, withAllLines) ? { ...withAllLines, keptLines } : table;
}
