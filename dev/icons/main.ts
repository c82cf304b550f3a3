import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CANVAS_SIZE,
  drawBackground,
  drawLights,
  drawPin,
  drawTrack,
  PIN_CENTRE_Y,
  roundCorners,
  scaleArtwork,
} from './artwork.ts';
import { drawWidgetPreview } from './widget-previews.ts';

interface Image {
  readonly markup: string;
  readonly pixelWidth?: number;
  readonly viewBox?: string;
}

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../app/assets');

const INK = '#101216';
const WHITE = '#FFFFFF';
const YELLOW = '#FFCB1F';

const YELLOW_BACKGROUND = drawBackground('#FFDB3D', '#FFB800');
const INK_PIN = drawPin(INK) + drawLights(WHITE);
const LIGHT_ICON = YELLOW_BACKGROUND + drawTrack(INK) + INK_PIN;

/** An Android launcher shows only the central two thirds of an adaptive icon's layers. */
const fitAdaptiveLayer = (markup: string) => scaleArtwork(markup, 0.6, CANVAS_SIZE / 2);

const IMAGES: Record<string, Image> = {
  icon: { markup: LIGHT_ICON },
  'icon-dark': { markup: drawTrack('#A2A8B3') + drawPin(YELLOW) },
  'icon-tinted': { markup: drawBackground('#000000', '#000000') + drawTrack('#999999') + drawPin(WHITE) },
  'adaptive-background': { markup: YELLOW_BACKGROUND },
  'adaptive-foreground': { markup: fitAdaptiveLayer(drawTrack(INK) + INK_PIN) },
  'adaptive-monochrome': { markup: fitAdaptiveLayer(drawTrack(INK) + drawPin(INK)) },
  notification: { pixelWidth: 96, markup: scaleArtwork(drawPin(WHITE), 1.48, PIN_CENTRE_Y) },
  favicon: { pixelWidth: 192, markup: roundCorners(YELLOW_BACKGROUND + scaleArtwork(INK_PIN, 1.3, PIN_CENTRE_Y - 12)) },
  splash: { pixelWidth: 768, markup: roundCorners(LIGHT_ICON) },
  'widget-small': drawWidgetPreview({ width: 158, height: 158, rowCount: 3, sectionCount: 0 }),
  'widget-medium': drawWidgetPreview({ width: 338, height: 158, rowCount: 5, sectionCount: 0 }),
  'widget-large': drawWidgetPreview({ width: 338, height: 354, rowCount: 5, sectionCount: 3 }),
};

function renderPng({ markup, pixelWidth = CANVAS_SIZE, viewBox = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}` }: Image): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${markup}</svg>`;
  const renderer = new Resvg(svg, { fitTo: { mode: 'width', value: pixelWidth }, font: { loadSystemFonts: false } });
  return renderer.render().asPng();
}

for (const [name, image] of Object.entries(IMAGES)) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), renderPng(image));
  console.log(`Wrote app/assets/${name}.png`);
}
