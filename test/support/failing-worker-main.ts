import { FeedUnavailable } from '@train-times/server/feeds/feed-unavailable';
import { ApiError } from '@train-times/server/http/errors';
import { serveToParentThread } from '@train-times/server/live-data/thread';

const ERRORS = {
  api: new ApiError('unknown_station', 'There is no station ZZZ.'),
  feed: new FeedUnavailable('the feed timed out'),
  unexpected: new TypeError('x is undefined'),
};

serveToParentThread({
  buildAnswer: (errorName) => Promise.reject(ERRORS[errorName]),
  readService: (errorName) => Promise.reject(ERRORS[errorName]),
  hasWholeRailway: () => process.exit(),
  getFeedHealth: async () => ({}),
  close: async () => {},
});
