import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { ACCENTS, CORNERS, SIZES } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  onChange(color: string): void;
}

const NAMES = Object.keys(ACCENTS) as (keyof typeof ACCENTS)[];

export function ColorSwatches({ label, value, onChange }: Props): ReactNode {
  const { scheme } = useAppearance();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {NAMES.map((name) => {
        const { light: stored, [scheme]: shown } = ACCENTS[name];
        const isChosen = stored === value.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isChosen}
            aria-label={t(`common.colors.${name}`)}
            onPress={() => onChange(stored)}
            style={styles.target}
          >
            <View style={[styles.ring, isChosen && { borderColor: shown }]}>
              <View style={[styles.dot, { backgroundColor: shown }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: SIZES.target, height: SIZES.target, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: CORNERS.pill },
  dot: { width: 26, height: 26, borderRadius: CORNERS.pill },
});
