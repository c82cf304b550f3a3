import type { ServiceDetail } from '@train-times/core/api/service';
import type { Tone } from '../ui/theme';
import { trainStatus } from '../ui/train-status';

export function serviceStatus(service: ServiceDetail): { tone: Tone; words: string } {
  return service.isLive || service.isCancelled ? trainStatus(service) : { tone: 'muted', words: 'No longer live' };
}
