import Papa, { type ParseResult } from 'papaparse';

// papaparse does the quoting. This file only rewrites what RFC 4180 forbids and people save anyway.

type Newline = '\n' | '\r\n';

function parse(lines: string, delimiter: string, newline: Newline, escapeChar = '"'): ParseResult<string[]> {
  return Papa.parse<string[]>(lines.endsWith(newline) ? lines : lines + newline, {
    delimiter,
    newline,
    escapeChar,
  });
}

function quoted(cell: string): string {
  return Papa.unparse([[cell]], { quotes: true });
}

function escapedForPattern(separator: string): string {
  return separator.replace(/\W/, '\\$&');
}

/** Parses lines with one kind of end. A space may stand before a cell's opening quote. The last row is empty. */
export function parseLines(lines: string, separator: string, newline: Newline = '\n'): ParseResult<string[]> {
  const result = parse(lines, separator, newline);
  // A cell that was properly quoted may start with a space and a quote too.
  const isPadded = (cell: string): boolean => /^ +"/.test(cell) && !lines.includes(quoted(cell));
  const closed = result.errors.at(-1)?.code === 'MissingQuotes' ? result.data.slice(0, -1) : result.data;
  if (!lines.includes(' "') || !closed.some((cells) => cells.some(isPadded))) return result;
  const edge = escapedForPattern(separator);
  // Spaces at the start of a cell, before an opening quote or an empty pair of them.
  const padding = new RegExp(`(^|${edge}) +(?="(?:"")*(?!")|"" *(?:${edge}|$))`, 'gm');
  return parse(lines.replace(padding, '$1'), separator, newline);
}

/**
 * Parses one row whose inner quotes were not doubled: `"Weird Al" Yankovic`, `"a 12" pizza"` or `"a \"b\""`.
 * Undefined where a quote is never closed.
 */
export function parseStrayQuotes(line: string, separator: string): string[] | undefined {
  const escaped = line.includes('\\"') ? parse(line, separator, '\n', '\\') : undefined;
  if (escaped?.errors.length === 0) return escaped.data[0];

  const edge = escapedForPattern(separator);
  // A cell that starts with a quotation and goes on after it.
  const quotation = new RegExp(
    `(^|${edge})("[^"\\n]*[^"\\n${edge}]"(?!")[^\\n${edge}]*[^"\\s${edge}]) *(?=${edge}|$)`,
    'g',
  );
  const { data, errors } = parseLines(
    line.replace(quotation, (_, before: string, cell: string) => before + quoted(cell)),
    separator,
  );
  // A quote that opens the next cell, or stands on a later line, shows that this one's was not closed.
  const nextOpening = new RegExp(`${edge} ?"[^"]*$`);
  const isUnclosed =
    errors.some(({ code }) => code === 'MissingQuotes') ||
    (errors.length > 0 && (line.includes('\n') || data[0]?.some((cell) => nextOpening.test(cell))));
  return isUnclosed ? undefined : data[0];
}
