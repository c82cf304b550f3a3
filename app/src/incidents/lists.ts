import { incidentsAnswer } from '@train-times/core/api/incidents';
import { StoredValue } from '../model/stored-value';
import type { TextStorage } from '../platform/storage/types';

// Upcoming work is many times the size of what is wrong now, and on a poor signal must not hold it up.
export const CURRENT_PATH = '/incidents/current';
export const UPCOMING_PATH = '/incidents/upcoming';

/** The last answer from `CURRENT_PATH`, kept on the device. */
export const savedIncidents = (storage: TextStorage) =>
  new StoredValue(storage, { name: 'incidents', version: 1, schema: incidentsAnswer });
