import type { Ref } from 'react';
import type { PropertySettings, ValuePlan } from '../../../../services/classes';
import type { PropertyContext } from '../../chooseKind';

/** A setting whose field may hold text that is not in the settings yet. */
export interface TypedSetting {
  /** Takes the text in. False if it cannot, which the field then says. */
  settle(): boolean;
}

export interface SettingsProps {
  settings: PropertySettings;
  context: PropertyContext;
  plan: ValuePlan | undefined;
  onChange(settings: PropertySettings): void;
  ref?: Ref<TypedSetting>;
}
