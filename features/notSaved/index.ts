export { NotSavedScreen } from './NotSavedScreen';
export { NotSavedNotice } from './components/NotSavedNotice';
