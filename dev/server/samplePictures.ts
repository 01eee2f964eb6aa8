import { fnv1a } from '@rowlark/core';
import Color from 'color';
import sharp from 'sharp';
import type { ClassKey } from '../../services/templates';

const SIDE = 600;

type Inks = Record<'pale' | 'mid' | 'deep', string>;

const record = ({ mid, deep }: Inks): string => `
  <circle cx="350" cy="300" r="185" fill="#16181D"/>
  ${[160, 135, 110].map((r) => `<circle cx="350" cy="300" r="${r}" fill="none" stroke="#353944" stroke-width="3"/>`).join('')}
  <circle cx="350" cy="300" r="70" fill="${mid}"/>
  <rect x="50" y="105" width="320" height="390" rx="8" fill="${deep}"/>
  <circle cx="210" cy="260" r="95" fill="${mid}"/>
  <path d="M95 420h230M95 450h140" stroke="white" stroke-width="14" stroke-linecap="round"/>`;

const camera = ({ mid, deep }: Inks): string => `
  <rect x="130" y="150" width="80" height="40" rx="8" fill="#475569"/>
  <rect x="80" y="180" width="440" height="270" rx="32" fill="#D6DEEA"/>
  <rect x="80" y="255" width="440" height="150" fill="${deep}"/>
  <rect x="410" y="200" width="75" height="40" rx="8" fill="#16181D"/>
  <circle cx="290" cy="325" r="105" fill="#16181D" stroke="#F7F8FC" stroke-width="14"/>
  <circle cx="290" cy="325" r="55" fill="${mid}"/>
  <circle cx="270" cy="305" r="14" fill="white"/>`;

const book = ({ pale, mid, deep }: Inks): string => `
  <rect x="140" y="60" width="320" height="480" rx="10" fill="${deep}"/>
  <circle cx="310" cy="320" r="70" fill="${pale}"/>
  <path d="M140 440l110-100 90 80 50-40 70 60v100H140z" fill="${mid}"/>
  <path d="M210 135h200M250 180h120" stroke="white" stroke-width="18" stroke-linecap="round"/>
  <rect x="140" y="60" width="22" height="480" fill="black" opacity=".2"/>`;

/** By class, or by class and second value. */
const DRAWINGS: Record<string, ((inks: Inks) => string) | undefined> = {
  books: book,
  'collection Records': record,
  'collection Cameras': camera,
};

/** A picture for a sample row, in colours that follow from its name. Undefined where there is no drawing for it. */
export function drawPicture(
  classKey: ClassKey,
  [name, kind]: readonly unknown[],
): Promise<Buffer> | undefined {
  const draw = DRAWINGS[classKey] ?? DRAWINGS[`${classKey} ${kind}`];
  if (!draw) return undefined;
  const shade = (lightness: number): string =>
    Color.hsl(Math.abs(fnv1a(`${name}`)) % 360, 48, lightness).hex();
  const inks = { pale: shade(88), mid: shade(60), deep: shade(30) };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <rect width="${SIDE}" height="${SIDE}" fill="${inks.pale}"/>${draw(inks)}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
