export { ClassesScreen } from './ClassesScreen';
export { useClassMenu } from './useClassMenu';
