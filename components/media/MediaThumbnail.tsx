import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS, SIZES } from '../../theme';
import { Icon } from '../ui';
import { MovieMark } from './MovieMark';
import { useMediaLook, type MediaProps } from './useMediaLook';

interface Props extends MediaProps {
  size?: number;
  /** Fills the width of a tile. That takes the sharper preview, until which the thumbnail stands in. */
  isCover?: boolean;
}

/** A square for a row or a tile. It fetches its picture only while it is mounted. */
export const MediaThumbnail = memo(function MediaThumbnail({
  size = SIZES.target,
  isCover,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { look, icon, picture, seconds, failure } = useMediaLook(props, isCover ? 'preview' : 'thumbnail');
  const isPlayable = look === 'shown' && !picture;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`media.thumbnail.${failure ? 'failed' : look}`, { label: props.label })}
      style={[
        styles.tile,
        isPlayable && styles.playable,
        failure && styles.failed,
        isCover ? styles.cover : { width: size, height: size },
      ]}
    >
      {picture ? (
        <Image {...picture} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          name={icon}
          size={isCover ? size : size / 2}
          tone={failure ? 'error' : isPlayable ? 'primary' : 'muted'}
        />
      )}
      {seconds === undefined ? null : <MovieMark isSmall={!isCover} seconds={seconds} />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  tile: {
    borderRadius: CORNERS.input,
    backgroundColor: palette.tonal,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  cover: { width: '100%', aspectRatio: 1, borderRadius: 0, borderWidth: 0 },
  playable: { backgroundColor: palette.primaryTint },
  failed: { backgroundColor: palette.errorTint, borderWidth: 1, borderColor: palette.error },
}));
