import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton, Text } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import type { TapDetails } from '../../../services/charts';
import { type Row, type ViewResult } from '../../../services/views';
import { cardSurface, SIZES, TEXT_STYLES } from '../../../theme';
import { ObjectChooser } from './ObjectChooser';

interface Props {
  result: ViewResult;
  details: TapDetails | undefined;
  onOpenObject(objectId: string): void;
  onStep(by: 1 | -1): void;
}

/** The tapped values. Its arrows reach every mark, also by keyboard and with a screen reader. */
export function TapDetailsCard({ result, details, onOpenObject, onStep }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const labelHeight = TEXT_STYLES.small.lineHeight * useWindowDimensions().fontScale;
  const [isChoosing, setChoosing] = useState(false);

  function openRow({ object }: Row): void {
    setChoosing(false);
    onOpenObject(object.id);
  }

  return (
    <View role="region" aria-label={t('chart.details.label')} style={styles.card}>
      <View aria-live="polite">
        <View style={[styles.row, styles.cells]}>
          {details?.cells.map(({ label, value }, index) => (
            <View
              key={index}
              accessible
              style={[
                styles.cell,
                index > 0 && styles.divided,
                { flexGrow: label.length, paddingTop: labelHeight },
              ]}
            >
              <Text variant="small" tone="muted" numberOfLines={1} style={[styles.centred, styles.label]}>
                {label}
              </Text>
              <Text variant="strong" numberOfLines={2} style={styles.centred}>
                {value}
              </Text>
            </View>
          ))}
        </View>
        {details?.caption ? (
          <Text variant="small" tone="secondary" numberOfLines={1} style={[styles.centred, styles.caption]}>
            {details.caption}
          </Text>
        ) : null}
      </View>
      <View style={[styles.row, styles.actions]}>
        <IconButton
          isBare
          icon="chevron-back"
          label={t('chart.details.previous')}
          onPress={() => onStep(-1)}
        />
        {details ? (
          <Button
            look="plain"
            label={t('chart.details.open', { count: details.rows.length })}
            onPress={() => (details.rows.length > 1 ? setChoosing(true) : openRow(details.rows[0] as Row))}
          />
        ) : (
          <Text variant="caption" tone="muted" style={styles.hint}>
            {t('chart.details.hint')}
          </Text>
        )}
        <IconButton isBare icon="chevron-forward" label={t('chart.details.next')} onPress={() => onStep(1)} />
      </View>
      {details && isChoosing ? (
        <ObjectChooser
          details={details}
          result={result}
          onChoose={openRow}
          onClose={() => setChoosing(false)}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: cardSurface(palette),
  row: { width: '100%', maxWidth: SIZES.readableWidth, alignSelf: 'center', flexDirection: 'row' },
  cells: { flexWrap: 'wrap' },
  cell: { minWidth: 56, maxWidth: '100%', marginTop: 10, paddingHorizontal: 8 },
  // Out of the flow, so that a long name is shortened before a value has to break.
  label: { position: 'absolute', top: 0, left: 6, right: 6 },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.hairline },
  centred: { textAlign: 'center' },
  caption: { marginTop: 4, paddingHorizontal: 14 },
  actions: { alignItems: 'center', justifyContent: 'space-between' },
  hint: { flexShrink: 1, paddingVertical: 6, textAlign: 'center' },
}));
