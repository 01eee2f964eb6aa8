export { NotSavedScreen as default } from '../../features/notSaved';
