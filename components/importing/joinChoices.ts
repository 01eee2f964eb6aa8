import type { TFunction } from 'i18next';
import {
  possibleJoins,
  type Destination,
  type CheckedTable,
  type SourceColumn,
} from '../../services/importing';
import type { SelectChoice } from '../ui';

/** "Time of Date" and the like, for a column's menu. */
export function joinChoices(
  source: SourceColumn,
  rows: CheckedTable,
  t: TFunction,
): SelectChoice<Destination>[] {
  return possibleJoins(source, rows).map(({ role, first }) => ({
    value: { kind: 'join', key: first.source.key, role },
    label: t(`importing.joins.${role}.choice`, { name: first.property.name }),
  }));
}
