import type { Ruler } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafts, ValueField } from '../../../components/fields';
import { moveRuler, rulerTypeOn, rulerValue, type Plot } from '../../../services/charts';

interface Props {
  ruler: Ruler;
  plot: Plot | undefined;
  onChange(ruler: Ruler): void;
}

/** What cannot be read is flagged, and the ruler stays where it was. */
export function RulerValueField({ ruler, plot, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const valueType = rulerTypeOn(ruler.axis, plot);
  const [typed, setTyped] = useState<{ draft: string; value: number }>();
  const draft = typed?.value === ruler.value ? typed.draft : drafts.write(valueType, rulerValue(ruler, plot));
  const movedTo = (text: string): Ruler | undefined =>
    moveRuler(ruler, drafts.read(valueType, text) ?? null, plot);

  function change(text: string): void {
    const moved = movedTo(text);
    setTyped({ draft: text, value: (moved ?? ruler).value });
    if (moved) onChange(moved);
  }

  const problem = draft.trim() ? t('chart.settings.rulerTooLarge') : t('chart.settings.rulerIsBlank');
  return (
    <ValueField
      selectTextOnFocus
      property={valueType}
      label={t('chart.settings.rulerValue')}
      value={draft}
      onChange={change}
      error={movedTo(draft) ? undefined : (drafts.errorOf(valueType, draft) ?? problem)}
    />
  );
}
