import type { Impact } from '../api/incidents.ts';
import type { Tone } from '../api/widget.ts';

export const IMPACT_TONES: Record<Impact, Tone> = { severe: 'bad', minor: 'warning', notice: 'muted', none: 'good' };
