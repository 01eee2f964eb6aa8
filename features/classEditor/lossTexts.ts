import type { Property, Value } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { Loss } from '../../services/classes';
import type { Formatter } from '../../services/views';

const EXAMPLES = 3;
const START_OF_LONG_TEXT = /^(.{24}).+/u;

/** "4 incompatible values will be cleared: “n/a”, “12.5”, “many”…" */
export function describeCleared(
  property: Property,
  values: readonly Value[],
  formatter: Formatter,
  t: TFunction,
): string {
  const distinct = [...new Set(values)];
  const shown = distinct
    .slice(0, EXAMPLES)
    .map((value) => formatter.value(property, value).replace(/\s+/g, ' ').replace(START_OF_LONG_TEXT, '$1…'))
    .filter(Boolean)
    .map((text) => `“${text}”`);
  const examples = shown.length > 0 ? `: ${shown.join(', ')}${distinct.length > EXAMPLES ? '…' : '.'}` : '.';
  return t('classEditor.retype.clears', { count: values.length, examples });
}

export function describeLoss(
  { property, newType, values }: Loss,
  formatter: Formatter,
  t: TFunction,
): string {
  const { name, type } = property;
  if (!newType) return t('classEditor.losses.deleted', { name, count: values.length });
  return t('classEditor.losses.retyped', {
    name,
    from: t(`common.types.${type}`),
    to: t(`common.types.${newType}`),
    warning: describeCleared(property, values, formatter, t),
  });
}
