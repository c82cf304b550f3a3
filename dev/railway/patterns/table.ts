import { chance } from '../chance.ts';
import { OPERATORS, STOCK, type OperatorCode, type StockName } from '../fleet.ts';
import type { Pattern } from '../model.ts';

const ROW = /^(\w\w) +(\w+) +(\d+) +(\d) +(.+)$/;

/** Evenly spaced departures each way, from minutes that the route itself decides. */
export function evenSlots(route: string, trainsAnHour: number): Pick<Pattern, 'outward' | 'back'> {
  const slots = (direction: number) =>
    Array.from({ length: trainsAnHour }, (_, i) =>
      Math.floor(((i + chance(direction, ...Buffer.from(route))) * 60) / trainsAnHour),
    );
  return { outward: slots(0), back: slots(1) };
}

/** Reads one pattern a line: operator, stock, carriages, trains an hour each way, route. */
export function patternTable(text: string): Pattern[] {
  return text
    .split('\n')
    .filter((row) => row.trim())
    .map((row) => {
      const [, operator = '', stock = '', carriages, trainsAnHour, route = ''] = ROW.exec(row.trim()) ?? [];
      if (!(operator in OPERATORS && stock in STOCK)) throw new Error(`Unreadable demo pattern: ${row}`);
      return {
        operator: operator as OperatorCode,
        stock: stock as StockName,
        carriages: Number(carriages),
        route,
        ...evenSlots(route, Number(trainsAnHour)),
      };
    });
}
