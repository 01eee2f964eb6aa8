import { DAY_MS, roundDecimal, type Value } from '@rowlark/core';
import { createRandom } from '../../bench/data';
import type { TemplateName } from '../../services/templates';

const DAYS = 365;

const SHELF: [author: string, genre: string, pagesByTitle: Record<string, number>][] = [
  ['Agatha Christie', 'Mystery', { 'Death on the Nile': 352, 'Five Little Pigs': 288, 'Crooked House': 256 }],
  ['Frank Herbert', 'Science fiction', { Dune: 412, 'Dune Messiah': 256, 'Children of Dune': 444 }],
  ['Jane Austen', 'Classic', { Emma: 474, Persuasion: 249, 'Sense and Sensibility': 409 }],
  ['Kazuo Ishiguro', 'Literary', { 'The Remains of the Day': 258, 'Klara and the Sun': 303 }],
  ['Mary Shelley', 'Classic', { Frankenstein: 280, 'The Last Man': 479 }],
  ['Octavia E. Butler', 'Science fiction', { Kindred: 287, Dawn: 264, 'Parable of the Sower': 345 }],
  ['Rachel Carson', 'Nature', { 'Silent Spring': 368, 'The Sea Around Us': 250 }],
  ['Toni Morrison', 'Literary', { Beloved: 324, Sula: 174, 'Song of Solomon': 337 }],
  ['Ursula K. Le Guin', 'Fantasy', { 'A Wizard of Earthsea': 205, 'The Tombs of Atuan': 180, Tehanu: 252 }],
];

const BILLS: [payee: string, category: string, amount: number, dayOfMonth: string][] = [
  ['Linden Court rent', 'Home', 950, '01'],
  ['Northside Energy', 'Home', 86.5, '04'],
  ['City transit pass', 'Transport', 49, '02'],
  ['Riverside gym', 'Health', 34.9, '15'],
];

const SHOPS: [payee: string, category: string, usualAmount: number, visitsAWeek: number][] = [
  ['Corner bakery', 'Groceries', 7, 2],
  ['Greenway market', 'Groceries', 54, 1.6],
  ['Café Aurora', 'Eating out', 9, 1.5],
  ['Trattoria Nonna', 'Eating out', 48, 0.7],
  ['Regional rail', 'Transport', 31, 0.5],
  ['Hill Street pharmacy', 'Health', 19, 0.4],
  ['Paper Moon books', 'Leisure', 24, 0.5],
  ['Roxy cinema', 'Leisure', 27, 0.6],
];

const ROOMS: Record<string, Record<string, number>> = {
  Bedroom: { 'Oak bed': 890, Wardrobe: 540, 'Reading lamp': 65 },
  Garage: { 'Touring bicycle': 1150, 'Cordless drill': 129, Tent: 310 },
  Kitchen: { Fridge: 749, 'Espresso machine': 420, 'Stand mixer': 379, 'Cast-iron pot': 145 },
  'Living room': { Sofa: 1290, Television: 699, Turntable: 349, 'Wool rug': 260 },
  Study: { Laptop: 1399, 'Standing desk': 480, Camera: 860 },
};

const SPORTS: [activity: string, usualMinutes: number, kmAnHour: number, timesAWeek: number][] = [
  ['Run', 42, 10.5, 1.6],
  ['Ride', 80, 23, 0.7],
  ['Walk', 65, 5, 0.8],
];

/** Made-up rows for the year before `now`, each in the order of its template's properties. */
export function sampleRows(now: number): Record<TemplateName, Value[][]> {
  const random = createRandom(1);
  const around = (middle: number, spread: number, decimals = 0): number =>
    roundDecimal(middle + (random() - random()) * spread, decimals);
  const daysAgo = (count: number): string => new Date(now - count * DAY_MS).toISOString().slice(0, 10);
  const days = Array.from({ length: DAYS }, (_, index) => daysAgo(DAYS - index));
  const someDays = (timesAWeek: number): string[] => days.filter(() => random() < timesAWeek / 7);

  return {
    books: SHELF.flatMap(([author, genre, titles]) =>
      Object.entries(titles).map(([title, pages]) => [
        title,
        author,
        genre,
        pages,
        around(4, 1.4),
        daysAgo(1 + random() * 3 * DAYS),
      ]),
    ),
    expenses: [
      ...BILLS.flatMap(([payee, category, amount, dayOfMonth]) =>
        days.filter((day) => day.endsWith(dayOfMonth)).map((day) => [day, payee, amount, category]),
      ),
      ...SHOPS.flatMap(([payee, category, usual, visits]) =>
        someDays(visits).map((day) => [day, payee, around(usual, usual * 0.8, 2), category]),
      ),
    ],
    bloodPressure: someDays(2).map((day, index, all) => {
      const strain = 1 - index / all.length;
      const systolic = around(118 + 22 * strain, 7);
      const evening = new Date(`${day}T19:${around(30, 19)}`).toISOString();
      return [evening, systolic, around(systolic * 0.64, 4), around(64 + 8 * strain, 8)];
    }),
    inventory: Object.entries(ROOMS).flatMap(([room, items]) =>
      Object.entries(items).map(([item, value]) => [item, room, value, daysAgo(1 + random() * 5 * DAYS)]),
    ),
    workouts: SPORTS.flatMap(([activity, usual, speed, times]) =>
      someDays(times).map((day) => {
        const minutes = around(usual, usual * 0.6);
        return [day, activity, minutes, around((speed * minutes) / 60, speed / 9, 1)];
      }),
    ),
  };
}
