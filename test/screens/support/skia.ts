import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

const canvas = { picture: null };

/** Loads Skia's WebAssembly build. Call it before the app imports Skia. */
export async function loadCanvasKit() {
  // Expo's own decoder knows only UTF-8.
  globalThis.TextDecoder = TextDecoder;
  globalThis.CanvasKit = await CanvasKitInit();
}

/** A factory for `jest.mock`: Skia's own stand-in, which really draws, given a real typeface and a picture to watch. */
export function skiaOnCanvasKit() {
  const skia = require('@shopify/react-native-skia/lib/commonjs/mock').Mock(globalThis.CanvasKit);
  const fonts = require.resolve('@expo-google-fonts/inter/package.json').replace('package.json', '');
  const data = skia.Skia.Data.fromBytes(readFileSync(`${fonts}400Regular/Inter_400Regular.ttf`));
  const typeface = skia.Skia.Typeface.MakeFreeTypeFaceFromData(data);
  return { ...skia, useTypeface: () => typeface, Picture: ({ picture }) => void (canvas.picture = picture) };
}

export const shownPicture = () => canvas.picture.get();

export function shownPixels({ width, height }) {
  const surface = globalThis.SkiaApi.Surface.Make(width, height);
  surface.getCanvas().drawPicture(shownPicture());
  return { pixels: surface.makeImageSnapshot().readPixels(), width, height };
}
