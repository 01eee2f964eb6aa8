import { holdsStrings, isBasic, isMediaKind, PLAIN, type DataObject } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Suggestions, useDrafts, ValueField } from '../../../components/fields';
import { MediaField } from '../../../components/media';
import { Card, Field, Text } from '../../../components/ui';
import { isChanged, type FormField, type ObjectForm } from '../objectForm';

interface Props {
  control: Control<ObjectForm>;
  field: FormField;
  autoFocus: boolean;
  isLast: boolean;
  isReadOnly: boolean;
  onFocus(id: string): void;
  onPicking(id: string, pick: Promise<boolean>): void;
  wasPicking: boolean;
  /** Given to the field in use alone, so that a sync renders none of the others again. */
  active: { objects: readonly DataObject[]; goOn(): void } | undefined;
}

export const PropertyField = memo(function PropertyField(props: Props): ReactNode {
  const { control, field, autoFocus, isLast, isReadOnly, onFocus, onPicking, wasPicking, active } = props;
  const { id, name, type, openedType, storedType } = field;
  const drafts = useDrafts();
  const { t } = useTranslation();
  const typeNow = { type: t(`common.types.${storedType ?? type}`) };

  function validate(text: string | undefined): string | undefined {
    if (!isChanged(field, text) || text === '') return undefined;
    if (storedType && storedType !== type) return t('objectEditor.noLongerFits', typeNow);
    return isMediaKind(type) ? undefined : drafts.errorOf(PLAIN[type], text);
  }

  function describeChange(): string | undefined {
    if (!storedType) return t('objectEditor.propertyDeleted');
    return storedType === openedType ? undefined : t('objectEditor.propertyRetyped', typeNow);
  }

  const {
    field: { value = field.initial, onChange, ref },
    fieldState: { error },
  } = useController({ control, name: `entered.${id}`, rules: { validate } });

  if (isMediaKind(type)) {
    return (
      <MediaField
        kind={type}
        label={name}
        value={value || null}
        onChange={(key) => onChange(key ?? '')}
        onPicking={(pick) => onPicking(id, pick)}
        wasInterrupted={wasPicking}
        isReadOnly={isReadOnly}
        error={error?.message}
      />
    );
  }
  if (isReadOnly) {
    return (
      <Card>
        <Field label={name}>
          <Text selectable tone={value ? 'text' : 'muted'}>
            {value || t('objectEditor.noValue')}
          </Text>
        </Field>
      </Card>
    );
  }
  const returnKey = {
    returnKeyType: isLast ? 'done' : 'next',
    submitBehavior: 'submit',
    onSubmitEditing: active?.goOn,
  } as const;
  return (
    <View>
      <ValueField
        {...(isBasic(field) ? returnKey : undefined)}
        ref={ref}
        property={PLAIN[type]}
        label={name}
        value={value}
        autoFocus={autoFocus}
        onChange={onChange}
        onFocus={() => onFocus(id)}
        hint={describeChange()}
        error={error?.message}
      />
      {active && holdsStrings(field) ? (
        <Suggestions objects={active.objects} propertyId={id} typed={value} onPick={onChange} />
      ) : null}
    </View>
  );
});
