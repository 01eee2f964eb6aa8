import { LIMITS } from '@rowlark/core';
import { asPart, type Steps } from '../async/steps';
import { decode, TOO_LARGE, type ImportSource } from './decode';
import { withoutFence } from './fence';
import { ImportError } from './messages';
import { binaryFormatOf, READERS, textFormatOf } from './readers';
import type { KnownHeaders, LayoutChoices, SourceTable } from './table';

const WEB_PAGE =
  /<(?:!doctype html|html|head|body|table|div|script|meta|h1|title|br|p|pre|span|center)[\s>]/i;
// "<DATE>,<OPEN>" is a header.
const MARKUP = /^<(?:[?!]|[a-z][^<>]*>(?![,;\t|]))/i;

function* findTableInText(
  source: ImportSource,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<SourceTable> {
  const decoded = yield* asPart(0, 2, decode(source, layout.encoding));
  const { text, around } = withoutFence(decoded.text, layout.keptLines);
  const start = text.trimStart().slice(0, 1_000).trimEnd();
  if (start === '') throw new ImportError({ code: 'empty' });
  if (MARKUP.test(start)) throw new ImportError({ code: WEB_PAGE.test(start) ? 'webPage' : 'xml' });
  yield 0.5;

  const format = layout.format ?? textFormatOf(start);
  const table = yield* asPart(1, 2, READERS[format].read(text, layout, knownHeaders, source));
  return {
    ...table,
    format,
    leftOut: format === 'csv' ? [...table.leftOut, ...around].sort((a, b) => a.line - b.line) : [],
    layout: { ...table.layout, format, encoding: layout.encoding },
    isGarbled: decoded.isGarbled,
  };
}

/** From a file or pasted text to columns of cells. */
export function* findTable(
  source: ImportSource,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<SourceTable> {
  if (source.length > LIMITS.importBytes) throw new ImportError(TOO_LARGE);
  const format = binaryFormatOf(source);
  if (!format || typeof source === 'string') return yield* findTableInText(source, layout, knownHeaders);
  // A feed has asked for CSV or JSON.
  if (layout.format) throw new ImportError({ code: 'workbook' });
  return { ...(yield* READERS[format].read(source, layout, knownHeaders)), format };
}
