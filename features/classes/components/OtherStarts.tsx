import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';

/** The two ways to a class besides designing it. Without a plan, all three go as far as Save. */
export function OtherStarts({ look }: { look: 'tonal' | 'plain' }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button look={look} label={t('classes.fromFile')} onPress={() => router.navigate('/import')} />
      <Button look={look} label={t('classes.fromTemplate')} onPress={() => router.navigate('/templates')} />
    </>
  );
}
