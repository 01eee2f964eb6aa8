import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import type { ClassData } from '../../../services/store/snapshot';
import { useBulkActions } from '../useBulkActions';
import type { Selection } from '../useSelection';
import { BulkEditDialog } from './BulkEditDialog';

interface Props {
  dataClass: ClassData;
  selection: Selection;
}

export function SelectionBar({ dataClass, selection }: Props): ReactNode {
  const actions = useBulkActions(selection);
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const count = selection.ids.size;
  return (
    <>
      <View style={styles.line}>
        <Button
          look="tonal"
          label={t('classView.bulkEdit.start')}
          disabled={count === 0}
          onPress={() => setEditing(true)}
          style={styles.fill}
        />
        <Button
          look="danger"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={count === 0}
          isBusy={actions.isBusy && !isEditing}
          onPress={actions.remove}
          style={styles.delete}
        />
      </View>
      {isEditing ? (
        <BulkEditDialog
          dataClass={dataClass}
          count={count}
          isBusy={actions.isBusy}
          onApply={actions.setProperty}
          onDismiss={() => setEditing(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  delete: { minWidth: 120 },
});
