import type { SourceStation } from './stations.ts';

/** Groups of platforms that the source leaves out: second levels, High Speed 1 and the Elizabeth line. */
const FURTHER_PLATFORMS: Readonly<Record<string, readonly string[]>> = {
  ABW: ['ABWDXR'],
  AFK: ['ASHFKI'],
  BLY: ['BLTCHHL'],
  CNN: ['CNNBELL'],
  EBD: ['EBSFLTI'],
  GLC: ['GLGCLL'],
  GLQ: ['GLGQLL'],
  HHY: ['HIGHBYA', 'HIGHBYE'],
  LIV: ['LVRPLSL'],
  LST: ['LIVSTLL'],
  LTV: ['LCHTTVH'],
  PAD: ['PADTLL'],
  RET: ['RTFDLL'],
  SFA: ['STFORDI'],
  STP: ['STPANCI', 'STPXBOX'],
  TAM: ['TMWTHHL'],
  WAT: ['WATRLOW'],
  WOP: ['WORCPHL'],
  ZFD: ['FRNDXR'],
  ZLW: ['WCHAPXR'],
};

/** Listed under Newbury Racecourse, but it is elsewhere. */
const MISFILED = ['ILFENBP'];

export function buildStationTiplocs(stations: readonly SourceStation[]) {
  return {
    stations: stations.map((station) => {
      const tiplocs = [station.tiploc, ...station.other_tiplocs.split(' '), ...(FURTHER_PLATFORMS[station.crs] ?? [])];
      return [station.crs, ...new Set(tiplocs.filter((tiploc) => tiploc && !MISFILED.includes(tiploc)))];
    }),
  };
}
