import type { ServiceDetail } from '@train-times/core/api/service';

/** As it is announced at the station where it was found: "08:12 to Brighton", "23:40 bus from Lewes". */
export function serviceName({ callingPoints, boardIndex, vehicle, destinations, underground }: ServiceDetail): string {
  if (underground) return `${underground.lineName} line ${destinations[0] ? `to ${destinations[0].name}` : 'train'}`;
  const { scheduled } = callingPoints[boardIndex]!;
  const what = vehicle === 'train' ? scheduled : `${scheduled} ${vehicle}`;
  if (boardIndex > 0 && boardIndex === callingPoints.length - 1) return `${what} from ${callingPoints[0]!.name}`;
  return `${what} to ${destinations.map(({ name }) => name).join(' & ')}`;
}
