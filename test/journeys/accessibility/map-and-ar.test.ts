import { FOOTBRIDGE, openAr } from '../support/ar.ts';
import { journeys } from '../support/journey.ts';
import { clickButton, createAudit } from './audit.ts';

const audit = createAudit(journeys({ stream: true }));

audit('the map', async ({ open, check }) => {
  const page = await open({ path: '/map', reducedMotion: 'reduce' });
  await page.getByRole('img', { name: /^Map around/ }).waitFor();
  await check(page, 'trains · estimated positions');
  await clickButton(page, 'List the trains');
  await check(page, 'From the middle of the map out');
  await clickButton(page, /^Train to/);
  await check(page, 'Service details');
  await page.context().setOffline(true);
  await check(page, 'Trains will return');
});

audit('AR', async ({ open, check }) => {
  const page = await open({ path: '/ar', reducedMotion: 'reduce' });
  await clickButton(page, 'Accept');
  await check(page, 'departures placed');
  await clickButton(page, 'Line up');
  await check(page, /drag/i);
  await page.keyboard.press('Escape');
  await clickButton(page, 'departures placed');
  await check(page, 'From East Croydon');
  await page.getByRole('region').getByRole('button', { name: /Plat/ }).first().click();
  await check(page, /^\d\d:\d\d to /);
});

audit('AR with faults', async ({ open, check }) => {
  const geolocation = { latitude: FOOTBRIDGE.lat, longitude: FOOTBRIDGE.lon, accuracy: 400 };
  const { page, point } = await openAr(open, { geolocation, permissions: ['geolocation'], reducedMotion: 'reduce' });
  await check(page, 'AR needs the camera');
  await page.context().grantPermissions(['camera', 'accelerometer', 'gyroscope', 'magnetometer']);
  await clickButton(page, 'Try again');
  await check(page, 'No compass');
  await point({ heading: 0 });
  await check(page, 'Poor location');
});

audit('AR while walking', async ({ open, check }) => {
  const { page, point } = await openAr(open, { reducedMotion: 'reduce' });
  await point({ heading: 0 });
  const devTools = await page.context().newCDPSession(page);
  const position = { latitude: FOOTBRIDGE.lat, longitude: FOOTBRIDGE.lon, accuracy: 5, speed: 1.4 };
  const timer = setInterval(() => devTools.send('Emulation.setGeolocationOverride', position), 500);
  await check(page, 'Please stand still').finally(() => clearInterval(timer));
});
