import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassBadge } from '../../components/ClassBadge';
import { Screen, TopBar } from '../../components/layout';
import { Icon, Text, Touchable } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { useSave } from '../../context/save';
import { useSoleMutation } from '../../context/soleMutation';
import { themedStyles } from '../../hooks/themedStyles';
import {
  planTemplate,
  propertiesOf,
  TEMPLATE_NAMES,
  TEMPLATES,
  type TemplateName,
} from '../../services/templates';
import { cardSurface } from '../../theme';

export function TemplatesScreen(): ReactNode {
  const styles = useStyles();
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const save = useSave();
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();

  const { mutate: start, isPending: isSaving } = useSoleMutation({
    async mutationFn(template: TemplateName) {
      const takenNames = classes.map(({ name }) => name);
      const { classId, change } = planTemplate(template, { t, regionCode, takenNames });
      if (await save(change)) router.replace(`/class/${classId}`);
    },
  });

  return (
    <Screen header={<TopBar title={t('templates.title')} />}>
      <Text tone="secondary">{t('templates.intro')}</Text>
      {TEMPLATE_NAMES.map((template) => {
        const name = t(`templates.names.${template}`);
        const [main] = TEMPLATES[template];
        const propertyNames = propertiesOf(main).map(([key]) => t(`templates.properties.${key}`));
        return (
          <Touchable key={template} disabled={isSaving} onPress={() => start(template)} style={styles.card}>
            <ClassBadge icon={main.icon} color={main.color} />
            <View style={styles.texts}>
              <Text variant="headline">{name}</Text>
              <Text variant="caption" tone="secondary">
                {t(`templates.summaries.${template}`)}
              </Text>
              <Text variant="small" tone="muted" numberOfLines={1}>
                {propertyNames.join(' · ')}
              </Text>
            </View>
            <Icon name="add-circle-outline" size={24} tone="primary" />
          </Touchable>
        );
      })}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardSurface(palette), flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  texts: { flex: 1, gap: 2 },
}));
