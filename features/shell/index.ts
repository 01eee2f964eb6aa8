export { AccountLayout, accountLayoutSettings } from './AccountLayout';
export { CrashScreen, RootCrashScreen } from './CrashScreen';
export { NotFoundScreen } from './NotFoundScreen';
export { RootLayout } from './RootLayout';
export { redirectSystemPath } from './redirectSystemPath';
