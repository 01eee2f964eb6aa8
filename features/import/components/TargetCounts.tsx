import { groupBy } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asList } from '../../../services/importing';
import { shortened } from '../../../services/views';
import type { Ledger } from '../ledger';
import { CountedList } from './CountedList';

/** The objects that are made for links to lead to, class by class. */
export function TargetCounts({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useTranslation();
  const byClass = groupBy([...ledger.newTargets.values()].flat(), ({ classId }) => classId);
  return Array.from(byClass, ([classId, targets]) => (
    <CountedList
      key={classId}
      icon="link"
      tone="success"
      title={t('importLedger.targets.title', { count: targets.length, name: targets[0]?.className })}
      note={asList(targets.map(({ text }) => shortened(text))).list}
      items={targets}
      entryOf={({ text }) => ({ title: shortened(text), note: t('importLedger.targets.note') })}
    />
  ));
}
