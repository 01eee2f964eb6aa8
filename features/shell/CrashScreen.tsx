import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout';
import { BlankSlate, Button } from '../../components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <BlankSlate
        icon="alert-circle-outline"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
      >
        <Button label={t('common.retry')} onPress={() => void retry()} />
      </BlankSlate>
    </Screen>
  );
}
