import type { DataObject } from '@rowlark/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassBadge } from '../../../components/ClassBadge';
import { Icon, RowTexts, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useAccent } from '../../../hooks/useAccent';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import { useFormatter } from '../../../hooks/useFormatter';
import { excerptOf } from '../../../services/search/classSearch';
import type { ClassData } from '../../../services/store/snapshot';
import { cardSurface, CORNERS, SIZES } from '../../../theme';

export function ClassRow({ dataClass, count }: { dataClass: ClassData; count: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { id, name, icon, color } = dataClass;
  const matches = count > 0 ? t('search.matches', { count }) : t('search.onlyName');
  return (
    <Touchable
      aria-label={`${name}, ${matches}`}
      onPress={() => router.navigate(`/class/${id}`)}
      style={styles.heading}
    >
      <ClassBadge icon={icon} color={color} size={30} />
      <Text variant="section" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" tone="muted">
        {matches}
      </Text>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

interface MatchProps {
  dataClass: ClassData;
  object: DataObject;
  search: string;
}

/** An object by its title. Where that does not hold the keywords, the value that does comes first below it. */
export function MatchRow({ dataClass: { id, color, properties }, object, search }: MatchProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const describeObject = useDescribeObject();
  const accent = useAccent();
  const { t } = useTranslation();
  const { title } = describeObject(properties, object);
  const excerpt = excerptOf(object, properties, search, title, formatter);
  const others = properties.filter(({ name }) => name !== excerpt?.name);
  const notes = [excerpt && t('search.excerpt', excerpt), describeObject(others, object).note];
  return (
    <Touchable
      testID="match"
      onPress={() => router.navigate(`/class/${id}/object/${object.id}`)}
      style={[styles.match, { borderLeftColor: accent(color) }]}
    >
      <RowTexts title={title} note={notes.filter(Boolean).join(' · ')} numberOfLines={2} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { minHeight: SIZES.target, marginTop: 8, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  match: {
    ...cardSurface(palette),
    minHeight: SIZES.target,
    justifyContent: 'center',
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: CORNERS.row,
    borderLeftWidth: 3,
  },
}));
