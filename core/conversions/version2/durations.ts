const LONGEST_DURATION = 60;
const AMOUNT = '(\\d+(?:[.,]\\d+)?)';
const ON_A_CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?(?: ?h)?$/;
// In "1h30" the minutes need no unit.
const WITH_UNITS = new RegExp(
  `^(?:${AMOUNT} ?d(?:ays?)?,? ?)?(?:${AMOUNT} ?h(?:(?:ou)?rs?)?,? ?(?:([0-5]\\d)$)?)?` +
    `(?:${AMOUNT} ?m(?:in(?:ute)?s?)?,? ?)?(?:${AMOUNT} ?s(?:ec(?:ond)?s?)?)?$`,
);

function addUp(amounts: (string | undefined)[], sizes: number[]): number {
  const seconds = sizes.reduce(
    (sum, size, at) => sum + size * Number(amounts[at]?.replace(',', '.') ?? 0),
    0,
  );
  return Number(seconds.toPrecision(15));
}

/** The seconds in "1:30", "1:30:15", "90m" or "1h 30m". A bare number names no unit, and is not read. */
export function readDuration(given: string): number | undefined {
  const text = given.trim().toLowerCase().replace(/\s+/g, ' ');
  const unsigned = text.replace(/^- ?/, '');
  if (unsigned === '' || text.length > LONGEST_DURATION) return undefined;
  const sign = unsigned === text ? 1 : -1;
  const clock = ON_A_CLOCK.exec(unsigned);
  // Adding zero turns -0 into 0.
  if (clock) return sign * addUp(clock.slice(1), [3_600, 60, 1]) + 0;
  const units = WITH_UNITS.exec(unsigned);
  return units ? sign * addUp(units.slice(1), [86_400, 3_600, 60, 60, 1]) + 0 : undefined;
}

/** Hours and minutes, such as "37:30", and seconds where there are any. */
export function writeDuration(duration: number, { withSeconds = false } = {}): string {
  const [whole, fraction = ''] = Math.abs(duration)
    .toFixed(6)
    .replace(/\.?0+$/, '')
    .split('.');
  const seconds = Number(whole);
  const twoDigits = (part: number): string => String(Math.floor(part) % 60).padStart(2, '0');
  const minutes = `${duration < 0 ? '-' : ''}${Math.floor(seconds / 3_600)}:${twoDigits(seconds / 60)}`;
  if (!withSeconds && duration % 60 === 0) return minutes;
  return `${minutes}:${twoDigits(seconds)}${fraction && `.${fraction}`}`;
}
