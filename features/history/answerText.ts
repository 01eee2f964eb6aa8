import { isAnswerUnderstood, type Answer } from '@rowlark/core';
import { answerMeasureLabel } from '../../services/answers';
import { propertyOf, type Wording } from './naming';

/** "Amount sum in view 1, This month, by Date" */
export function answerText(answer: Answer, wording: Wording): string {
  const { t } = wording;
  if (!isAnswerUnderstood(answer)) return t('newer.title');
  const { viewIndex, measure, propertyId = null, datePropertyId = null, period, filterDigest } = answer;
  const date = propertyOf(datePropertyId, wording);
  return [
    t('answers.history.inView', {
      measure: answerMeasureLabel(measure, propertyOf(propertyId, wording), t),
      number: viewIndex + 1,
    }),
    period && t(`answers.periods.${period}`),
    date && t('answers.history.byDate', { name: date.name }),
    filterDigest && t('answers.history.named'),
  ]
    .filter(Boolean)
    .join(', ');
}
