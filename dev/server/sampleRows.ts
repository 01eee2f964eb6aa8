import { calendarDayAt, DAY_MS, roundDecimal } from '@rowlark/core';
import { createRandom } from '../../bench/data';
import type { ClassKey, ExampleRow } from '../../services/templates';

const DAYS = 365;

const SHELF: [author: string, genre: string, pagesByTitle: Record<string, number>][] = [
  ['Agatha Christie', 'mystery', { 'Death on the Nile': 352, 'Five Little Pigs': 288, 'Crooked House': 256 }],
  ['Frank Herbert', 'scienceFiction', { Dune: 412, 'Dune Messiah': 256, 'Children of Dune': 444 }],
  ['Jane Austen', 'novel', { Emma: 474, Persuasion: 249, 'Sense and Sensibility': 409 }],
  ['Kazuo Ishiguro', 'novel', { 'The Remains of the Day': 258, 'Klara and the Sun': 303 }],
  ['Mary Shelley', 'novel', { Frankenstein: 280, 'The Last Man': 479 }],
  ['Octavia E. Butler', 'scienceFiction', { Kindred: 287, Dawn: 264, 'Parable of the Sower': 345 }],
  ['Rachel Carson', 'nonFiction', { 'Silent Spring': 368, 'The Sea Around Us': 250 }],
  ['Toni Morrison', 'novel', { Beloved: 324, Sula: 174, 'Song of Solomon': 337 }],
  ['Ursula K. Le Guin', 'fantasy', { 'A Wizard of Earthsea': 205, 'The Tombs of Atuan': 180, Tehanu: 252 }],
];

const BILLS: [payee: string, category: string, amount: number, dayOfMonth: string][] = [
  ['Linden Court rent', 'home', 950, '01'],
  ['Northside Energy', 'home', 86.5, '04'],
  ['City transit pass', 'transport', 49, '02'],
  ['Riverside gym', 'health', 34.9, '15'],
];

const SHOPS: [payee: string, category: string, usualAmount: number, visitsAWeek: number][] = [
  ['Corner bakery', 'groceries', 7, 2],
  ['Greenway market', 'groceries', 54, 1.6],
  ['Café Aurora', 'eatingOut', 9, 1.5],
  ['Trattoria Nonna', 'eatingOut', 48, 0.7],
  ['Regional rail', 'transport', 31, 0.5],
  ['Hill Street pharmacy', 'health', 19, 0.4],
  ['Paper Moon books', 'leisure', 24, 0.5],
  ['Roxy cinema', 'leisure', 27, 0.6],
];

const ROOMS: Record<string, Record<string, number>> = {
  bedroom: { 'Oak bed': 890, Wardrobe: 540, 'Reading lamp': 65 },
  garage: { 'Touring bicycle': 1150, 'Cordless drill': 129, Tent: 310 },
  kitchen: { Fridge: 749, 'Espresso machine': 420, 'Stand mixer': 379, 'Cast-iron pot': 145 },
  livingRoom: { Sofa: 1290, Television: 699, Turntable: 349, 'Wool rug': 260 },
  study: { Laptop: 1399, 'Standing desk': 480, Camera: 860 },
};

const SPORTS: [activity: string, usualMinutes: number, kmAnHour: number, timesAWeek: number][] = [
  ['run', 42, 10.5, 1.6],
  ['ride', 80, 23, 0.7],
  ['walk', 65, 5, 0.8],
];

const SERIES: Record<string, string[]> = {
  Cameras: ['Rangefinder, 1962', 'Instant camera', 'Compact, 1979', 'Reflex, 1984'],
  Records: ['Blue Train', 'Giant Steps', 'Head Hunters', 'Kind of Blue', 'Maiden Voyage', 'Time Out'],
};

const TASKS = ['Sketches', 'Layout', 'Proofs', 'Meeting', 'Photos', 'Web page'];

/** Made-up rows for the year up to `now`. A class without any takes its template's examples. */
export function sampleRows(now: number): Partial<Record<ClassKey, ExampleRow[]>> {
  const random = createRandom(1);
  const around = (middle: number, spread: number, decimals = 0): number =>
    roundDecimal(middle + (random() - random()) * spread, decimals);
  const below = (count: number): number => Math.floor(random() * count);
  const days = Array.from({ length: DAYS }, (_, index) => index + 1 - DAYS);
  const someDays = (timesAWeek: number): number[] => days.filter(() => random() < timesAWeek / 7);
  let odometer = 52_000;

  return {
    books: SHELF.flatMap(([author, genre, titles]) =>
      Object.entries(titles).map(([title, pages]) => {
        const finished = -below(3 * DAYS);
        return [title, author, genre, pages, finished - around(18, 12), finished, around(4, 1.4)];
      }),
    ),
    expenses: [
      ...BILLS.flatMap(([payee, category, amount, dayOfMonth]) =>
        days
          .filter((day) => calendarDayAt(now + day * DAY_MS).endsWith(dayOfMonth))
          .map((day) => [day, payee, amount, category]),
      ),
      ...SHOPS.flatMap(([payee, category, usual, visits]) =>
        someDays(visits).map((day) => [day, payee, around(usual, usual * 0.8, 2), category]),
      ),
    ],
    bloodPressure: someDays(2).map((day) => {
      const strain = -day / DAYS;
      const systolic = around(118 + 22 * strain, 7);
      return [day, systolic, around(systolic * 0.64, 4), around(64 + 8 * strain, 8)];
    }),
    inventory: Object.entries(ROOMS).flatMap(([room, items]) =>
      Object.entries(items).map(([item, value]) => [item, room, value, -below(5 * DAYS), 24]),
    ),
    workouts: SPORTS.flatMap(([activity, usual, speed, times]) =>
      someDays(times).map((day) => {
        const minutes = around(usual, usual * 0.6);
        return [day, activity, minutes * 60, around((speed * minutes) / 60, speed / 9, 1)];
      }),
    ),
    fuel: days
      .filter((day) => day % 12 === 0)
      .map((day) => {
        const distance = around(600, 90);
        const litres = around(distance * 0.066, 3, 1);
        return [day, 'myCar', (odometer += distance), litres, around(litres * 1.75, 3, 2), 1];
      }),
    weight: someDays(2.5).map((day) => [day, around(78 - (5 * day) / DAYS, 0.7, 1)]),
    collection: Object.entries(SERIES).flatMap(([series, items]) =>
      items.map((item) => {
        const paid = around(60, 45);
        return [item, series, 'good', around(4, 1.4), -below(3 * DAYS), paid, around(paid * 1.3, paid / 2)];
      }),
    ),
    hours: someDays(4).map((day) => [
      day,
      below(3),
      TASKS[below(TASKS.length)] ?? null,
      around(7, 5) * 1_800,
      Number(day < -20),
    ]),
  };
}
