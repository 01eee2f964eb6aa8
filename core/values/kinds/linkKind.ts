import { memoize } from '../../collections';
import { idSchema } from '../../ids';
import type { ValueType } from '../formats';
import type { Value } from '../value';
import { BLANK_OPERATORS, LIST_OPERATORS, type Key, type LocaleFormats, type ValueRules } from './rules';
import { STRING_RULES, textKeys, type TextRules } from './textKinds';

/** A link is stored as an object's id, and shown, sorted, searched and exported as that object's title. */
export function linkKind({ findTarget }: ValueType, rulesOf: (type: ValueType) => ValueRules): TextRules {
  const check = (value: unknown): Value | undefined => (value === '' ? null : idSchema.safeParse(value).data);

  function titleOf(objectId: string): { title: Key; rules: ValueRules } | undefined {
    const target = findTarget?.(objectId);
    return target && target.title !== null
      ? { title: target.title, rules: rulesOf(target.titleType) }
      : undefined;
  }

  function show(objectId: string, locale: LocaleFormats): string {
    const found = titleOf(objectId);
    const title = found?.rules.show(found.title, locale);
    const isLive = findTarget?.(objectId)?.isDeleted === false;
    return isLive ? (title ?? locale.words.untitled) : `${title ?? ''} ${locale.words.deleted}`.trim();
  }

  function toCell(objectId: string): string | null {
    const found = titleOf(objectId);
    return found ? String(found.rules.toCell?.(found.title) ?? found.title) : null;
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
        const [first, second] = [titleOf(a), titleOf(b)];
        if (!first || !second) return Number(!first) - Number(!second);
        const keys = keysOf(first.rules);
        return keys.compare(keys.keyOf(first.title), keys.keyOf(second.title));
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
