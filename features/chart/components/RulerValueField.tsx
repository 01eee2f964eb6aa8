import type { Ruler } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafts, ValueField } from '../../../components/fields';
import { moveRuler, rulerValue, scaleOn, type Plot } from '../../../services/charts';

interface Props {
  ruler: Ruler;
  plot: Plot | undefined;
  onChange(ruler: Ruler): void;
}

/** What cannot be read is flagged, and the ruler stays where it was. */
export function RulerValueField({ ruler, plot, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const type = scaleOn(ruler.axis, plot) === 'date' ? 'date' : 'double';
  const [typed, setTyped] = useState<{ draft: string; value: number }>();
  const draft = typed?.value === ruler.value ? typed.draft : drafts.write(type, rulerValue(ruler, plot));
  const movedTo = (text: string): Ruler | undefined =>
    moveRuler(ruler, drafts.read(type, text) ?? null, plot);

  function change(text: string): void {
    const moved = movedTo(text);
    setTyped({ draft: text, value: (moved ?? ruler).value });
    if (moved) onChange(moved);
  }

  const problem = draft.trim() ? t('chart.settings.rulerTooLarge') : t('chart.settings.rulerIsBlank');
  return (
    <ValueField
      selectTextOnFocus
      type={type}
      label={t('chart.settings.rulerValue')}
      value={draft}
      onChange={change}
      error={movedTo(draft) ? undefined : (drafts.errorOf(type, draft) ?? problem)}
    />
  );
}
