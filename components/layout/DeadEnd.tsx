import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/session';
import { BlankSlate, Button } from '../ui';
import { Screen } from './Screen';

/** For an address whose class, object or page does not exist. */
export function DeadEnd({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const home = useSession().session ? '/' : '/sign-in';
  return (
    <Screen>
      <BlankSlate icon="compass-outline" title={title} message={message}>
        <Button label={t('common.goToClasses')} onPress={() => router.dismissTo(home)} />
      </BlankSlate>
    </Screen>
  );
}
