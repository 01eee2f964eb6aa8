import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui';
import type { Selection } from '../useSelection';

/** Says which ticks cannot be seen, and what a bulk action does with them. */
export function OutOfSightNote({ selection, folded }: { selection: Selection; folded: number }): ReactNode {
  const { t } = useTranslation();
  const { hiddenCount } = selection;
  const notes = [
    ...(folded > 0 ? [t('classView.selection.folded', { count: folded })] : []),
    ...(hiddenCount > 0 ? [t('classView.selection.hidden', { count: hiddenCount })] : []),
  ];
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" tone="secondary" aria-live="polite" style={styles.note}>
      {notes.join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
