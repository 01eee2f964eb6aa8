import { canBeTitle, isCalculated, linkedClassIdOf, optionsOf, valueKindOf } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui';
import { useClass } from '../../../context/account';
import { currencyOrUnitOf, type PropertySettings } from '../../../services/classes';
import { kindHint } from '../../../services/views';

/** What a row's pill does not say: "EUR · Required". */
export function SettingsSummary({ settings }: { settings: PropertySettings }): ReactNode {
  const { t } = useTranslation();
  const linked = useClass(linkedClassIdOf(settings));
  const options = optionsOf(settings);
  const start = settings.default?.kind ?? 'none';
  const parts = [
    !isCalculated(settings) && kindHint(valueKindOf(settings), t),
    currencyOrUnitOf(settings),
    options && t('classEditor.options.count', { count: options.length }),
    linked && t('classEditor.summary.link', { name: linked.name }),
    start !== 'none' && t(`classEditor.summary.${start}`),
    settings.required && t('classEditor.required'),
    settings.isTitle && canBeTitle(settings) && t('classEditor.summary.title'),
  ].filter(Boolean);
  return parts.length > 0 ? (
    <Text variant="caption" tone="muted" style={styles.line}>
      {parts.join(' · ')}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ line: { marginTop: 4, marginHorizontal: 12 } });
