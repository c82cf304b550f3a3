import { METRES_PER_MILE } from '@train-times/core/geometry/place';
import type { Units } from '../model/preferences';

const SCALES = {
  metric: { small: 'm', smallMetres: 1, smallLimit: 1000, large: 'km', largeMetres: 1000 },
  imperial: { small: 'yd', smallMetres: 0.9144, smallLimit: 500, large: 'mi', largeMetres: METRES_PER_MILE },
};

/** No finer than a phone's location deserves: "340 m", "1.2 km", "48 km". */
export function formatDistance(metres: number, units: Units): string {
  const scale = SCALES[units];
  const small = Math.max(10, Math.round(metres / scale.smallMetres / 10) * 10);
  if (small < scale.smallLimit) return `${small} ${scale.small}`;
  const large = metres / scale.largeMetres;
  return `${large.toFixed(large < 9.95 ? 1 : 0)} ${scale.large}`;
}
