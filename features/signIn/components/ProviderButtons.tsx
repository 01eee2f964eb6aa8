import type { ProviderName } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { useAppearance } from '../../../context/appearance';
import { useServerInfo } from '../../../context/serverInfo';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS, TEXT_GROWTH, type Scheme } from '../../../theme';
import type { SignIn } from '../useSignIn';
import { ProviderLogo } from './ProviderLogo';

// From Apple's and Google's guidelines for these buttons.
const COLORS: Record<ProviderName, Record<Scheme, { fill: string; border: string; ink: string }>> = {
  apple: {
    light: { fill: '#000000', border: '#000000', ink: '#FFFFFF' },
    dark: { fill: '#FFFFFF', border: '#FFFFFF', ink: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', border: '#747775', ink: '#1F1F1F' },
    dark: { fill: '#131314', border: '#8E918F', ink: '#E3E3E3' },
  },
};

/** One for each provider that the server has set up. */
export function ProviderButtons({ signIn }: { signIn: SignIn }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { scheme } = useAppearance();
  const providers = useServerInfo()?.signInProviders ?? [];
  if (providers.length === 0) return null;
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" tone="muted">
          {t('signIn.or')}
        </Text>
        <View style={styles.line} />
      </View>
      {providers.map((provider) => {
        const { fill, border, ink } = COLORS[provider][scheme];
        return (
          <Touchable
            key={provider}
            onPress={() => signIn.takeStep({ provider })}
            disabled={signIn.underWay !== undefined}
            style={[styles.button, { backgroundColor: fill, borderColor: border }]}
          >
            {signIn.underWay === provider ? (
              <ActivityIndicator aria-hidden color={ink} />
            ) : (
              <ProviderLogo provider={provider} ink={ink} />
            )}
            <Text
              variant="strong"
              maxFontSizeMultiplier={TEXT_GROWTH.button}
              style={[styles.label, { color: ink }]}
            >
              {t(`signIn.providers.${provider}`)}
            </Text>
          </Touchable>
        );
      })}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: 4 },
  line: { flex: 1, height: 1, backgroundColor: palette.outline },
  button: {
    borderWidth: 1,
    borderRadius: CORNERS.pill,
    minHeight: 48,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  label: { flexShrink: 1 },
}));
