import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { useMediaRetry } from '../../context/media';
import { failedMediaOf } from '../../services/media/mediaState';
import type { ClassData } from '../../services/store/snapshot';
import { ButtonRow } from '../ButtonRow';
import { Button, Notice } from '../ui';

/** Offers to try all of a class's failed pictures and movies again. Nothing when there are none. */
export function FailedMediaNotice({
  dataClass: { id, properties, objects },
}: {
  dataClass: ClassData;
}): ReactNode {
  const { t } = useTranslation();
  const { retry, isRetrying } = useMediaRetry();
  const assets = useSnapshot((snapshot) => snapshot.assets);
  const local = useSnapshot((snapshot) => snapshot.local);
  const {
    retriable,
    objectId,
    kind = 'both',
  } = useMemo(
    () => failedMediaOf({ properties, objects }, { assets, local }),
    [properties, objects, assets, local],
  );
  if (retriable.length === 0) return null;
  return (
    <Notice kind="warning" title={t(`media.failedInClass.${kind}`, { count: retriable.length })}>
      <ButtonRow>
        <Button
          look="plain"
          label={t('media.failedInClass.open', { count: retriable.length })}
          onPress={() => router.navigate(`/class/${id}/object/${objectId}`)}
        />
        <Button
          look="tonal"
          icon="refresh"
          label={t('media.retryAll')}
          isBusy={isRetrying}
          onPress={() => retry(retriable)}
        />
      </ButtonRow>
    </Notice>
  );
}
