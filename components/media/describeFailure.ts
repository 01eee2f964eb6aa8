import { LIMITS, MEDIA_BYTE_LIMITS, toMegabytes, type MediaFailure, type MediaKind } from '@rowlark/core';
import type { TFunction } from 'i18next';

export function describeFailure(
  failure: MediaFailure | 'notPicked' | 'needsUpdate',
  kind: MediaKind,
  t: TFunction,
): string {
  return t(`media.failures.${failure}`, {
    ...LIMITS,
    kind: t(`common.types.${kind}`),
    formats: t(`media.formats.${kind}`),
    megabytes: toMegabytes(MEDIA_BYTE_LIMITS[kind]),
  });
}
