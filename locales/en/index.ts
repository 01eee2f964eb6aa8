export { common } from './common';
export { importing } from './importing';
export { views } from './views';
