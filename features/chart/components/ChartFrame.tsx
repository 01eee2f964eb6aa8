import { fromBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { Icon, IconButton, Text } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useShareFile } from '../../../hooks/useShareFile';
import type { Description, TapDetails } from '../../../services/charts';
import { filterLabels, matchLabel } from '../../../services/views';
import { cardSurface, SIZES } from '../../../theme';
import type { ChartProps } from '../props';
import { TapDetailsCard } from './TapDetailsCard';

/** On a phone held sideways, or with large text, pinned values would leave no room for the chart. */
const LEAST_HEIGHT_TO_PIN = 500;
/** The card below the chart, with tapped values and without. */
const PINNED_HEIGHTS = { details: 126, hint: 58 };
const TOP_MARGIN = 12;

interface Props extends ChartProps, Description {
  details: TapDetails | undefined;
  onStep(by: 1 | -1): void;
  /** Buttons below the notes. They are no part of a shared image. */
  actions?: ReactNode;
  /** For a drawing that takes whatever height the screen has left. */
  fillsRoom?: boolean;
}

/** The card around a drawing, which is its child, and the tapped values below it. */
export function ChartFrame(props: PropsWithChildren<Props>): ReactNode {
  const { dataClass, result, title, notes, details, onStep, actions, fillsRoom, children } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { share, isSharing } = useShareFile();
  const { name, objects } = dataClass;
  const filters = filterLabels(result.conditions, result.search, t);
  const scroller = useRef<ScrollView>(null);
  const titlesEnd = useRef(0);
  const ownPicture = useRef<View>(null);
  const picture = props.pictureRef ?? ownPicture;
  const { height, fontScale } = useWindowDimensions();
  const hasRoomToPin = height / fontScale >= LEAST_HEIGHT_TO_PIN;
  const detailsCard = children ? (
    <TapDetailsCard onOpenObject={props.onOpenObject} result={result} details={details} onStep={onStep} />
  ) : null;
  // A report says this itself.
  const scope = (
    <>
      <Text variant="small" tone="muted">
        {t('chart.subtitle', { name, objects: matchLabel(result.total.count, objects.length, t) })}
      </Text>
      {filters.length > 0 ? (
        <Text variant="small" tone="muted" numberOfLines={4}>
          {t('chart.filtered', { filters: filters.join(' · ') })}
        </Text>
      ) : null}
    </>
  );
  const grows = fillsRoom && styles.grows;
  const pinnedHeight = PINNED_HEIGHTS[details ? 'details' : 'hint'] * fontScale;

  // Where even the smallest drawing leaves too little room, the title gives way and not the axis or the legend.
  const needsRoom = fillsRoom && hasRoomToPin && details !== undefined;
  useEffect(() => {
    if (needsRoom) scroller.current?.scrollTo({ y: TOP_MARGIN + titlesEnd.current });
  }, [needsRoom]);

  const shareImage = (): void =>
    share(async () => ({
      title: `${name} - ${title}`,
      extension: 'png',
      mimeType: 'image/png',
      content: fromBase64(await captureRef(picture, { format: 'png', result: 'base64' })),
    }));

  return (
    <View style={[styles.fill, fillsRoom && styles.bounded]}>
      <ScrollView
        ref={scroller}
        keyboardDismissMode="on-drag"
        style={[styles.scroller, grows]}
        contentContainerStyle={[styles.content, grows]}
      >
        <View style={[styles.card, grows]}>
          <View ref={picture} collapsable={false} style={[styles.picture, grows]}>
            <View
              style={styles.titles}
              onLayout={({ nativeEvent: { layout } }) => (titlesEnd.current = layout.y + layout.height)}
            >
              <Text role="heading" variant="strong">
                {title}
              </Text>
              {props.pictureRef ? null : scope}
            </View>
            {children ?? (
              <Text tone="secondary" style={styles.nothing}>
                {t('chart.nothingToDraw')}
              </Text>
            )}
            {notes.map((note) => (
              <View key={note} style={styles.note}>
                <Icon name="information-circle-outline" size={16} tone="muted" />
                <Text variant="small" tone="muted" numberOfLines={4} style={styles.fill}>
                  {note}
                </Text>
              </View>
            ))}
          </View>
          {children ? (
            <View style={styles.share}>
              <IconButton
                isBare
                icon="share-outline"
                label={t('chart.shareImage')}
                disabled={isSharing}
                onPress={shareImage}
              />
            </View>
          ) : null}
        </View>
        {actions}
        {hasRoomToPin ? null : detailsCard}
      </ScrollView>
      {hasRoomToPin ? (
        <>
          <View style={[styles.pinned, fillsRoom && { minHeight: pinnedHeight }]}>{detailsCard}</View>
          <View
            style={fillsRoom && [styles.spare, { height: PINNED_HEIGHTS.details * fontScale - pinnedHeight }]}
          />
        </>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
  // Kept free where there is room, so that a tap does not resize the drawing.
  spare: { flexShrink: 1_000 },
  bounded: { maxHeight: 880 },
  // The tapped values follow a short chart directly, and stay in sight below a long one.
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: SIZES.margin, paddingTop: TOP_MARGIN, paddingBottom: 4, gap: 8 },
  pinned: { paddingHorizontal: SIZES.margin, paddingTop: 4, paddingBottom: 8 },
  card: { ...cardSurface(palette), overflow: 'hidden' },
  picture: { padding: 14, gap: 6, backgroundColor: palette.card },
  titles: { marginRight: SIZES.target - 8 },
  share: { position: 'absolute', top: 4, right: 4 },
  nothing: { paddingVertical: 48, textAlign: 'center' },
  note: { flexDirection: 'row', gap: 6 },
}));
