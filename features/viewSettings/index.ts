export { ViewSettingsSheet } from './ViewSettingsSheet';
