import {
  DEFAULT_PRECISION,
  LIMITS,
  rulesOf,
  unitOf,
  type BlankReason,
  type Key,
  type Mistake,
  type ValueType,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { shortened, type Formatter } from '../views';
import type { Offer } from './recipes';

/** A result, rounded as a new view would. One that would round to 0, such as 0.0042, shows two digits instead. */
export function resultText(type: ValueType, value: Key, formatter: Formatter): string {
  if (typeof value === 'string') return shortened(formatter.value(type, value));
  const { keysAt, usualPrecision } = rulesOf(type);
  const rounded = keysAt({ precision: usualPrecision ?? DEFAULT_PRECISION }, formatter).keyOf(value);
  return formatter.value(type, rounded || Number(value.toPrecision(2)));
}

export function mistakeText({ code, name }: Mistake, t: TFunction): string {
  return t(`formulas.mistakes.${code}`, { name });
}

export function reasonText({ cause, name }: BlankReason, t: TFunction): string {
  return t(`formulas.blanks.${cause}`, { ...LIMITS, name });
}

export function offerTexts({ name, picked }: Offer, t: TFunction): { title: string; note: string } {
  const labels = Object.fromEntries(Object.entries(picked).map(([place, { label }]) => [place, label]));
  const { meter, order, per } = picked as Partial<Offer['picked']>;
  const meterUnit = meter?.property && (unitOf(meter.property) ?? meter.label);
  const remarks = [order && t('formulas.words.by', { name: order.label }), per?.property && per.label];
  return {
    title: t(`formulas.recipes.${name}.title`, { ...labels, meterUnit }),
    note: remarks.filter(Boolean).join(', '),
  };
}
