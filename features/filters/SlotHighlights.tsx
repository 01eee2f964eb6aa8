import { LIMITS, type Highlight } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorSwatches, Field } from '../../components/ui';
import { changeSlot, readHighlight, type Column } from '../../services/views';
import { ACCENTS } from '../../theme';
import { AddButton } from './components/AddButton';
import { ConditionEditor } from './components/ConditionEditor';
import { likelyHighlight } from './offers';
import type { ViewDraft } from './useViewDraft';

const COLORS_IN_TURN = [ACCENTS.red, ACCENTS.amber, ACCENTS.green, ACCENTS.violet, ACCENTS.teal];

/** The conditions that give a slot's values another colour. */
export function SlotHighlights({ draft, column }: { draft: ViewDraft; column: Column }): ReactNode {
  const { t } = useTranslation();
  const { dataClass, view, moment, change } = draft;
  const { index, property } = column;
  const slot = view.slots[index];
  const highlights = slot?.highlights ?? [];
  const set = (changed: Highlight[]): void =>
    change({ slots: changeSlot(view.slots, index, { highlights: changed }) });

  function add(): void {
    const taken = [slot, ...highlights].map((one) => one?.color);
    const { light: color } = COLORS_IN_TURN.find(({ light }) => !taken.includes(light)) ?? ACCENTS.pink;
    set([...highlights, { ...likelyHighlight(property, dataClass.objects), color }]);
  }

  return (
    <Field label={t('filters.highlights.title')} hidesLabel={highlights.length === 0}>
      {highlights.map((highlight, position) => {
        const number = position + 1;
        const replace = (changed: Highlight): void =>
          set(highlights.map((other) => (other === highlight ? changed : other)));
        return (
          <ConditionEditor
            key={position}
            kind="highlight"
            number={number}
            condition={readHighlight(highlight, column, moment)}
            objects={dataClass.objects}
            onChange={(filter) => replace({ ...filter, color: highlight.color })}
            onRemove={() => set(highlights.filter((other) => other !== highlight))}
          >
            <ColorSwatches
              label={t('filters.highlights.color', { number })}
              value={highlight.color}
              onChange={(color) => replace({ ...highlight, color })}
            />
          </ConditionEditor>
        );
      })}
      {highlights.length < LIMITS.highlightsPerSlot ? (
        <AddButton label={t('filters.highlights.add')} onPress={add} />
      ) : null}
    </Field>
  );
}
