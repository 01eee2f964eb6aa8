import type { Values } from '@rowlark/core';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useFormatter } from '../../hooks/useFormatter';
import { aroundDifference } from '../../services/history/differences';
import { shortened } from '../../services/views';
import type { FormField } from './objectForm';

/** How many characters are quoted on either side of what is new in a long text. */
const QUOTED_CONTEXT = 40;

/** Resolves with those of the changed values that are to be saved, or with undefined if the user cancels. */
type SettleChanges = (changed: Values, stored: Values) => Promise<Values | undefined>;

/** A form does not show what was written elsewhere since it was opened, so it asks before it replaces that. */
export function useOvertakenQuestion(fields: readonly FormField[]): SettleChanges {
  const formatter = useFormatter();
  const { ask } = useFeedback();
  const { t } = useTranslation();

  function describe({ id, name, edited, untouched, stored: property }: FormField, stored: Values): string {
    const value = stored[id] ?? null;
    if (value === null) return t('objectEditor.overtaken.cleared', { name });
    const [is = '', was = ''] = [value, untouched].map((each) => formatter.value(property ?? edited, each));
    const shown = shortened(aroundDifference(is, was, QUOTED_CONTEXT)[0]);
    return t(shown ? 'objectEditor.overtaken.changed' : 'objectEditor.overtaken.replaced', { name, shown });
  }

  return async (changed, stored) => {
    const overtaken = fields.filter(
      ({ id, untouched }) => id in changed && ![untouched, changed[id]].includes(stored[id] ?? null),
    );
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
