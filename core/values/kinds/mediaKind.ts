import { isMediaKey, mediaKeyForUrl, type MediaKind } from '../../records/media';
import { cleanText } from '../../text';
import { isHttpUrl } from '../../urls';
import { BLANK_OPERATORS } from './rules';
import { TEXT_RULES, type TextRules } from './textKinds';

const nothing = (): string => '';

/** A picture or movie can only be shown and counted: it cannot be the group, and a filter can only ask whether there is one. */
export function mediaKind(kind: MediaKind): TextRules {
  return {
    ...TEXT_RULES,
    family: 'media',
    expects: 'a media key',
    check: (value) => (typeof value === 'string' && isMediaKey(value) ? value : undefined),
    parse(text) {
      const sourceUrl = cleanText(text).trim();
      return isHttpUrl(sourceUrl) ? mediaKeyForUrl({ kind, sourceUrl }) : undefined;
    },
    show: nothing,
    keysAt: () => ({
      keyOf: (key) => key,
      readOperand: () => undefined,
      compare: () => 0,
      format: nothing,
      plain: nothing,
    }),
    operators: BLANK_OPERATORS,
    usualOperator: 'empty',
  };
}
