import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useMediaFiles, useMediaRetry } from '../../context/media';
import { listOwnFiles, mayPassLater } from '../../services/media/ownFiles';
import { Button, Card, ListRow, Notice } from '../ui';
import { describeFailure } from './describeFailure';
import { UploadProgress } from './UploadProgress';

/** The files that only this device has. Nothing when there are none. */
export function UploadsNotice(): ReactNode {
  const { t } = useTranslation();
  const media = useMediaFiles();
  const { confirm } = useFeedback();
  const { retry } = useMediaRetry();
  const saved = listOwnFiles(useSnapshot(({ local }) => local)).filter(({ isSaved }) => isSaved);
  const waiting = saved.flatMap(({ key, failure }) => (failure ? [] : key));
  const retriable = saved.filter(mayPassLater).map(({ key }) => key);
  const reasons = new Set(
    saved.flatMap(({ kind, failure }) => (failure ? describeFailure(failure, kind, t) : [])),
  );

  async function discard(): Promise<void> {
    if (await confirm(t('media.uploads.discard', { returnObjects: true }))) await media.discardRefused();
  }

  return (
    <>
      {waiting.length > 0 ? (
        <Card>
          <ListRow
            icon="cloud-upload-outline"
            title={t('media.uploads.waiting', { count: waiting.length })}
          />
          <UploadProgress keys={waiting} />
        </Card>
      ) : null}
      {reasons.size > 0 ? (
        <Notice
          kind="warning"
          title={t('media.uploads.refused', { count: saved.length - waiting.length })}
          message={[...reasons].join('\n')}
        >
          <View style={styles.actions}>
            <Button
              look="danger"
              label={t('media.uploads.discard.confirmLabel')}
              onPress={() => void discard()}
            />
            {retriable.length > 0 ? (
              <Button look="tonal" label={t('media.retryAll')} onPress={() => retry(retriable)} />
            ) : null}
          </View>
        </Notice>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
