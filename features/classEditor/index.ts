export { EditClassScreen, NewClassScreen } from './ClassEditorScreen';
