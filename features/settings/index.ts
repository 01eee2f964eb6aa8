export { DeleteAccountScreen } from './DeleteAccountScreen';
export { SettingsScreen } from './SettingsScreen';
