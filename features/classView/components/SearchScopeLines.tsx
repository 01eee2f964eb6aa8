import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { Text, Touchable } from '../../../components/ui';
import { SIZES } from '../../../theme';
import type { Search, SearchScope } from '../useSearch';

interface Props {
  search: Search;
  /** How many objects match only in properties that are in no slot. */
  elsewhere: number;
  filteredOut: number;
}

/** Tells of the matches that the view does not show, and widens the search to them. */
export function SearchScopeLines({ search, elsewhere, filteredOut }: Props): ReactNode {
  const { t } = useTranslation();

  function line(kind: 'elsewhere' | 'filteredOut', count: number, wider: SearchScope): ReactNode {
    if (count === 0) return null;
    const isShown = search.scope === wider || search.scope === 'class';
    return (
      <Touchable onPress={() => search.setScope(isShown ? 'slots' : wider)} style={styles.line}>
        <Text variant="caption" tone="secondary" style={styles.message}>
          {t(`classView.${kind}.${isShown ? 'shown' : 'hidden'}`, { count })}
        </Text>
        <Text variant="label" tone="primary">
          {t(isShown ? 'classView.hideMatches' : 'classView.showMatches')}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      {line('elsewhere', elsewhere, 'properties')}
      {line('filteredOut', filteredOut, 'class')}
    </>
  );
}

const styles = StyleSheet.create({
  line: { ...READABLE_COLUMN, minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
