import { createContext, use } from 'react';

const light = {
  ground: '#FFFFFF',
  well: '#F1F2F4',
  raised: '#FFFFFF',
  hairline: '#E0E2E6',
  ink: '#101216',
  onInk: '#FFFFFF',
  muted: '#5A606B',
  good: '#0A7340',
  warning: '#935400',
  bad: '#C0201C',
  mutedWash: '#F1F2F4',
  goodWash: '#E3F5EA',
  warningWash: '#FFF2D9',
  badWash: '#FDEAE8',
};

export type Palette = typeof light;
export type Colour = keyof Palette;
/** The colours that carry a status. Each has a wash to stand on. */
export type Tone = 'muted' | 'good' | 'warning' | 'bad';

const dark: Palette = {
  ground: '#0D0E10',
  well: '#25282E',
  raised: '#191B1F',
  hairline: '#2C2F35',
  ink: '#F4F5F7',
  onInk: '#0D0E10',
  muted: '#A2A8B3',
  good: '#4FD18B',
  warning: '#FFB840',
  bad: '#FF8078',
  mutedWash: '#25282E',
  goodWash: '#11291C',
  warningWash: '#31240D',
  badWash: '#371816',
};

export const palettes = { light, dark };

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 6, m: 12, l: 18, round: 999 } as const;
export const TARGET_POINTS = 44;

/** Keeps content to a readable width on a wide window. */
export const readableWidth = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
