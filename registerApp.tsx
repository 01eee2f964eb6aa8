/// <reference types="expo/types" />
import './services/platform/configureZod';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './context/services';
import type { AppServices } from './services/session/appServices';

/** Starts the app on the services that an entry point hands in. */
export function registerApp(services: AppServices): void {
  registerRootComponent(function Rowlark() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  });
}
