import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { Button } from '../../../components/ui';
import type { ClassData } from '../../../services/store/snapshot';
import { useBulkActions } from '../useBulkActions';
import type { Selection } from '../useSelection';
import { BulkEditDialog } from './BulkEditDialog';
import { OutOfSightNote } from './OutOfSightNote';

interface Props {
  dataClass: ClassData;
  selection: Selection;
  /** How many of the selected objects are in folded groups. */
  folded: number;
}

/** Android's Back calls `onBack`, and does not leave the screen. */
function useHardwareBack(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );
}

export function SelectionBar({ dataClass, selection, folded }: Props): ReactNode {
  const actions = useBulkActions(selection);
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const count = selection.ids.size;
  useHardwareBack(selection.end);
  return (
    <>
      <OutOfSightNote selection={selection} folded={folded} />
      <ButtonRow>
        <Button
          look="tonal"
          label={t('classView.bulkEdit.start')}
          disabled={count === 0}
          onPress={() => setEditing(true)}
        />
        <Button
          look="danger"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={count === 0}
          isBusy={actions.isBusy && !isEditing}
          onPress={actions.remove}
        />
      </ButtonRow>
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
