export { FilterButton } from './FilterButton';
export { FilterChips } from './FilterChips';
export { FiltersSheet } from './FiltersSheet';
export { SlotFilters } from './SlotFilters';
export { SlotHighlights } from './SlotHighlights';
export { useViewDraft, type ViewDraft } from './useViewDraft';
