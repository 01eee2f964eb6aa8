import { toWallTime } from '@rowlark/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Dialog, Notice, Spinner, Text } from '../../../components/ui';
import { useRevisions } from '../../../context/history';
import { useUndo } from '../../../context/undo';
import type { HistoryScope } from '../../../services/history/historyTables';
import type { ChangeLine } from '../changeLines';
import { describeEntry, describeRevisions } from '../describeEntry';
import type { ListedEntry } from '../historyModel';
import { isErased, type Wording } from '../naming';
import { ValueView } from './ValueView';

function Line({
  line: { label, before, after },
  wording,
}: {
  line: ChangeLine;
  wording: Wording;
}): ReactNode {
  return (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View style={styles.values}>
        {before ? (
          <>
            <ValueView value={before} label={label} tone="secondary" />
            <Text tone="muted">{wording.t('history.arrow')}</Text>
          </>
        ) : null}
        <ValueView value={after} label={label} />
      </View>
    </View>
  );
}

interface Props {
  listed: ListedEntry;
  scope: HistoryScope;
  wording: Wording;
  onClose(): void;
}

/** The old and new values of one entry. */
export function EntryDialog({
  listed: { entry, state, undoIds },
  scope,
  wording,
  onClose,
}: Props): ReactNode {
  const { data: revisions, isPending, isError } = useRevisions(entry, scope);
  const undo = useUndo();
  const { formatter, t } = wording;
  const { objectId } = scope;
  const kept = revisions?.filter((revision) => state !== 'done' || !isErased(revision, wording));
  const sections = describeRevisions(kept ?? [], wording);
  const more = entry.revisionCount - sections.length;

  function takeBack(entryIds: readonly string[], direction: 'undo' | 'redo'): void {
    onClose();
    void undo(
      entryIds.map((id) => ({ entryIds: [id], objectId })),
      direction,
    );
  }

  const actions = (
    <>
      {state === 'done' ? null : (
        <Button look="plain" label={t('history.redo.action')} onPress={() => takeBack(undoIds, 'redo')} />
      )}
      {state === 'undone' ? null : (
        <Button look="plain" label={t('common.undo')} onPress={() => takeBack([entry.id], 'undo')} />
      )}
    </>
  );
  return (
    <Dialog
      title={describeEntry(entry, wording).title}
      cancelLabel={t('common.close')}
      onDismiss={onClose}
      actions={actions}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.sections}>
        <Text variant="caption" tone="muted">
          {formatter.date(toWallTime(entry.savedAt), 'minute')}
        </Text>
        {isPending ? <Spinner /> : null}
        {isError ? <Notice kind="error" message={t('history.unreadable')} /> : null}
        {sections.map(({ title, lines }, index) =>
          title ? (
            <View key={index} style={styles.section}>
              <Text variant="strong">{title}</Text>
              {lines.map((line, place) => (
                <Line key={place} line={line} wording={wording} />
              ))}
            </View>
          ) : null,
        )}
        {revisions && more > 0 ? <Text tone="muted">{t('history.moreChanges', { count: more })}</Text> : null}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 12 },
  section: { gap: 4 },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
