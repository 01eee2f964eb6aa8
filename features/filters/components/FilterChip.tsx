import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, memoWithHandlers, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { conditionLabel, isApplied, type Condition } from '../../../services/views';
import { CORNERS, SIZES } from '../../../theme';

interface Props {
  condition: Condition;
  onEdit(): void;
  onRemove(): void;
}

/** Two targets in one pill: the words edit the condition, and the cross removes it. */
export const FilterChip = memoWithHandlers(function FilterChip({
  condition,
  onEdit,
  onRemove,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const works = isApplied(condition);
  const words = conditionLabel(condition, t);
  const label = works ? words : t('filters.notApplied', { condition: words });
  const tone = works ? 'onPrimaryTint' : 'warning';
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, !works && styles.flagged]} />
      <Touchable
        aria-label={t('filters.edit', { condition: label })}
        onPress={() => onEdit()}
        style={styles.words}
      >
        {works ? null : <Icon name="warning-outline" size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('filters.remove', { condition: words })}
        onPress={() => onRemove()}
        style={styles.cross}
      >
        <Icon name="close" size={16} tone={tone} />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  chip: { flexDirection: 'row', maxWidth: 288 },
  pill: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: CORNERS.pill,
    backgroundColor: palette.primaryTint,
  },
  flagged: { backgroundColor: palette.warningTint, borderWidth: 1, borderColor: palette.warning },
  words: {
    flexShrink: 1,
    minWidth: SIZES.target,
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 13,
    paddingVertical: 9,
    borderRadius: CORNERS.pill,
  },
  label: { flexShrink: 1 },
  cross: { width: SIZES.target, alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.pill },
}));
