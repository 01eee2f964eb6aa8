import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { splitSavedFiles } from '../../services/media/ownFiles';
import { Card, ListRow } from '../ui';
import { RefusedUploads } from './RefusedUploads';
import { UploadProgress } from './UploadProgress';

/** The files that only this device has. Nothing when there are none. */
export function UploadsNotice(): ReactNode {
  const { t } = useTranslation();
  const local = useSnapshot((snapshot) => snapshot.local);
  const { waiting, refused } = useMemo(() => splitSavedFiles(local), [local]);
  return (
    <>
      {waiting.length > 0 ? (
        <Card>
          <ListRow
            icon="cloud-upload-outline"
            title={t('media.uploads.waiting', { count: waiting.length })}
          />
          <UploadProgress keys={waiting.map(({ key }) => key)} />
        </Card>
      ) : null}
      {refused.length > 0 ? <RefusedUploads files={refused} /> : null}
    </>
  );
}
