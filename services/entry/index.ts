export * from './defaults';
export * from './logs';
export * from './required';
