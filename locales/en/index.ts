export { common } from './common';
export { views } from './views';
