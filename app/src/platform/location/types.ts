import type { Place } from '@train-times/core/geometry/place';
import type { Permission } from '../permission';

export interface Fix extends Place {
  readonly accuracyMetres: number | null;
  readonly metresPerSecond: number | null;
}

export type LocationReading = Fix | 'refused' | 'unavailable';

export interface LocationService {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Reports until the returned function is called. "rough" is enough to choose a station, and spares the battery. */
  watch(precision: 'rough' | 'exact', onReading: (reading: LocationReading) => void): () => void;
}
