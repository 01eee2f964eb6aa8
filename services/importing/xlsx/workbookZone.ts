import { deviceZoneName, zoneNamed, type Zone } from '@rowlark/core';
import { named, type XmlElement } from './xml';

/** A cell's time has no zone, so an export names its own in a hidden constant. */
export const ZONE_CONSTANT = 'RowlarkTimeZone';

/** The zone that a workbook was exported in, unless that is this device's too. */
export function foreignZoneOf(elements: readonly XmlElement[]): Zone | undefined {
  const constant = named(elements, 'definedName').find(({ attributes }) => attributes.name === ZONE_CONSTANT);
  const name = constant?.text.replaceAll('"', '');
  return name && name !== deviceZoneName() ? zoneNamed(name) : undefined;
}
