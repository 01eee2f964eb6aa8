export { ClassViewScreen } from './ClassViewScreen';
export { ClassBrowser } from './ClassBrowser';
