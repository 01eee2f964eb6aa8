export {
  AccountLayout as default,
  accountLayoutSettings as unstable_settings,
  CrashScreen as ErrorBoundary,
} from '../../features/shell';
