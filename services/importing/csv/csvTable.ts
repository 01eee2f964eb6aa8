import { asPart, type Steps } from '../../async/steps';
import type { ImportSource } from '../decode';
import { withoutMargin } from '../grid/grid';
import { placeTable, readGridTable } from '../grid/gridTable';
import { skippedLines, type FoundTable, type KnownHeaders, type LayoutChoices } from '../table';
import { hasExportForm } from './exportForm';
import { readGrid } from './readGrid';
import { findSeparator } from './separator';

const SEPARATOR_LINE = /^(?:"(?=sep=."))?sep=([\t -!#-~])"?[,;\t]*(?:\r\n?|\n)/i;

function* readAsLaidOut(whole: string, layout: LayoutChoices, knownHeaders: KnownHeaders): Steps<FoundTable> {
  const hint = SEPARATOR_LINE.exec(whole);
  const [separatorLine = '', named] = hint && !knownHeaders.has(`sep=${hint[1]}`) ? hint : [];
  // Old Windows programs end a file with Ctrl-Z.
  const text = whole.slice(separatorLine.length, whole.endsWith('\x1a') ? -1 : undefined);
  const separator = layout.separator ?? named ?? findSeparator(text, knownHeaders);

  const grid = withoutMargin(yield* asPart(0, 2, readGrid(text, separator, separatorLine ? 2 : 1)));
  const placement = yield* asPart(2, 4, placeTable(grid, layout, knownHeaders));
  return (yield* asPart(3, 4, readGridTable(grid, placement, { ...layout, separator }, knownHeaders))).table;
}

/** An exported object can look like a total, so until lines are chosen, those of an export are all taken back in. */
export function* readCsvTable(
  text: string,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
  source: ImportSource,
): Steps<FoundTable> {
  const table = yield* readAsLaidOut(text, layout, knownHeaders);
  if (layout.keptLines || layout.leavesOut) return { ...table, keptLines: layout.keptLines };
  const keptLines = skippedLines(table).map(({ line }) => line);
  if (keptLines.length === 0 || !hasExportForm(source, text, table)) return table;
  const whole = yield* readAsLaidOut(text, { ...layout, keptLines }, knownHeaders);
  return hasExportForm(source, text, whole) ? { ...whole, keptLines } : table;
}
