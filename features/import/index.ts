export { ClassImportScreen, ImportScreen } from './ImportScreen';
