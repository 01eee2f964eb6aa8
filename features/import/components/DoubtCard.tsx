import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/ui';
import type { Review } from '../ledger';
import type { OnAnswer } from '../useReview';
import { RowDetails } from './RowDetails';
import { VerdictChoice } from './VerdictChoice';

interface Props {
  review: Review;
  rows: readonly number[];
  onAnswer: OnAnswer;
  onReviewAll(): void;
}

/** Asks about the first doubtful row, and leads to the others. */
export function DoubtCard({ review, rows, onAnswer, onReviewAll }: Props): ReactNode {
  const { t } = useTranslation();
  const [first] = rows;
  if (first === undefined) return null;
  return (
    <Notice kind="warning" icon="help-circle-outline" title={t('importLedger.question')}>
      <RowDetails review={review} row={first} />
      <VerdictChoice review={review} rows={[first]} onAnswer={onAnswer} />
      {rows.length > 1 ? (
        <Button
          look="plain"
          label={t('importLedger.reviewAll', { count: rows.length })}
          onPress={onReviewAll}
        />
      ) : null}
    </Notice>
  );
}
