import type { Notation } from '../version1/notation';
import { readNumber } from '../version1/numbers';
import { withPlainDigits } from '../version1/plainDigits';
import { readDuration } from './durations';
import { shiftPoint } from './shiftPoint';
import type { Conversion, Shape } from './types';
import { readYesNo } from './yesNo';

const USUAL_UNIT_SIZES = new Map([
  ['percent', 0.01],
  ['duration', 3_600],
]);

function significantDigits(text: string): string {
  return text
    .replace(/e[-+]?\d+/i, '')
    .replace(/\D/g, '')
    .replace(/^0+|0+$/g, '');
}

/** Undefined where a float would lose digits. What reads two ways, as "1,200" does, is read as the notation prints. */
function readExactNumber(text: string, notation: Notation): number | undefined {
  const groupsThousands =
    notation.decimalMark === '.' ? /^\D*[1-9]\d{0,2},\d{3}\D*$/ : /^\D*[1-9]\d{0,2}\.\d{3}\D*$/;
  const number = readNumber(
    groupsThousands.test(text) ? text.replace(/(\d)[.,](\d)/, '$1$2') : text,
    notation,
  );
  return number !== undefined && significantDigits(String(number)) === significantDigits(text)
    ? number
    : undefined;
}

/** A number that has one meaning, as a number with another. */
function rescale(
  value: number,
  from: Shape | undefined,
  to: Shape,
  { unitSize }: Conversion,
): number | undefined {
  const [fromSize, toSize] = [from, to].map((shape) => USUAL_UNIT_SIZES.get(shape?.format?.kind ?? ''));
  if (fromSize === toSize) return value;
  if (fromSize && toSize) return undefined;
  const scaled = toSize ? value * (unitSize ?? toSize) : value / (unitSize ?? fromSize ?? 1);
  return Number(scaled.toPrecision(15));
}

function readText(given: string, to: Shape, conversion: Conversion): number | undefined {
  const { kind, unit = '' } = to.format ?? {};
  if (kind === 'yesNo') return readYesNo(given);
  if (kind === 'rating' && /^[★☆]+$/.test(given)) return given.split('★').length - 1;
  const namesUnit = unit !== '' && given.slice(-unit.length).toLowerCase() === unit.toLowerCase();
  const text = withPlainDigits(namesUnit ? given.slice(0, -unit.length) : given);
  const number = readExactNumber(text.replace(/ ?%$/, ''), conversion.notation);
  if (number === undefined) return kind === 'duration' ? readDuration(text) : undefined;
  return kind === 'percent' && text.endsWith('%')
    ? shiftPoint(number, -2)
    : rescale(number, undefined, to, conversion);
}

function fits(number: number, { type, format }: Shape): boolean {
  const greatest = format?.kind === 'yesNo' ? 1 : format?.max;
  if (greatest !== undefined && (number < 0 || number > greatest)) return false;
  return type === 'integer' ? Number.isSafeInteger(number) : Number.isFinite(number);
}

export function toNumber(
  value: number | string,
  from: Shape,
  to: Shape,
  conversion: Conversion,
): number | undefined {
  const number =
    typeof value === 'number' ? rescale(value, from, to, conversion) : readText(value, to, conversion);
  return number !== undefined && fits(number, to) ? number : undefined;
}
