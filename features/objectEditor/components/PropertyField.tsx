import { holdsNumbers, isComparable, valueKindOf, type DataObject, type Value } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldKindOf, useDrafts, ValueField } from '../../../components/fields';
import { Card, Field, Text } from '../../../components/ui';
import { useFocusRef } from '../../../hooks/useFocusRef';
import { useFormatter } from '../../../hooks/useFormatter';
import { currencyOrUnitOf } from '../../../services/classes';
import { needsValue } from '../../../services/entry';
import { isChanged, wasRetyped, type FormField, type ObjectForm } from '../objectForm';

interface Props {
  control: Control<ObjectForm>;
  field: FormField;
  /** As the form was opened with them, so that a sync renders no field again. */
  objects: readonly DataObject[];
  /** What a log's latest entry holds here. */
  last: Value;
  autoFocus: boolean;
  isNew: boolean;
  isIdle: boolean;
  isLast: boolean;
  isReadOnly: boolean;
  wasPicking: boolean;
  onFocus(id: string): void;
  onPicking(id: string, pick: Promise<boolean>): void;
  onChosen?(id: string): void;
  onReturnKey?(): void;
}

export const PropertyField = memo(function PropertyField(props: Props): ReactNode {
  const { control, field, objects, last, autoFocus, isNew, isIdle, isLast, isReadOnly, wasPicking } = props;
  const { id, name, stored, edited, initial } = field;
  const drafts = useDrafts();
  const formatter = useFormatter();
  const { t } = useTranslation();
  const typeNow = { type: t(`common.types.${valueKindOf(stored ?? edited)}`) };
  const isRequired = stored !== undefined && edited === stored && needsValue(stored);

  function validate(text: string | undefined): string | undefined {
    if (drafts.read(edited, text ?? initial) === null)
      return isRequired ? t('objectEditor.isRequired') : undefined;
    if (!isChanged(field, text)) return undefined;
    if (stored && stored !== edited) return t('objectEditor.noLongerFits', typeNow);
    const mistake = drafts.errorOf(edited, text);
    // Stars and a switch cannot show what was typed before the property changed.
    const isHidden = mistake && fieldKindOf(edited).entry !== 'typed' && wasRetyped(field);
    return isHidden ? t('objectEditor.hiddenEntry', { text, mistake }) : mistake;
  }

  const {
    field: { value: entered, onChange, ...registration },
    fieldState: { error },
  } = useController({ control, name: `entered.${id}`, rules: { validate } });
  const value = entered ?? initial;
  const ref = useFocusRef(control, registration);

  function hint(): string | undefined {
    if (!stored) return t('objectEditor.propertyDeleted');
    if (wasRetyped(field)) return t('objectEditor.propertyRetyped', typeNow);
    const [before, now] = [field.opened, stored].map(currencyOrUnitOf);
    if (before && now && before !== now) return t('objectEditor.measureChanged', { before, now });
    const lastText = last !== null && t('objectEditor.last', { value: formatter.value(edited, last) });
    return [isRequired && initial === '' && t('objectEditor.required'), lastText].filter(Boolean).join(' · ');
  }

  if (isReadOnly && (isComparable(edited) || !value)) {
    const shown = formatter.value(edited, drafts.read(edited, value) ?? null) || value;
    return (
      <Card>
        <Field label={name}>
          <Text selectable tone={shown ? 'text' : 'muted'}>
            {shown || t('objectEditor.noValue')}
          </Text>
        </Field>
      </Card>
    );
  }
  return (
    <ValueField
      isInObjectForm
      opensLinks
      ref={ref}
      property={edited}
      objects={objects}
      label={name}
      value={value}
      hint={hint()}
      error={error?.message}
      isIdle={isIdle}
      autoFocus={autoFocus}
      // A number that was filled in for the user gives way to the first digit.
      selectTextOnFocus={isNew && holdsNumbers(edited) && initial !== '' && entered === undefined}
      returnKeyType={isLast ? 'done' : 'next'}
      submitBehavior="submit"
      onSubmitEditing={props.onReturnKey}
      onChange={onChange}
      onFocus={() => props.onFocus(id)}
      onChosen={() => props.onChosen?.(id)}
      onPending={(outcome) => props.onPicking(id, outcome)}
      media={{ isReadOnly, wasInterrupted: wasPicking, onPicking: (pick) => props.onPicking(id, pick) }}
    />
  );
});
