import { holdsNumbers, rulesOf, type Property } from '@rowlark/core';
import { fieldKindOf } from '../../../components/fields';

export function isTick(property: Property): boolean {
  return rulesOf(property).dimension === 'truth';
}

export function isTyped(property: Property): boolean {
  return fieldKindOf(property).entry === 'typed';
}

/** Digits line up on the right. Ticks and stars do not. */
export function isRightAligned(property: Property): boolean {
  return holdsNumbers(property) && isTyped(property);
}
