import type { Values } from '@rowlark/core';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useFormatter } from '../../hooks/useFormatter';
import { overtakenFields, type ObjectDraft } from './objectDraft';
import type { FormField } from './objectForm';

/** Resolves with those of the changed values that are to be saved, or with undefined if the user cancels. */
type SettleChanges = (changed: Values, stored: Values) => Promise<Values | undefined>;

/** A restored form may be days old, so it asks before it replaces a value that was changed since. */
export function useOvertakenQuestion(
  draft: ObjectDraft | undefined,
  fields: readonly FormField[],
): SettleChanges {
  const formatter = useFormatter();
  const { ask } = useFeedback();
  const { t } = useTranslation();

  function describe({ id, name, edited, stored: property }: FormField, stored: Values): string {
    const value = stored[id] ?? null;
    if (value === null) return t('objectEditor.overtaken.cleared', { name });
    const shown = formatter.value(property ?? edited, value);
    return t(shown ? 'objectEditor.overtaken.changed' : 'objectEditor.overtaken.replaced', { name, shown });
  }

  return async (changed, stored) => {
    const overtaken = overtakenFields(draft, fields, { changed, stored });
    if (overtaken.length === 0) return changed;
    const leftOut = await ask({
      title: t('objectEditor.overtaken.title'),
      message: overtaken.map((field) => describe(field, stored)).join('\n'),
      answers: [
        { label: t('objectEditor.overtaken.keepNewer'), value: overtaken.map(({ id }) => id) },
        { label: t('objectEditor.overtaken.useMine'), value: [], isDestructive: true },
      ],
    });
    return leftOut && Object.fromEntries(Object.entries(changed).filter(([id]) => !leftOut.includes(id)));
  };
}
