import { LIMIT_FIGURES, type Refusal } from '@rowlark/core';
import type { TFunction } from 'i18next';

export function describeRefusal(
  { reason, detail }: Pick<Refusal, 'reason' | 'detail'>,
  t: TFunction,
): string {
  return t(`common.refusals.${reason}`, { ...LIMIT_FIGURES, detail });
}
