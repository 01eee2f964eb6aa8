import { cleanText, nameKey } from '@rowlark/core';
import type { TFunction } from 'i18next';

/** What is wrong with the name of a class or a property, if anything. */
export function nameError(
  t: TFunction,
  name: string,
  maxLength: number,
  taken: readonly string[] = [],
): string | undefined {
  const key = nameKey(name);
  if (key === '') return t('classes.nameErrors.blank');
  if (cleanText(name).trim().length > maxLength) return t('classes.nameErrors.tooLong', { maxLength });
  return taken.some((other) => nameKey(other) === key) ? t('classes.nameErrors.taken') : undefined;
}
