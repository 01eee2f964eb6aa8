import type { Steps } from '../steps';
import { readCsvTable } from './csv/csvTable';
import { decode, type ImportSource } from './decode';
import { readJsonTable } from './json/jsonTable';
import { ImportError } from './messages';
import type { KnownHeaders, LayoutChoices, Table } from './table';

// A chat's answer may have a sentence before its fence. After a quote, the fence would be inside a cell.
const OPENING_FENCE = /^(?:[^"`]{0,300}[\r\n])? {0,8}```[\w-]* {0,8}(?=[\r\n])/;
const WEB_PAGE =
  /<(?:!doctype html|html|head|body|table|div|script|meta|h1|title|br|p|pre|span|center)[\s>]/i;
// "<DATE>,<OPEN>" is a header.
const MARKUP = /^<(?:[?!]|[a-z][^<>]*>(?![,;\t|]))/i;
const JSON_START = /^(?:\{\s*(?:["'}]|\w+\s*:|$)|\[\s*(?:[[\]{"]|-?[\d.]+\s*(?:,|\]$)|null|$))/;

/** Blanks a code fence and whatever is around it, so that every line keeps its number. */
function withoutFence(text: string): string {
  const opening = OPENING_FENCE.exec(text)?.[0];
  if (!opening) return text;
  const closing = text.lastIndexOf('```');
  return (
    opening.replace(/[^\r\n]/g, '') +
    text.slice(opening.length, closing < opening.length ? undefined : closing)
  );
}

/** From a file or pasted text to columns of cells. */
export function* findTable(
  source: ImportSource,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<Table> {
  const decoded = decode(source, layout.encoding);
  const text = withoutFence(decoded.text);
  const start = text.trimStart().slice(0, 1_000).trimEnd();
  if (start === '') throw new ImportError({ code: 'empty' });
  if (MARKUP.test(start)) throw new ImportError({ code: WEB_PAGE.test(start) ? 'webPage' : 'xml' });
  yield 0;

  const format =
    layout.format ?? (JSON_START.test(start.replace(/^\/\/.*/gm, '').trimStart()) ? 'json' : 'csv');
  const table = yield* format === 'json'
    ? readJsonTable(text, layout.location, knownHeaders)
    : readCsvTable(text, layout, knownHeaders);
  return {
    ...table,
    layout: { ...table.layout, format, encoding: layout.encoding },
    isGarbled: decoded.isGarbled,
  };
}
