import { isCalculated, LIMITS, valueKindOf, type Property } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, TextField, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useFocusRef } from '../../../hooks/useFocusRef';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { isReshaped, nameError, type PropertySettings } from '../../../services/classes';
import { CORNERS, SIZES } from '../../../theme';
import { isBlankRow, type ClassForm } from '../classForm';
import type { PropertyRowActions } from '../usePropertyRows';
import { useValuePlan } from '../useValuePlan';
import { DraggableRow, type DraggableRowProps } from './DraggableRow';
import { FormulaSummary } from './FormulaSummary';
import { RetypeWarning } from './RetypeWarning';
import { RowMenuButton } from './RowMenuButton';
import { SettingsSummary } from './SettingsSummary';

/** A longer name gets a line of its own. */
const LONGEST_SHARED_NAME = 20;

interface Props extends DraggableRowProps {
  control: Control<ClassForm>;
  classId: string;
  saved: Property | undefined;
  /** The property that gives the class's objects their titles. */
  title: PropertySettings | undefined;
  /** Those of the class's properties that have no row, since they need a newer Rowlark. */
  unlistedNames: readonly string[] | undefined;
  /** The row that was added last takes the focus. */
  isAdded: boolean;
  actions: PropertyRowActions;
}

const RowWarning = memo(function RowWarning({
  saved,
  settings,
  title,
}: Pick<Props, 'saved' | 'title'> & { settings: PropertySettings }): ReactNode {
  return <RetypeWarning loss={useValuePlan(saved, settings, title)?.loss} style={useStyles().warning} />;
});

export const PropertyRow = memo(function PropertyRow({
  control,
  classId,
  saved,
  title,
  unlistedNames = [],
  isAdded,
  actions,
  ...row
}: Props): ReactNode {
  const { id } = row;
  const styles = useStyles();
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const settings = useController({ control, name: `rows.${id}.settings` }).field.value;

  function validate(name: string, { order, rows }: ClassForm): string | undefined {
    const own = rows[id];
    if (saved ? name === saved.name : own && isBlankRow(own)) return undefined;
    const taken = order.flatMap((other) => (other === id ? [] : (rows[other]?.name ?? [])));
    return nameError(t, name, LIMITS.propertyNameLength, [...taken, ...unlistedNames]);
  }

  const {
    field: { onChange, ...nameField },
    fieldState,
  } = useController({ control, name: `rows.${id}.name`, rules: { validate } });
  const nameRef = useFocusRef(control, nameField);
  const name = nameField.value.trim() || t('classEditor.unnamedProperty');
  const kindName = t(isCalculated(settings) ? 'formulas.kind' : `common.types.${valueKindOf(settings)}`);
  const isStacked = isCramped || name.length > LONGEST_SHARED_NAME;

  return (
    <DraggableRow {...row}>
      <View style={[styles.inputs, isStacked && styles.stacked]}>
        <TextField
          {...nameField}
          ref={nameRef}
          hidesLabel
          wraps
          label={t('classEditor.propertyName')}
          placeholder={t('classes.name')}
          autoFocus={isAdded}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
          onSubmitEditing={() => actions.focusAfter(id)}
          error={fieldState.error?.message}
          style={isStacked ? styles.ownLine : styles.name}
          contentStyle={styles.nameText}
        />
        <Touchable
          aria-label={`${t('classEditor.propertyType', { name })}: ${kindName}`}
          onPress={() => actions.open(id, { startsWithTiles: !settings.format && !settings.formula })}
          style={[styles.kind, isStacked ? styles.kindBelow : styles.kindBeside]}
        >
          <Text variant="label" tone="onPrimaryTint" numberOfLines={1}>
            {kindName}
          </Text>
          <Icon name="chevron-forward" size={16} tone="onPrimaryTint" />
        </Touchable>
        <RowMenuButton id={id} name={name} actions={actions} />
      </View>
      {isCalculated(settings) ? <FormulaSummary control={control} classId={classId} id={id} /> : null}
      <SettingsSummary settings={settings} />
      {saved && isReshaped(saved, settings) ? (
        <RowWarning saved={saved} settings={settings} title={title} />
      ) : null}
    </DraggableRow>
  );
});

const useStyles = themedStyles((palette) => ({
  inputs: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: 2 },
  name: { flex: 1, minWidth: 0, marginTop: -2 },
  nameText: { paddingLeft: 12, paddingRight: 4 },
  kind: {
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingLeft: 14,
    paddingRight: 8,
    borderRadius: CORNERS.pill,
    backgroundColor: palette.primaryTint,
  },
  kindBeside: { minWidth: 100, marginLeft: 6 },
  stacked: { flexWrap: 'wrap', rowGap: 8, paddingBottom: 4 },
  kindBelow: { flexGrow: 1, flexBasis: '50%' },
  ownLine: { width: '100%', paddingRight: 12 },
  warning: { marginTop: 8, marginRight: 12 },
}));
