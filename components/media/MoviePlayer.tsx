import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMovieUri } from '../../context/media';
import { BlankSlate, Button, Spinner } from '../ui';
import { FullScreenFrame } from './FullScreenFrame';
import type { MediaProps } from './useMediaLook';

function Playback({ uri, fallback }: { uri: string; fallback: ReactNode }): ReactNode {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStarted = useRef(false);
  useEffect(() => {
    // The player is ready again after each seek, which must not end a pause.
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  }, [player, status]);
  if (status === 'error') return fallback;
  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: false }}
      style={styles.video}
    />
  );
}

export function MoviePlayer({ mediaKey, label, onClose }: MediaProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { data: uri, isFetching, isError, refetch } = useMovieUri(mediaKey);
  const cannotPlay = (
    <ScrollView contentContainerStyle={styles.failure}>
      <BlankSlate
        icon="videocam-off-outline"
        title={t('media.cannotPlay.title')}
        message={t('media.cannotPlay.message')}
      >
        <Button label={t('common.retry')} onPress={() => void refetch()} />
      </BlankSlate>
    </ScrollView>
  );
  const loaded = uri && !isError ? <Playback uri={uri} fallback={cannotPlay} /> : cannotPlay;
  return (
    <FullScreenFrame label={label} onClose={onClose}>
      {isFetching ? <Spinner /> : loaded}
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1, width: '100%', minHeight: 0 },
  failure: { flexGrow: 1 },
});
