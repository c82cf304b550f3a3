import { DAY_MS, toIso } from '@train-times/core/time/instant';
import type { StandIn } from '../stand-in.ts';

const NOTICES = {
  '940GZZLUGPK': 'Green Park: No Step Free Access - The lift to the Jubilee line is out of service. Use Westminster.',
  '940GZZLUCGN': 'Covent Garden: The station is exit only while its lifts are repaired. Enter at Leicester Square.',
};

export const stationNoticesRoute: StandIn = (routes, { clock }) => {
  routes.get('/StopPoint/Mode/tube/Disruption', () =>
    Object.entries(NOTICES).map(([stopId, description]) => ({
      atcoCode: stopId,
      stationAtcoCode: stopId,
      fromDate: toIso(clock.now() - DAY_MS),
      toDate: toIso(clock.now() + DAY_MS),
      description,
      type: 'Information',
      mode: 'tube',
      appearance: 'RealTime',
    })),
  );
};
