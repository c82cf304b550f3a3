import * as z from 'zod';

const STATION_ID = /^([A-Z]{3}|\d{3}[A-Z0-9]{3,17})$/;
const NOT_A_STATION_ID = 'must be a three-letter station code or an Underground stop id';

export const stationId = z
  .string(NOT_A_STATION_ID)
  .trim()
  .toUpperCase()
  .refine((id) => STATION_ID.test(id), NOT_A_STATION_ID)
  .describe('A CRS code or an Underground stop id, in any letter case.');

/** A form leaves an unset field blank, as in `?station=KGX&to=`. */
export const optionalStationId = z.preprocess((id) => (id === '' ? undefined : id), stationId.optional()).optional();

export const serviceId = z.string().trim().min(1).max(200).describe("A departure's `serviceId`.");
