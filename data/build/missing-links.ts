/** Track that trains use and the source lacks, as `[lat, lon]`. Each end is moved onto the closest line. */
export const MISSING_LINKS: Readonly<Record<string, readonly (readonly [number, number])[]>> = {
  'Newark south-east curve': [
    [53.0881, -0.80325],
    [53.0897, -0.80415],
    [53.0904, -0.80436],
    [53.091, -0.80432],
    [53.09156, -0.80408],
  ],
  'Ashford, High Speed 1 platforms to the Folkestone line': [
    [51.14191, 0.87824],
    [51.14109, 0.87949],
  ],
  'Ashford, Maidstone line to the High Speed 1 platforms': [
    [51.14633, 0.86752],
    [51.14577, 0.86987],
  ],
  'Saltwood Junction through Dollands Moor to the Channel Tunnel': [
    [51.09111, 1.0885],
    [51.09171, 1.09731],
    [51.0922, 1.1035],
    [51.09223, 1.10995],
  ],
};
