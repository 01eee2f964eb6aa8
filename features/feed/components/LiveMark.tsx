import type { Feed } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { usePalette } from '../../../context/appearance';
import { useFeedStatus } from '../../../context/feeds';
import { CORNERS, FONTS } from '../../../theme';
import { PHASE_LOOKS } from '../phaseLooks';

/** Marks a class whose feed is running or has failed. For any other class it shows nothing. */
export function LiveMark({ feed }: { feed: Feed | undefined }): ReactNode {
  const { phase } = useFeedStatus(feed);
  const palette = usePalette();
  const { t } = useTranslation();
  if (phase === 'stopped') return null;
  const { icon, ink, fill } = PHASE_LOOKS[phase];
  return (
    <View style={[styles.pill, { backgroundColor: palette[fill], borderColor: `${palette[ink]}40` }]}>
      <Icon name={icon} size={13} tone={ink} />
      <Text variant="small" tone={ink} numberOfLines={1} style={styles.label}>
        {t(`feed.marks.${phase}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: CORNERS.pill,
  },
  label: { fontFamily: FONTS.semibold },
});
