import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { BlankSlate, Button } from '../../../components/ui';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { ResultRoutes } from '../useClassRoutes';
import type { Search } from '../useSearch';

interface Props {
  hasObjects: boolean;
  search: Search;
  matchesOutside: number;
  routes: ResultRoutes;
  onOpenFilters(): void;
}

/** Says why there is nothing to show. Its children go above. */
export function EmptyResult({
  hasObjects,
  search: { text: search, change, setScope },
  matchesOutside,
  routes,
  onOpenFilters,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const refreshControl = usePullToRefresh();
  const { t } = useTranslation();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
      {matchesOutside > 0 ? (
        <BlankSlate
          icon="search-outline"
          title={t('classView.outside.title')}
          message={t('classView.outside.message', { search })}
        >
          <Button
            label={t('classView.outside.show', { count: matchesOutside })}
            onPress={() => setScope('class')}
          />
        </BlankSlate>
      ) : hasObjects ? (
        <BlankSlate
          icon={search ? 'search-outline' : 'funnel-outline'}
          title={t('classView.noMatches.title')}
          message={search ? t('classView.noMatches.search', { search }) : t('classView.noMatches.filters')}
        >
          <Button
            look="tonal"
            label={t(search ? 'classView.noMatches.clear' : 'classView.noMatches.change')}
            onPress={search ? () => change('') : onOpenFilters}
          />
        </BlankSlate>
      ) : (
        <BlankSlate
          icon="file-tray-outline"
          title={t('classView.noObjects.title')}
          message={t('classView.noObjects.message')}
        >
          <Button icon="add" label={t('classView.noObjects.add')} onPress={routes.addObject} />
          <Button look="tonal" label={t('classView.noObjects.import')} onPress={routes.importObjects} />
        </BlankSlate>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...READABLE_COLUMN, flexGrow: 1, paddingTop: 8, gap: 8 } });
