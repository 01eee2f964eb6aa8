import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Text } from '../../../components/ui';
import type { Summary } from '../../../services/views';
import { TEXT_GROWTH } from '../../../theme';
import type { Selection } from '../useSelection';

export function SelectionSummary({ selection, total }: { selection: Selection; total: Summary }): ReactNode {
  const { t } = useTranslation();
  const count = selection.ids.size;
  const isAllSelected = count === total.count;
  return (
    <>
      <IconButton icon="close" label={t('classView.selection.end')} onPress={selection.end} />
      <Text
        variant="strong"
        aria-live="polite"
        isNumeric
        maxFontSizeMultiplier={TEXT_GROWTH.bar}
        style={styles.count}
      >
        {t('classView.selection.count', { count })}
      </Text>
      {total.count + selection.hiddenCount > 0 ? (
        <Button
          look="plain"
          label={t(`classView.selection.${isAllSelected ? 'none' : 'all'}`, { count: total.count })}
          onPress={() => (isAllSelected ? selection.clear() : selection.toggle(total.members))}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ count: { flex: 1, alignSelf: 'center', marginLeft: 2 } });
