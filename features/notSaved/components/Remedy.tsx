import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SeePlansButton } from '../../../components/SeePlansButton';
import { Button } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { openPaywall } from '../../../context/paywall';
import { useSave } from '../../../context/save';
import { useSoleMutation } from '../../../context/soleMutation';
import { useSyncActions } from '../../../context/syncActions';
import { changeToNewClass, type HeldChanges, type Obstacle } from '../notSavedModel';

interface Props {
  held: HeldChanges;
  className: string;
}

function NewClassButton({ held, className }: Props): ReactNode {
  const room = useSnapshot(({ cap, usedObjects }) => cap - usedObjects);
  const save = useSave();
  const { discard } = useSyncActions();
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const { mutate, isPending } = useSoleMutation({
    async mutationFn() {
      const needed = held.objects.length;
      if (needed > room) return openPaywall({ reason: 'limit', needed });
      if ((await save(changeToNewClass(held, className)))?.skipped !== 0) return;
      toast({ message: t('notSaved.newClass.done', { className }) });
      await discard(held.entries);
    },
  });
  return <Button label={t('notSaved.newClass.action')} isBusy={isPending} onPress={() => mutate()} />;
}

/** The way past the obstacle, if there is one. */
export function Remedy({ obstacle, ...props }: Props & { obstacle: Obstacle }): ReactNode {
  const { t } = useTranslation();
  if (obstacle === 'classGone') return props.held.objects.length > 0 ? <NewClassButton {...props} /> : null;
  if (obstacle === 'deletedFull' || obstacle === 'classDeleted')
    return <Button label={t('recentlyDeleted.title')} onPress={() => router.push('/recently-deleted')} />;
  return <SeePlansButton reason={obstacle} />;
}
