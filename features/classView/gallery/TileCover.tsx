import { PLAIN, type DataObject } from '@rowlark/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { optionColorOf } from '../../../services/views';
import { MediaThumbnail } from '../../../components/media';
import { Icon, Text } from '../../../components/ui';
import { useAppearance } from '../../../context/appearance';
import { tintIn } from '../../../theme';
import { initialOf, type CoverProperty } from './galleryModel';

interface Props {
  object: DataObject;
  covers: readonly CoverProperty[];
  title: string;
}

/** The object's picture, or its initial on a colour of its own. A class without pictures gets only a band. */
export function TileCover({ object, covers, title }: Props): ReactNode {
  const { scheme } = useAppearance();
  const cover = covers.find(({ id }) => typeof object.values[id] === 'string');
  if (cover) {
    const mediaKey = String(object.values[cover.id]);
    return <MediaThumbnail isCover kind={cover.type} mediaKey={mediaKey} label={cover.name} />;
  }
  const { fill, ink } = tintIn(scheme, optionColorOf(PLAIN.string, title));
  const initial = initialOf(title);
  const isBand = covers.length === 0;
  return (
    <View aria-hidden style={[styles.blank, isBand ? styles.band : styles.square, { backgroundColor: fill }]}>
      {initial ? (
        <Text variant="display" allowFontScaling={false} style={[!isBand && styles.large, { color: ink }]}>
          {initial}
        </Text>
      ) : (
        <Icon name="cube-outline" size={isBand ? 28 : 44} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', justifyContent: 'center' },
  square: { width: '100%', aspectRatio: 1 },
  band: { height: 64 },
  large: { fontSize: 52, lineHeight: 64 },
});
