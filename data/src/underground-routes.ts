import table from '../tables/underground-routes.json' with { type: 'json' };

/** A journey that trains make from one end of a line to another. A train that turns short runs part of one. */
export interface UndergroundRoute {
  readonly lineId: string;
  readonly direction: 'inbound' | 'outbound';
  /** In calling order. The Circle line calls at Edgware Road twice. */
  readonly stopIds: readonly string[];
}

export const undergroundRoutes = table.routes as readonly UndergroundRoute[];
