import { createCatalog, showFormula } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../context/account';
import { Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CellTarget } from './entries';

/** A value in full, and why it cannot be changed. */
export function LockedCell({
  target,
  lock,
}: {
  target: CellTarget;
  lock: 'calculated' | 'lapsed';
}): ReactNode {
  const { property, stored } = target;
  const { t } = useTranslation();
  const shown = useFormatter().value(property, stored);
  const formula = useSnapshot(
    ({ classes }) => property.formula && showFormula(property.formula, createCatalog(classes)),
  );
  return (
    <>
      {shown ? <Text selectable>{shown}</Text> : null}
      <Text variant="caption" tone="muted">
        {t(`table.locks.${lock}`, { formula })}
      </Text>
    </>
  );
}
