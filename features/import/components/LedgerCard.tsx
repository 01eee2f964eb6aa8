import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportSession } from '../../../components/importing';
import { Card, Text } from '../../../components/ui';
import { ROW_GROUPS, type Ledger, type Review, type RowGroup } from '../ledger';
import { describeGroup, describeTotal } from '../ledgerWording';
import type { OnAnswer } from '../useReview';
import { CountRow, type CountLook } from './CountRow';
import { LineCounts } from './LineCounts';
import { IgnoredCount, WarningCount } from './LossCounts';
import { RowList } from './RowList';
import { TargetCounts } from './TargetCounts';

const LOOKS: Record<RowGroup, CountLook> = {
  added: { icon: 'add-circle', tone: 'success' },
  updated: { icon: 'sync-circle', tone: 'primary' },
  known: { icon: 'checkmark-circle', tone: 'muted' },
  deleted: { icon: 'close-circle', tone: 'muted' },
  doubtful: { icon: 'help-circle', tone: 'warning' },
  pastCap: { icon: 'alert-circle', tone: 'error' },
};

interface Props {
  review: Review;
  ledger: Ledger;
  /** How many more objects the plan allows. */
  room: number;
  openGroup: RowGroup | undefined;
  onOpen(group: RowGroup | undefined): void;
  /** These two are left out once the import is saved. */
  session?: ImportSession;
  onAnswer?: OnAnswer;
}

/** What becomes of every line of the file, and of every cell and column that is not stored. */
export function LedgerCard({ review, ledger, room, openGroup, onOpen, session, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const { reading } = review;
  const counts = useMemo(
    () =>
      ROW_GROUPS.filter((group) => ledger.groups[group].length > 0).map((group) => ({
        group,
        title: t(`importLedger.groups.${group}`, { count: ledger.groups[group].length }),
        note: describeGroup(group, ledger.groups[group], review, room, t),
      })),
    [ledger, review, room, t],
  );

  return (
    <Card style={styles.card}>
      <Text variant="label" tone="secondary" style={styles.total}>
        {describeTotal(ledger, reading.table, t)}
      </Text>
      {counts.map(({ group, ...texts }) => (
        <CountRow key={group} {...LOOKS[group]} {...texts} onPress={() => onOpen(group)} />
      ))}
      <LineCounts table={reading.table} skipped={ledger.leftOut} session={session} />
      <TargetCounts ledger={ledger} />
      <WarningCount reading={reading} />
      <IgnoredCount reading={reading} session={session} />
      {openGroup ? (
        <RowList
          review={review}
          ledger={ledger}
          group={openGroup}
          subtitle={counts.find(({ group }) => group === openGroup)?.note}
          onAnswer={onAnswer}
          onClose={() => onOpen(undefined)}
        />
      ) : null}
    </Card>
  );
}

/** For a table that can be looked into, but not changed. */
export function ReadOnlyLedger(props: Pick<Props, 'review' | 'ledger' | 'room'>): ReactNode {
  const [openGroup, setOpenGroup] = useState<RowGroup>();
  return <LedgerCard {...props} openGroup={openGroup} onOpen={setOpenGroup} />;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: 4 },
  total: { paddingVertical: 10 },
});
