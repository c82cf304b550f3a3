export type BoardOperation = 'GetDepBoardWithDetails' | 'GetDepartureBoard';

export interface BoardQuery {
  readonly crs: string;
  readonly numRows: number;
  /** Keeps the trains that go on to call there. */
  readonly filterCrs?: string;
  /** Minutes from now to the start of the window. */
  readonly timeOffset: number;
  /** The window's length in minutes. */
  readonly timeWindow: number;
}

/** Reads an answer in the JSON form, and throws if it is not one. */
export type Parse<T> = (answer: unknown) => T;

/** One way of reaching the live boards. */
export interface Transport {
  readonly board: <T>(operation: BoardOperation, query: BoardQuery, parse: Parse<T>) => Promise<T>;
  /** Null without a key for service details. */
  readonly details: (<T>(darwinId: string, parse: Parse<T>) => Promise<T>) | null;
}
