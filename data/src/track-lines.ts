import { decodePath } from '@train-times/core/geometry/path';
import { TrackLines } from '@train-times/core/track/track-lines';
import table from '../tables/track.json' with { type: 'json' };
import { once } from './once.ts';

/** The National Rail track from junction to junction, for drawing. */
export const loadTrackLines = once(() => new TrackLines(table.sections.map(decodePath)));
