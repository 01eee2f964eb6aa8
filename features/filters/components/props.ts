import type { DataObject, Filter } from '@rowlark/core';
import type { Condition } from '../../../services/views';

export interface OperandProps {
  /** For screen readers. */
  label: string;
  condition: Condition;
  /** Every object of the class, whatever the view's filters. */
  objects: readonly DataObject[];
  /** The view's other conditions. A checklist counts only the objects that pass them. */
  others?: readonly Condition[];
  onChange(filter: Filter): void;
}
