import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Screen } from '../../components/layout';
import { BlankSlate, Button } from '../../components/ui';
import { FixedAppearance } from '../../context/appearance';
import { createI18n } from '../../services/i18n';
import { restartApp } from '../../services/platform/homeScreen';
import { SIZES } from '../../theme';
import { PAPER_THEMES } from './paperTheme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  // Screen's own scrolling needs the keyboard's provider, which the root's crash screen lacks.
  return (
    <Screen scrolls={false}>
      <ScrollView contentContainerStyle={styles.content}>
        <BlankSlate
          icon="alert-circle-outline"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
        >
          <Button label={t('common.retry')} onPress={() => void retry()} />
          <Button look="plain" label={t('shell.crash.restart')} onPress={() => void restartApp()} />
        </BlankSlate>
      </ScrollView>
    </Screen>
  );
}

/** Stands in for the root layout, and uses none of its providers or the device's stores, since one of them failed. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactNode {
  const [i18n] = useState(() => createI18n('en'));
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <I18nextProvider i18n={i18n}>
      <FixedAppearance scheme={scheme}>
        <ThemeProvider theme={PAPER_THEMES[scheme]}>
          <StatusBar />
          <CrashScreen {...props} />
        </ThemeProvider>
      </FixedAppearance>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SIZES.margin } });
