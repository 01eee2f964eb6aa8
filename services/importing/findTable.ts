import { asPart, type Steps } from '../steps';
import { readCsvTable } from './csv/csvTable';
import { decode, type ImportSource } from './decode';
import { hasExportForm } from './exportForm';
import { withoutFence } from './fence';
import { readJsonTable } from './json/jsonTable';
import { ImportError } from './messages';
import { skippedLines, type KnownHeaders, type LayoutChoices, type Table } from './table';

const WEB_PAGE =
  /<(?:!doctype html|html|head|body|table|div|script|meta|h1|title|br|p|pre|span|center)[\s>]/i;
// "<DATE>,<OPEN>" is a header.
const MARKUP = /^<(?:[?!]|[a-z][^<>]*>(?![,;\t|]))/i;
const JSON_START = /^(?:\{\s*(?:["'}]|\w+\s*:|$)|\[\s*(?:[[\]{"]|-?[\d.]+\s*(?:,|\]$)|null|$))/;

/** An exported object can look like a total, so until lines are chosen, those of an export are all taken back in. */
function* readCsv(
  source: ImportSource,
  text: string,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<Table> {
  const table = yield* readCsvTable(text, layout, knownHeaders);
  if (layout.keptLines || layout.leavesOut) return { ...table, keptLines: layout.keptLines };
  const keptLines = skippedLines(table).map(({ line }) => line);
  if (keptLines.length === 0 || !hasExportForm(source, text, table)) return table;
  const whole = yield* readCsvTable(text, { ...layout, keptLines }, knownHeaders);
  return hasExportForm(source, text, whole) ? { ...whole, keptLines } : table;
}

/** From a file or pasted text to columns of cells. */
export function* findTable(
  source: ImportSource,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<Table> {
  const decoded = yield* asPart(0, 2, decode(source, layout.encoding));
  const { text, around } = withoutFence(decoded.text, layout.keptLines);
  const start = text.trimStart().slice(0, 1_000).trimEnd();
  if (start === '') throw new ImportError({ code: 'empty' });
  if (MARKUP.test(start)) throw new ImportError({ code: WEB_PAGE.test(start) ? 'webPage' : 'xml' });
  yield 0.5;

  const format =
    layout.format ?? (JSON_START.test(start.replace(/^\/\/.*/gm, '').trimStart()) ? 'json' : 'csv');
  const table = yield* asPart(
    1,
    2,
    format === 'json'
      ? readJsonTable(text, layout.location, knownHeaders)
      : readCsv(source, text, layout, knownHeaders),
  );
  return {
    ...table,
    leftOut: format === 'csv' ? [...table.leftOut, ...around].sort((a, b) => a.line - b.line) : [],
    layout: { ...table.layout, format, encoding: layout.encoding },
    isGarbled: decoded.isGarbled,
  };
}
