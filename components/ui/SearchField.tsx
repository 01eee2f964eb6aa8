import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Searchbar } from 'react-native-paper';
import { usePalette } from '../../context/appearance';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS, FONTS, SIZES } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { memoWithHandlers } from './memoWithHandlers';

interface Props {
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export const SearchField = memoWithHandlers(function SearchField({
  value,
  onChange,
  autoFocus,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  return (
    <Searchbar
      role="searchbox"
      aria-label={t('classView.search')}
      placeholder={t('classView.search')}
      placeholderTextColor={palette.muted}
      value={value}
      autoFocus={autoFocus}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      autoCapitalize="none"
      autoCorrect={false}
      icon={() => <Icon name="search-outline" size={18} />}
      // Paper's own button would stay in the tab order while it is invisible.
      right={() =>
        value ? (
          <IconButton
            isBare
            icon="close-circle"
            label={t('classView.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : null
      }
      style={[styles.bar, isFocused && styles.focused]}
      inputStyle={styles.input}
    />
  );
});

const useStyles = themedStyles((palette) => ({
  bar: { flex: 1, height: SIZES.target, borderRadius: CORNERS.pill, backgroundColor: palette.tonal },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -2, outlineColor: palette.primary },
  input: {
    minHeight: SIZES.target,
    marginLeft: -8,
    color: palette.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));
