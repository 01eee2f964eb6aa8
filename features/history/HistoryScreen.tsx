import { hasContent, isLive, LIMITS } from '@rowlark/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LongList, READABLE_COLUMN, Screen, TopBar } from '../../components/layout';
import { BlankSlate, Button, Spinner } from '../../components/ui';
import { useConflicts } from '../../context/conflicts';
import { useHistory } from '../../context/history';
import { goBack } from '../../hooks/goBack';
import { SIZES } from '../../theme';
import { EntryDialog } from './components/EntryDialog';
import { EntryRow } from './components/EntryRow';
import { AllConflictsCard, ConflictCard } from './components/ConflictCards';
import { DayTitle } from './components/DayTitle';
import { listedEntriesOf, layOutHistory, type HistoryItem } from './historyModel';
import { isErased, objectTitle } from './naming';
import { useWording } from './useWording';

const itemKey = ({ key }: HistoryItem): string => key;
const itemType = ({ kind }: HistoryItem): string => kind;

// A conflict that arrives goes on top, where it should be seen.
const FOLLOWS_TOP = { disabled: true };

/** Of an object, a class or the whole account. Conflicts come first. */
export function HistoryScreen(): ReactNode {
  const { classId, objectId } = useLocalSearchParams<{ classId?: string; objectId?: string }>();
  const scope = { classId, objectId };
  const { data: entries, isError, isFetching, refetch } = useHistory(scope);
  const conflicts = useConflicts(scope);
  const [openId, setOpenId] = useState<string>();
  const { bottom } = useSafeAreaInsets();
  const wording = useWording();
  const { snapshot, t } = wording;

  const listedEntries = useMemo(
    () =>
      listedEntriesOf(entries ?? []).filter(
        ({ entry, state }) =>
          hasContent(wording.snapshot.records.classes.get(entry.classId)) &&
          (state !== 'done' || entry.revisionCount > 1 || !isErased(entry.lead, wording)),
      ),
    [entries, wording],
  );
  const items = useMemo(() => layOutHistory(conflicts, listedEntries), [conflicts, listedEntries]);
  const opened = listedEntries.find(({ entry }) => entry.id === openId);

  const dataClass = snapshot.records.classes.get(classId ?? '');
  const name =
    classId && objectId
      ? objectTitle(classId, objectId, listedEntries.at(-1)?.entry.lead.after ?? {}, wording)
      : dataClass?.name;
  // An Undo may have deleted the class whose screen lies behind this one.
  const leave = (): void =>
    classId && !isLive(dataClass) ? router.dismissTo('/') : goBack(classId ? `/class/${classId}` : '/');
  const header = (
    <TopBar
      title={t('history.title')}
      subtitle={t('history.subtitle', { name: name ?? t('history.allClasses'), days: LIMITS.historyDays })}
      onExit={leave}
    />
  );

  function renderContent(item: HistoryItem): ReactNode {
    if (item.kind === 'allConflicts') return <AllConflictsCard conflicts={conflicts} wording={wording} />;
    if (item.kind === 'conflict') return <ConflictCard conflict={item.conflict} wording={wording} />;
    if (item.kind === 'day') return <DayTitle day={item.key} />;
    const { listed, isFirst, isLast } = item;
    return (
      <EntryRow {...{ listed, isFirst, isLast, scope, wording }} onOpen={() => setOpenId(listed.entry.id)} />
    );
  }

  if (items.length === 0) {
    return (
      <Screen header={header}>
        {isError ? (
          <BlankSlate icon="alert-circle-outline" title={t('history.unreadable')}>
            <Button label={t('common.retry')} onPress={refetch} />
          </BlankSlate>
        ) : entries && !isFetching ? (
          <BlankSlate
            icon="time-outline"
            title={t('history.empty.title')}
            message={t('history.empty.message', LIMITS)}
          >
            <Button look="tonal" label={t('common.done')} onPress={leave} />
          </BlankSlate>
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} scrolls={false}>
      <LongList
        data={items}
        renderItem={({ item }) => (
          <View style={[READABLE_COLUMN, styles[item.kind]]}>{renderContent(item)}</View>
        )}
        keyExtractor={itemKey}
        getItemType={itemType}
        maintainVisibleContentPosition={FOLLOWS_TOP}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: SIZES.margin + bottom }}
      />
      {opened ? (
        <EntryDialog listed={opened} scope={scope} wording={wording} onClose={() => setOpenId(undefined)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  allConflicts: { paddingTop: 12 },
  conflict: { paddingTop: 12 },
  day: { paddingVertical: 10 },
  entry: {},
});
