import { isCalculated, isMediaKind } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ValueCell } from '../../../components/fields';
import { MediaThumbnail } from '../../../components/media';
import { Icon, SelectionMark, Text, Touchable } from '../../../components/ui';
import { useAppearance, usePalette } from '../../../context/appearance';
import { themedStyles } from '../../../hooks/themedStyles';
import { useRowTranslation } from '../../../hooks/useRowTranslation';
import { figureOf, shortened, type Row, type TotalledColumn } from '../../../services/views';
import { tintIn } from '../../../theme';
import { isRightAligned, isTick } from './cellKinds';
import type { ColumnPlace } from './columnPlaces';
import { ANYWHERE_SIDEWAYS, CELL_PADDING, useCellFrame } from './Line';

const THUMBNAIL_SIZE = 36;

/** The id of the cell that has the cursor, by which a screen reader follows the arrow keys. */
export const CURSOR_ID = 'table-cursor';

interface Props {
  row: Row;
  /** What the row is known by. */
  title: string;
  place: ColumnPlace;
  column: TotalledColumn;
  isFrozen: boolean;
  hasCursor: boolean;
  /** What was typed for it and is not stored yet. */
  typed: string | undefined;
  highlight: string | undefined;
  /** Undefined unless objects are being selected. */
  isSelected: boolean | undefined;
  onPress(propertyId: string): void;
  onLongPress(): void;
}

export const TableCell = memo(function TableCell(props: Props): ReactNode {
  const { row, title, place, column, isFrozen, hasCursor, typed, highlight, isSelected } = props;
  const { property } = place;
  const styles = useStyles();
  const palette = usePalette();
  const { scheme } = useAppearance();
  const { t } = useRowTranslation();
  const frame = useCellFrame(place, isFrozen);
  const figure = figureOf(row, column);
  const tint = highlight ? tintIn(scheme, highlight) : undefined;
  const style = [styles.value, isRightAligned(property) && styles.digits];
  const variant = isFrozen ? 'label' : 'caption';
  const marksSelection = isFrozen && isSelected !== undefined;
  const togglesTick = isTick(property) && !isCalculated(property) && isSelected === undefined;
  const isChecked = togglesTick ? Boolean(figure?.value) : marksSelection ? isSelected : undefined;
  const spoken = { property: property.name, title };

  function content(): ReactNode {
    if (typed !== undefined) {
      return (
        <Text variant={variant} tone="onPrimaryTint" numberOfLines={2} style={style}>
          {shortened(typed)}
        </Text>
      );
    }
    if (!figure) return null;
    const { value, text } = figure;
    if (isMediaKind(property.type)) {
      const media = { kind: property.type, mediaKey: String(value), label: property.name };
      return <MediaThumbnail {...media} size={THUMBNAIL_SIZE} />;
    }
    return (
      <ValueCell
        property={property}
        value={value}
        text={isTick(property) ? '' : text}
        variant={variant}
        lineWidth={place.width - 2 * CELL_PADDING}
        color={tint?.ink ?? (isCalculated(property) ? palette.secondary : palette.text)}
        style={style}
      />
    );
  }

  return (
    <Touchable
      id={hasCursor ? CURSOR_ID : undefined}
      tabIndex={marksSelection ? 0 : -1}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={
        togglesTick || figure?.text === ''
          ? t('table.editor.label', spoken)
          : t('table.cell', { ...spoken, value: figure?.text ?? t('table.blank') })
      }
      pressRetentionOffset={ANYWHERE_SIDEWAYS}
      onPress={() => props.onPress(property.id)}
      onLongPress={props.onLongPress}
      style={[frame, tint && { backgroundColor: tint.fill }, typed !== undefined && styles.typed]}
    >
      {marksSelection ? <SelectionMark isSelected={isSelected} /> : null}
      {highlight ? <Icon name="flag" size={12} color={tint?.ink} /> : null}
      {content()}
      {hasCursor ? <View style={styles.cursor} /> : null}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  value: { flex: 1 },
  digits: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  typed: { backgroundColor: palette.primaryTint },
  cursor: { ...StyleSheet.absoluteFill, borderWidth: 2, borderColor: palette.primary, pointerEvents: 'none' },
}));
