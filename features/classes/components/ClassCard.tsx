import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassBadge } from '../../../components/ClassBadge';
import { IconButton, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCramped } from '../../../hooks/useIsCramped';
import type { ClassData } from '../../../services/store/snapshot';
import { cardSurface, SIZES } from '../../../theme';
import { LiveMark } from '../../feed';

const NAMED_PROPERTIES = 3;

export function ClassCard({ dataClass, onMenu }: { dataClass: ClassData; onMenu(): void }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t } = useTranslation();
  const { id, name, icon, color, properties, newer } = dataClass;
  const isCramped = useIsCramped();
  const count = dataClass.objects.length;
  const objects = t('common.objectCount', { count });
  const propertyNames = properties
    .map((property) => property.name)
    .concat(newer?.propertyNames ?? [])
    .slice(0, NAMED_PROPERTIES);
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={`${name}, ${objects}`}
        onPress={() => router.navigate(`/class/${id}`)}
        onLongPress={onMenu}
        style={styles.card}
      >
        <ClassBadge icon={icon} color={color} />
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {isCramped ? objects : propertyNames.join(' · ') || t('classes.noProperties')}
          </Text>
          <View style={styles.line}>
            <LiveMark feed={dataClass.feed} />
          </View>
        </View>
        {isCramped ? null : (
          <View style={styles.count}>
            <Text variant="headline" isNumeric>
              {formatter.number(count)}
            </Text>
            <Text variant="caption" tone="muted">
              {t('classes.objects', { count })}
            </Text>
          </View>
        )}
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          isBare
          icon="ellipsis-vertical"
          tone="muted"
          label={t('classes.actionsFor', { name })}
          onPress={onMenu}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { justifyContent: 'center' },
  card: {
    ...cardSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    paddingRight: SIZES.target,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row' },
  count: { alignItems: 'flex-end', marginLeft: -6 },
  // Beside the card's own button rather than inside it, where a screen reader would not find it.
  menu: { position: 'absolute', right: 0 },
}));
