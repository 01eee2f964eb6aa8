import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LongList, READABLE_COLUMN, Screen, TopBar } from '../../components/layout';
import { BlankSlate, Button, SearchField, Spinner } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { useRegion } from '../../context/locale';
import { useSteps } from '../../hooks/useSteps';
import { createClassSearch, type ClassMatches } from '../../services/search/classSearch';
import type { Steps } from '../../services/async/steps';
import { SIZES } from '../../theme';
import { ClassRow, MatchRow } from './components/ResultRows';
import { resultItems, type ResultItem } from './resultItems';

interface Results {
  search: string;
  found: ClassMatches[];
}

/** While a search runs, the results of the one before stay, if there were any. */
function useResults(search: string): Results | undefined {
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const region = useRegion();
  const isFocused = useIsFocused();
  const searchClasses = useMemo(() => createClassSearch(region.locale, region.firstWeekday), [region]);
  const start = useCallback(
    function* find(): Steps<Results> {
      return { search, found: search ? yield* searchClasses(classes, search) : [] };
    },
    [classes, search, searchClasses],
  );
  const { result } = useSteps(isFocused ? start : undefined);
  return result?.search === search || result?.found.length ? result : undefined;
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);
  const search = typed.trim();
  const results = useResults(search);
  const items = useMemo(() => resultItems(results?.found ?? [], unfoldedIds), [results, unfoldedIds]);

  function renderItem(item: ResultItem): ReactNode {
    if (item.kind === 'object')
      return <MatchRow dataClass={item.dataClass} object={item.object} search={results?.search ?? ''} />;
    if (item.kind === 'class') return <ClassRow dataClass={item.dataClass} count={item.count} />;
    const unfold = (): void => setUnfoldedIds([...unfoldedIds, item.dataClass.id]);
    return <Button look="plain" label={t('search.showAll', { count: item.count })} onPress={unfold} />;
  }

  function renderBody(): ReactNode {
    if (search && !results) return <Spinner />;
    if (!search || items.length === 0) {
      const state = search ? 'nothing' : 'start';
      return (
        <ScrollView keyboardShouldPersistTaps="handled">
          <BlankSlate
            icon="search-outline"
            title={t(`search.${state}.title`)}
            message={t(`search.${state}.message`)}
          />
        </ScrollView>
      );
    }
    return (
      <LongList
        key={results?.search}
        data={items}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom + SIZES.margin }}
      />
    );
  }

  return (
    <Screen
      scrolls={false}
      header={
        <TopBar title={t('search.title')}>
          <View style={styles.field}>
            <SearchField autoFocus value={typed} onChange={setTyped} />
          </View>
        </TopBar>
      }
    >
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row' },
  item: { ...READABLE_COLUMN, paddingBottom: 6 },
});
