import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '../../components/layout';
import { BlankSlate, Button } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { useFileContent } from '../../context/heldChanges';
import { useSyncActions } from '../../context/syncActions';
import { goBack } from '../../hooks/goBack';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { HeldCard } from './components/HeldCard';
import { groupHeldChanges, type HeldChanges } from './notSavedModel';

export function NotSavedScreen(): ReactNode {
  const notSaved = useSnapshot((snapshot) => snapshot.notSaved);
  // What a link leads to may itself wait here, or be in a deleted class.
  const { classes } = useFileContent(undefined);
  const deletedClasses = useSnapshot((snapshot) => snapshot.deletedClasses);
  const current = useMemo(
    () => groupHeldChanges(notSaved, [...classes, ...deletedClasses]),
    [classes, deletedClasses, notSaved],
  );
  // A retry takes its changes off the list, and a refusal puts them back. The cards hold still until the answer.
  const [retrying, setRetrying] = useState<{ held: HeldChanges; among: HeldChanges[] }>();
  const { retry } = useSyncActions();
  const refreshControl = usePullToRefresh();
  const { t } = useTranslation();
  const shown = retrying?.among ?? current;

  async function retryHeld(held: HeldChanges): Promise<void> {
    setRetrying({ held, among: shown });
    await retry(held.entries);
    setRetrying(undefined);
  }

  return (
    <Screen
      header={<TopBar title={t('notSaved.title')} subtitle={t('notSaved.subtitle')} />}
      refreshControl={refreshControl}
    >
      {shown.map((held) => (
        <HeldCard
          key={held.key}
          held={held}
          isRetrying={held === retrying?.held}
          onRetry={() => retryHeld(held)}
        />
      ))}
      {shown.length === 0 ? (
        <BlankSlate
          icon="cloud-done-outline"
          title={t('notSaved.empty.title')}
          message={t('notSaved.empty.message')}
        >
          <Button look="tonal" label={t('common.done')} onPress={goBack} />
        </BlankSlate>
      ) : null}
    </Screen>
  );
}
