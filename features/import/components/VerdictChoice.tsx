import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillTabs } from '../../../components/ui';
import { verdictOn, type Review } from '../ledger';
import type { OnAnswer } from '../useReview';

const VERDICTS = ['same', 'update', 'add'] as const;

interface Props {
  review: Review;
  /** One row that has a match, or many that get the same answer. */
  rows: readonly number[];
  onAnswer: OnAnswer;
}

export function VerdictChoice({ review, rows, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const matches = rows.flatMap((row) => review.matches.get(row) ?? []);
  const canUpdate = matches.some(({ conflicts }) => conflicts.length > 0);
  const areDeleted = matches.every(({ standing }) => standing === 'deleted');
  const [verdict, ...otherVerdicts] = new Set(rows.map((row) => verdictOn(review, row)));
  // "Update all" also reaches rows that have nothing to replace.
  const chosen = verdict === 'update' && !canUpdate ? 'same' : verdict;
  const labels = rows.length > 1 ? 'verdictsForAll' : 'verdicts';

  return (
    <PillTabs
      label={rows.length > 1 ? t('importLedger.forAll', { count: rows.length }) : t('importLedger.question')}
      choices={VERDICTS.filter((value) => canUpdate || value !== 'update').map((value) => ({
        value,
        label: t(`importLedger.${labels}.${areDeleted && value === 'same' ? 'leaveDeleted' : value}`),
      }))}
      value={otherVerdicts.length === 0 ? chosen : undefined}
      onChange={(value) => value && onAnswer(rows, value)}
    />
  );
}
