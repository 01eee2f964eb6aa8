export { ObjectEditorScreen } from './ObjectEditorScreen';
export { useAdding } from './useAdding';
