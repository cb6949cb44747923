import { expectHeading } from './flows';
import { expect, Phone } from './support';

export const LUIS = /^Luis M\. · \d{4}/;

const METERS_PER_DEGREE = 111_195;

// Positions outlive a test, so each test that becomes visible takes its own area.
let areaCount = 0;

/** Returns a function from metres north of a new, empty area's centre to a position. */
export const createArea = () => {
  areaCount += 1;
  const lng = -100 + areaCount / 10;
  return northMeters => ({ lat: 19 + northMeters / METERS_PER_DEGREE, lng });
};

export const setPosition = (phone, position) =>
  phone.page.evaluate(
    value => window.device.location.setPosition(value),
    position,
  );

export const setLocationMode = (phone, mode) =>
  phone.page.evaluate(value => window.device.location.setMode(value), mode);

/** The notification tray, newest first, as "title: body". */
export const listTray = phone =>
  phone.page.evaluate(() =>
    window.device.notifications
      .listDisplayed()
      .map(({ title, body }) => `${title}: ${body}`),
  );

/** Signs `holder` in on a phone of their own. */
export const openSecondPhone = async (browser, holder) => {
  const context = await browser.newContext();
  const phone = new Phone(await context.newPage());
  await phone.openSignedIn(holder);
  return phone;
};

/** From Home, opens the radar with the location permission. */
export const openRadar = async phone => {
  await phone.setPermission('location', 'granted');
  await phone.pressButton('Enviar');
};

export const getVisibilitySwitch = phone =>
  phone.page.getByRole('switch', { name: /Aparecer en el radar/ });

/** From the radar, picks a holder and types the amount. */
export const fillTransfer = async (phone, alias, amountText) => {
  await phone.page.getByRole('button', { name: alias }).click();
  await phone.getField('Cantidad en pesos').fill(amountText);
};

export const confirmTransfer = async (phone, holder) => {
  await phone.pressButton('Continuar');
  await phone.enterPin(holder.pin);
  await expectHeading(phone, 'Enviaste dinero');
};

export const openInbox = async phone => {
  await phone.page.getByRole('button', { name: /^Avisos/ }).click();
  await expect(
    phone.page.getByRole('heading', { name: 'Avisos', exact: true }),
  ).toBeVisible();
};
