import type { ServiceDetail } from '@train-times/core/api/service';
import { getTrainStatus } from '@train-times/core/railway/train-status';
import type { Tone } from '../ui/theme';
import { toneAsOf } from '../ui/tone-as-of';

export function serviceStatus(service: ServiceDetail): { tone: Tone; words: string } {
  if (!service.isLive && !service.isCancelled) return { tone: 'muted', words: 'No longer live' };
  const { tone, words } = getTrainStatus(service);
  return { tone: toneAsOf(tone, !service.stale), words };
}
