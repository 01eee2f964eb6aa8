import { LIMITS, toggled } from '@rowlark/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LongList, Screen, TopBar } from '../../components/layout';
import { ReplacingFeedNotice } from '../../components/ReplacingFeedNotice';
import { BlankSlate, Button, Text } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { useServices } from '../../context/services';
import { goBack } from '../../hooks/goBack';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { isReplacingAll } from '../../services/feeds';
import { DeletedActions } from './components/DeletedActions';
import { DeletedRow } from './components/DeletedRow';
import {
  chosenDeletions,
  describeDeletions,
  layOutDeletions,
  listDeletions,
  recordsOf,
  type DeletedItem,
} from './deletedModel';

const NO_IDS: ReadonlySet<string> = new Set();

const itemKey = ({ key }: DeletedItem): string => key;
const itemType = ({ kind }: DeletedItem): string => kind;

export function RecentlyDeletedScreen(): ReactNode {
  const snapshot = useSnapshot((whole) => whole);
  const { clock } = useServices();
  const [now] = useState(() => clock.now());
  const [chosenIds, setChosenIds] = useState(NO_IDS);
  const refreshControl = usePullToRefresh();
  const { t } = useTranslation();

  const deletions = useMemo(() => listDeletions(snapshot, now), [snapshot, now]);
  const items = useMemo(() => layOutDeletions(deletions, now), [deletions, now]);
  const chosen = useMemo(() => chosenDeletions(deletions, chosenIds), [deletions, chosenIds]);
  // One at a time, since the footer has no room for more.
  const replaced = chosen.find(({ dataClass }) => isReplacingAll(dataClass.feed));
  const hasChosen = chosen.length > 0;

  const toggle = (records: readonly { id: string }[]): void =>
    setChosenIds((ids) =>
      toggled(
        ids,
        records.map(({ id }) => id),
      ),
    );
  const chooseNone = (): void => setChosenIds(NO_IDS);
  const header = (
    <TopBar title={t('recentlyDeleted.title')} subtitle={t('recentlyDeleted.subtitle', LIMITS)} />
  );

  if (items.length === 0) {
    return (
      <Screen header={header} refreshControl={refreshControl}>
        <BlankSlate
          icon="trash-outline"
          title={t('recentlyDeleted.empty.title')}
          message={t('recentlyDeleted.empty.message', LIMITS)}
        >
          <Button look="tonal" label={t('common.done')} onPress={goBack} />
        </BlankSlate>
      </Screen>
    );
  }

  const footer = (
    <>
      {replaced ? <ReplacingFeedNotice dataClass={replaced.dataClass} /> : null}
      <View style={styles.line}>
        <Text
          variant={hasChosen ? 'strong' : 'caption'}
          tone={hasChosen ? 'text' : 'secondary'}
          aria-live="polite"
          style={styles.fill}
        >
          {hasChosen
            ? t('recentlyDeleted.selected', { what: describeDeletions(chosen, t) })
            : t('recentlyDeleted.hint')}
        </Text>
        <Button
          look="plain"
          label={t(hasChosen ? 'recentlyDeleted.selectNone' : 'recentlyDeleted.selectAll')}
          onPress={hasChosen ? chooseNone : () => toggle(deletions.flatMap(recordsOf))}
        />
      </View>
      {hasChosen ? <DeletedActions chosen={chosen} onDone={chooseNone} /> : null}
    </>
  );

  return (
    <Screen header={header} footer={footer} scrolls={false}>
      <LongList
        data={items}
        renderItem={({ item }) => <DeletedRow item={item} chosenIds={chosenIds} onToggle={toggle} />}
        keyExtractor={itemKey}
        getItemType={itemType}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  list: { paddingBottom: 10 },
});
