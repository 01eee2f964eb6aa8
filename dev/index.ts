import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { registerApp } from '../registerApp';
import { createHttpBackend } from '../services/backend/httpBackend';
import { deviceServices } from '../services/platform/deviceServices';
import { offerResultControls } from './billing/controls';
import { createStandInBilling } from './billing/standIn';
import { portsBeside } from './ports';

function apiUrl(): string {
  // The browser tests serve an export of this entry from the API's own origin.
  if (!__DEV__) return location.origin;
  const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
  return `http://${hostname}:${portsBeside(Number(port)).api}`;
}

offerResultControls(deviceServices.preferences);
registerApp({
  ...deviceServices,
  billing: createStandInBilling(deviceServices.preferences),
  backend: createHttpBackend(apiUrl()),
});
