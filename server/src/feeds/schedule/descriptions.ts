import type { PlannedFormation } from '../../railway/stream/formation.ts';
import type { PlanningCodes } from './records.ts';

/** Network Rail can add codes, so an unknown code maps to null. */
function createLookup(descriptions: Record<string, string>) {
  const byCode = new Map(Object.entries(descriptions));
  return (code = '') => byCode.get(code) ?? null;
}

const describeCategory = createLookup({
  OO: 'Stopping train',
  XX: 'Express',
  XZ: 'Sleeper',
  OL: 'Metro',
  OW: 'Mixed passenger and goods',
  XC: 'Channel Tunnel train',
  XD: 'European sleeper',
  XI: 'International',
  XR: 'Car-carrying train',
  BR: 'Replacement bus',
  BS: 'Bus',
  SS: 'Ship',
});

const describePower = createLookup({
  D: 'Diesel locomotive',
  E: 'Electric locomotive',
  ED: 'Electro-diesel locomotive',
  DMU: 'Diesel unit',
  DEM: 'Diesel-electric unit',
  EMU: 'Electric unit',
  EML: 'Electric unit with a locomotive',
  HST: 'High Speed Train',
});

const describeDieselUnit = createLookup({
  A: 'Class 141 to 144',
  E: 'Class 158, 168, 170, 172 or 175',
  N: 'Class 165',
  S: 'Class 150, 153, 155 or 156',
  T: 'Class 165/1 or 166',
  V: 'Class 220 or 221',
  X: 'Class 159',
  D1: 'Vacuum-braked unit',
  D2: 'Vacuum-braked unit',
  D3: 'Vacuum-braked unit',
});

const describeReservations = createLookup({ A: 'Required', R: 'Advised', S: 'Available', E: 'Required for bicycles' });

const describeCatering = createLookup({
  C: 'Buffet',
  T: 'Trolley',
  H: 'Hot food',
  R: 'Restaurant',
  F: 'Restaurant for first class',
  M: 'Meal included in first class',
});

const describeCharacteristic = createLookup({
  Q: 'Runs when required',
  Y: 'Serves yards when required',
  D: 'Driver only',
  G: 'Has a guard',
  P: 'Push-pull',
  R: 'Air conditioning and public address',
  E: 'Mark 4 coaches',
  C: 'Timed for 100 mph',
  M: 'Timed for 110 mph',
  B: 'Vacuum brakes',
  S: 'Steam heating',
  Z: 'SB1C gauge',
});

/** The classes of multiple unit that there are. Planners also use numbers, such as 506, that name none. */
const UNIT_CLASS = /^([1-4]\d\d|50[78]|7\d\d|8[01]\d)$/;
const HAULED = ['D', 'E', 'ED'];
const NOT_TRAINS = ['BR', 'BS', 'SS'];

function describeTimingLoad({ power = '', timingLoad: load = '' }: PlanningCodes): string | null {
  // Behind a locomotive, 350 is a weight and not the class of that name.
  if (HAULED.includes(power)) return Number(load) > 0 ? `${Number(load)} tonnes` : null;
  if (UNIT_CLASS.test(load)) return `Class ${load}`;
  return power === 'DMU' ? describeDieselUnit(load) : null;
}

/** A blank formally means both classes, but may only mean that nobody filled it in. */
function describeClasses(code = ''): string[] {
  return [...(/^[BF]$/.test(code) ? ['First'] : []), ...(/^[BS]$/.test(code) ? ['Standard'] : [])];
}

const describeEachLetter = (describe: (code: string) => string | null, letters = '') =>
  letters.split('').flatMap((letter) => describe(letter) ?? []);

export function describePlanningCodes(planned: PlanningCodes): PlannedFormation {
  // Buses and ships are filed as diesel locomotives.
  const codes = NOT_TRAINS.includes(planned.category ?? '') ? { reservations: planned.reservations } : planned;
  return {
    category: describeCategory(planned.category),
    powerType: describePower(codes.power),
    timingLoad: describeTimingLoad(codes),
    maxSpeedMph: Number(codes.speed) || null,
    seatingClasses: [
      ...describeClasses(codes.seating),
      ...describeClasses(codes.sleepers).map((name) => `${name} sleeper`),
    ],
    reservations: describeReservations(codes.reservations),
    catering: describeEachLetter(describeCatering, codes.catering).join(', ') || null,
    operatingChars: describeEachLetter(describeCharacteristic, codes.characteristics),
  };
}
