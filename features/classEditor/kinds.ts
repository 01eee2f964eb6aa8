import type { ValueKind } from '@rowlark/core';
import type { ComponentType } from 'react';
import type { IconName } from '../../components/ui';
import { ContactSettings } from './components/settings/ContactSettings';
import { CurrencySettings } from './components/settings/CurrencySettings';
import { LinkSettings } from './components/settings/LinkSettings';
import { OptionSettings } from './components/settings/OptionSettings';
import type { SettingsProps } from './components/settings/props';
import { RatingSettings } from './components/settings/RatingSettings';
import { UnitSettings } from './components/settings/UnitSettings';

interface KindRow {
  icon: IconName;
  /** Asks for what the kind needs. Its first answers come from `chooseKind`. */
  Settings?: ComponentType<SettingsProps>;
}

/** How the Class editor offers each type and format. */
export const KINDS: Record<ValueKind, KindRow> = {
  string: { icon: 'text-outline' },
  integer: { icon: 'keypad-outline' },
  double: { icon: 'analytics-outline' },
  date: { icon: 'calendar-outline' },
  text: { icon: 'document-text-outline' },
  picture: { icon: 'image-outline' },
  movie: { icon: 'film-outline' },

  money: { icon: 'cash-outline', Settings: CurrencySettings },
  yesNo: { icon: 'checkbox-outline' },
  choice: { icon: 'radio-button-on-outline', Settings: OptionSettings },
  tags: { icon: 'pricetags-outline', Settings: OptionSettings },
  rating: { icon: 'star-outline', Settings: RatingSettings },
  unit: { icon: 'speedometer-outline', Settings: UnitSettings },
  duration: { icon: 'timer-outline' },
  percent: { icon: 'pie-chart-outline' },
  link: { icon: 'link-outline', Settings: LinkSettings },
  web: { icon: 'globe-outline', Settings: ContactSettings },
  phone: { icon: 'call-outline', Settings: ContactSettings },
  email: { icon: 'mail-outline', Settings: ContactSettings },
  count: { icon: 'add-circle-outline' },
};
