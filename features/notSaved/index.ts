export { NotSavedScreen } from './NotSavedScreen';
