import { currencyIn } from '@rowlark/core';

const UNITS =
  '%|‰|°[CF]?|℃|[kmµ]?g|lbs?|oz|[kcm]m|mi|ft|[mcd][lL]|gal|min|ms|hrs?|sec|[kMG]?Wh|[kM]W|kcal|kJ|bpm|mmHg|' +
  '[hkM]?Pa|m?bar|[kM]?Hz|rpm|psi|ppm|dB|[kKMGT]B|mph|km/h|m/s|m[²³]|mg/d[lL]|mmol/[lL]';
// Without a space, these single letters are more often part of a code: "12A", "1990s".
const LETTER_UNITS = '[mlLhsWVAKNJ]';

const NUMBER_WITH_UNIT = new RegExp(`^[-+−]?[\\d.,' ]{0,30}\\d(?:\\s?(${UNITS})|\\s(${LETTER_UNITS}))$`);
const UNIT_LABEL = new RegExp(
  `^(?:(?:in )?(?:${UNITS}|${LETTER_UNITS})|[a-zµ°]{1,4}/[a-z]{1,3}[²³23]?|[ymdhs]{2,4}(?:[-/.: ][ymdhs]{2,4})+|` +
    'deg(?:rees?)?[ _]?\\w{0,7}|units?|pcs|percent|years|days|hours|minutes|seconds|' +
    '(?:kilo|centi|milli)?(?:grams?|(?:met|lit)(?:er|re)s?)|miles|inches|celsius|euros?|dollars?|pounds?|volts|utc|#(?:[a-z][\\w+]*)?|\\d\\d?[dn])$',
  'i',
);

/** The "kg" of "12.5 kg". */
export function unitAfterNumber(text: string): string | undefined {
  const match = NUMBER_WITH_UNIT.exec(text);
  return match?.[1] ?? match?.[2];
}

export function withoutUnit(text: string, unit: string | undefined): string {
  return unit && text.endsWith(unit) ? text.slice(0, -unit.length) : text;
}

/** Whether a cell could stand in a row of units: "kg", "(EUR)", "dd/mm/yyyy". */
export function isUnitLabel(text: string): boolean {
  const bare = text.replace(/^[([](.*)[)\]]$/, '$1');
  return UNIT_LABEL.test(bare) || (bare.length <= 3 && !/\d/.test(bare) && currencyIn(bare) !== undefined);
}
