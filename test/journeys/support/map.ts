import CanvasKitInit from 'canvaskit-wasm';
import { expect } from 'vitest';
import { trainMarkersIn } from '../../support/train-markers.ts';

const canvasKit = await CanvasKitInit();

/** The map on a page, once it has drawn and its camera has come to rest. Points are from its top left corner. */
export async function mapOn(page) {
  const surface = page.getByRole('img', { name: /^Map around/ });
  const { x: left, y: top, width, height } = await surface.boundingBox();
  const devTools = await page.context().newCDPSession(page);

  const touch = (type, fingers, at = Date.now()) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ x, y }, id) => ({ x: left + x, y: top + y, id })),
      timestamp: at / 1000,
    });
  // Nothing is awaited between the touches, so a busy machine cannot stretch a tap into a press.
  const tap = (at) => Promise.all([touch('touchStart', [at]), touch('touchEnd', [])]);

  /** The page is told that each of the 20 steps took `stepMs`, however long it really did. */
  async function stroke(fingersAt, stepMs) {
    const start = Date.now();
    await touch('touchStart', fingersAt(0), start);
    for (let step = 1; step <= 20; step++) await touch('touchMove', fingersAt(step / 20), start + step * stepMs);
    await touch('touchEnd', [], start + 20 * stepMs);
  }

  async function markers() {
    const image = canvasKit.MakeImageFromEncoded(await page.screenshot({ clip: { x: left, y: top, width, height } }));
    const size = { width: image.width(), height: image.height() };
    const format = {
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Unpremul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    };
    const pixels = image.readPixels(0, 0, { ...size, ...format });
    image.delete();
    return trainMarkersIn({ pixels, ...size });
  }

  return {
    surface,
    width,
    height,
    markers,
    words: () => surface.getAttribute('aria-label'),
    tap,
    doubleTap: (at) => Promise.all([tap(at), tap(at)]),
    drag: (from, by, stepMs = 200) =>
      stroke((share) => [{ x: from.x + by.x * share, y: from.y + by.y * share }], stepMs),
    pinch: ({ x, y }, from, to) =>
      stroke((share) => [-1, 1].map((side) => ({ x, y: y + side * (from + (to - from) * share) })), 200),
    /** Waits until the only train drawn is within some points of a place, and gives it. */
    async expectTrainAt({ x, y }, withinPoints) {
      let found = [];
      const distance = async () => {
        found = await markers();
        return found.length === 1 ? Math.hypot(found[0].x - x, found[0].y - y) : Infinity;
      };
      await expect.poll(distance).toBeLessThan(withinPoints);
      return found[0];
    },
  };
}
