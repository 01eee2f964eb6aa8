import { LIMITS } from '@rowlark/core';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, TopBar } from '../../components/layout';
import { Card, ListRow, PillTabs, SectionTitle, Text } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { THEME_CHOICES, useAppearance } from '../../context/appearance';
import { useSignOut } from '../../context/leaving';
import { LegalLinks } from '../legal';
import { LapseNotice } from '../paywall';
import { SubscriptionCard } from './components/SubscriptionCard';

export function SettingsScreen(): ReactNode {
  const email = useSnapshot(({ profile }) => profile.email);
  const { choice, choose } = useAppearance();
  const signOut = useSignOut();
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('settings.title')} />}>
      <SectionTitle title={t('settings.plan.title')} />
      <LapseNotice offersPlans={false} />
      <SubscriptionCard />

      <SectionTitle title={t('settings.theme.title')} />
      <PillTabs
        label={t('settings.theme.title')}
        choices={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={choice}
        onChange={choose}
      />

      <SectionTitle title={t('settings.data.title')} />
      <Card>
        <ListRow
          icon="sync-outline"
          title={t('settings.data.sync')}
          note={t('settings.data.syncNote')}
          onPress={() => router.push('/sync')}
        />
        <ListRow
          icon="archive-outline"
          title={t('settings.data.backup')}
          note={t('settings.data.backupNote')}
          onPress={() => router.push('/backup')}
        />
        <ListRow
          icon="trash-bin-outline"
          title={t('settings.data.deleted')}
          note={t('settings.data.deletedNote', { days: LIMITS.recentlyDeletedDays })}
          onPress={() => router.push('/recently-deleted')}
        />
      </Card>

      <SectionTitle title={t('settings.account.title')} />
      <Card>
        <ListRow
          icon="person-circle-outline"
          title={t('settings.account.signedInAs')}
          note={email ?? t('settings.account.noEmail')}
        />
        <ListRow icon="log-out-outline" title={t('settings.signOut.label')} onPress={signOut} />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/delete-account')}
        />
      </Card>

      <LegalLinks />
      <Text variant="small" tone="muted" style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center', marginTop: -12 } });
