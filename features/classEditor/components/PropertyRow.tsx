import { LIMITS, type Property, type PropertyType } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Select, TextField } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { nameError } from '../../../services/classes';
import { isBlankRow, type ClassForm } from '../classForm';
import type { RowActions } from '../usePropertyRows';
import { DraggableRow, type DraggableRowProps } from './DraggableRow';
import { RetypeWarning } from './RetypeWarning';
import { RowMenuButton } from './RowMenuButton';

const TYPES: PropertyType[] = ['string', 'integer', 'double', 'date', 'text', 'picture', 'movie'];

interface Props extends DraggableRowProps {
  control: Control<ClassForm>;
  saved: Property | undefined;
  /** Those of the class's properties that have no row, since they need a newer Rowlark. */
  unlistedNames: readonly string[] | undefined;
  /** The row that was added last takes the focus. */
  isAdded: boolean;
  actions: RowActions;
}

export const PropertyRow = memo(function PropertyRow({
  control,
  saved,
  unlistedNames = [],
  isAdded,
  actions,
  ...row
}: Props): ReactNode {
  const { id } = row;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();
  const { value: type, onChange: setType } = useController({ control, name: `rows.${id}.type` }).field;

  function validate(name: string, { order, rows }: ClassForm): string | undefined {
    if (saved ? name === saved.name : isBlankRow({ id, name, type })) return undefined;
    const taken = order.flatMap((other) => (other === id ? [] : (rows[other]?.name ?? [])));
    return nameError(t, name, LIMITS.propertyNameLength, [...taken, ...unlistedNames]);
  }

  const {
    field: { onChange, ...nameField },
    fieldState,
  } = useController({ control, name: `rows.${id}.name`, rules: { validate } });
  const title = nameField.value.trim() || t('classEditor.unnamedProperty');

  return (
    <DraggableRow {...row}>
      <View style={[styles.inputs, isCramped && styles.stacked]}>
        <TextField
          {...nameField}
          hidesLabel
          label={t('classEditor.propertyName')}
          placeholder={t('classes.name')}
          autoFocus={isAdded}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={onChange}
          onSubmitEditing={() => actions.focusAfter(id)}
          error={fieldState.error?.message}
          style={isCramped ? styles.ownLine : styles.name}
          contentStyle={styles.nameText}
        />
        <Select
          hidesLabel
          look="pill"
          label={t('classEditor.propertyType', { name: title })}
          choices={TYPES.map((value) => ({
            value,
            label: t(`common.types.${value}`),
            detail: t(`classEditor.typeNotes.${value}`),
          }))}
          value={type}
          onChange={setType}
          style={isCramped ? styles.typeBelow : [styles.type, { width: 54 + 50 * fontScale }]}
        />
        <RowMenuButton id={id} name={title} actions={actions} />
      </View>
      {saved && saved.type !== type ? <RetypeWarning property={saved} newType={type} /> : null}
    </DraggableRow>
  );
});

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: 2 },
  name: { flex: 1, minWidth: 0, marginTop: -2 },
  nameText: { paddingLeft: 12, paddingRight: 4 },
  type: { marginLeft: 6 },
  stacked: { flexWrap: 'wrap', rowGap: 8, paddingBottom: 8 },
  typeBelow: { flexGrow: 1, flexBasis: '50%' },
  ownLine: { width: '100%', paddingRight: 12 },
});
