import { OBJECT_CAPS } from '@rowlark/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { SeePlansButton } from '../../../components/SeePlansButton';
import { BlankSlate, Button } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { ledgerOf, type ImportRecord } from '../importChange';
import type { RowGroup } from '../ledger';
import { summarize } from '../ledgerWording';
import type { Importer } from '../useImporter';
import { LedgerCard } from './LedgerCard';

interface Props {
  header: ReactNode;
  record: ImportRecord;
  importer: Importer;
  isNewClass: boolean;
}

export function SummaryStep({ header, record, importer, isNewClass }: Props): ReactNode {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { into, review } = record;
  const ledger = useMemo(() => ledgerOf(record), [record]);
  const [openGroup, setOpenGroup] = useState<RowGroup>();
  const rest = ledger.groups.pastCap.length;
  const isTopTier = useSnapshot(({ cap }) => cap >= OBJECT_CAPS.t9999);
  const canGoOn = rest > 0 && (importer.room > 0 || !isTopTier);

  function finish(): void {
    // Seeing the list is when a wrong mapping shows.
    const undo = (): void => {
      if (isNewClass) router.dismissTo('/');
      void importer.undo();
    };
    toast({
      message: t('importLedger.summary.toast', { name: into.name }),
      action: { label: t('common.undo'), onPress: undo },
      isForNextScreen: true,
    });
    router.dismissTo(`/class/${into.id}`);
  }

  return (
    <Screen
      header={header}
      footer={<Button look={canGoOn ? 'tonal' : 'filled'} label={t('common.done')} onPress={finish} />}
    >
      <BlankSlate icon={rest > 0 ? 'lock-closed-outline' : 'checkmark'} title={summarize(ledger, t)}>
        {canGoOn && importer.room > 0 ? (
          <Button
            label={t('importLedger.summary.rest')}
            isBusy={importer.isSaving}
            onPress={() => importer.advance(record)}
          />
        ) : null}
        {canGoOn && importer.room === 0 ? <SeePlansButton reason="limit" /> : null}
      </BlankSlate>
      <LedgerCard
        review={review}
        ledger={ledger}
        room={importer.room}
        openGroup={openGroup}
        onOpen={setOpenGroup}
      />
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
