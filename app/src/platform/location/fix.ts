import type { Fix } from './types';

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
}

export function fixOf({ coords }: Position): Fix {
  // iOS reports an unknown speed as a negative one.
  const metresPerSecond = coords.speed !== null && coords.speed >= 0 ? coords.speed : null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyMetres: coords.accuracy, metresPerSecond };
}
