import { LIMITS } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '../../../components/ui';
import { useFeedback } from '../../../context/feedback';
import { useSave } from '../../../context/save';
import type { ClassData } from '../../../services/store/snapshot';
import type { ViewResult } from '../../../services/views';
import type { Selection } from '../useSelection';

interface Props {
  dataClass: ClassData;
  result: ViewResult;
  selection: Selection;
}

export function SelectionBar({ result: { total }, selection }: Props): ReactNode {
  const save = useSave();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  const count = selection.ids.size;

  async function deleteSelected(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('classView.bulkDelete.title', { count }),
      message: t('classView.bulkDelete.message', { days: LIMITS.recentlyDeletedDays }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const objects = Array.from(selection.ids, (id) => ({ id, presence: 'deleted' as const }));
    if (await save({ objects }, { undoMessage: t('classView.bulkDelete.done', { count }) })) selection.end();
  }

  return (
    <>
      <View style={styles.line}>
        <IconButton icon="close" label={t('classView.selection.end')} onPress={selection.end} />
        <Text variant="headline" aria-live="polite" isNumeric style={styles.fill}>
          {t('classView.selection.count', { count })}
        </Text>
        <Button
          look="plain"
          label={
            count === total.count
              ? t('classView.selection.none')
              : t('classView.selection.all', { count: total.count })
          }
          disabled={total.count === 0}
          onPress={() => selection.toggle(total.members)}
        />
      </View>
      <View style={styles.line}>
        <Button
          look="danger"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={count === 0}
          onPress={deleteSelected}
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
});
