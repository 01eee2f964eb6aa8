import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui';
import type { Ledger, Review, RowGroup } from '../ledger';
import type { OnAnswer } from '../useReview';
import { ListOverlay } from './ListOverlay';
import { RowDetails } from './RowDetails';
import { VerdictChoice } from './VerdictChoice';

interface Props {
  review: Review;
  ledger: Ledger;
  group: RowGroup;
  subtitle: string | undefined;
  onAnswer: OnAnswer | undefined;
  onClose(): void;
}

/** The rows of one group. Before the import is saved, each match can be overruled, or all at once. */
export function RowList({ review, ledger, group, subtitle, onAnswer, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  // An answer can move a row to another group. It stays in sight, so that a slip can be corrected.
  const [rows] = useState(ledger.groups[group]);
  const matched = rows.filter((row) => review.matches.has(row));

  return (
    <ListOverlay
      title={t(group === 'doubtful' ? 'importLedger.questions' : `importLedger.groups.${group}`, {
        count: rows.length,
      })}
      subtitle={subtitle}
      hint={onAnswer && group === 'doubtful' ? t('importLedger.verdictHint') : undefined}
      items={rows}
      renderItem={(row) => (
        <Card>
          <RowDetails review={review} row={row} />
          {onAnswer && review.matches.has(row) ? (
            <VerdictChoice review={review} rows={[row]} onAnswer={onAnswer} />
          ) : null}
        </Card>
      )}
      onClose={onClose}
    >
      {onAnswer && matched.length > 1 ? (
        <VerdictChoice review={review} rows={matched} onAnswer={onAnswer} />
      ) : null}
    </ListOverlay>
  );
}
