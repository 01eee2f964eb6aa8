import type { Property } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui';

interface Props {
  saved: Property | undefined;
  /** As the form has it. */
  formula: Property['formula'];
  onPress(): void;
}

/** Makes a calculated property a stored one. It stores the saved formula's results, so a changed formula must be saved first. */
export function EndFormulaRow({ saved, formula, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  if (!saved?.formula)
    return <ListRow {...t('formulas.remove', { returnObjects: true })} onPress={onPress} />;
  const title = t('formulas.store.title');
  if (formula !== saved.formula)
    return <ListRow title={title} note={t('formulas.store.saveFirst')} tone="muted" />;
  const note = t(`formulas.store.${saved.calculation?.mistake() ? 'allBlank' : 'note'}`);
  return <ListRow title={title} note={note} onPress={onPress} />;
}
