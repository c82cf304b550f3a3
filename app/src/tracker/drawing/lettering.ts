import { Skia, type SkFont, type SkTypeface } from '@shopify/react-native-skia';
import type { TrainMarker } from '@train-times/core/api/positions';
import { boxAt, grown, type Size } from '@train-times/core/map/plane';
import type { StationRole } from '@train-times/core/map/station-markers';
import type { Instant } from '@train-times/core/time/instant';
import { positionStatus } from '../../ui/position-status';
import type { MapColours } from '../map-colours';
import type { Pen } from './pen';

/** Past this the names would hide the map. The card and the list follow the system's text size all the way. */
const LARGEST_FONT_SCALE = 1.5;
const HALO_POINTS = 1.75;
const LONGEST_LINE_LETTERS = 15;
const SHADOW_POINTS = 3;

const STATION_STYLES = {
  home: { font: 'large', colour: 'ink' },
  destination: { font: 'large', colour: 'ink' },
  call: { font: 'strong', colour: 'ink' },
  city: { font: 'strong', colour: 'ink' },
  town: { font: 'strong', colour: 'muted' },
  hub: { font: 'strong', colour: 'muted' },
  rail: { font: 'plain', colour: 'muted' },
  undergroundHub: { font: 'plain', colour: 'muted' },
  underground: { font: 'plain', colour: 'muted' },
} as const satisfies Record<StationRole, unknown>;

/** A label that has been measured. It is painted only if there turns out to be room for it. */
export interface Wording {
  /** The same for two wordings only if they look the same. */
  readonly look: string;
  readonly size: Size;
  readonly paint: (pen: Pen) => void;
}

/** Sets the map's words in type. */
export class Lettering {
  private readonly fonts: Record<'plain' | 'strong' | 'large', SkFont>;
  private readonly colours: MapColours;
  private readonly names = new Map<string, Wording>();

  constructor(regular: SkTypeface, strong: SkTypeface, fontScale: number, colours: MapColours) {
    const font = (typeface: SkTypeface, size: number) => {
      const sized = Skia.Font(typeface, size * Math.min(fontScale, LARGEST_FONT_SCALE));
      sized.setLinearMetrics(true);
      return sized;
    };
    this.fonts = { plain: font(regular, 11), strong: font(strong, 11.5), large: font(strong, 14) };
    this.colours = colours;
  }

  /** A name on the ground, with a halo of land to lift it off the lines. */
  station(name: string, role: StationRole): Wording {
    const look = `${role} ${name}`;
    if (!this.names.has(look)) this.names.set(look, { look, ...this.setName(name, role) });
    return this.names.get(look)!;
  }

  /** A tag with the destination and, unless the train is on time, what is wrong. */
  train(train: TrainMarker, now: Instant): Wording {
    const { colours } = this;
    const { strong: font, plain } = this.fonts;
    const { tone, words } = positionStatus(train, now);
    const remark = tone === 'good' ? '' : `  ${words.replace(/^(\d+) min late$/, '+$1')}`;
    const em = font.getSize();
    const start = { x: SHADOW_POINTS + 0.7 * em, y: SHADOW_POINTS + 1.23 * em };
    const nameX = start.x + widthOf('to ', plain);
    const remarkX = nameX + widthOf(train.destinationName, font);
    const size = { width: remarkX + widthOf(remark, font) + start.x, height: 1.75 * em + 2 * SHADOW_POINTS };
    const paint = (pen: Pen) => {
      const tag = grown(boxAt({ x: 0, y: 0 }, size), -SHADOW_POINTS);
      pen.capsule(tag, { colour: colours.shadow, isBlurred: true });
      pen.capsule(tag, { colour: colours.tag });
      // Without the "to", a destination would read as the name of the place beneath it.
      pen.text('to ', start, plain, { colour: colours.muted });
      pen.text(train.destinationName, { ...start, x: nameX }, font, { colour: colours.ink });
      if (remark) pen.text(remark, { ...start, x: remarkX }, font, { colour: colours[tone] });
    };
    return { look: `${train.destinationName} ${tone}${remark}`, size, paint };
  }

  private setName(name: string, role: StationRole): Omit<Wording, 'look'> {
    const { colours } = this;
    const style = STATION_STYLES[role];
    const font = this.fonts[style.font];
    const leading = 1.14 * font.getSize();
    const lines = wrap(name).map((text) => ({ text, width: widthOf(text, font) }));
    const size = {
      width: Math.max(...lines.map(({ width }) => width)) + 2 * HALO_POINTS,
      height: lines.length * leading + 2 * HALO_POINTS,
    };
    const paint = (pen: Pen) => {
      for (const ink of [{ colour: colours.land, width: 2 * HALO_POINTS }, { colour: colours[style.colour] }]) {
        lines.forEach(({ text, width }, row) =>
          pen.text(text, { x: (size.width - width) / 2, y: HALO_POINTS + (row + 0.8) * leading }, font, ink),
        );
      }
    };
    return { size, paint };
  }
}

function widthOf(text: string, font: SkFont): number {
  return text ? font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0) : 0;
}

/** Breaks a long name in two at the space nearest its middle. */
function wrap(name: string): string[] {
  const offCentre = (index: number) => Math.abs(index - name.length / 2);
  const [split] = [...name.matchAll(/ /g)].map(({ index }) => index).sort((a, b) => offCentre(a) - offCentre(b));
  return split && name.length > LONGEST_LINE_LETTERS ? [name.slice(0, split), name.slice(split + 1)] : [name];
}
