export { ClassViewScreen } from './ClassViewScreen';
