import type { Slot } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorDot } from '../../../components/ui';
import { conditionsOfSlot, directionLabel, wordedFor, type Column } from '../../../services/views';
import type { ViewDraft } from '../../filters';
import { FoldingCard, type Folding } from './FoldingCard';
import { overridingOrder, SlotEditor, type SlotProps } from './SlotEditor';

/** The slot's direction, and on a second line what else it does. */
function summaryOf(
  column: Column,
  { sort, highlights, aggregation }: Slot,
  draft: ViewDraft,
  t: TFunction,
): string {
  const filterCount = conditionsOfSlot(draft.conditions, column).filter(
    ({ status }) => status !== 'blank',
  ).length;
  const extras = [
    filterCount > 0 && t('viewSettings.filterCount', { count: filterCount }),
    highlights?.length && t('viewSettings.highlightCount', { count: highlights.length }),
    aggregation && t(`viewSettings.aggregation.${aggregation}`, { ...wordedFor(column.property) }),
  ];
  const direction = !overridingOrder(draft.view, column.index) && directionLabel(sort, column.property, t);
  return [direction, extras.filter(Boolean).join(' · ')].filter(Boolean).join('\n');
}

export function SlotCard({
  name,
  isOpen,
  onToggle,
  ...props
}: SlotProps & Folding & { name: string }): ReactNode {
  const { t } = useTranslation();
  const { draft, slot, column } = props;
  return (
    <FoldingCard
      mark={<ColorDot color={slot.color} />}
      caption={name}
      title={column?.property.name ?? t('viewSettings.none')}
      isUnset={!column}
      summary={column ? summaryOf(column, slot, draft, t) : undefined}
      isOpen={isOpen}
      onToggle={onToggle}
    >
      <SlotEditor {...props} />
    </FoldingCard>
  );
}
