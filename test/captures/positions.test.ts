import { estimateRun, isShownAt } from '@train-times/core/estimate/estimate';
import { uncertaintyMetres } from '@train-times/core/estimate/trajectory';
import { distanceMetres } from '@train-times/core/geometry/place';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { nearestRailInstant, parseTimeOfDay } from '@train-times/core/time/rail-time';
import { bundledGeography } from '@train-times/server/railway/positions/geography';
import { parse } from 'csv-parse/sync';
import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { capturePath } from './folder.ts';

const EVERY_NTH_RUN = 23;
const ANY_WINTER_NOON = Date.parse('2027-01-07T12:00Z');
const geography = bundledGeography();

function pointsOf(rows) {
  const start = nearestRailInstant(parseTimeOfDay(rows[0].wtd || rows[0].wtp || rows[0].wta), ANY_WINTER_NOON);
  const instant = (clock) => (clock ? nearestRailInstant(parseTimeOfDay(clock), start) : null);
  const timing = (working, actual) => (working ? { working: instant(working), actual: instant(actual) } : null);
  return rows
    .map((row) => ({
      tiploc: row.tpl,
      kind: row.wtp ? 'pass' : 'call',
      arrival: timing(row.wta, row.arr_at),
      departure: timing(row.wtp || row.wtd, row.pass_at || row.dep_at),
    }))
    .sort((a, b) => (a.arrival ?? a.departure).working - (b.arrival ?? b.departure).working);
}

function sampleRuns(route) {
  return readdirSync(capturePath('pushport/running'))
    .filter((name) => name.startsWith(route))
    .map((name) => parse(gunzipSync(readFileSync(capturePath('pushport/running', name))), { columns: true }))
    .flatMap((rows) => [...Map.groupBy(rows, ({ rid }) => rid).values()].filter((_, i) => i % EVERY_NTH_RUN === 0))
    .map(pointsOf);
}

/** Where the train is put with the reports that are a minute old, and forecasts that carry the last one's lateness. */
function place(points, now, hasWorkingTimes) {
  let lateMs = 0;
  function asKnown(timing, waitsForTime) {
    if (!timing) return null;
    const actual = timing.actual && timing.actual + MINUTE_MS <= now ? timing.actual : null;
    if (actual) lateMs = actual - timing.working;
    else if (waitsForTime) lateMs = Math.max(0, lateMs);
    const expected = Math.floor((timing.working + lateMs) / MINUTE_MS) * MINUTE_MS;
    return { booked: timing.working, working: hasWorkingTimes ? timing.working : null, actual, expected };
  }
  const known = points.map((point) => ({
    ...point,
    arrival: asKnown(point.arrival, false),
    departure: asKnown(point.departure, point.kind === 'call'),
  }));
  const estimate = estimateRun({ vehicle: 'train', points: known }, geography);
  return estimate && isShownAt(estimate, now) && now < estimate.staleAt
    ? locate(estimate.motion, now, blankWhereabouts())
    : null;
}

/** Takes each reported passing point out of the run in turn, and asks where the train was as it passed there. */
function sightingsOf(points) {
  return points.flatMap((hidden, i) => {
    const truth = geography.placeOf(hidden);
    if (hidden.kind !== 'pass' || !hidden.departure.actual || !truth) return [];
    const now = hidden.departure.actual + MINUTE_MS / 2;
    const [refined, plain] = [true, false].map((hasWorkingTimes) =>
      place(points.toSpliced(i, 1), now, hasWorkingTimes),
    );
    if (!refined || !plain) return [];
    const error = distanceMetres(refined, truth);
    return { error, plainError: distanceMetres(plain, truth), isCovered: error <= uncertaintyMetres(refined) };
  });
}

it.each(['waterloo-weymouth', 'norwich-liverpool-street'])('beats the plain rule on %s', (route) => {
  const sightings = sampleRuns(route).flatMap(sightingsOf);
  const mean = (key) => sightings.reduce((sum, sighting) => sum + sighting[key], 0) / sightings.length;
  const [error, plainError, covered] = ['error', 'plainError', 'isCovered'].map(mean);
  console.log(route, { sightings: sightings.length, error, plainError, covered });
  expect(error / plainError).toBeLessThan(0.8);
  // The truth is itself up to half a minute out, for which the bound does not allow.
  expect(covered).toBeGreaterThan(0.65);
  expect(covered).toBeLessThan(0.88);
});
