import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';

export function ClassNotices(): ReactNode {
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const { t } = useTranslation();
  return canWrite ? null : (
    <Notice
      icon="lock-closed-outline"
      title={t('classView.readOnly.title')}
      message={t('classView.readOnly.message')}
    >
      <Button
        look="plain"
        label={t('classView.readOnly.action')}
        onPress={() => router.navigate('/paywall')}
      />
    </Notice>
  );
}
