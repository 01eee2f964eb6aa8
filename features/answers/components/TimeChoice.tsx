import { ANSWER_PERIODS, holdsDates, type Property } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Field, RadioChips, Select } from '../../../components/ui';
import type { AnswerDraft } from '../answerDraft';

interface Props {
  properties: readonly Property[];
  draft: AnswerDraft;
  onChange(change: Partial<AnswerDraft>): void;
}

/** The date that an answer goes by, and a total's period. A class without dates has neither. */
export function TimeChoice({ properties, draft, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = properties.filter(holdsDates);
  const isLatest = draft.measure === 'latest';
  if (dates.length === 0) return null;
  return (
    <Card>
      {isLatest ? null : (
        <Field label={t('answers.period')}>
          <RadioChips
            label={t('answers.period')}
            choices={[null, ...ANSWER_PERIODS].map((value) => ({
              value,
              label: t(`answers.periods.${value ?? 'all'}`),
            }))}
            value={(draft.date && draft.period) ?? null}
            onChange={(period) => onChange({ period, date: draft.date ?? (period ? dates[0] : undefined) })}
          />
        </Field>
      )}
      <Select
        label={t('answers.date')}
        choices={[
          ...dates.map(({ id, name }) => ({ value: id, label: name })),
          { value: undefined, label: t(isLatest ? 'answers.byAdding' : 'answers.noDate') },
        ]}
        value={draft.date?.id}
        onChange={(id) => onChange({ date: dates.find((date) => date.id === id) })}
      />
    </Card>
  );
}
