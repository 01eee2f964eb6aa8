export { CalendarDialog } from './CalendarDialog';
export type { Drafts, TypedType } from './drafts';
export { Suggestions } from './Suggestions';
export { useDrafts } from './useDrafts';
export { ValueField } from './ValueField';
