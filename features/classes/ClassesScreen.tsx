import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_COLUMN, Screen, TopBar } from '../../components/layout';
import { NewReleaseNotice } from '../../components/NewReleaseNotice';
import { BlankSlate, Button, IconButton } from '../../components/ui';
import { UpdateNotice } from '../../components/UpdateNotice';
import { UsageMeter } from '../../components/UsageMeter';
import { useSnapshot, useSyncState } from '../../context/account';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SIZES } from '../../theme';
import { useAnswers } from '../answers';
import { LapseNotice } from '../paywall';
import { SyncStatusButton } from '../syncStatus';
import { ClassCard } from './components/ClassCard';
import { OtherStarts } from './components/OtherStarts';
import { useClassMenu } from './useClassMenu';

const ROOM_FOR_FLOATING_BUTTON = 76;

export function ClassesScreen(): ReactNode {
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const newerCount = useSnapshot((snapshot) => snapshot.newerClassCount);
  const { needsUpdate } = useSyncState();
  const menu = useClassMenu();
  const answerOf = useAnswers(classes);
  const refreshControl = usePullToRefresh();
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  const hasClasses = classes.length > 0;

  const newClass = (
    <Button icon="add" label={t('classes.newClass')} onPress={() => router.navigate('/new-class')} />
  );
  const actions = (
    <>
      <SyncStatusButton />
      {hasClasses ? (
        <IconButton
          icon="search-outline"
          label={t('search.title')}
          onPress={() => router.navigate('/search')}
        />
      ) : null}
      <IconButton
        icon="settings-outline"
        label={t('classes.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  const footer = (
    <View style={styles.footer}>
      {canWrite ? <UsageMeter /> : null}
      <View style={styles.starts}>
        <OtherStarts look="plain" />
      </View>
    </View>
  );

  const updateReasons = [
    needsUpdate && t('newer.server'),
    newerCount > 0 && t('newer.classes', { count: newerCount }),
  ];
  return (
    <Screen scrolls={false} header={<TopBar exit="none" title={t('classes.title')} actions={actions} />}>
      <FlatList
        data={classes}
        renderItem={({ item }) => (
          <ClassCard dataClass={item} answer={answerOf(item)} onMenu={() => menu.open(item)} />
        )}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.column, { paddingBottom: bottom + ROOM_FOR_FLOATING_BUTTON }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <UpdateNotice message={updateReasons.filter(Boolean).join(' ')} />
            <NewReleaseNotice />
            <LapseNotice />
          </View>
        }
        ListEmptyComponent={
          <BlankSlate
            icon="grid-outline"
            title={t('classes.empty.title')}
            message={t('classes.empty.message')}
          >
            {newClass}
            <OtherStarts look="tonal" />
          </BlankSlate>
        }
        ListFooterComponent={hasClasses ? footer : null}
      />
      {hasClasses ? (
        <View style={[styles.floating, { bottom: bottom + SIZES.margin }]}>{newClass}</View>
      ) : null}
      {menu.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, flexGrow: 1, paddingTop: 8, gap: 8 },
  header: { gap: 8 },
  footer: { paddingTop: 8, gap: 8 },
  starts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  floating: { ...READABLE_COLUMN, position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
});
