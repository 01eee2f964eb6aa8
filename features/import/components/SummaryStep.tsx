import { OBJECT_CAPS } from '@rowlark/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningList } from '../../../components/importing';
import { Screen } from '../../../components/layout';
import { SeePlansButton } from '../../../components/SeePlansButton';
import { BlankSlate, Button, Notice } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { describeMessage } from '../../../services/importing';
import { countRest, summarize, type ImportRecord } from '../importChange';
import type { Importer } from '../useImporter';

interface Props {
  header: ReactNode;
  record: ImportRecord;
  importer: Importer;
  isNewClass: boolean;
}

export function SummaryStep({ header, record, importer, isNewClass }: Props): ReactNode {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { into, reading, match } = record.order;
  const rest = countRest(record);
  const isTopTier = useSnapshot(({ cap }) => cap >= OBJECT_CAPS.t9999);
  const canGoOn = rest > 0 && (importer.room > 0 || !isTopTier);
  const updated = match?.changed.length ?? 0;
  const skippedRows = reading.notices.find(({ code }) => code === 'brokenRows');

  function finish(): void {
    router.dismissTo(`/class/${into.id}`);
    // Seeing the list is when a wrong mapping shows.
    const undo = (): void => {
      if (isNewClass) router.dismissTo('/');
      void importer.undo();
    };
    toast({
      message: t('importing.summary.toast', { name: into.name }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  return (
    <Screen
      header={header}
      footer={<Button look={canGoOn ? 'tonal' : 'filled'} label={t('common.done')} onPress={finish} />}
    >
      <BlankSlate
        icon={rest > 0 ? 'lock-closed-outline' : 'checkmark'}
        title={summarize(record, t)}
        message={updated > 0 ? t('importing.summary.updated', { count: updated }) : undefined}
      >
        {canGoOn && importer.room > 0 ? (
          <Button
            label={t('importing.summary.rest')}
            isBusy={importer.isSaving}
            onPress={() => importer.advance(record)}
          />
        ) : null}
        {canGoOn && importer.room === 0 ? <SeePlansButton reason="limit" /> : null}
        <Button
          look="plain"
          icon="arrow-undo-outline"
          label={t('common.undo')}
          disabled={importer.isSaving}
          onPress={importer.undo}
        />
      </BlankSlate>
      {skippedRows ? <Notice kind="warning" message={describeMessage(skippedRows, t)} /> : null}
      <WarningList reading={reading} />
    </Screen>
  );
}
