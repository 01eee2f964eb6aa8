import type { DataObject, Filter } from '@rowlark/core';
import type { Condition } from '../../../services/views';

export interface OperandProps {
  /** For screen readers. */
  label: string;
  condition: Condition;
  /** All of the class's. */
  objects: readonly DataObject[];
  /** The conditions that a checklist's counts go by. */
  others?: readonly Condition[];
  onChange(filter: Filter): void;
}
