import { LIMIT_FIGURES } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { Button, Card, Notice, RowTexts, Text } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { useClassPresence } from '../../../context/heldChanges';
import { useSyncActions } from '../../../context/syncActions';
import { themedStyles } from '../../../hooks/themedStyles';
import { useDialect } from '../../../hooks/useDialect';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import { useShareFile } from '../../../hooks/useShareFile';
import { describeBatches } from '../../../services/i18n/describeRecords';
import { csvFile, fullSheet } from '../../../services/exporting';
import type { OutgoingFile } from '../../../services/files/files';
import { canRetry } from '../../../services/store/retrying';
import { withUnsentAssets } from '../../../services/store/withHeldChanges';
import { obstacleTo, type HeldChanges } from '../notSavedModel';
import { Remedy } from './Remedy';

const SHOWN_OBJECTS = 3;

interface Props {
  held: HeldChanges;
  isRetrying: boolean;
  onRetry(): void;
}

export function HeldCard({ held, isRetrying, onRetry }: Props): ReactNode {
  const { entries, detail, properties, objects } = held;
  const styles = useStyles();
  const snapshot = useSnapshot((whole) => whole);
  const { cap, usedObjects: used } = snapshot;
  const obstacle = obstacleTo(held, useClassPresence(held.classId), snapshot);
  const describeObject = useDescribeObject();
  const [dialect] = useDialect();
  const { share, isSharing } = useShareFile();
  const { discard } = useSyncActions();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  const className = held.className || t('notSaved.unnamedClass');
  const what = describeBatches(entries, t);

  function makeFile(): OutgoingFile {
    const assets = withUnsentAssets(snapshot);
    const sheet = fullSheet(properties, objects, (key) => assets.get(key)?.sourceUrl);
    return csvFile(t('notSaved.fileTitle', { className }), sheet, dialect);
  }

  async function askToDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notSaved.discard.title', { what }),
      message: t('notSaved.discard.message'),
      confirmLabel: t('notSaved.discard.action'),
    });
    if (isConfirmed) await discard(entries);
  }

  return (
    <Card role="group" aria-label={className}>
      <View>
        <Text role="heading" variant="headline">
          {className}
        </Text>
        <Text variant="caption" tone="muted">
          {what}
        </Text>
      </View>
      <Notice
        kind="warning"
        message={t(`notSaved.reasons.${obstacle}`, { ...LIMIT_FIGURES, detail, used, cap })}
      />
      {objects.slice(0, SHOWN_OBJECTS).map(({ id, values }) => (
        <RowTexts
          key={id}
          {...describeObject(properties, { values })}
          numberOfLines={1}
          style={styles.object}
        />
      ))}
      {objects.length > SHOWN_OBJECTS ? (
        <Text variant="caption" tone="muted">
          {t('notSaved.more', { count: objects.length - SHOWN_OBJECTS })}
        </Text>
      ) : null}
      <Remedy obstacle={obstacle} held={held} className={className} />
      <ButtonRow>
        {entries.some(canRetry) && obstacle !== 'classGone' ? (
          <Button look="tonal" label={t('common.retry')} isBusy={isRetrying} onPress={onRetry} />
        ) : null}
        {objects.length > 0 ? (
          <Button
            look="tonal"
            label={t('notSaved.export')}
            isBusy={isSharing}
            onPress={() => share(makeFile)}
          />
        ) : null}
        <Button
          look="danger"
          label={t('notSaved.discard.action')}
          disabled={isRetrying}
          onPress={askToDiscard}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  object: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: palette.outline },
}));
