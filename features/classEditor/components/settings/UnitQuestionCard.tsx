import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../../components/ChoiceRow';
import { Card, Text } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/useFormatter';
import { unitQuestionOf } from '../../chooseKind';
import { useShape } from '../../useShape';
import type { SettingsProps } from './props';

/** Asks what bare numbers count, where they become percentages or durations or are made of them. */
export function UnitQuestionCard({ settings, context, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shape = useShape(settings);
  const question = useMemo(() => unitQuestionOf(context, shape), [context, shape]);
  if (!question || !context.saved) return null;
  const example = formatter.value(context.saved, question.example);
  return (
    <Card role="radiogroup" aria-label={t('classEditor.counts.question')}>
      <Text variant="strong">{t('classEditor.counts.question')}</Text>
      {question.answers.map(({ name, unitSize, result }) => (
        <ChoiceRow
          key={name}
          role="radio"
          title={t(`classEditor.counts.${name}`)}
          note={`${example} → ${formatter.value(shape, result) || t('classEditor.counts.cleared')}`}
          isChosen={unitSize === settings.unitSize}
          onPress={() => onChange({ ...settings, unitSize })}
        />
      ))}
    </Card>
  );
}
