import { LIMITS, PLAIN, toggled } from '@rowlark/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Screen, TopBar } from '../../../components/layout';
import { SeePlansButton } from '../../../components/SeePlansButton';
import { Button, Card, Notice, SectionTitle } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useMediaFiles } from '../../../context/media';
import { useSave } from '../../../context/save';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  findLooseLinks,
  findMisfit,
  restoreBackup,
  type BackedUpClass,
  type Backup,
} from '../../../services/backup';
import { useJob } from '../useJob';
import { JobFooter } from './JobFooter';
import { RefusalNotice } from './RefusalNotice';

interface Props {
  fileName: string;
  backup: Backup;
  onClose(): void;
}

export function RestoreStep({ fileName, backup, onClose }: Props): ReactNode {
  const { manifest } = backup;
  const [leftOut, setLeftOut] = useState<ReadonlySet<BackedUpClass>>(new Set());
  const snapshot = useSnapshot((whole) => whole);
  const media = useMediaFiles();
  const save = useSave();
  const formatter = useFormatter();
  const { t } = useTranslation();

  const chosen = manifest.classes.filter((backedUp) => !leftOut.has(backedUp));
  const count = chosen.length;
  const withoutFile = manifest.media.filter(({ file }) => file === null).length;
  const looseLinks = findLooseLinks(chosen, snapshot.classes);

  const job = useJob(async (options) => {
    const undoMessage = t('backup.restore.done', { count });
    const result = await restoreBackup(
      backup,
      chosen,
      {
        classes: snapshot.classes,
        media,
        save: (change) => save(change, { undoMessage, closesScreen: true }),
      },
      options,
    );
    // If another device took the room meanwhile, the paywall has opened to say what was skipped.
    if (result?.skipped === 0 && !options.signal?.aborted) router.dismissTo('/');
    else if (result) onClose();
  });
  const { isRunning } = job;
  const misfit = isRunning ? undefined : findMisfit(chosen, snapshot);

  const footer = (
    <JobFooter job={job} label={t('backup.restore.working')}>
      <Button
        label={t('backup.restore.action', { count })}
        disabled={count === 0 || misfit !== undefined}
        onPress={job.start}
      />
      <Button look="plain" label={t('common.cancel')} onPress={onClose} />
    </JobFooter>
  );

  return (
    <Screen header={<TopBar title={t('backup.restore.title')} />} footer={footer}>
      <Notice
        icon="archive-outline"
        title={fileName}
        message={t('backup.restore.madeAt', { date: formatter.value(PLAIN.date, manifest.createdAt) })}
      />
      <RefusalNotice error={job.error} />
      {misfit ? (
        <Notice
          kind="warning"
          title={t('backup.restore.misfitTitle')}
          message={t(`backup.restore.misfits.${misfit.reason}`, {
            ...LIMITS,
            objects: t('common.objectCount', { count: misfit.count }),
            count: misfit.room,
          })}
        >
          <SeePlansButton reason={misfit.reason} />
        </Notice>
      ) : null}
      {withoutFile > 0 ? (
        <Notice kind="warning" message={t('backup.restore.withoutMedia', { count: withoutFile })} />
      ) : null}
      <SectionTitle title={t('backup.restore.classes')} />
      <Card>
        {manifest.classes.map((backedUp, index) => (
          <ChoiceRow
            key={index}
            role="checkbox"
            title={backedUp.name}
            note={t('common.objectCount', { count: backedUp.objectCount })}
            isChosen={!leftOut.has(backedUp)}
            disabled={isRunning}
            onPress={() => setLeftOut(toggled(leftOut, [backedUp]))}
          />
        ))}
      </Card>
      {looseLinks.length > 0 ? (
        <Notice
          kind="warning"
          message={t('backup.restore.looseLinks', { count: looseLinks.length, names: looseLinks.join(', ') })}
        />
      ) : null}
    </Screen>
  );
}
