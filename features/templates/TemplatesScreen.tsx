import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassBadge } from '../../components/ClassBadge';
import { Screen, TopBar } from '../../components/layout';
import { Icon, Text, Touchable } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { themedStyles } from '../../hooks/themedStyles';
import { propertyEntriesOf, TEMPLATE_NAMES, TEMPLATES, type TemplateName } from '../../services/templates';
import { cardSurface } from '../../theme';
import { useTemplateStart } from './useTemplateStart';

export function TemplatesScreen(): ReactNode {
  const styles = useStyles();
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const { t } = useTranslation();
  const { start, isSaving } = useTemplateStart();
  const choose = canWrite ? start : (template: TemplateName) => router.navigate(`/template/${template}`);

  return (
    <Screen header={<TopBar title={t('templates.title')} />}>
      <Text tone="secondary">{t(canWrite ? 'templates.intro' : 'templates.examples.intro')}</Text>
      {TEMPLATE_NAMES.map((template) => {
        const name = t(`templates.names.${template}`);
        const [main] = TEMPLATES[template];
        const propertyNames = propertyEntriesOf(main).map(([key]) => t(`templates.properties.${key}`));
        return (
          <Touchable key={template} disabled={isSaving} onPress={() => choose(template)} style={styles.card}>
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
            <Icon name={canWrite ? 'add-circle-outline' : 'chevron-forward'} size={24} tone="primary" />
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
