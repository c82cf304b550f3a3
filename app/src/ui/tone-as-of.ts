import type { Tone } from './theme';

/** Good news loses its colour when it is no longer live; a warning keeps it. */
export const toneAsOf = (tone: Tone, isLive: boolean): Tone => (tone === 'good' && !isLive ? 'muted' : tone);
