import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { createQueryClient } from '../../context/account';
import { AppearanceProvider } from '../../context/appearance';
import { LocaleProvider } from '../../context/locale';
import { SessionProvider, useSession } from '../../context/session';
import { DestinationProvider } from './destination';
import { ThemedFrame } from './ThemedFrame';

const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

void preventAutoHideAsync();

function SessionStack(): ReactNode {
  const isSignedIn = useSession().session !== undefined;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const [queries] = useState(createQueryClient);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queries}>
      <LocaleProvider>
        <AppearanceProvider>
          <SessionProvider>
            <ThemedFrame>
              <DestinationProvider>
                <SessionStack />
              </DestinationProvider>
            </ThemedFrame>
          </SessionProvider>
        </AppearanceProvider>
      </LocaleProvider>
    </QueryClientProvider>
  );
}
