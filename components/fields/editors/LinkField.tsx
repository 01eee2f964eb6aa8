import { linkedClassIdOf, type DataObject } from '@rowlark/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useClass } from '../../../context/account';
import { themedStyles } from '../../../hooks/themedStyles';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import { useFormatter } from '../../../hooks/useFormatter';
import { CORNERS } from '../../../theme';
import { Chip, ChipRow, Icon, IconButton, Text, Touchable } from '../../ui';
import type { EditorProps } from '../props';
import { ChosenField } from './ChosenField';
import { ObjectPicker } from './ObjectPicker';
import { inPickingOrder, usedLabels } from './offers';
import { useTargetAdding } from './useTargetAdding';

const LATEST_OFFERED = 3;

/** One object of another class, by its title. While it is empty, those that were linked last are a tap away. */
export function LinkField({
  property,
  objects,
  isOperand,
  opensLinks,
  onChosen,
  onPending,
  field,
}: EditorProps): ReactNode {
  const { label, value, onChange } = field;
  const styles = useStyles();
  const formatter = useFormatter();
  const describeObject = useDescribeObject();
  const { t } = useTranslation();
  const linked = useClass(linkedClassIdOf(property));
  const [isPicking, setPicking] = useState(false);
  const [latestIds] = useState(() => usedLabels(property, objects).slice(0, LATEST_OFFERED));
  const candidates = useMemo(() => isPicking && linked && inPickingOrder(linked), [isPicking, linked]);
  const { additionOf, failure } = useTargetAdding(linked, {
    onAdded: choose,
    onIncomplete: opensLinks ? openTarget : undefined,
    onPending,
  });

  const findLive = (objectId: string): DataObject | undefined =>
    linked?.objects.find(({ id }) => id === objectId);
  const titleOf = (object: DataObject): string => describeObject(linked?.properties ?? [], object).title;
  const target = value ? findLive(value) : undefined;
  const latest = value ? [] : latestIds.flatMap((id) => findLive(id) ?? []);
  const placeholder = linked
    ? t('fields.link.choose', { className: linked.name })
    : t('fields.link.classGone');
  const shown = target ? titleOf(target) : formatter.value(property, value || null) || placeholder;
  const error = field.error ?? (value ? undefined : failure);

  function choose(objectId: string): void {
    onChange(objectId);
    onChosen?.();
  }

  function openTarget(objectId: string): void {
    if (linked) router.push(`/class/${linked.id}/object/${objectId}`);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <ChosenField field={{ ...field, error }}>
      <View style={[styles.box, error ? styles.invalid : null]}>
        <Touchable
          aria-label={`${label}: ${shown}`}
          aria-expanded={isPicking}
          disabled={!linked}
          onPress={openPicker}
          style={styles.anchor}
        >
          <Icon name="link-outline" size={18} tone="muted" />
          <Text tone={target ? 'text' : 'muted'} numberOfLines={1} style={styles.title}>
            {shown}
          </Text>
          {value ? null : <Icon name="chevron-down" size={16} tone="muted" />}
        </Touchable>
        {value ? (
          <IconButton
            isBare
            icon="close"
            label={t('fields.link.clear', { label })}
            onPress={() => onChange('')}
          />
        ) : null}
        {target && opensLinks ? (
          <IconButton
            isBare
            icon="arrow-forward-circle-outline"
            tone="primary"
            label={t('fields.link.open', { title: shown })}
            onPress={() => openTarget(target.id)}
          />
        ) : null}
      </View>
      {latest.length > 0 ? (
        <ChipRow role="group" aria-label={t('fields.suggestions')} style={styles.latest}>
          {latest.map((object) => (
            <Chip key={object.id} label={titleOf(object)} onPress={() => choose(object.id)} />
          ))}
        </ChipRow>
      ) : null}
      {linked && candidates ? (
        <ObjectPicker
          title={linked.name}
          properties={linked.properties}
          items={candidates}
          isChosen={({ id }) => id === value}
          additionOf={isOperand ? undefined : additionOf}
          onPick={({ id }) => choose(id)}
          onClose={() => setPicking(false)}
        />
      ) : null}
    </ChosenField>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNERS.input,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.error },
  anchor: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
  },
  title: { flex: 1 },
  latest: { marginVertical: -4 },
}));
