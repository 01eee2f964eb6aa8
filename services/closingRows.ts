import Papa from 'papaparse';

// The words by which Import knows a table's closing rows, and the mark by which Export says that a row is data anyway.

/** These are also a petrol station, a French department or a name. */
const DOUBTFUL_TOTALS = 'totale?|sum|summ?a|somme';
const CLEAR_TOTALS =
  '(?:grand |sub-?)totals?|totals|total (?:amount|general|général|geral)|(?:gesamt|end|zwischen)?summe|(?:ins)?gesamt|' +
  'gesamt(?:betrag|ergebnis)|totaal|totalt|razem|celkem|итого|всего|合計|合计|总计|합계|' +
  '(?:closing|opening|ending|beginning|final) balance|(?:end|anfangs|schluss)saldo|(?:alter |neuer )?kontostand';

export const MENTIONS_TOTAL = new RegExp(`(?:^| )(?:${CLEAR_TOTALS}|${DOUBTFUL_TOTALS})(?![a-z])`, 'i');
export const CLEAR_TOTAL = new RegExp(
  `^(?:(?:${CLEAR_TOTALS})(?: \\(.*\\))? ?:?|(?:${DOUBTFUL_TOTALS}) ?:)$`,
  'i',
);
export const STATISTIC = /^(?:average|avg|mean|median|min(?:imum)?|max(?:imum)?|count):?$/i;
export const SOURCE_NOTE = new RegExp(
  '^(?:[#*] |©|(?:sources?|notes?|quelle) ?:|(?:generated|exported|printed|downloaded)(?::| (?:on|at|by|from)\\b)|' +
    'end of (?:report|statement|file)|total[ a-z]{0,20}: ?\\S{0,3}\\d|\\(\\d+ rows?\\b)',
  'i',
);

/** A row with one of those words, or with nothing but numbers after an empty first cell. */
export function mayPassForClosingRow(cells: readonly string[]): boolean {
  return (
    cells.some((cell) => [MENTIONS_TOTAL, STATISTIC, SOURCE_NOTE].some((words) => words.test(cell))) ||
    (cells[0] === '' && /^[-+\d.,e]+$/.test(cells.join('')))
  );
}

/** A spreadsheet ignores the needless quotes, and no other program puts them on its last row alone. */
export function markedAsData(cells: readonly string[], separator: string): string {
  return Papa.unparse([cells], { delimiter: separator, quotes: true });
}
