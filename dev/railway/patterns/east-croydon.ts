import type { Mishap, Pattern } from '../model.ts';

const CHANGES_PLATFORM: Mishap = { kind: 'changesPlatform', at: 'ECR' };
const SOUTHERN = { operator: 'SN', stock: 'electrostar', carriages: 8, timedAt: 'ECR' } as const;
const THAMESLINK = { operator: 'TL', stock: 'city', carriages: 12, timedAt: 'ECR' } as const;

/** The dev app starts here, so nothing is left to chance: these trains show every case, every hour. */
export const EAST_CROYDON: readonly Pattern[] = [
  {
    ...SOUTHERN,
    carriages: 12,
    route: 'VIC CLJ ECR GTW TBD CRW HRH BAA CCH HAV FTN PMS PMH',
    portion: { route: 'HRH .. BAA BOG', carriages: 4 },
    outward: [21, 51],
    back: [12, 42],
  },
  {
    ...SOUTHERN,
    route: 'VIC CLJ ECR GTW HHE WVF .. LWS PLG HMD EBN',
    outward: [10, [40, { kind: 'endsShort', at: 'LWS', cause: 'a fault with the signalling system' }]],
    back: [[23, CHANGES_PLATFORM], 53],
  },
  {
    ...SOUTHERN,
    route: 'VIC CLJ ECR GTW HHE BUG HSK PRP HOV PLD SSE LAC WRH .. ANG LIT',
    outward: [1, [31, { kind: 'startsLate', minutes: 5, cause: 'a shortage of train crew' }]],
    back: [[2, { kind: 'slowed', at: 'WRH', minutes: 12, cause: 'a speed restriction' }], 32],
  },
  {
    ...SOUTHERN,
    route: 'VIC CLJ ECR SNR .. EGR',
    outward: [[7, CHANGES_PLATFORM], 37],
    back: [[17, { kind: 'silent', at: 'WOH', until: 'UWL' }], 47],
  },
  {
    ...SOUTHERN,
    carriages: 4,
    route: 'VIC CLJ ECR PUR CDS MHM RDH REI',
    outward: [[26, { kind: 'cancelled', cause: 'a shortage of train crew' }], 56],
    back: [8, [38, CHANGES_PLATFORM]],
  },
  { ...SOUTHERN, carriages: 10, route: 'LBG NWD ECR SCY PUO PUR KLY WHY WHS CAT', outward: [14, 44], back: [27, 57] },
  { ...SOUTHERN, stock: 'turbostar', carriages: 6, route: 'LBG ECR OXT .. UCK', outward: [23], back: [6] },
  {
    ...SOUTHERN,
    route: 'ECR SRS .. BAL WSW CLJ IMW WBP KPA SPB WMB HRW WFJ',
    outward: [[45, { kind: 'startsLate', minutes: 4, cause: 'a delay on a previous journey' }]],
    back: [[35, { kind: 'slowed', at: 'WMB', minutes: 13, cause: 'a points failure' }]],
  },
  { ...SOUTHERN, carriages: 5, route: 'LBG NXG .. NWD ECR SRS .. SRC STE TUH .. PMR .. LBG', outward: [15], back: [] },
  { ...SOUTHERN, stock: 'bus', carriages: 0, route: 'ECR PUR CDN CHP KND TAD TAT', outward: [33], back: [25] },
  { ...SOUTHERN, route: 'SRS (ECR) TBD', isEmptyStock: true, outward: [42], back: [10] },
  {
    ...THAMESLINK,
    route: 'BDM .. SAC WHP STP ZFD CTK BFR LBG ECR GTW TBD .. BTN',
    outward: [[19, { kind: 'slowed', at: 'SAC', minutes: 6, cause: 'congestion' }], 49],
    back: [[20, { kind: 'silent', at: 'HHE', until: 'LBG' }], 50],
  },
  {
    ...THAMESLINK,
    route: 'CBG CMS RYS .. SVG FPK STP ZFD CTK BFR LBG ECR GTW TBD HHE BUG BTN',
    outward: [4, 34],
    back: [4, [34, { kind: 'held', at: 'GTW', minutes: 13, cause: 'a passenger being taken ill' }]],
  },
  {
    ...THAMESLINK,
    route: 'PBO .. SVG FPK STP ZFD CTK BFR LBG ECR CDS MHM RDH HOR GTW .. HRH',
    outward: [28, [58, { kind: 'held', at: 'LBG', minutes: 12, cause: 'a fault on this train' }]],
    back: [29, 59],
  },
  {
    ...THAMESLINK,
    carriages: 8,
    route: 'BDM .. SAC STP ZFD CTK BFR LBG NWD ECR SCY PUR RDH .. TBD',
    outward: [[54, CHANGES_PLATFORM]],
    back: [40],
  },
  { ...SOUTHERN, operator: 'GX', stock: 'airport', route: 'VIC ECR GTW HHE BTN', outward: [16, 46], back: [25, 55] },
  {
    operator: 'ZZ',
    stock: 'freight',
    carriages: 0,
    timedAt: 'ECR',
    route: 'KPA (CLJ) (ECR) (LWS) NVN',
    outward: [12],
    back: [36],
  },
];
