declare module 'magvar' {
  export function magvar(lat: number, lon: number, altitudeKm: number, when: Date): number;
}
