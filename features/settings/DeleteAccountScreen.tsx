import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '../../components/layout';
import { Button, Card, ListRow, Notice, Text } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useAccountDeletion } from '../../context/leaving';
import { ManageSubscriptionRow } from './components/ManageSubscriptionRow';

export function DeleteAccountScreen(): ReactNode {
  const { profile, classes, usedObjects, unsent } = useSnapshot((snapshot) => snapshot);
  const { mutate, isPending, isError } = useAccountDeletion();
  const { confirm } = useFeedback();
  const { t } = useTranslation();

  async function askAndDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
    });
    if (isSure) mutate();
  }

  return (
    <Screen
      header={<TopBar title={t('settings.deletion.title')} subtitle={profile.email ?? undefined} />}
      footer={
        <>
          {isError ? <Notice kind="error" message={t('settings.deletion.failed')} /> : null}
          <Button
            look="danger"
            label={t('settings.deletion.title')}
            isBusy={isPending}
            onPress={askAndDelete}
          />
        </>
      }
    >
      <Notice
        kind="warning"
        title={t('settings.deletion.billingTitle')}
        message={t('settings.deletion.billing')}
      >
        <ManageSubscriptionRow />
      </Notice>
      <Text tone="secondary">{t('settings.deletion.intro')}</Text>
      <Button look="tonal" label={t('settings.deletion.backUp')} onPress={() => router.push('/backup')} />
      <Card>
        <ListRow icon="grid-outline" title={t('settings.deletion.classes', { count: classes.length })} />
        <ListRow
          icon="list-outline"
          title={t('common.objectCount', { count: usedObjects })}
          note={t('settings.deletion.objectsNote')}
        />
        <ListRow icon="images-outline" title={t('settings.deletion.media')} />
        {unsent > 0 ? (
          <ListRow
            icon="cloud-offline-outline"
            title={t('settings.deletion.unsent', { count: unsent })}
            onPress={() => router.push('/sync')}
          />
        ) : null}
        <ListRow
          icon="key-outline"
          title={t('settings.deletion.sessions')}
          note={t('settings.deletion.sessionsNote')}
        />
      </Card>
    </Screen>
  );
}
