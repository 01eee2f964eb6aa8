import { memoize } from '../../collections';
import { idSchema } from '../../ids';
import { linkedTitleOf, type ValueType } from '../formats';
import type { Value } from '../value';
import { BLANK_OPERATORS, LIST_OPERATORS, type LocaleFormats, type ValueRules } from './rules';
import { STRING_RULES, textKeys, type TextRules } from './textKinds';

/** A link is stored as an object's id, and shown, sorted, searched and exported as that object's title. */
export function linkKind(link: ValueType, rulesOf: (type: ValueType) => ValueRules): TextRules {
  const check = (value: unknown): Value | undefined => (value === '' ? null : idSchema.safeParse(value).data);

  function show(objectId: string, locale: LocaleFormats): string {
    const title = linkedTitleOf(link, objectId);
    const text = title && rulesOf(title.type).show(title.value, locale);
    const isLive = link.findTarget?.(objectId)?.isDeleted === false;
    return isLive ? (text ?? locale.words.untitled) : `${text ?? ''} ${locale.words.deleted}`.trim();
  }

  function toCell(objectId: string): string | null {
    const title = linkedTitleOf(link, objectId);
    return title ? String(rulesOf(title.type).toCell?.(title.value) ?? title.value) : null;
  }

  return {
    ...STRING_RULES,
    isCoded: true,
    isCategory: true,
    expects: 'the id of an object',
    check,
    parse: (text) => check(text.trim()),
    show,
    toCell,
    keysAt(_grain, locale) {
      const keysOf = memoize((rules: ValueRules) => rules.keysAt({ precision: null }, locale));
      function compare(a: string, b: string): number {
        const [first, second] = [linkedTitleOf(link, a), linkedTitleOf(link, b)];
        // Objects without a title come last.
        if (!first || !second) return Number(!first) - Number(!second);
        const keys = keysOf(rulesOf(first.type));
        return keys.compare(keys.keyOf(first.value), keys.keyOf(second.value));
      }
      return {
        ...textKeys(compare),
        format: (objectId: string) => show(objectId, locale),
        plain: (objectId: string) => toCell(objectId) ?? '',
      };
    },
    operators: ['eq', 'neq', 'contains', 'containedIn', ...LIST_OPERATORS, ...BLANK_OPERATORS],
    usualOperator: 'eq',
  };
}
