import { LIMITS } from '@rowlark/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useSave } from '../../context/save';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useWhenSubscribed } from '../../hooks/useWhenSubscribed';
import type { ClassData } from '../../services/store/snapshot';
import { openPinning } from '../answers';
import { openHistory } from '../history';
import { RenameDialog } from './components/RenameDialog';

interface ClassMenu {
  open(dataClass: ClassData): void;
  /** To be rendered by the screen that opens the menu. */
  dialog: ReactNode;
}

/** The menu that a long press on a class opens, and its three dots too. */
export function useClassMenu(): ClassMenu {
  const showMenu = useActionMenu();
  const whenSubscribed = useWhenSubscribed();
  const save = useSave();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  const [renamed, setRenamed] = useState<ClassData>();

  async function remove({ id, name, objects }: ClassData): Promise<void> {
    const isSure = await confirm({
      title: t('classes.deletion.title', { name }),
      message: t('classes.deletion.message', { count: objects.length, days: LIMITS.recentlyDeletedDays }),
      confirmLabel: t('common.delete'),
    });
    if (!isSure) return;
    await save(
      { classes: [{ id, presence: 'deleted' }] },
      { undoMessage: t('classes.deletion.done', { name }) },
    );
  }

  function open(dataClass: ClassData): void {
    const { id, name } = dataClass;
    showMenu(name, [
      {
        label: t('classes.rename'),
        icon: 'text-outline',
        onPress: whenSubscribed(() => setRenamed(dataClass)),
      },
      {
        label: t('classes.edit'),
        icon: 'create-outline',
        onPress: whenSubscribed(() => router.navigate(`/class/${id}/edit`)),
      },
      {
        label: t(dataClass.answer ? 'answers.change' : 'answers.pin'),
        icon: 'pin-outline',
        onPress: () => openPinning(id),
      },
      { label: t('history.title'), icon: 'time-outline', onPress: () => openHistory({ classId: id }) },
      {
        label: t('classes.backUp'),
        icon: 'archive-outline',
        onPress: () => router.navigate(`/backup?classId=${id}`),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: whenSubscribed(() => remove(dataClass)),
      },
    ]);
  }

  return {
    open,
    dialog: renamed ? <RenameDialog dataClass={renamed} onClose={() => setRenamed(undefined)} /> : null,
  };
}
