import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ClassBadge, glyphOf } from '../../../components/ClassBadge';
import { Card, ColorSwatches, Field, Icon, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS, SIZES } from '../../../theme';
import type { ClassForm } from '../classForm';

/** Folded away at first, since a class needs neither. */
export function LooksPicker({ control }: { control: Control<ClassForm> }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { value: icon, onChange: setIcon } = useController({ control, name: 'icon' }).field;
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!isOpen);
  }

  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={toggle} style={styles.summary}>
        <ClassBadge icon={icon} color={color} />
        <Text variant="strong" style={styles.title}>
          {t('classEditor.looks')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen ? (
        <>
          <Field label={t('classEditor.icon')}>
            <View role="radiogroup" aria-label={t('classEditor.icon')} style={styles.icons}>
              {Object.entries(t('classEditor.icons', { returnObjects: true })).map(([name, label]) => (
                <Touchable
                  key={name}
                  role="radio"
                  aria-label={label}
                  aria-checked={name === icon}
                  onPress={() => setIcon(name)}
                  style={[styles.icon, name === icon && styles.chosen]}
                >
                  <Icon name={glyphOf(name)} size={22} tone={name === icon ? 'onPrimaryTint' : 'secondary'} />
                </Touchable>
              ))}
            </View>
          </Field>
          <Field label={t('classEditor.color')}>
            <ColorSwatches label={t('classEditor.color')} value={color} onChange={setColor} />
          </Field>
        </>
      ) : null}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingVertical: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  icons: { flexDirection: 'row', flexWrap: 'wrap' },
  icon: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
  chosen: { backgroundColor: palette.primaryTint, borderWidth: 1, borderColor: palette.primary },
}));
