import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useWhenSubscribed } from '../../../hooks/useWhenSubscribed';

/** The two ways to a class besides designing it. */
export function OtherStarts({ look }: { look: 'tonal' | 'plain' }): ReactNode {
  const whenSubscribed = useWhenSubscribed();
  const { t } = useTranslation();
  return (
    <>
      <Button
        look={look}
        label={t('classes.fromFile')}
        onPress={whenSubscribed(() => router.navigate('/import'))}
      />
      <Button look={look} label={t('classes.fromTemplate')} onPress={() => router.navigate('/templates')} />
    </>
  );
}
