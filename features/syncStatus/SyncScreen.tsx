import { MINUTE_MS, toWallTime } from '@rowlark/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, TopBar } from '../../components/layout';
import { UploadsNotice } from '../../components/media';
import { Button, Card, IconBadge, ListRow, Text } from '../../components/ui';
import { useSnapshot, useSyncState } from '../../context/account';
import { usePalette } from '../../context/appearance';
import { useLastSync, useSyncActions } from '../../context/syncActions';
import { useFormatter } from '../../hooks/useFormatter';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ConflictNotice, openHistory } from '../history';
import { StuckNotice } from './components/StuckNotice';
import { useSyncStatus } from './useSyncStatus';

function LastSyncRow(): ReactNode {
  const last = useLastSync();
  const formatter = useFormatter();
  const { t } = useTranslation();

  function when(): string {
    if (!last) return t('syncStatus.notSinceLaunch');
    return last.ageMs < MINUTE_MS ? t('syncStatus.justNow') : formatter.date(toWallTime(last.at), 'minute');
  }

  return <ListRow icon="time-outline" title={t('syncStatus.lastSync')} note={when()} />;
}

export function SyncScreen(): ReactNode {
  const { kind, icon, tone, title, waiting } = useSyncStatus();
  const { stuckItem } = useSyncState();
  const held = useSnapshot((snapshot) => snapshot.held);
  const syncing = useMutation({ mutationFn: useSyncActions().syncNow });
  const refreshControl = usePullToRefresh();
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <Screen
      header={<TopBar title={t('syncStatus.title')} />}
      refreshControl={refreshControl}
      footer={
        <Button
          icon="sync-outline"
          label={t('syncStatus.syncNow')}
          isBusy={syncing.isPending}
          onPress={syncing.mutate}
        />
      }
    >
      <Card aria-live="polite" style={styles.status}>
        <IconBadge icon={icon} size={64} color={palette[tone]} />
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        <Text tone="secondary" style={styles.centered}>
          {t(`syncStatus.messages.${kind}`)}
        </Text>
      </Card>
      <ConflictNotice />
      <UploadsNotice />
      {stuckItem ? <StuckNotice item={stuckItem} /> : null}
      <Card>
        <LastSyncRow />
        {waiting > 0 ? (
          <ListRow
            icon="cloud-upload-outline"
            title={t('syncStatus.waitingRow')}
            note={t('syncStatus.changeCount', { count: waiting })}
          />
        ) : null}
        {held > 0 ? (
          <ListRow
            icon="alert-circle-outline"
            title={t('notSaved.title')}
            note={t('syncStatus.changeCount', { count: held })}
            tone="error"
            onPress={() => router.push('/not-saved')}
          />
        ) : null}
        <ListRow icon="arrow-undo-outline" title={t('history.title')} onPress={() => openHistory({})} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', paddingVertical: 24, gap: 8 },
  centered: { textAlign: 'center', maxWidth: 340 },
});
