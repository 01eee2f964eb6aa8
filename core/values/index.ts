export { type DateOrder } from './calendarDays';
export * from './dates';
export * from './localeNotation';
export * from './notation';
export * from './numbers';
export * from './propertyTypes';
export * from './value';
