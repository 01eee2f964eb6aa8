import { LIMITS, type Edit, type Property, type Value } from '@rowlark/core';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useSave, type ShowFailure } from '../../context/save';
import { useSoleMutation } from '../../context/soleMutation';
import type { Selection } from './useSelection';

interface BulkActions {
  isBusy: boolean;
  remove(): Promise<void>;
  setProperty(property: Property, value: Value, showFailure: ShowFailure): void;
}

interface BulkEdit {
  edit: Edit<'objects'>;
  describe(count: number): string;
  showFailure?: ShowFailure;
}

/** Each action is one save with one Undo, and ends the selection once it is stored. */
export function useBulkActions({ ids, end }: Selection): BulkActions {
  const save = useSave();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  // A mutation runs with the latest selection, which leaves out what a sync removed while a question was open.
  const { mutate, isPending } = useSoleMutation({
    async mutationFn({ edit, describe, showFailure }: BulkEdit) {
      const objects = Array.from(ids, (id) => ({ ...edit, id }));
      if (await save({ objects }, { undoMessage: describe(ids.size), showFailure })) end();
    },
  });
  return {
    isBusy: isPending,
    async remove() {
      const isConfirmed = await confirm({
        title: t('classView.bulkDelete.title', { count: ids.size }),
        message: t('classView.bulkDelete.message', { days: LIMITS.recentlyDeletedDays }),
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed)
        mutate({
          edit: { presence: 'deleted' },
          describe: (count) => t('classView.bulkDelete.done', { count }),
        });
    },
    setProperty({ id, name }, value, showFailure) {
      mutate({
        edit: { values: { [id]: value } },
        describe: (count) =>
          t(`classView.bulkEdit.${value === null ? 'cleared' : 'done'}`, { count, property: name }),
        showFailure,
      });
    },
  };
}
