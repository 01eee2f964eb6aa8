import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { isApplied, type Condition } from '../../services/views';

interface Props {
  conditions: readonly Condition[];
  onPress(): void;
}

export function FilterButton({ conditions, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const isInUse = conditions.some(isApplied);
  return (
    <IconButton
      icon={isInUse ? 'funnel' : 'funnel-outline'}
      tone={isInUse ? 'primary' : undefined}
      label={t('filters.title')}
      onPress={onPress}
    />
  );
}
