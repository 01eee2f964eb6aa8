import { toWallTime } from '@rowlark/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, RowTexts, Text, Touchable } from '../../../components/ui';
import { useUndo } from '../../../context/undo';
import { themedStyles } from '../../../hooks/themedStyles';
import type { HistoryScope } from '../../../services/history/historyTables';
import { CORNERS, SIZES } from '../../../theme';
import { describeEntry } from '../describeEntry';
import type { ListedEntry } from '../historyModel';
import type { Wording } from '../naming';

interface Props {
  listed: ListedEntry;
  scope: HistoryScope;
  wording: Wording;
  /** A day's rows together make one card. */
  isFirst: boolean;
  isLast: boolean;
  onOpen(): void;
}

export function EntryRow({
  listed: { entry, state },
  scope,
  wording,
  isFirst,
  isLast,
  onOpen,
}: Props): ReactNode {
  const styles = useStyles();
  const undo = useUndo();
  const { snapshot, formatter, t } = wording;
  const { icon, title, notes } = describeEntry(entry, wording);
  const note = [
    formatter.time(toWallTime(entry.savedAt)),
    !scope.classId && snapshot.records.classes.get(entry.classId)?.name,
    state === 'partlyUndone' && t('history.undo.partly'),
    entry.answersConflicts && t('history.conflict.answered'),
    ...notes,
  ];
  return (
    <View testID="history-row" style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touchable onPress={onOpen} style={styles.opener}>
        <Icon name={icon} size={22} />
        <RowTexts
          title={title}
          note={note.filter(Boolean).join(' · ')}
          numberOfLines={2}
          style={styles.texts}
        />
      </Touchable>
      {state === 'undone' ? (
        <Text variant="caption" tone="muted" style={styles.undone}>
          {t('common.undone')}
        </Text>
      ) : (
        <Button
          look="plain"
          label={t('common.undo')}
          accessibilityLabel={t('history.undoOf', { title })}
          onPress={() => undo([{ entryIds: [entry.id], objectId: scope.objectId }])}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: CORNERS.card,
    borderTopRightRadius: CORNERS.card,
  },
  last: {
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNERS.card,
    borderBottomRightRadius: CORNERS.card,
  },
  opener: {
    flex: 1,
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  undone: { paddingHorizontal: 12 },
}));
