import { holdsDates, LIMITS, type PropertyDefault } from '@rowlark/core';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafts, ValueField } from '../../../../components/fields';
import { Field, RadioChips } from '../../../../components/ui';
import { useClass } from '../../../../context/account';
import type { PropertySettings } from '../../../../services/classes';
import { defaultOf } from '../../../../services/entry';
import type { SettingsProps } from './props';

type DefaultKind = PropertyDefault['kind'];

const FOR_DATES: DefaultKind[] = ['none', 'today', 'now', 'last', 'value'];
const FOR_OTHERS: DefaultKind[] = ['none', 'last', 'value'];

interface Props extends SettingsProps {
  /** All of the class's properties, in their order. */
  siblings: readonly PropertySettings[];
}

export function DefaultSettings({ settings, context, siblings, onChange, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const fixed = settings.default?.kind === 'value' ? settings.default.value : undefined;
  // Undefined unless a fixed value is wanted.
  const [draft, setDraft] = useState(fixed === undefined ? undefined : drafts.write(settings, fixed));
  const [wasRefused, setRefused] = useState(false);
  const input = useRef<{ focus(): void }>(null);
  // Only a date's usual default depends on the class's objects and views.
  const dateClass = useClass(context.saved && holdsDates(context.saved) ? context.saved.classId : undefined);
  const { objects = [], views = [] } = dateClass ?? {};
  const inForce = defaultOf(settings, { properties: siblings, objects, views });

  function errorOf(text: string): string | undefined {
    return text.length > LIMITS.stringLength
      ? t('fields.errors.string', LIMITS)
      : drafts.errorOf(settings, text);
  }

  useImperativeHandle(ref, () => ({
    settle() {
      if (!errorOf(draft ?? '')) return true;
      setRefused(true);
      input.current?.focus();
      return false;
    },
  }));

  function setFixed(text: string): void {
    setDraft(text);
    const value = errorOf(text) ? null : (drafts.read(settings, text) ?? null);
    onChange({ ...settings, default: value === null ? { kind: 'none' } : { kind: 'value', value } });
  }

  function choose(kind: DefaultKind): void {
    if (kind === 'value') return setFixed(draft ?? '');
    setDraft(undefined);
    onChange({ ...settings, default: { kind } });
  }

  return (
    <>
      <Field label={t('classEditor.defaults.label')}>
        <RadioChips
          label={t('classEditor.defaults.label')}
          choices={(holdsDates(settings) ? FOR_DATES : FOR_OTHERS).map((value) => ({
            value,
            label: t(`classEditor.defaults.${value}`),
          }))}
          value={draft === undefined ? inForce.kind : 'value'}
          onChange={choose}
        />
      </Field>
      {draft === undefined ? null : (
        <ValueField
          ref={(field) => void (input.current = field)}
          objects={context.objects}
          property={settings}
          label={t('classEditor.defaults.field')}
          value={draft}
          onChange={setFixed}
          error={wasRefused ? errorOf(draft) : undefined}
        />
      )}
    </>
  );
}
