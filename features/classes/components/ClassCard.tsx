import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassBadge } from '../../../components/ClassBadge';
import { IconButton, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ClassData } from '../../../services/store/snapshot';
import { cardSurface, SIZES } from '../../../theme';
import { LiveMark } from '../../feed';

const NAMED_PROPERTIES = 3;

export function ClassCard({ dataClass, onMenu }: { dataClass: ClassData; onMenu(): void }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t } = useTranslation();
  const { id, name, icon, color, properties } = dataClass;
  const count = dataClass.objects.length;
  const propertyNames = properties.slice(0, NAMED_PROPERTIES).map((property) => property.name);
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={`${name}, ${t('common.objectCount', { count })}`}
        onPress={() => router.navigate(`/class/${id}`)}
        onLongPress={onMenu}
        style={styles.card}
      >
        <ClassBadge icon={icon} color={color} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="headline" numberOfLines={2} style={styles.wide}>
              {name}
            </Text>
            <Text variant="headline" isNumeric>
              {formatter.number(count)}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.wide}>
              {propertyNames.join(' · ') || t('classes.noProperties')}
            </Text>
            <Text variant="caption" tone="muted">
              {t('classes.objects', { count })}
            </Text>
          </View>
          <View style={styles.line}>
            <LiveMark feed={dataClass.feed} />
          </View>
        </View>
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
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wide: { flex: 1 },
  // Beside the card's own button rather than inside it, where a screen reader would not find it.
  menu: { position: 'absolute', right: 0 },
}));
