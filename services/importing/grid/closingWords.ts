const TOTAL_WORDS =
  '(?:grand |sub-?)?totals?|totale|sum|summ?a|somme|total (?:amount|general|général|geral)|' +
  '(?:gesamt|end|zwischen)?summe|(?:ins)?gesamt|gesamt(?:betrag|ergebnis)|totaal|totalt|razem|celkem|итого|всего|' +
  '合計|合计|总计|합계|(?:closing|opening|ending|beginning|final) balance|(?:end|anfangs|schluss)saldo|' +
  '(?:alter |neuer )?kontostand';

export const MENTIONS_TOTAL = new RegExp(`(?:^| )(?:${TOTAL_WORDS})(?![a-z])`, 'i');
export const ONLY_TOTAL = new RegExp(`^(?:${TOTAL_WORDS})(?: \\(.*\\))? ?:?$`, 'i');
export const STATISTIC = /^(?:average|avg|mean|median|min(?:imum)?|max(?:imum)?|count):?$/i;
export const SOURCE_NOTE = new RegExp(
  '^(?:[#*] |©|(?:sources?|notes?|quelle) ?:|(?:generated|exported|printed|downloaded)(?::| (?:on|at|by|from)\\b)|' +
    'end of (?:report|statement|file)|total[ a-z]{0,20}: ?\\S{0,3}\\d|\\(\\d+ rows?\\b)',
  'i',
);
