import type { MediaKind } from '@rowlark/core';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useMediaFiles, useMediaRetry } from '../../context/media';
import { useSave } from '../../context/save';
import { useDescribeObject } from '../../hooks/useDescribeObject';
import { mayPassLater, type OwnFile } from '../../services/media/ownFiles';
import { editsToPutBack, findRefusedPlaces } from '../../services/media/refusedFiles';
import { ButtonRow } from '../ButtonRow';
import { Button, ListRow, Notice, Text } from '../ui';
import { KIND_ICONS } from './MediaField';
import { describeFailure } from './describeFailure';

const SHOWN_PLACES = 5;

/** Why the server refused these files, which objects hold them, and the ways on. */
export function RefusedUploads({ files }: { files: readonly OwnFile[] }): ReactNode {
  const { t } = useTranslation();
  const media = useMediaFiles();
  const save = useSave();
  const describeObject = useDescribeObject();
  const { confirm } = useFeedback();
  const { retry } = useMediaRetry();
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const places = useMemo(() => findRefusedPlaces(files, classes), [files, classes]);
  const putBack = editsToPutBack(places);
  const question = t(`media.uploads.${putBack.length > 0 ? 'putBack' : 'discard'}`, { returnObjects: true });
  const retriable = files.filter(mayPassLater).map(({ key }) => key);
  const reasons = new Set(
    files.flatMap(({ kind, failure }) => (failure ? describeFailure(failure, kind, t) : [])),
  );

  async function giveUp(): Promise<void> {
    if ((await confirm(question)) && (await save({ objects: putBack }))) await media.discardRefused();
  }

  return (
    <Notice
      kind="warning"
      title={t('media.uploads.refused', { count: files.length })}
      message={[...reasons].join('\n')}
    >
      {places.slice(0, SHOWN_PLACES).map(({ dataClass, object, property }) => (
        <ListRow
          key={`${object.id} ${property.id}`}
          icon={KIND_ICONS[property.type as MediaKind]}
          title={describeObject(dataClass.properties, object).title}
          note={t('media.uploads.place', { className: dataClass.name, property: property.name })}
          onPress={() => router.push(`/class/${dataClass.id}/object/${object.id}`)}
        />
      ))}
      {places.length > SHOWN_PLACES ? (
        <Text variant="caption" tone="secondary">
          {t('notSaved.more', { count: places.length - SHOWN_PLACES })}
        </Text>
      ) : null}
      <ButtonRow>
        <Button
          look={putBack.length > 0 ? 'tonal' : 'danger'}
          label={t('media.uploads.giveUp', { count: putBack.length })}
          onPress={() => void giveUp()}
        />
        {retriable.length > 0 ? (
          <Button look="tonal" label={t('media.retryAll')} onPress={() => retry(retriable)} />
        ) : null}
      </ButtonRow>
    </Notice>
  );
}
