import { isUploadKey } from '@rowlark/core';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/appearance';
import { useMediaRetry } from '../../context/media';
import { themedStyles } from '../../hooks/themedStyles';
import { Button, IconBadge, Spinner, Text, Touchable } from '../ui';
import { describeFailure } from './describeFailure';
import { MovieMark } from './MovieMark';
import { MoviePlayer } from './MoviePlayer';
import { PictureViewer } from './PictureViewer';
import { UploadProgress } from './UploadProgress';
import { useMediaLook, type MediaProps } from './useMediaLook';

/** The top of a filled `MediaField`: the picture or movie, which opens full screen, and how its transfer stands. */
export function MediaPreview(props: MediaProps): ReactNode {
  const { kind, mediaKey, label } = props;
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const { look, icon, picture, seconds, failure, canRetry, isUnsent, sourceUrl } = useMediaLook(
    props,
    'preview',
  );
  const { retry, isRetrying } = useMediaRetry();
  const [isOpen, setIsOpen] = useState(false);
  const FullScreen = kind === 'picture' ? PictureViewer : MoviePlayer;
  const isUpload = isUploadKey(mediaKey);
  const waitsFor = look === 'unavailable' ? look : isUpload ? 'elsewhere' : 'downloading';

  return (
    <>
      {look === 'shown' ? (
        <Touchable
          aria-label={t(`media.actions.${kind}`, { label })}
          onPress={() => setIsOpen(true)}
          style={[styles.opener, picture ? styles.stage : styles.column]}
        >
          {picture ? (
            <Image {...picture} accessibilityLabel="" contentFit="contain" style={StyleSheet.absoluteFill} />
          ) : (
            <>
              <IconBadge icon={icon} size={56} />
              <Text variant="strong" tone="primary">
                {t('media.play')}
              </Text>
            </>
          )}
          {seconds === undefined ? null : <MovieMark seconds={seconds} />}
        </Touchable>
      ) : null}
      {look === 'loading' ? (
        <View style={styles.stage}>
          <Spinner />
        </View>
      ) : null}
      {failure || look === 'pending' || look === 'unavailable' ? (
        <View aria-live="polite" style={styles.column}>
          {look === 'shown' ? null : <IconBadge icon={icon} size={56} color={failure && palette.error} />}
          {failure ? (
            <Text variant="strong">{t(isUpload ? 'media.notUploaded' : 'media.notDownloaded')}</Text>
          ) : null}
          <Text variant="caption" tone="secondary" style={styles.centred}>
            {failure ? describeFailure(failure, kind, t) : t(`media.status.${waitsFor}`)}
          </Text>
          {sourceUrl ? (
            <Text selectable variant="small" tone="muted" numberOfLines={2} style={styles.centred}>
              {sourceUrl}
            </Text>
          ) : null}
          {canRetry ? (
            <Button
              look="plain"
              icon="refresh"
              label={t('common.retry')}
              accessibilityLabel={t('media.actions.retry', { label })}
              isBusy={isRetrying}
              onPress={() => retry([mediaKey])}
            />
          ) : null}
        </View>
      ) : null}
      {isUnsent && !failure ? (
        <View style={styles.progress}>
          <UploadProgress keys={[mediaKey]} />
        </View>
      ) : null}
      {isOpen ? <FullScreen {...props} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tonal,
  },
  // The field clips whatever lies outside it, a focus ring too.
  opener: { outlineOffset: -2 },
  column: { alignItems: 'center', padding: 16, gap: 6 },
  centred: { alignSelf: 'stretch', textAlign: 'center' },
  progress: { paddingHorizontal: 14, paddingVertical: 10 },
}));
