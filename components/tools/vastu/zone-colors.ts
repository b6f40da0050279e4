import { ZONE_ELEMENTS, type VastuElement, type VastuZone } from '@/lib/jyotish/vastu';
import type { ColorName } from '@/lib/theme/tokens';

const ELEMENT_COLORS: Record<VastuElement, ColorName> = {
  water: 'moon',
  air: 'mercury',
  fire: 'mars',
  earth: 'jupiter',
  space: 'saturn',
};

export function getZoneColor(zone: VastuZone): ColorName {
  return ELEMENT_COLORS[ZONE_ELEMENTS[zone]];
}
