// Constructed answers in the Marketplace's JSON form.
import { parseBoard } from './parse.ts';
import { Sightings } from './sightings.ts';

export const place = (crs, more = {}) => ({ locationName: `${crs} station`, crs, ...more });

export const stop = (crs, st, more = {}) => ({ ...place(crs), st, ...(more.at ? {} : { et: 'On time' }), ...more });

export const list = (callingPoint, more = {}) => ({ callingPoint, serviceType: 'train', ...more });

export function row(std, stops, more = {}) {
  return {
    serviceID: `${std}-${stops.at(-1)?.crs}`,
    std,
    etd: 'On time',
    operator: 'Southern',
    operatorCode: 'SN',
    serviceType: 'train',
    origin: [place('VIC')],
    destination: [place(stops.at(-1)?.crs)],
    subsequentCallingPoints: [list(stops)],
    ...more,
  };
}

export const board = (generatedAt, trainServices, more = {}) => ({
  generatedAt,
  ...place('ECR'),
  trainServices,
  ...more,
});

/** The calls that the rows of a board at East Croydon become. */
export function callsAt(generatedAt, rows) {
  const sightings = new Sightings({ now: () => Date.parse(generatedAt) });
  return sightings.note('ECR', parseBoard(board(generatedAt, rows), 0).rows).map(({ call }) => call);
}
