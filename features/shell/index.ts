export { AccountLayout, accountLayoutSettings } from './AccountLayout';
export { CrashScreen } from './CrashScreen';
export { NotFoundScreen } from './NotFoundScreen';
export { RootLayout } from './RootLayout';
