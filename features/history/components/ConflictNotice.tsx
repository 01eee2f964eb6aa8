import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ListRow } from '../../../components/ui';
import { useConflicts } from '../../../context/conflicts';
import { themedStyles } from '../../../hooks/themedStyles';
import type { HistoryScope } from '../../../services/history/historyTables';
import { CORNERS } from '../../../theme';
import { openHistory } from '../openHistory';

/** Leads to the conflicts of a class or an object, for as long as there are any. */
export function ConflictNotice({
  style,
  ...scope
}: HistoryScope & { style?: StyleProp<ViewStyle> }): ReactNode {
  const count = useConflicts(scope).length;
  const styles = useStyles();
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View style={style}>
      <View style={styles.box}>
        <ListRow
          icon="git-compare-outline"
          tone="warning"
          title={t('history.conflict.notice', { count })}
          onPress={() => openHistory(scope)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: CORNERS.card,
    borderColor: `${palette.warning}40`,
    backgroundColor: palette.warningTint,
  },
}));
