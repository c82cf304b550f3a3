import type { Place } from '@train-times/core/geometry/place';

/** JSON with one row a line, so that a change of source gives a diff that can be read. */
export function formatTable(table: object): string {
  const fields = Object.entries(table).map(([name, value]) => {
    const text = Array.isArray(value)
      ? `[\n${value.map((row) => JSON.stringify(row)).join(',\n')}\n]`
      : JSON.stringify(value);
    return `${JSON.stringify(name)}: ${text}`;
  });
  return `{\n${fields.join(',\n')}\n}\n`;
}

/** Five decimal places, as encoded paths have. */
export function toMetre({ lat, lon }: Place): Place {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}
