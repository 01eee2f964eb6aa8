export { classes } from './classes';
export { common } from './common';
export { exporting } from './exporting';
export { importing } from './importing';
export { shell } from './shell';
export { signIn } from './signIn';
export { syncStatus } from './syncStatus';
export { views } from './views';
