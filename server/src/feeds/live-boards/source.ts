import type { RailSource } from '../../railway/source.ts';
import { FeedUnavailable } from '../feed-unavailable.ts';

const refuse = () => Promise.reject(new FeedUnavailable('the rail feed is off'));

export function createLiveBoards(): RailSource {
  return { departures: refuse, trainsAround: refuse, service: refuse };
}
