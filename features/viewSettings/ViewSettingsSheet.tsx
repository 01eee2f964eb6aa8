import { LIMITS, type ViewSetting } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle, TextField } from '../../components/ui';
import type { ClassData } from '../../services/store/snapshot';
import { editSlot, matchLabel, viewLabel, type ViewResult } from '../../services/views';
import { ChartSettings } from '../chart';
import { Sheet } from './components/Sheet';
import { SlotCard } from './components/SlotCard';
import { SlotEditor } from './components/SlotEditor';

interface Props {
  dataClass: ClassData;
  view: ViewSetting;
  result: ViewResult;
  onChange(patch: Partial<ViewSetting>): void;
  onClose(): void;
}

/** Every change is saved as it is made, so there is nothing to confirm or to lose. */
export function ViewSettingsSheet({ dataClass, view, result, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  const matches = matchLabel(result.total.count, dataClass.objects.length, t);
  return (
    <Sheet
      title={t('viewSettings.title')}
      subtitle={t('viewSettings.subtitle', { view: viewLabel(view, t), matches })}
      onClose={onClose}
    >
      {view.slots.map((slot, index) => {
        const column = result.columns[index] ?? null;
        const isOpen = index === openIndex;
        return (
          <SlotCard
            key={index}
            index={index}
            slot={slot}
            column={column}
            isOpen={isOpen}
            onToggle={() => setOpenIndex(isOpen ? undefined : index)}
          >
            <SlotEditor
              dataClass={dataClass}
              isGroup={index === 0}
              slot={slot}
              column={column}
              conditions={result.conditions.filter(({ place }) => place.slot === index)}
              onChange={(patch) => onChange({ slots: editSlot(view.slots, index, patch) })}
            />
          </SlotCard>
        );
      })}
      <TextField
        label={t('viewSettings.name')}
        placeholder={viewLabel({ ...view, name: '' }, t)}
        value={view.name}
        maxLength={LIMITS.viewNameLength}
        onChangeText={(name) => onChange({ name })}
      />
      <SectionTitle title={t('viewSettings.chart')} />
      <ChartSettings view={view} result={result} onChange={onChange} />
    </Sheet>
  );
}
