import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '../../../components/layout';
import { IconButton } from '../../../components/ui';
import { useActionMenu } from '../../../hooks/useActionMenu';
import type { ClassData } from '../../../services/store/snapshot';
import { matchLabel } from '../../../services/views';
import { openPinning } from '../../answers';
import { openHistory } from '../../history';
import { SyncStatusButton } from '../../syncStatus';

interface Props {
  dataClass: ClassData;
  viewIndex: number;
  matchCount: number;
  onEditClass(): void;
  /** Left out while no selection can be started. */
  onSelect?(): void;
}

/** The part of the header that always stays. Its menu holds what is done more rarely. */
export function ClassHeader({ dataClass, viewIndex, matchCount, onEditClass, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const openMenu = useActionMenu();
  const select = {
    icon: 'checkmark-circle-outline',
    label: t('classView.selection.start'),
    onPress: onSelect,
  } as const;

  function showMore(): void {
    openMenu(dataClass.name, [
      ...(onSelect ? [select] : []),
      { icon: 'pin-outline', label: t('answers.pin'), onPress: () => openPinning(dataClass.id, viewIndex) },
      {
        icon: 'time-outline',
        label: t('history.title'),
        onPress: () => openHistory({ classId: dataClass.id }),
      },
      { icon: 'create-outline', label: t('classView.editClass'), onPress: onEditClass },
    ]);
  }

  return (
    <TopBar
      isContinued
      title={dataClass.name}
      subtitle={matchLabel(matchCount, dataClass.objects.length, t)}
      actions={
        <>
          <SyncStatusButton />
          <IconButton icon="ellipsis-horizontal" label={t('classView.more')} onPress={showMore} />
        </>
      }
    />
  );
}
