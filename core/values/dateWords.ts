// The words in a date such as "Friday, 1st of March 2024". All are in lower case and without accents.

/** One line for each month, in English, German, French, Spanish, Italian, Portuguese, Dutch and Scandinavian. */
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

/** Small words that say nothing about which day is meant. */
const JOINING_WORDS = [
  // English: "the 1st of May at 9:00"
  ...['the', 'st', 'nd', 'rd', 'th', 'of', 'at'],
  // ISO 8601: "2024-05-01 T 09:00"
  't',
  // French: "1er mai à 9:00"
  ...['er', 'a'],
  // Spanish and Portuguese: "1 de mayo del 2024"
  ...['de', 'del'],
  // German, Dutch and Scandinavian: "um 9:00 Uhr", "om 9:00", "kl. 9:00"
  ...['um', 'uhr', 'om', 'kl'],
  // Polish, for "year": "1.05.2024 r."
  'r',
];

const SHORTEST_ABBREVIATION = 3;

/** "april" gives "apr", "apri" and "april". */
function withAbbreviations(names: string): string[] {
  const spellings: string[] = [];
  for (const name of names.split(' '))
    for (let length = SHORTEST_ABBREVIATION; length <= name.length; length++)
      spellings.push(name.slice(0, length));
  return spellings;
}

const MONTHS = new Map(
  MONTH_NAMES.flatMap((names, index) => withAbbreviations(names).map((name) => [name, index + 1] as const)),
);
// In French, "jui" could be short for June (juin) or for July (juillet), so it names neither.
MONTHS.delete('jui');

const FILLERS = new Set([...withAbbreviations(WEEKDAY_NAMES), ...JOINING_WORDS]);

/** The number of the month that a word names, from 1 for January. */
export function monthNamed(word: string): number | undefined {
  return MONTHS.get(word);
}

/** Whether a word is a weekday or a joining word, which a date can be read without. */
export function isFillerWord(word: string): boolean {
  return FILLERS.has(word);
}
