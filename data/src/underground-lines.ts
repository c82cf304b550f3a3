import table from '../tables/underground-lines.json' with { type: 'json' };

export interface UndergroundLine {
  /** TfL's id, such as `hammersmith-city`. */
  readonly id: string;
  readonly name: string;
  /** As `#RRGGBB`. */
  readonly colour: string;
}

export const undergroundLines: readonly UndergroundLine[] = table.lines;
