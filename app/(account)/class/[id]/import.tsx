export { ClassImportScreen as default } from '../../../../features/import';
