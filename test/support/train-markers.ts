const COLOURS = { green: [12, 145, 82], amber: [247, 166, 0], red: [219, 43, 35], grey: [120, 127, 139] };
/** A browser shows the canvas in a wider gamut, which moves the strongest colours this far in a screenshot. */
const TOLERANCES = { green: 25, amber: 25, red: 45, grey: 8 };
/** Inside a marker's disc, and outside its glyph. */
const RING = Array.from({ length: 16 }, (_, i) =>
  [Math.cos, Math.sin].map((part) => Math.round(8 * part((i * Math.PI) / 8))),
);

/** Finds the full-size train markers in a picture of the light map, at one RGBA pixel a point. */
export function trainMarkersIn({ pixels, width, height }) {
  return Object.entries(COLOURS).flatMap(([colour, channels]) => {
    const matches = (x, y) =>
      channels.every((value, i) => Math.abs(pixels[4 * (y * width + x) + i] - value) <= TOLERANCES[colour]);
    const clusters = [];
    for (let y = 8; y < height - 8; y++) {
      for (let x = 8; x < width - 8; x++) {
        if (!RING.every(([across, down]) => matches(x + across, y + down))) continue;
        const cluster = clusters.find(([first]) => Math.hypot(first.x - x, first.y - y) < 12);
        if (cluster) cluster.push({ x, y });
        else clusters.push([{ x, y }]);
      }
    }
    const middle = (cluster, axis) => cluster.reduce((sum, at) => sum + at[axis] + 0.5, 0) / cluster.length;
    return clusters.map((cluster) => ({ colour, x: middle(cluster, 'x'), y: middle(cluster, 'y') }));
  });
}

/** Where a place is on a map of some width and height that shows `acrossMetres` around `centre`. */
export function pointOnMap(place, { centre, acrossMetres, width, height }) {
  const pointsPerDegree = (111_195 * width) / acrossMetres;
  return {
    x: width / 2 + (place.lon - centre.lon) * pointsPerDegree * Math.cos((centre.lat * Math.PI) / 180),
    y: height / 2 - (place.lat - centre.lat) * pointsPerDegree,
  };
}
