export { RootLayout as default, RootCrashScreen as ErrorBoundary } from '../features/shell';
