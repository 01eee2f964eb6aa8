import { OBJECT_CAPS } from '@rowlark/core';
import { router } from 'expo-router';
import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { SeePlansButton } from '../../../components/SeePlansButton';
import { BlankSlate, Button, SectionTitle } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { ledgerOf, type ImportRecord } from '../importChange';
import { countTogether } from '../ledger';
import { summarize } from '../ledgerWording';
import type { Importer } from '../useImporter';
import { ReadOnlyLedger } from './LedgerCard';

interface Props {
  header: ReactNode;
  records: ImportRecord[];
  importer: Importer;
  isNewClass: boolean;
}

export function SummaryStep({ header, records, importer, isNewClass }: Props): ReactNode {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const only = records.length === 1 ? records[0]?.into : undefined;
  const parts = useMemo(() => records.map((record) => ({ ...record, ledger: ledgerOf(record) })), [records]);
  const total = useMemo(() => countTogether(parts.map(({ ledger }) => ledger)), [parts]);
  const rest = total.groups.pastCap.length;
  const isTopTier = useSnapshot(({ cap }) => cap >= OBJECT_CAPS.t9999);
  const canGoOn = rest > 0 && (importer.room > 0 || !isTopTier);

  function finish(): void {
    // Seeing the list is when a wrong mapping shows.
    const undo = (): void => {
      if (isNewClass) router.dismissTo('/');
      void importer.undo();
    };
    toast({
      message: only
        ? t('importLedger.summary.toast', { name: only.name })
        : t('importLedger.summary.toastForSheets', { count: records.length }),
      action: { label: t('common.undo'), onPress: undo },
      isForNextScreen: true,
    });
    router.dismissTo(only ? `/class/${only.id}` : '/');
  }

  return (
    <Screen
      header={header}
      footer={<Button look={canGoOn ? 'tonal' : 'filled'} label={t('common.done')} onPress={finish} />}
    >
      <BlankSlate icon={rest > 0 ? 'lock-closed-outline' : 'checkmark'} title={summarize(total, t)}>
        {canGoOn && importer.room > 0 ? (
          <Button
            label={t('importLedger.summary.rest')}
            isBusy={importer.isSaving}
            onPress={() => importer.advance(records)}
          />
        ) : null}
        {canGoOn && importer.room === 0 ? <SeePlansButton reason="limit" /> : null}
      </BlankSlate>
      {parts.map(({ into, review, ledger }) => (
        <Fragment key={into.id}>
          {only ? null : <SectionTitle title={into.name} />}
          <ReadOnlyLedger review={review} ledger={ledger} room={importer.room} />
        </Fragment>
      ))}
      <Button
        look="plain"
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={importer.isSaving}
        onPress={importer.undo}
      />
    </Screen>
  );
}
