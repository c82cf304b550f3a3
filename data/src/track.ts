import { TrackNetwork } from '@train-times/core/track/network';
import { once } from './once.ts';
import { loadTrackLines } from './track-lines.ts';

/** The National Rail track as a graph, for a `TrackRouter`. */
export const loadTrack = once(() => new TrackNetwork(loadTrackLines()));
