import { decodePath, type Path } from '@train-times/core/geometry/path';
import table from '../tables/coast.json' with { type: 'json' };
import { once } from './once.ts';

/** Closed rings around Great Britain and its neighbours. Fill them by the even-odd rule: a ring in another is water. */
export const loadCoast = once((): readonly Path[] => table.rings.map(decodePath));
