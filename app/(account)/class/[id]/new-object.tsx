export { ObjectEditorScreen as default } from '../../../../features/objectEditor';
