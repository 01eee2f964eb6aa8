// English, German, French, Spanish, Italian, Portuguese, Dutch and the Scandinavian languages, without accents.
const MONTH_NAMES = [
  'january januar janner janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz maerz mrz mars marzo marco maart mrt marts',
  'april avril abril aprile',
  'may mai mayo maggio maio mei maj',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus augusti',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro desember',
];

const WEEKDAY_NAMES =
  'monday tuesday wednesday thursday friday saturday sunday ' +
  'montag dienstag mittwoch donnerstag freitag samstag sonntag ' +
  'lundi mardi mercredi jeudi vendredi samedi dimanche ' +
  'lunes martes miercoles jueves viernes sabado domingo';

/** As in "the 1st of May at…", "1 de mayo de 2024" and "1.05.2024 r." */
const JOINING_WORDS = 'the st nd rd th of at t er a de del um uhr om kl r';

function withAbbreviations(names: string): string[] {
  return names
    .split(' ')
    .flatMap((name) => Array.from({ length: name.length - 2 }, (_, extra) => name.slice(0, 3 + extra)));
}

const MONTHS = new Map(
  MONTH_NAMES.flatMap((names, index) => withAbbreviations(names).map((name) => [name, index + 1] as const)),
);
// It starts both juin and juillet.
MONTHS.delete('jui');

const FILLERS = new Set([...withAbbreviations(WEEKDAY_NAMES), ...JOINING_WORDS.split(' ')]);

/** The month, from 1, that a word in lower case and without accents names. */
export function monthNamed(word: string): number | undefined {
  return MONTHS.get(word);
}

/** Whether a word may stand in a date without changing it. */
export function isFillerWord(word: string): boolean {
  return FILLERS.has(word);
}
