import type { ServiceDetail } from '@train-times/core/api/service';
import type { Tone } from '../ui/theme';
import { toneAsOf } from '../ui/tone-as-of';
import { trainStatus } from '../ui/train-status';

export function serviceStatus(service: ServiceDetail): { tone: Tone; words: string } {
  if (!service.isLive && !service.isCancelled) return { tone: 'muted', words: 'No longer live' };
  const { tone, words } = trainStatus(service);
  return { tone: toneAsOf(tone, !service.stale), words };
}
