import { MINUTE_MS } from '@train-times/core/time/instant';
import type { Service } from './model.ts';
import { metresFromLondon } from './running-times.ts';

/** By station, or by station and operator. With a stroke: towards London, then away from it. */
// prettier-ignore
const PLATFORMS: Record<string, string> = {
  ECR: '1 2 4/3 5 6', GTW: '1 2 4/3 6 7', TBD: '2 4/3 5', HHE: '3-4/1-2', BTN: '1-8', HRH: '1-2/3-4',
  PUR: '3 5/4 6', NWD: '1 3/4-5', VIC: '9-12 15-19', 'VIC GX': '13-14', 'VIC SE': '1-8',
  CLJ: '12 14/13 15', 'CLJ SW': '3 7 10/5 9 11', 'CLJ LO': '1-2', VXH: '2 7/3 8', WIM: '5/8', 'WIM TL': '9',
  LBG: '10-15', 'LBG TL': '4-5', 'LBG SE': '3 8 9/1 6 7', CHX: '1-6', CST: '1-7', WAT: '1-24', FST: '1-4',
  STP: '1-4', 'STP SE': '11-13', 'STP TL': 'A/B', KGX: '0-10', EUS: '1-16', MYB: '1-6', MOG: '9-10',
  PAD: '1-12', 'PAD XR': 'A/B', LST: '1-17', 'LST XR': 'B/A', SRA: '5 9/8 10', 'SRA LO': '1-2', FPK: '1-2/7-8',
  RDG: '10-15/4-9', BRI: '3-15', CDF: '1-4 6-8', EXD: '1-6', SOU: '1-2/3-4', CBG: '1-8', PBO: '1-3/4-7',
  BHM: '1-12', CRE: '1-12', MAN: '1-14', MCV: '1-6', LIV: '1-10', PRE: '1-6', SHF: '1-8', NOT: '1-7',
  LDS: '1-17', YRK: '1-11', NCL: '1-8', CAR: '1-8', EDB: '1-20', GLC: '1-15', GLQ: '1-7', INV: '1-7',
};
const TWO_PLATFORMS = '1/2';

function expand(range: string): string[] {
  const [first = 0, last] = range.split('-').map(Number);
  return last === undefined ? [range] : Array.from({ length: last - first + 1 }, (_, i) => String(first + i));
}

/** The platforms that a service could use at one of its stops. */
export function platformChoices({ stops, pattern }: Service, index: number): string[] {
  const crs = stops[index]!.location.crs ?? '';
  const [up = '', down = up] = (PLATFORMS[`${crs} ${pattern.operator}`] ?? PLATFORMS[crs] ?? TWO_PLATFORMS).split('/');
  const metresAt = (i: number) => metresFromLondon((stops[i] ?? stops[index]!).location);
  return (metresAt(index + 1) < metresAt(index - 1) ? up : down).split(' ').flatMap(expand);
}

/** The minutes of the hour for which a train needs its platform, one bit each. */
function minutesHeld(fromMs: number, toMs: number): bigint {
  let minutes = 0n;
  for (let minute = Math.floor(fromMs / MINUTE_MS) - 1; minute <= toMs / MINUTE_MS + 1; minute++) {
    minutes |= 1n << BigInt(((minute % 60) + 60) % 60);
  }
  return minutes;
}

/** Gives each call a free platform where there is one. A next working leaves from where its carriages came in. */
export function allotPlatforms(services: readonly Service[]): void {
  const taken = new Map<string, bigint>();
  const allot = (service: Service, index: number, untilMs: number) => {
    const stop = service.stops[index]!;
    const needed = minutesHeld(stop.arrivalMs ?? untilMs, untilMs);
    const takenAt = (platform: string) => taken.get(stop.location.tiploc + platform) ?? 0n;
    const choices = platformChoices(service, index);
    const free = choices.filter((platform) => !(takenAt(platform) & needed));
    const platform = free[service.index % free.length] ?? choices[0]!;
    taken.set(stop.location.tiploc + platform, takenAt(platform) | needed);
    return (stop.platform = platform);
  };

  for (const { kind, main, mainIndex, other, hoursLater } of new Set(services.flatMap(({ links }) => links))) {
    const start = other.stops[0]!;
    const untilMs = main.stops[mainIndex]!.departureMs ?? start.departureMs! + hoursLater * 60 * MINUTE_MS;
    (kind === 'join' ? other.stops.at(-1)! : start).platform = allot(main, mainIndex, untilMs);
  }
  for (const service of services) {
    service.stops.forEach((stop, index) => {
      if (stop.isCall && stop.platform === null) allot(service, index, stop.departureMs ?? stop.arrivalMs!);
    });
  }
}
