export interface Operator {
  readonly name: string;
  /** The most that it tells Darwin about its trains. */
  readonly supplies: 'loading' | 'coaches' | 'length' | 'nothing';
}

export const OPERATORS = {
  AW: { name: 'Transport for Wales', supplies: 'length' },
  CC: { name: 'c2c', supplies: 'length' },
  CH: { name: 'Chiltern Railways', supplies: 'length' },
  EM: { name: 'East Midlands Railway', supplies: 'nothing' },
  GC: { name: 'Grand Central', supplies: 'nothing' },
  GN: { name: 'Great Northern', supplies: 'length' },
  GR: { name: 'London North Eastern Railway', supplies: 'nothing' },
  GW: { name: 'Great Western Railway', supplies: 'length' },
  GX: { name: 'Gatwick Express', supplies: 'nothing' },
  HT: { name: 'Hull Trains', supplies: 'nothing' },
  HX: { name: 'Heathrow Express', supplies: 'nothing' },
  IL: { name: 'Island Line', supplies: 'nothing' },
  LE: { name: 'Greater Anglia', supplies: 'length' },
  LM: { name: 'West Midlands Trains', supplies: 'length' },
  LO: { name: 'London Overground', supplies: 'length' },
  ME: { name: 'Merseyrail', supplies: 'nothing' },
  NT: { name: 'Northern', supplies: 'length' },
  SE: { name: 'Southeastern', supplies: 'loading' },
  SN: { name: 'Southern', supplies: 'loading' },
  SR: { name: 'ScotRail', supplies: 'nothing' },
  SW: { name: 'South Western Railway', supplies: 'length' },
  TL: { name: 'Thameslink', supplies: 'length' },
  TP: { name: 'TransPennine Express', supplies: 'length' },
  VT: { name: 'Avanti West Coast', supplies: 'coaches' },
  XC: { name: 'CrossCountry', supplies: 'nothing' },
  XR: { name: 'Elizabeth Line', supplies: 'length' },
  ZZ: { name: 'Unknown', supplies: 'nothing' },
} as const satisfies Record<string, Operator>;

export type OperatorCode = keyof typeof OPERATORS;

/** A kind of train, in the codes of Network Rail's SCHEDULE. */
export interface Stock {
  readonly power: 'EMU' | 'DMU' | 'D' | null;
  readonly mph: number;
  readonly timingLoad?: string;
  readonly seating?: 'B' | 'S';
  readonly reservations?: 'R' | 'S';
  readonly catering?: string;
  readonly characteristics?: string;
}

export const STOCK = {
  azuma: { power: 'EMU', mph: 125, timingLoad: '800', seating: 'B', reservations: 'R', catering: 'CM' },
  bimode: { power: 'DMU', mph: 125, timingLoad: '802', seating: 'B', reservations: 'S', catering: 'T' },
  pendolino: { power: 'EMU', mph: 125, timingLoad: '390', seating: 'B', reservations: 'R', catering: 'CM' },
  voyager: { power: 'DMU', mph: 125, timingLoad: 'V', seating: 'B', reservations: 'S', catering: 'T' },
  javelin: { power: 'EMU', mph: 125, timingLoad: '395', seating: 'S', characteristics: 'D' },
  electric: { power: 'EMU', mph: 100, seating: 'B' },
  electrostar: { power: 'EMU', mph: 100, timingLoad: '377', seating: 'B', characteristics: 'D' },
  airport: {
    power: 'EMU',
    mph: 100,
    timingLoad: '387',
    seating: 'B',
    reservations: 'S',
    catering: 'T',
    characteristics: 'D',
  },
  city: { power: 'EMU', mph: 100, timingLoad: '700', seating: 'B', characteristics: 'D' },
  metro: { power: 'EMU', mph: 75, seating: 'S', characteristics: 'D' },
  turbostar: { power: 'DMU', mph: 90, timingLoad: 'E', seating: 'S', catering: 'T' },
  sprinter: { power: 'DMU', mph: 75, timingLoad: 'S', seating: 'S' },
  rural: { power: 'DMU', mph: 50, timingLoad: 'S', seating: 'S' },
  freight: { power: 'D', mph: 60, timingLoad: '1600' },
  bus: { power: null, mph: 25 },
} as const satisfies Record<string, Stock>;

export type StockName = keyof typeof STOCK;
