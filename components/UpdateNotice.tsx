import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './ui';

/** Says what is kept but cannot be used until the app is updated. Without a message it shows nothing. */
export function UpdateNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  if (!message) return null;
  return <Notice kind="warning" icon="arrow-up-circle-outline" title={t('newer.title')} message={message} />;
}
