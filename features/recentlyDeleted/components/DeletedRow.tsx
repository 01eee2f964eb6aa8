import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { READABLE_COLUMN } from '../../../components/layout';
import { themedStyles } from '../../../hooks/themedStyles';
import { useAccent } from '../../../hooks/useAccent';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import { cardSurface, CORNERS } from '../../../theme';
import { recordsOf, type DeletedItem } from '../deletedModel';

interface Props {
  item: DeletedItem;
  chosenIds: ReadonlySet<string>;
  onToggle(records: readonly { id: string }[]): void;
}

export function DeletedRow({ item, chosenIds, onToggle }: Props): ReactNode {
  const { name: className, color, properties } = item.dataClass;
  const styles = useStyles();
  const borderLeftColor = useAccent()(color);
  const describeObject = useDescribeObject();
  const { t } = useTranslation();
  const records = item.kind === 'object' ? [item.object] : recordsOf(item);

  function texts(): { title: string; note: string } {
    if (item.kind === 'object') return describeObject(properties, item.object);
    const objects = t('common.objectCount', { count: item.objects.length });
    const daysLeft = t('recentlyDeleted.daysLeft', { count: item.daysLeft });
    return {
      title: t(`recentlyDeleted.titles.${item.kind}`, { className }),
      note: t(`recentlyDeleted.notes.${item.kind}`, { objects, daysLeft }),
    };
  }

  return (
    <View style={[styles.line, item.kind !== 'object' && styles.first]}>
      <ChoiceRow
        role="checkbox"
        {...texts()}
        numberOfLines={item.kind === 'object' ? 1 : undefined}
        isChosen={records.every(({ id }) => chosenIds.has(id))}
        onPress={() => onToggle(records)}
        style={item.kind === 'heading' ? styles.heading : [styles.card, { borderLeftColor }]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { ...READABLE_COLUMN, paddingBottom: 6 },
  first: { paddingTop: 12 },
  heading: { paddingHorizontal: 15 },
  card: {
    ...cardSurface(palette),
    borderRadius: CORNERS.row,
    borderLeftWidth: 3,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
}));
