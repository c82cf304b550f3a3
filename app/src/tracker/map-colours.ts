import { palettes, useScheme } from '../ui/theme';

const light = {
  ...palettes.light,
  water: '#CBDFEC',
  shore: '#B1CADB',
  land: '#F7F6F2',
  track: '#A9AFB9',
  platform: '#E4E1D8',
  route: '#3B424E',
  tag: '#FFFFFF',
  user: '#1A6DF0',
  shadow: '#10121640',
  /** Brighter than the theme's status colours, which have to be legible as text. */
  markers: {
    good: { fill: '#0C9152', glyph: '#FFFFFF' },
    warning: { fill: '#F7A600', glyph: '#2B1A00' },
    bad: { fill: '#DB2B23', glyph: '#FFFFFF' },
    muted: { fill: '#787F8B', glyph: '#FFFFFF' },
  },
  /** Underground lines whose own colour would be lost against the land. */
  lines: {} as Record<string, string>,
};

export type MapColours = typeof light;

const dark: MapColours = {
  ...palettes.dark,
  water: '#142333',
  shore: '#24394E',
  land: '#0F1114',
  track: '#4C535F',
  platform: '#22262D',
  route: '#D3D7DE',
  tag: '#2A2E35',
  user: '#5B9DFF',
  shadow: '#00000099',
  markers: {
    good: { fill: '#3FD487', glyph: '#04200F' },
    warning: { fill: '#FFB840', glyph: '#2B1A00' },
    bad: { fill: '#FF6A61', glyph: '#2E0503' },
    muted: { fill: '#99A0AC', glyph: '#14161A' },
  },
  lines: { northern: '#8E949E', piccadilly: '#4169E1', metropolitan: '#C42A80', district: '#159447' },
};

export const mapColours = { light, dark };

export function useMapColours(): MapColours {
  return mapColours[useScheme()];
}
