export { ObjectEditorScreen } from './ObjectEditorScreen';
