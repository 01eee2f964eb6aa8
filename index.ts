import '@expo/metro-runtime';
import { registerApp } from './registerApp';
import { createHttpBackend } from './services/backend/httpBackend';
import { deviceServices } from './services/platform/deviceServices';
import { serverUrl } from './services/platform/serverUrl';

registerApp({ ...deviceServices, backend: createHttpBackend(serverUrl()) });
