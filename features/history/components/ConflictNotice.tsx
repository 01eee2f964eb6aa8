import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { WarningLink } from '../../../components/ui';
import { useConflicts } from '../../../context/conflicts';
import type { HistoryScope } from '../../../services/history/historyTables';
import { openHistory } from '../openHistory';

/** Leads to the conflicts of a class or an object, for as long as there are any. */
export function ConflictNotice({
  style,
  ...scope
}: HistoryScope & { style?: StyleProp<ViewStyle> }): ReactNode {
  const count = useConflicts(scope).length;
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <WarningLink
      icon="git-compare-outline"
      title={t('history.conflict.notice', { count })}
      onPress={() => openHistory(scope)}
      style={style}
    />
  );
}
