export { classes } from './classes';
export { common } from './common';
export { importing } from './importing';
export { shell } from './shell';
export { signIn } from './signIn';
export { views } from './views';
