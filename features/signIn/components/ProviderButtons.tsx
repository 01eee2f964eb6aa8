import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useServerInfo } from '../../../context/serverInfo';
import { themedStyles } from '../../../hooks/themedStyles';
import { cardSurface, CORNERS } from '../../../theme';
import type { SignIn } from '../useSignIn';

/** One for each provider that the server has set up, in the neutral colours that the providers ask for. */
export function ProviderButtons({ signIn }: { signIn: SignIn }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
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
      {providers.map((provider) => (
        <Touchable
          key={provider}
          onPress={() => signIn.take({ provider })}
          disabled={signIn.underWay !== undefined}
          style={styles.button}
        >
          {signIn.underWay === provider ? (
            <ActivityIndicator aria-hidden size={20} />
          ) : (
            <Icon name={`logo-${provider}`} tone="text" />
          )}
          <Text variant="strong" style={styles.label}>
            {t(`signIn.providers.${provider}`)}
          </Text>
        </Touchable>
      ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: 4 },
  line: { flex: 1, height: 1, backgroundColor: palette.outline },
  button: {
    ...cardSurface(palette),
    borderColor: palette.outline,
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
