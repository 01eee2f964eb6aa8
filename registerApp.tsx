/// <reference types="expo/types" />
import './services/platform/configureZod';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { ServicesContext } from './context/services';
import type { AppServices } from './services/session/appServices';

/** Starts the app on the services that an entry point hands in. */
export function registerApp(services: AppServices): void {
  // In a browser a sign-in provider's popup ends by loading the app, which hands its address to the page that opened it.
  maybeCompleteAuthSession();
  registerRootComponent(function Rowlark() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  });
}
