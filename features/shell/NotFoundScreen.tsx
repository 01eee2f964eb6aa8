import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd } from '../../components/layout';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return <DeadEnd title={t('shell.notFound.title')} message={t('shell.notFound.message')} />;
}
