import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUploadProgress } from '../../context/media';
import { Meter, Text } from '../ui';

export function UploadProgress({ keys }: { keys: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const fraction = useUploadProgress(keys);
  const status =
    fraction === undefined
      ? t('media.status.unsent')
      : t('media.status.uploading', { percent: Math.floor(fraction * 100) });
  return (
    <View style={styles.progress}>
      <Text variant="caption" tone="secondary" isNumeric>
        {status}
      </Text>
      {fraction === undefined ? null : <Meter label={status} fraction={fraction} />}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6 } });
