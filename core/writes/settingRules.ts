import { FEED_DEFAULTS, feedIdOf, feedSchema } from '../records/feed';
import { VIEW_DEFAULTS, viewIdOf, viewSchema } from '../records/view';
import { checkedPatch, ERASED_NAME, type WriteRules } from './rules';

// Ids that follow from the class mean that two devices can never make a fourth view or a second feed.
const placedViewSchema = viewSchema.refine(({ id, classId, index }) => id === viewIdOf(classId, index), {
  path: ['id'],
  error: 'Must be the class id, "-v" and the index.',
});

const placedFeedSchema = feedSchema.refine(({ id, classId }) => id === feedIdOf(classId), {
  path: ['id'],
  error: 'Must be the class id and "-feed".',
});

const ERASED_VIEW = {
  ...VIEW_DEFAULTS,
  layout: null,
  filters: null,
  rowOrder: null,
  groupOrder: null,
  tableColumns: null,
};

export const viewRules: WriteRules<'views'> = {
  idFor: ({ classId = '', index = 0 }) => viewIdOf(classId, index),
  patchFor(edit, base, stored) {
    const erasure = base.presence === 'erased' && ERASED_VIEW;
    return checkedPatch('views', placedViewSchema, stored, {
      ...VIEW_DEFAULTS,
      ...stored,
      ...edit,
      ...erasure,
      ...base,
    });
  },
};

export const feedRules: WriteRules<'feeds'> = {
  idFor: ({ classId = '' }) => feedIdOf(classId),
  patchFor(edit, base, stored) {
    const erasure = base.presence === 'erased' && { ...FEED_DEFAULTS, url: `https://${ERASED_NAME}` };
    return checkedPatch('feeds', placedFeedSchema, stored, {
      ...FEED_DEFAULTS,
      ...stored,
      ...edit,
      ...erasure,
      ...base,
    });
  },
};
