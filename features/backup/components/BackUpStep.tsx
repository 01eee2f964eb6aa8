import { calendarDayAt, LIMITS, sumOf, toMegabytes } from '@rowlark/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldChangesOption } from '../../../components/HeldChangesOption';
import { Screen, TopBar } from '../../../components/layout';
import { Button, Card, ListRow, Notice, SectionTitle, Select, SwitchRow, Text } from '../../../components/ui';
import { UpdateNotice } from '../../../components/UpdateNotice';
import { useSnapshot } from '../../../context/account';
import { useFileContent } from '../../../context/heldChanges';
import { useMediaFiles } from '../../../context/media';
import { useServices } from '../../../context/services';
import { useDeliverFile } from '../../../hooks/useShareFile';
import { BackupError, usedMedia, writeBackup } from '../../../services/backup';
import type { ShareOutcome } from '../../../services/files/files';
import { withUnsentAssets } from '../../../services/store/withHeldChanges';
import { zipFile } from '../../../services/zip/writeZip';
import { useJob, type Job } from '../useJob';
import { JobFooter } from './JobFooter';

function Outcome({
  result,
  error,
}: Job<{ delivery: ShareOutcome; unfetched: number } | undefined>): ReactNode {
  const { t } = useTranslation();
  if (error) {
    const message =
      error instanceof BackupError
        ? t('backup.tooMuchData', { megabytes: toMegabytes(LIMITS.backupDataBytes) })
        : t('backup.failedNote');
    return <Notice kind="error" title={t('backup.failed')} message={message} />;
  }
  if (!result) return null;
  return (
    <>
      {result.delivery === 'saved' ? (
        <Notice kind="success" title={t('backup.created')} message={t('backup.createdNote')} />
      ) : (
        <Notice title={t('backup.offered')} message={t('backup.offeredNote')} />
      )}
      {result.unfetched > 0 ? (
        <Notice kind="warning" message={t('backup.unfetched', { count: result.unfetched })} />
      ) : null}
    </>
  );
}

/** Its children are the way to a restore, which is closed while a backup is being made. */
export function BackUpStep({ children }: PropsWithChildren): ReactNode {
  const [classId, setClassId] = useState(useLocalSearchParams<{ classId?: string }>().classId);
  const [withMedia, setWithMedia] = useState(true);
  const content = useFileContent(classId);
  const assets = useSnapshot(withUnsentAssets);
  const newerClassCount = useSnapshot((snapshot) => snapshot.newerClassCount);
  const files = useMediaFiles();
  const deliver = useDeliverFile();
  const { clock } = useServices();
  const { t } = useTranslation();

  const all = content.classes;
  const only = all.find(({ id }) => id === classId);
  const classes = useMemo(() => (only ? [only] : all), [only, all]);
  const media = useMemo(() => usedMedia(classes, assets), [classes, assets]);
  const newerNames = classes.flatMap(({ name, newer }) => (newer ? name : [])).join(', ');

  const job = useJob(async (options) => {
    const now = clock.now();
    const day = calendarDayAt(now);
    const title = t('backup.fileTitle', { name: only?.name ?? t('common.appName'), day });
    const mediaSource = withMedia ? files : undefined;
    const { entries, mediaFiles } = writeBackup({ classes, media, mediaSource, now }, options);
    const delivery = await deliver(zipFile(title, entries));
    return delivery && { delivery, unfetched: withMedia ? media.length - mediaFiles.size : 0 };
  });
  const { isRunning } = job;

  const footer = (
    <JobFooter job={job} label={t('backup.creating')}>
      <Button icon="archive-outline" label={t('backup.create')} onPress={job.start} />
    </JobFooter>
  );
  const leftOut = [
    newerNames && t('newer.backup', { names: newerNames }),
    newerClassCount > 0 && t('newer.classes', { count: newerClassCount }),
  ];

  return (
    <Screen header={<TopBar title={t('backup.title')} />} footer={all.length > 0 ? footer : undefined}>
      <Outcome {...job} />
      <UpdateNotice message={leftOut.filter(Boolean).join(' ')} />
      <SectionTitle title={t('backup.backUp')} />
      {all.length === 0 ? (
        <Text tone="secondary">{t('backup.noClasses')}</Text>
      ) : (
        <Card>
          <Select
            label={t('backup.scope')}
            choices={[
              { value: undefined, label: t('backup.allClasses') },
              ...all.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={only?.id}
            onChange={setClassId}
            disabled={isRunning}
          />
          <ListRow
            title={t('backup.contents', {
              classes: t('records.classes', { count: classes.length }),
              objects: t('common.objectCount', { count: sumOf(classes, ({ objects }) => objects.length) }),
            })}
            note={t('backup.contentsNote')}
          />
          {media.length > 0 ? (
            <SwitchRow
              label={t('backup.withMedia')}
              note={t('backup.mediaNote', {
                count: media.length,
                megabytes: toMegabytes(sumOf(media, ({ byteSize }) => byteSize)) || 1,
              })}
              value={withMedia}
              onChange={setWithMedia}
              disabled={isRunning}
            />
          ) : null}
        </Card>
      )}
      <HeldChangesOption content={content} disabled={isRunning} />
      {isRunning ? null : children}
    </Screen>
  );
}
