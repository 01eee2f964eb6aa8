import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lookForNewRelease } from '../services/platform/homeScreen';
import { Notice } from './ui';

/** Says what is kept but cannot be used until the app is updated. Without a message it shows nothing. */
export function UpdateNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void (message && lookForNewRelease()), [message]);
  if (!message) return null;
  return <Notice kind="warning" icon="arrow-up-circle-outline" title={t('newer.title')} message={message} />;
}
