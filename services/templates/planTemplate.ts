import { createShortId, LIMITS, nameKey, uniqueName, VIEW_DEFAULTS } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { planNewClass } from '../classes';
import type { Change } from '../store/save';
import { mapSlots } from '../views';
import { propertiesOf, TEMPLATES, type TemplateName } from './templates';

/** The change that makes a class from a template, named apart from the classes that exist. */
export function planTemplate(
  template: TemplateName,
  t: TFunction,
  takenNames: readonly string[] = [],
): { classId: string; propertyIds: string[]; change: Change } {
  const { icon, color, views: plans } = TEMPLATES[template];
  const properties = new Map(
    propertiesOf(template).map(([key, type]) => [
      key,
      { id: createShortId(), name: t(`templates.properties.${key}`), type },
    ]),
  );
  const name = uniqueName(
    t(`templates.names.${template}`),
    new Set(takenNames.map(nameKey)),
    LIMITS.classNameLength,
  );
  const { classId, change } = planNewClass({ name, icon, color, properties: [...properties.values()] });

  const views = plans.map(({ rulers = [], ...plan }, index) => ({
    ...plan,
    classId,
    index,
    name: t(`templates.views.${plan.name}`),
    rulers: rulers.map((ruler) => ({ ...ruler, label: t(`templates.rulers.${ruler.label}`) })),
    slots: mapSlots(VIEW_DEFAULTS.slots, (empty, slotIndex) => {
      const [key, settings] = plan.slots[slotIndex] ?? [];
      return { ...empty, ...settings, propertyId: (key && properties.get(key)?.id) ?? null };
    }),
  }));
  return { classId, propertyIds: [...properties.values()].map(({ id }) => id), change: { ...change, views } };
}
