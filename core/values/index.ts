export * from './dates';
export * from './notation';
export * from './numbers';
export * from './propertyTypes';
export * from './value';
