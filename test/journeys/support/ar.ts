import { expect } from 'vitest';

export const FOOTBRIDGE = { lat: 51.3743, lon: -0.0927 };
/** At Croydon in January 2027. */
const DECLINATION_DEG = 1.3;
const EARTH_METRES = 6_371_000;

// This file works placement out for itself, with vectors, and shares no geometry with the app.
const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees) => sin(degrees + 90);
const dot = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);
const swing = (from, towards, degrees) => from.map((value, i) => value * cos(degrees) + towards[i] * sin(degrees));

/** The screen's right and top and the camera's line, each as east, north and up. */
function phoneAxes({ heading, pitch = 0, roll = 0 }) {
  const level = [sin(heading), cos(heading), 0];
  const [side, over] = [[cos(heading), -sin(heading), 0], swing(level, [0, 0, 1], pitch + 90)];
  return { right: swing(side, over, -roll), top: swing(over, side, roll), forward: swing(level, [0, 0, 1], pitch) };
}

function quaternionOf({ right, top, forward }) {
  const w = Math.sqrt(1 + right[0] + top[1] - forward[2]) / 2;
  const [x, y, z] = [top[2] + forward[1], -forward[0] - right[2], right[1] - top[0]].map((part) => part / 4 / w);
  return { x, y, z, w };
}

/** Metres east and north of the footbridge. */
function offsetTo(place) {
  const { lat, lon } = FOOTBRIDGE;
  const point = [cos(place.lat) * cos(place.lon), cos(place.lat) * sin(place.lon), sin(place.lat)];
  const [east, north] = [
    [-sin(lon), cos(lon), 0],
    [-sin(lat) * cos(lon), -sin(lat) * sin(lon), cos(lat)],
  ];
  return [EARTH_METRES * dot(point, east), EARTH_METRES * dot(point, north)];
}

export const bearingTo = (place) => (Math.atan2(...offsetTo(place)) * 180) / Math.PI;

/** The angle between the line of sight through a pin and the true line to a place. */
export async function errorDeg(page, id, place, hold) {
  const [pin, view] = [await page.getByTestId(`pin-${id}`).boundingBox(), await page.locator('video').boundingBox()];
  const [wide, tall] = await page.locator('video').evaluate((video) => [video.videoWidth, video.videoHeight]);
  const focal = ((Math.max(wide, tall) / 2) * Math.max(view.width / wide, view.height / tall) * cos(33.5)) / sin(33.5);
  const across = pin.x + pin.width / 2 - view.x - view.width / 2;
  const down = pin.y + pin.height / 2 - view.y - view.height / 2;
  const { right, top, forward } = phoneAxes(hold);
  const seen = forward.map((part, i) => part * focal + right[i] * across - top[i] * down);
  const roofBelowEye = -1.2;
  const actual = [...offsetTo(place), roofBelowEye];
  return (Math.acos(Math.min(1, dot(seen, actual) / Math.hypot(...seen) / Math.hypot(...actual))) * 180) / Math.PI;
}

/** Runs in the page, to count React's commits and to see what is left running. */
function spy() {
  const seen = (window.seen = { commits: 0, tracks: [], listeners: 0, exactWatches: new Set() });
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => seen.commits++,
  };
  const after = (owner, name, note) => {
    const original = owner[name].bind(owner);
    owner[name] = (...args) => {
      const result = original(...args);
      note(result, ...args);
      return result;
    };
  };
  after(navigator.mediaDevices, 'getUserMedia', (opening) =>
    opening.then(
      (stream) => seen.tracks.push(...stream.getTracks()),
      () => {},
    ),
  );
  after(window, 'addEventListener', (_, type) => (seen.listeners += type.startsWith('deviceorientation')));
  after(window, 'removeEventListener', (_, type) => (seen.listeners -= type.startsWith('deviceorientation')));
  after(
    navigator.geolocation,
    'watchPosition',
    (id, ...args) => args[2].enableHighAccuracy && seen.exactWatches.add(id),
  );
  after(navigator.geolocation, 'clearWatch', (_, id) => seen.exactWatches.delete(id));
}

/** Opens AR on the footbridge with the browser's own location, camera and sensors, and gives the way to point it. */
export async function openAr(open, options = {}) {
  const page = await open({
    path: 'about:blank',
    demo: { place: null },
    geolocation: { latitude: FOOTBRIDGE.lat, longitude: FOOTBRIDGE.lon, accuracy: 5 },
    permissions: ['geolocation', 'camera', 'accelerometer', 'gyroscope', 'magnetometer'],
    ...options,
  });
  await page.addInitScript(spy);
  await page.goto('/ar');
  const type = 'absolute-orientation';
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Emulation.setSensorOverrideEnabled', { enabled: true, type });
  await page.getByRole('button', { name: 'Accept' }).click();

  const send = (hold) => {
    const quaternion = quaternionOf(phoneAxes({ ...hold, heading: hold.heading - DECLINATION_DEG }));
    return cdp.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  };
  // Chromium drops readings that come before the page has started the sensor, and any that repeat the last.
  async function point(hold) {
    let tries = 0;
    const isReading = () =>
      send({ heading: hold.heading + (tries++ % 2) }).then(() => page.getByLabel('Compass: facing').count());
    await expect.poll(isReading, { timeout: 45_000 }).toBe(1);
    await send(hold);
  }
  return { page, point, send };
}
