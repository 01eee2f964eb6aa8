import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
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
