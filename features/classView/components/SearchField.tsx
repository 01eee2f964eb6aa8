import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon, IconButton } from '../../../components/ui';
import { usePalette } from '../../../context/appearance';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS, FONTS, SIZES } from '../../../theme';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={t('classView.search')}
        placeholder={t('classView.search')}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={18} />
      </View>
      {value ? (
        <View style={styles.clear}>
          <IconButton
            isBare
            icon="close-circle"
            label={t('classView.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: SIZES.target,
    paddingHorizontal: SIZES.target - 2,
    borderRadius: CORNERS.pill,
    backgroundColor: palette.tonal,
    color: palette.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineColor: palette.primary,
  },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
