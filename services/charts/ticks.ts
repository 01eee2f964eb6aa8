import { countDecimals, MAX_PRECISION, PLAIN, rulesOf, withoutNoise, type ValueType } from '@rowlark/core';
import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { formatterFor } from '../views';
import type { Domain, TickRules } from './axes';
import { dateRules } from './dateTicks';
import { scaleOf, valueTypeOf, type Measure } from './measures';
import type { Language } from './wording';

const UNITS = [
  ['trillions', 1e12],
  ['billions', 1e9],
  ['millions', 1e6],
  ['thousands', 1e3],
] as const;
const ABBREVIATED_FROM = 1e4;
const EXPONENTS_FROM = 1e15;

function limitCount(count: number, [low, high]: Domain, finestStep: number): number {
  return Math.max(1, Math.min(count, Math.round((high - low) / finestStep)));
}

function numberLabels(values: number[], isInteger: boolean, { t, locale }: Language): string[] {
  const formatter = formatterFor(locale);
  const largest = max(values, Math.abs) ?? 0;
  if (largest >= EXPONENTS_FROM)
    return values.map((value) => (value ? withoutNoise(value).toExponential().replace('+', '') : '0'));

  const decimalsIn = (size: number): number =>
    max(values, (value) => countDecimals(withoutNoise(value / size))) ?? 0;
  const unit = UNITS.find(([, size]) => largest >= Math.max(size, ABBREVIATED_FROM));
  if (unit && decimalsIn(unit[1]) <= 2) {
    const [name, size] = unit;
    return values.map((value) =>
      value ? t(`chart.units.${name}`, { value: formatter.number(withoutNoise(value / size)) }) : '0',
    );
  }
  const decimals = decimalsIn(1);
  return values.map((value) =>
    isInteger && decimals === 0 ? formatter.value(PLAIN.integer, value) : formatter.number(value, decimals),
  );
}

const DIGITS = /\d(?:[\d\s.,'’]*\d)?/;

/** In the property's format, with the digits as short as a plain number's: "$15K". */
function formattedLabels(values: number[], valueType: ValueType, language: Language): string[] {
  const { isWhole = false, isCoded, showsMeasure } = rulesOf(valueType);
  return numberLabels(values, isWhole, language).map((label, i) => {
    if (!isCoded && !showsMeasure) return label;
    const shown = formatterFor(language.locale).value(valueType, withoutNoise(values[i] as number));
    return isCoded ? shown : shown.replace(DIGITS, label.replace(/^\D+/, ''));
  });
}

function numberRules(measure: Measure, language: Language): TickRules {
  const valueType = valueTypeOf(measure);
  const { isWhole, tickSteps = [1] } = rulesOf(valueType);

  /** A scale that counts in the unit in which the ticks are round, such as quarters of an hour. */
  function inUnits(domain: Domain, wanted: number) {
    const count = limitCount(
      wanted,
      domain,
      isWhole && domain.every(Number.isInteger) ? 1 : 10 ** -MAX_PRECISION,
    );
    const length = domain[1] - domain[0];
    const unit = tickSteps.find((step) => step >= length / count) ?? (tickSteps.at(-1) as number);
    const scale = scaleLinear().domain(domain.map((end) => end / unit));
    return { scale, unit, count: unit > 1 ? limitCount(count, domain, unit) : count };
  }

  return {
    around(value) {
      if (value === 0) return [0, 1];
      const size = Math.abs(value);
      const room =
        Number.isInteger(value) && size < ABBREVIATED_FROM ? 1 : Math.max(size / 10, 10 ** -MAX_PRECISION);
      return [value - room, value + room];
    },
    round(domain, wanted) {
      const { scale, unit, count } = inUnits(domain, wanted);
      return scale
        .nice(count)
        .domain()
        .map((end) => end * unit) as Domain;
    },
    ticks(domain, wanted) {
      const { scale, unit, count } = inUnits(domain, wanted);
      const values = scale.ticks(count).map((tick) => tick * unit);
      return formattedLabels(values, valueType, language).map((label, i) => ({
        value: values[i] as number,
        lines: [label],
      }));
    },
  };
}

export function tickRulesFor(measure: Measure, language: Language): TickRules {
  return scaleOf(measure) === 'date' ? dateRules(measure.column, language) : numberRules(measure, language);
}
