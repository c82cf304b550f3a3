import type { ServiceDetail } from '@train-times/core/api/service';

/** As it is announced at the station where it was found: "08:12 to Brighton", "23:40 bus to Lewes". */
export function serviceName({ callingPoints, boardIndex, vehicle, destinations }: ServiceDetail): string {
  const { scheduled } = callingPoints[boardIndex]!;
  const what = vehicle === 'train' ? scheduled : `${scheduled} ${vehicle}`;
  return `${what} to ${destinations.map(({ name }) => name).join(' & ')}`;
}
