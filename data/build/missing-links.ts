/** Track that trains use and the source lacks, as `[lat, lon]`. Each end is moved onto the closest line. */
export const MISSING_LINKS: Readonly<Record<string, readonly (readonly [number, number])[]>> = {
  'Newark south-east curve': [
    [53.0881, -0.80325],
    [53.09156, -0.80408],
  ],
};
