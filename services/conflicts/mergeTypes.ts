import { formatSchema, isDeepEqual, type Format, type Patch } from '@rowlark/core';
import { replayChange } from './replayChange';

type TypeFields = Partial<Pick<Patch, 'type' | 'format' | 'retypes' | 'formula'>>;

/** True where two versions of a property differ at most in their format's settings, such as its options. */
function isSameType(a: TypeFields, b: TypeFields): boolean {
  return isDeepEqual(a.retypes, b.retypes) && (a.formula ?? null) === (b.formula ?? null);
}

/**
 * Makes a change to a format, such as an added option, on one that has changed in its own way. Undefined where a change
 * of type or formula lies between them, or the result is no valid format.
 */
export function replayFormatChange(
  from: TypeFields,
  to: TypeFields,
  current: TypeFields,
  onClash?: () => void,
): Format | undefined {
  if (!isSameType(from, current) || !isSameType(to, current)) return undefined;
  return formatSchema.safeParse(replayChange('format', from.format, to.format, current.format, onClash)).data;
}

/** The version whose type a property takes after two devices have changed it, with the options of both. */
export function mergeTypes(base: Patch, earlier: Patch, later: Patch): Patch {
  // A change of type may have rewritten values, which an option added to the old type must not cost.
  if (isSameType(base, later) && !isSameType(base, earlier)) return earlier;
  return { ...later, format: replayFormatChange(base, earlier, later) ?? later.format };
}
