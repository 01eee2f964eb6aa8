import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { ValueCell } from '../../../components/fields';
import { READABLE_COLUMN } from '../../../components/layout';
import { Icon, memoWithHandlers, SelectionMark, Text, Touchable } from '../../../components/ui';
import { usePalette } from '../../../context/appearance';
import { themedStyles } from '../../../hooks/themedStyles';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { useRowTranslation } from '../../../hooks/useRowTranslation';
import { groupLabel, wordedFor, type Columns, type Group } from '../../../services/views';
import { SIZES, TEXT_STYLES } from '../../../theme';
import type { Selection } from '../useSelection';
import { Aggregates } from './Aggregates';

const TOP_PADDING = 11;
const BAR_HEIGHT = 18;

interface Props {
  group: Group;
  columns: Columns;
  color: string;
  isFolded: boolean;
  selection: Selection;
  onFold(): void;
  /** Its width and margins, where they are not those of the rows. */
  style?: ViewStyle;
}

export const GroupHeader = memoWithHandlers(function GroupHeader({
  group,
  columns,
  color,
  isFolded,
  selection,
  onFold,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useRowTranslation();
  const palette = usePalette();
  const [grouping] = columns;
  const value = groupLabel(group.key, columns, t);
  const title = grouping
    ? t('classView.group', { property: grouping.property.name, value, ...wordedFor(grouping.property) })
    : value;
  const isSelected = group.members.every(({ object }) => selection.ids.has(object.id));
  const isCramped = useIsCramped();
  // The mark stands beside the title's first line.
  const height = 2 * TOP_PADDING + TEXT_STYLES.section.lineHeight * useWindowDimensions().fontScale;
  const count = (
    <Text variant="caption" tone="muted" isNumeric>
      {t('common.objectCount', { count: group.count })}
    </Text>
  );
  return (
    <View style={[styles.header, style]}>
      {selection.isActive ? (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('classView.selection.group', { group: title })}
          onPress={() => selection.toggle(group.members)}
          style={[styles.check, { height }]}
        >
          <SelectionMark isSelected={isSelected} />
        </Touchable>
      ) : (
        <View style={[styles.bar, { marginTop: (height - BAR_HEIGHT) / 2, backgroundColor: color }]} />
      )}
      <Touchable aria-expanded={!isFolded} onPress={() => onFold()} style={styles.summary}>
        <View style={styles.line}>
          {grouping && group.key !== null ? (
            <ValueCell
              property={grouping.property}
              value={group.key}
              text={title}
              variant="section"
              color={palette.text}
              style={styles.title}
            />
          ) : (
            <Text variant="section" tone={grouping ? 'muted' : 'text'} style={styles.title}>
              {title}
            </Text>
          )}
          {isCramped ? null : count}
          <Icon name={isFolded ? 'chevron-forward' : 'chevron-down'} size={16} tone="muted" />
        </View>
        {isCramped ? count : null}
        <Aggregates summary={group} columns={columns} />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  header: { ...READABLE_COLUMN, flexDirection: 'row', backgroundColor: palette.ground },
  bar: { width: 4, height: BAR_HEIGHT, borderRadius: 2, marginRight: 10 },
  check: { width: SIZES.target + 7, minHeight: SIZES.target, paddingLeft: 15, justifyContent: 'center' },
  summary: { flex: 1, minHeight: SIZES.target, paddingTop: TOP_PADDING, paddingBottom: 8, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
