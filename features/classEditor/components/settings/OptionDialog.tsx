import { cleanText, labelsIn, LIMITS, optionsOf, type Option } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { optionColorOf } from '../../../../services/views';
import {
  Button,
  ColorSwatches,
  Dialog,
  IconButton,
  ListRow,
  Text,
  TextField,
} from '../../../../components/ui';
import { nameError, relabelOption, withOptions, type PropertySettings } from '../../../../services/classes';
import { moved } from '../../classForm';
import type { SettingsProps } from './props';

interface Props extends Pick<SettingsProps, 'settings' | 'onChange'> {
  option: Option;
  /** How many objects have it. */
  count: number;
  onClose(): void;
}

export function OptionDialog({ option, count, settings, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const options = optionsOf(settings) ?? [];
  const firstPlace = options.indexOf(option);
  const [typed, setTyped] = useState(option.label);
  const [color, setColor] = useState(option.color);
  const [place, setPlace] = useState(firstPlace);

  const label = cleanText(typed).trim();
  const merges = options.some((other) => other !== option && other.label === label);
  const isOneLabel = labelsIn(settings, label)[0] === label;
  const error =
    nameError(t, label, LIMITS.stringLength) ?? (isOneLabel ? undefined : t('classEditor.options.comma'));

  function finish(changed: PropertySettings): void {
    onChange(changed);
    onClose();
  }

  function apply(): void {
    if (error) return;
    const colored = options.map((other) => (other === option && color ? { ...option, color } : other));
    finish(relabelOption(withOptions(settings, moved(colored, firstPlace, place)), [option.label, label]));
  }

  const cleared = relabelOption(settings, [option.label, null]);
  return (
    <Dialog
      title={t('classEditor.options.edit')}
      onDismiss={onClose}
      actions={
        <Button look="plain" label={t(`classEditor.options.${merges ? 'merge' : 'apply'}`)} onPress={apply} />
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          label={t('classEditor.options.label')}
          value={typed}
          onChangeText={setTyped}
          autoComplete="off"
          onSubmitEditing={apply}
          error={error}
          hint={t(`classEditor.options.${merges ? 'mergeNote' : 'renameNote'}`, { label })}
        />
        <ColorSwatches
          label={t('classEditor.color')}
          value={color ?? optionColorOf(settings, option.label)}
          onChange={setColor}
        />
        <View style={styles.place}>
          <Text aria-live="polite" style={styles.placeText}>
            {t('classEditor.options.place', { place: place + 1, total: options.length })}
          </Text>
          <IconButton
            icon="arrow-up"
            label={t('classEditor.moves.up')}
            disabled={place === 0}
            onPress={() => setPlace(place - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('classEditor.moves.down')}
            disabled={place === options.length - 1}
            onPress={() => setPlace(place + 1)}
          />
        </View>
        <ListRow
          icon="remove-circle-outline"
          tone="error"
          title={t('classEditor.options.remove')}
          note={count > 0 ? t('classEditor.options.removeNote', { count }) : undefined}
          trailing={false}
          onPress={() => finish({ ...cleared, relabels: settings.relabels })}
        />
        {count > 0 ? (
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t('classEditor.options.clear')}
            note={t('classEditor.options.clearNote', { count })}
            trailing={false}
            onPress={() => finish(cleared)}
          />
        ) : null}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  place: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  placeText: { flex: 1 },
});
