import { LIMITS, type ViewSetting } from '@rowlark/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Sheet } from '../../components/layout';
import { SectionTitle, Text, TextField } from '../../components/ui';
import { isGroupKind } from '../../services/charts';
import type { ClassData } from '../../services/store/snapshot';
import { matchLabel, viewLabel, type ViewResult } from '../../services/views';
import { ChartSettings } from '../chart';
import { useViewDraft } from '../filters';
import { OrderCard } from './components/OrderCard';
import { SlotCard } from './components/SlotCard';

interface Props {
  dataClass: ClassData;
  view: ViewSetting;
  result: ViewResult;
  /** Puts Order first, unfolded. */
  startsWithOrder?: boolean;
  onChange(patch: Partial<ViewSetting>): void;
  onClose(): void;
}

/** A slot's index, or the Order card. */
type CardName = number | 'order';

/** Every change is saved as it is made, so there is nothing to confirm or to lose. */
export function ViewSettingsSheet({
  dataClass,
  view,
  result,
  startsWithOrder,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const draft = useViewDraft(dataClass, view, onChange);
  const [openCard, setOpenCard] = useState<CardName | undefined>(startsWithOrder ? 'order' : undefined);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);

  function toggle(card: CardName): void {
    const isAnotherOpen = openCard !== undefined && openCard !== card;
    // The other card folds, which would pull this slot's first fields out at the top.
    if (isAnotherOpen && card !== 'order') scroller.current?.scrollTo({ y: 0, animated: false });
    setOpenCard(card === openCard ? undefined : card);
  }

  const hasAxes = view.displayMode === 'chart' && !isGroupKind(view.chartKind);
  const slotNames = t(hasAxes ? 'viewSettings.axisSlots' : 'viewSettings.slots', { returnObjects: true });
  const matches = matchLabel(result.total.count, dataClass.objects.length, t);
  const orderCard = (
    <OrderCard draft={draft} result={result} isOpen={openCard === 'order'} onToggle={() => toggle('order')} />
  );
  return (
    <Sheet
      title={t('viewSettings.title')}
      subtitle={t('viewSettings.subtitle', { view: viewLabel(view, t), matches })}
      scrollRef={scroller}
      onClose={onClose}
    >
      {startsWithOrder ? orderCard : null}
      {draft.view.slots.map((slot, index) => (
        <SlotCard
          key={index}
          name={slotNames[index] ?? ''}
          draft={draft}
          index={index}
          slot={slot}
          column={result.columns[index] ?? null}
          isOpen={openCard === index}
          onToggle={() => toggle(index)}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t(view.displayMode === 'chart' ? 'viewSettings.chartSlotHint' : 'viewSettings.slotHint')}
      </Text>
      <SectionTitle title={t('viewSettings.chart')} />
      <ChartSettings view={view} result={result} onChange={onChange} />
      <SectionTitle title={t('viewSettings.more')} />
      {startsWithOrder ? null : orderCard}
      <TextField
        label={t('viewSettings.name')}
        placeholder={viewLabel({ ...view, name: '' }, t)}
        value={view.name}
        maxLength={LIMITS.viewNameLength}
        onChangeText={(name) => onChange({ name })}
      />
    </Sheet>
  );
}
