import { rulesOf, toWallTime, type Key } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNotation } from '../../hooks/useNotation';
import { describeQuestion, type ColumnQuestion } from '../../services/importing';
import { Notice, PillTabs, RadioChips } from '../ui';
import type { ImportSession } from './useImportSession';

interface Props {
  question: ColumnQuestion;
  onAnswer: ImportSession['chooseForColumn'];
}

function QuestionCard({ question, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { decimalMark } = useNotation();
  const { column, topic } = question;
  const title = describeQuestion(question, t);

  // Without thousands marks, or the answers would be as unclear as the question.
  const show = (value: Key): string =>
    typeof value === 'string'
      ? formatter.date(toWallTime(value), 'day')
      : String(rulesOf(column.property).toCell?.(value) ?? value).replace('.', decimalMark);
  const choices = question.answers.map(({ answer, name, value = null }) => ({
    value: answer,
    label: value === null ? name : show(value),
  }));

  const Answers = choices.length === 2 ? PillTabs : RadioChips;
  return (
    <Notice kind="warning" icon="help-circle-outline" title={title}>
      <Answers
        label={title}
        choices={choices}
        value={question.chosen}
        onChange={(answer) => onAnswer(column.source, { [topic]: answer })}
      />
    </Notice>
  );
}

/** A card for each column that can be read in more than one way. */
export function ColumnQuestions({
  questions,
  onAnswer,
}: Pick<Props, 'onAnswer'> & { questions: readonly ColumnQuestion[] }): ReactNode {
  return questions.map((question) => (
    <QuestionCard
      key={`${question.topic} ${question.column.source.key}`}
      question={question}
      onAnswer={onAnswer}
    />
  ));
}
