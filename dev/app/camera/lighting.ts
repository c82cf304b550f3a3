import { interpolateColor } from 'react-native-reanimated';

const day = {
  zenith: '#3F8BD8',
  sky: '#8FC1EC',
  horizon: '#F1EEE4',
  haze: '#C9DAE6',
  cloud: '#FFFFFF55',
  hill: '#5E8A7A',
  grass: '#6F9A55',
  verge: '#4C7541',
  meadow: '#93B563',
  crop: '#D3C277',
  leaf: '#5D9550',
  leafShade: '#3A6E45',
  trunk: '#4E4034',
  brick: '#C98A68',
  brickShade: '#96604C',
  stone: '#E4DDD0',
  stoneShade: '#A9ACB2',
  glass: '#8FB0C9',
  glassShade: '#5F80A0',
  window: '#46607A',
  litWindow: '#6F8FAC',
  ballast: '#77716B',
  bed: '#5B5651',
  sleeper: '#413A35',
  rail: '#B7B9BC',
  platform: '#BDBAB3',
  platformWall: '#55524F',
  yellowLine: '#F2C94C',
  iron: '#2F4552',
  lamp: '#F4F1E6',
};

type Lighting = typeof day;
export type Material = keyof Lighting;

const dusk: Lighting = {
  zenith: '#111A3A',
  sky: '#45477F',
  horizon: '#F2A276',
  haze: '#6B5A82',
  cloud: '#F6B39A26',
  hill: '#2A2C50',
  grass: '#24363A',
  verge: '#131F22',
  meadow: '#2E4540',
  crop: '#4D4A44',
  leaf: '#27423F',
  leafShade: '#182B30',
  trunk: '#15161C',
  brick: '#5C3F48',
  brickShade: '#362936',
  stone: '#5E5870',
  stoneShade: '#37364E',
  glass: '#3C4870',
  glassShade: '#252D4D',
  window: '#1D2138',
  litWindow: '#FFD58A',
  ballast: '#34333E',
  bed: '#26252E',
  sleeper: '#17161C',
  rail: '#8C8496',
  platform: '#5B5867',
  platformWall: '#1E1D26',
  yellowLine: '#B89A45',
  iron: '#141824',
  lamp: '#FFE3A6',
};

export const LIGHTINGS = { light: day, dark: dusk };

const HALF_HAZE_METRES = 1100;

/** A material's colour through so much air. */
export function hazed(lighting: Lighting, material: Material, metres: number): string {
  return interpolateColor(metres / (metres + HALF_HAZE_METRES), [0, 1], [lighting[material], lighting.haze]);
}
