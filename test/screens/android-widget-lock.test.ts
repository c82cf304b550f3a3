import { FREE_ENTITLEMENT, PRO_ENTITLEMENT } from '../support/pro-answers';
import { createLauncher, INSTALL_ID, installWidget } from './support/android-launcher';

const LOCKED = ['Pro required'];
const FREE = { ...PRO_ENTITLEMENT, ...FREE_ENTITLEMENT };
const EXPIRING = { ...PRO_ENTITLEMENT, expiresAt: '2027-01-13T00:00:00.000Z' };
const END_OF_GRACE = '2027-01-16T00:00:00.000Z';

test('is locked until the app has been opened', async () => {
  const widget = await createLauncher().addWidget();
  expect(widget.listTexts()).toEqual(LOCKED);
});

test('is locked without Pro', async () => {
  const { widget } = await installWidget({ entitlement: FREE });
  expect(widget.listTexts()).toEqual(LOCKED);
});

test('requests only the entitlement while locked', async () => {
  const { server } = await installWidget({ entitlement: FREE });
  expect(server.requests).toEqual([{ pathname: '/entitlement', headers: { 'x-install-id': INSTALL_ID } }]);
});

test('locks at the next update after a refund', async () => {
  const { widget, server } = await installWidget();
  server.entitlement = FREE_ENTITLEMENT;
  await widget.sendEvent('WIDGET_UPDATE');
  expect(widget.listTexts()).toEqual(LOCKED);
});

test.each([
  ['stays unlocked until', '2027-01-15T23:59:00.000Z', 'East Croydon'],
  ['locks at', END_OF_GRACE, 'Pro required'],
])('offline, it %s the end of the grace period', async (_outcome, instant, expectedText) => {
  const { widget, server, setTime } = await installWidget({ entitlement: EXPIRING });
  server.isReachable = false;
  setTime(instant);
  await widget.sendEvent('WIDGET_UPDATE');
  expect(widget.listTexts()[0]).toBe(expectedText);
});

describe('after a renewal that the app has not seen', () => {
  async function installRenewedWidget() {
    const launcher = await installWidget({ entitlement: EXPIRING });
    launcher.server.entitlement = PRO_ENTITLEMENT;
    launcher.setTime(END_OF_GRACE);
    await launcher.widget.sendEvent('WIDGET_UPDATE');
    return launcher;
  }

  test('is unlocked', async () => {
    const { widget } = await installRenewedWidget();
    expect(widget.listTexts()).toContain('East Croydon');
  });

  test("ignores the app's older entitlement", async () => {
    const { widget, publishSnapshot } = await installRenewedWidget();
    await publishSnapshot({ entitlement: EXPIRING });
    expect(widget.listTexts()).toContain('East Croydon');
  });
});
