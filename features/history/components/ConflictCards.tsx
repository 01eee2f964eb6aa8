import { hasContent, isLive, type Property, type RecordSets } from '@rowlark/core';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { Button, Card, Notice, RowTexts, Text } from '../../../components/ui';
import { useConflictAnswers } from '../../../context/conflicts';
import { themedStyles } from '../../../hooks/themedStyles';
import { canKeep, fitInto } from '../../../services/conflicts/planKeeping';
import type { OpenConflict } from '../../../services/store/types';
import { agreeAt } from '../../../services/store/writtenValues';
import { CORNERS } from '../../../theme';
import { objectTitle, propertiesOf, showValue, type Wording } from '../naming';
import { ValueView } from './ValueView';

/** The properties for whose sake Keep both would add a second object. */
function clashesOf(conflict: OpenConflict, records: RecordSets): Property[] {
  const current = records.objects.get(conflict.objectId ?? '');
  return hasContent(current) ? fitInto(current, conflict, records).clashing : [];
}

function LostValues({ conflict, wording }: { conflict: OpenConflict; wording: Wording }): ReactNode {
  const styles = useStyles();
  const { classId, objectId = '', lost } = conflict;
  const current = wording.snapshot.records.objects.get(objectId);
  if (!canKeep(conflict, wording.snapshot.records))
    return (
      <Text selectable>
        {Object.values(lost.values)
          .filter((value) => value !== null)
          .join(' · ')}
      </Text>
    );
  return propertiesOf(classId, lost, wording).map((property) => (
    <Card key={property.id} style={styles.value}>
      <Text variant="caption" tone="muted">
        {property.presence === 'live' ? property.name : `${property.name} ${wording.formatter.words.deleted}`}
      </Text>
      <ValueView value={showValue(lost, property, wording, current)} label={property.name} />
      {hasContent(current) && !agreeAt(current, lost, property.id) ? (
        <View style={styles.kept}>
          <Text tone="muted" style={styles.keptLabel}>
            {wording.t('history.conflict.now')}
          </Text>
          <ValueView value={showValue(current, property, wording, lost)} label={property.name} tone="muted" />
        </View>
      ) : null}
    </Card>
  ));
}

export function ConflictCard({ conflict, wording }: { conflict: OpenConflict; wording: Wording }): ReactNode {
  const { keep, dismiss } = useConflictAnswers();
  const { classId, objectId, lost, removed } = conflict;
  const { snapshot, t } = wording;
  const { records } = snapshot;
  const dataClass = records.classes.get(classId);
  const name = objectId ? objectTitle(classId, objectId, removed ?? lost, wording) : dataClass?.name;
  const clashes = clashesOf(conflict, records);

  function kindOf(): 'changed' | 'deleted' | 'restored' | 'classKept' | 'classDeleted' | 'classErased' {
    if (!hasContent(dataClass)) return 'classErased';
    if (!objectId) return isLive(dataClass) ? 'classKept' : 'classDeleted';
    if (!removed) return 'changed';
    return isLive(records.objects.get(objectId)) ? 'restored' : 'deleted';
  }

  const title = t(`history.conflict.${kindOf()}.title`, { name });
  return (
    <View role="group" aria-label={title}>
      <Notice kind="warning" icon="git-compare-outline" title={title}>
        <Text>{t(`history.conflict.${kindOf()}.message`)}</Text>
        {objectId ? <LostValues conflict={conflict} wording={wording} /> : null}
        {clashes.length > 0 ? (
          <Text variant="caption" tone="secondary">
            {t('history.conflict.clash', { names: clashes.map((property) => property.name).join(', ') })}
          </Text>
        ) : null}
        <ButtonRow>
          <Button look="plain" label={t('history.conflict.dismiss')} onPress={() => dismiss([conflict])} />
          {clashes.length > 0 ? (
            <Button
              look="plain"
              label={t('history.conflict.putBack')}
              onPress={() => keep([conflict], 'replaced')}
            />
          ) : null}
          {canKeep(conflict, records) ? (
            <Button label={t('history.conflict.keepBoth')} onPress={() => keep([conflict], 'both')} />
          ) : null}
        </ButtonRow>
      </Notice>
    </View>
  );
}

export function AllConflictsCard({
  conflicts,
  wording,
}: {
  conflicts: readonly OpenConflict[];
  wording: Wording;
}): ReactNode {
  const { keep, dismiss } = useConflictAnswers();
  const { snapshot, t } = wording;
  const copies = useMemo(
    () => conflicts.filter((conflict) => clashesOf(conflict, snapshot.records).length > 0).length,
    [conflicts, snapshot],
  );
  return (
    <Card>
      <RowTexts
        title={t('history.conflict.count', { count: conflicts.length })}
        note={t('history.conflict.allClashes', { count: copies })}
      />
      <ButtonRow>
        <Button look="plain" label={t('history.conflict.dismissAll')} onPress={() => dismiss(conflicts)} />
        {copies > 0 ? (
          <Button
            look="plain"
            label={t('history.conflict.putAllBack')}
            onPress={() => keep(conflicts, 'replaced')}
          />
        ) : null}
        {conflicts.some((conflict) => canKeep(conflict, snapshot.records)) ? (
          <Button label={t('history.conflict.keepAll')} onPress={() => keep(conflicts, 'both')} />
        ) : null}
      </ButtonRow>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  value: { gap: 2, padding: 12, borderRadius: CORNERS.row },
  keptLabel: { flexShrink: 0 },
  kept: {
    flexDirection: 'row',
    gap: 6,
    marginTop: 6,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
