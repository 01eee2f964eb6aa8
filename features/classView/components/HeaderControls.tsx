import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { SIZES } from '../../../theme';
import type { Search } from '../useSearch';

interface Props {
  search: Search;
  /** The buttons beside the search field. */
  searchTools: ReactNode;
}

/** Its children go in the line above the search field. */
export function HeaderControls({ search, searchTools, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.line}>{children}</View>
      <View style={styles.line}>
        <SearchField value={search.typed} onChange={search.change} />
        {searchTools}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // The two lines become one where there is room, as on a phone that is turned on its side.
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: SIZES.margin,
    paddingBottom: 10,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 300, flexDirection: 'row', gap: 8 },
}));
