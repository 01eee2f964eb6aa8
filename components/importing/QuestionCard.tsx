import { DATE_PRECISIONS, toWallTime } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { describeAnswer, describeQuestion, type Question } from '../../services/importing';
import { Notice, PillTabs, RadioChips } from '../ui';
import type { ImportSession } from './useImportSession';

interface Props {
  question: Question;
  onAnswer: ImportSession['chooseForColumn'];
}

export function QuestionCard({ question, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { column, topic } = question;
  const title = describeQuestion(question, t);

  const choices = question.answers.map(({ answer, value }) => {
    // Without thousands marks, or the answers would be as unclear as the question.
    const shown = typeof value === 'string' ? formatter.date(toWallTime(value), DATE_PRECISIONS.day) : value;
    return { value: answer, label: String(shown ?? describeAnswer(answer, t)) };
  });

  const Answers = choices.length === 2 ? PillTabs : RadioChips;
  return (
    <Notice kind="warning" icon="help-circle-outline" title={title}>
      <Answers
        label={title}
        choices={choices}
        value={column[topic] ?? undefined}
        onChange={(answer) => onAnswer(column.source, { [topic]: answer })}
      />
    </Notice>
  );
}
