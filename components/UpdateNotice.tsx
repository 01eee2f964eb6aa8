import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lookForNewRelease } from '../services/platform/homeScreen';
import { Notice, WarningLink } from './ui';

const ICON = 'arrow-up-circle-outline';

interface Props {
  message: string;
  /** Makes it one line, which leads to the message. */
  onOpen?(): void;
}

/** Says what is kept but cannot be used until the app is updated. Without a message it shows nothing. */
export function UpdateNotice({ message, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void (message && lookForNewRelease()), [message]);
  if (!message) return null;
  if (onOpen) return <WarningLink icon={ICON} title={t('newer.title')} onPress={onOpen} />;
  return <Notice kind="warning" icon={ICON} title={t('newer.title')} message={message} />;
}
