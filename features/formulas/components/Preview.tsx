import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, SectionTitle, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import type { DraftClass, Trial } from '../../../services/formulas';
import { previewOf } from '../previewModel';
import { ResultLine } from './ResultLine';
import { RuledCard } from './RuledCard';

export const Preview = memo(function Preview({
  trial,
  dataClass,
}: {
  trial: Trial;
  dataClass: DraftClass;
}): ReactNode {
  const { t } = useTranslation();
  const { lines, blankCount } = previewOf(trial, dataClass, useFormatter(), t);
  const total = dataClass.objects.length;
  return (
    <>
      {trial.pitfall ? <Notice kind="warning" message={t(`formulas.pitfalls.${trial.pitfall}`)} /> : null}
      <SectionTitle
        title={t('formulas.preview')}
        note={total > 0 ? t('formulas.blankCount', { count: blankCount, total }) : undefined}
      />
      {total > 0 ? (
        <RuledCard role="list" aria-label={t('formulas.preview')}>
          {lines.map(({ isBlank, ...line }, at) => (
            <ResultLine key={at} {...line} tone={isBlank ? 'muted' : undefined} style={styles.line} />
          ))}
        </RuledCard>
      ) : (
        <Text variant="caption" tone="muted">
          {t('formulas.noObjects')}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({ line: { paddingVertical: 11 } });
