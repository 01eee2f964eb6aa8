import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { restartApp, watchNewRelease } from '../services/platform/homeScreen';
import { Button, Notice } from './ui';

/** Offers the web app's new release once it has arrived. It restarts the app, so it belongs on no form. */
export function NewReleaseNotice(): ReactNode {
  const [isReady, setReady] = useState(false);
  const { t } = useTranslation();
  useEffect(() => watchNewRelease(() => setReady(true)), []);
  if (!isReady) return null;
  return (
    <Notice
      icon="arrow-up-circle-outline"
      title={t('shell.release.title')}
      message={t('shell.release.message')}
    >
      <Button label={t('shell.release.update')} onPress={() => void restartApp()} />
    </Notice>
  );
}
