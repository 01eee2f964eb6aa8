export * from './defaults';
export * from './logs';
