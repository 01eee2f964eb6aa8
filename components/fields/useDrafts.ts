import {
  holdsDates,
  LIMITS,
  PLAIN,
  rulesOf,
  valueKindOf,
  type Notation,
  type ValueType,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegion, type Region } from '../../context/locale';
import { useNotation } from '../../hooks/useNotation';
import { createDrafts, splitDateDraft, type Drafts } from './drafts';

// By region, so that an open form writes its untouched times anew in another time zone.
const draftsFor = memoizeOne(({ locale }: Region, notation: Notation) => createDrafts(locale, notation));

interface CheckedDrafts extends Drafts {
  /** What to enter instead, when the draft cannot be read. */
  errorOf(property: ValueType, draft: string): string | undefined;
}

/** Writes and reads what `ValueField` holds, as this device's locale does. */
export function useDrafts(): CheckedDrafts {
  const drafts = draftsFor(useRegion(), useNotation());
  const { t } = useTranslation();
  return useMemo(
    () => ({
      ...drafts,
      errorOf(property, draft) {
        if (drafts.read(property, draft) !== undefined) return undefined;
        if (!holdsDates(property)) {
          const { isWhole, max } = rulesOf(property);
          const figures = { ...LIMITS, max, example: drafts.write(PLAIN.double, 12.5) };
          const wording: object = isWhole ? { context: 'whole' } : {};
          return t(`fields.errors.${valueKindOf(property)}`, { ...figures, ...wording });
        }
        const { day, time } = splitDateDraft(drafts.write(PLAIN.date, new Date().toISOString()));
        if (drafts.isInLocalEra(draft)) return t('fields.errors.era', { example: day });
        return drafts.read(PLAIN.date, splitDateDraft(draft).day)
          ? t('fields.errors.time', { example: time })
          : t('fields.errors.date', { example: day });
      },
    }),
    [drafts, t],
  );
}
