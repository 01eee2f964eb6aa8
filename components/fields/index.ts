export { CalendarDialog } from './calendar/CalendarDialog';
export type { Drafts } from './drafts';
export type { DraftFieldProps } from './props';
export { Suggestions } from './Suggestions';
export { useDrafts } from './useDrafts';
export { ValueField } from './ValueField';
