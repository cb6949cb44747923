import { expectBalance, expectHeading, openTab } from './flows';
import { expect, test } from './support';
import {
  confirmTransfer,
  createArea,
  fillTransfer,
  getVisibilitySwitch,
  listTray,
  LUIS,
  openRadar,
  openSecondPhone,
  setLocationMode,
  setPosition,
} from './transferFlows';

const PRESENCE_URL = '**/api/radar/presence';
const RECIPIENT = { fullName: 'Teresa Vargas Soto' };

const openWithBalance = async (phone, simulator, balanceCents = 300_000) => {
  const holder = await simulator.createHolder({ balanceCents });
  await phone.openSignedIn(holder);
  return holder;
};

const becomeVisible = async (phone, position) => {
  await setPosition(phone, position);
  await openRadar(phone);
  await getVisibilitySwitch(phone).click();
  await expect(getVisibilitySwitch(phone)).toBeChecked();
  await expect(
    phone.getText(/a menos de 200 m$|Aún no hay nadie cerca/),
  ).toBeVisible();
};

test('acceptance check 8: without the location permission the radar explains and lists nobody', async ({
  page,
  phone,
  simulator,
}) => {
  await openWithBalance(phone, simulator);
  await page.evaluate(() =>
    window.device.permissions.setPromptResult('location', 'blocked'),
  );
  await phone.pressButton('Enviar');

  await phone.pressButton('Permitir ubicación');

  await expectHeading(phone, 'Cauce no puede usar tu ubicación');
  await expect(phone.getText('Necesitamos tu ubicación')).toBeVisible();
  await expect(page.getByRole('button', { name: LUIS })).toBeHidden();
  await phone.pressButton('Abrir Ajustes');
  expect(
    await page.evaluate(() => window.device.permissions.getSettingsOpenCount()),
  ).toBe(1);
});

test('acceptance check 9: a transfer to a holder 50 m away debits, credits and notifies', async ({
  browser,
  phone,
  simulator,
}) => {
  const getPosition = createArea();
  const recipientPhone = await openSecondPhone(
    browser,
    await simulator.createHolder(RECIPIENT),
  );
  await recipientPhone.setPermission('notifications', 'granted');
  await becomeVisible(recipientPhone, getPosition(50));
  const alias = (
    await recipientPhone.getText('Te ven como').innerText()
  ).replace('Te ven como ', '');
  await recipientPhone.pressButton('Regresar');
  const sender = await openWithBalance(phone, simulator);
  await becomeVisible(phone, getPosition(0));

  await fillTransfer(phone, `${alias} A unos 50 m`, '200');
  await confirmTransfer(phone, sender);

  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,800.00');
  await expect
    .poll(() => listTray(recipientPhone), { timeout: 30_000 })
    .toEqual([
      expect.stringMatching(/^Recibiste \$200\.00: De Elena V\. · \d{4}$/),
    ]);
  await expectBalance(recipientPhone, '$200.00');
  await recipientPhone.page.context().close();
});

test("sends to a scanned code and opens the recipient's receipt", async ({
  browser,
  phone,
  simulator,
}) => {
  const recipientPhone = await openSecondPhone(
    browser,
    await simulator.createHolder(RECIPIENT),
  );
  await recipientPhone.pressButton('Enviar');
  await recipientPhone.pressButton('Mi código para recibir');
  const alias = await recipientPhone.page.getByTestId('own-alias').innerText();
  const sender = await openWithBalance(phone, simulator);
  await phone.pressButton('Enviar');

  await phone.pressButton('Escanear su código');
  await phone.showCodeToCamera(await recipientPhone.readQrCode());
  await expect(phone.getText(alias)).toBeVisible();
  await phone.pressButton('$100');
  await confirmTransfer(phone, sender);

  await expectHeading(recipientPhone, 'Recibiste dinero');
  await recipientPhone.page.context().close();
});

test('tells a visible holder on the radar that money arrived', async ({
  phone,
  simulator,
}) => {
  const { username } = await openWithBalance(phone, simulator);
  await becomeVisible(phone, createArea()(0));

  await simulator.sendFromNeighbor({ username, amountCents: 20_000 });

  await expect(
    phone.getText('Recibiste $200.00.', { exact: true }),
  ).toBeVisible();
});

test('keeps visibility off in Profile without the location permission', async ({
  phone,
  simulator,
}) => {
  await openWithBalance(phone, simulator);
  await phone.setPermission('location', 'blocked');
  await openTab(phone, 'Perfil');

  await getVisibilitySwitch(phone).click();

  await expect(phone.getButton('Abrir Ajustes')).toBeVisible();
  await expect(getVisibilitySwitch(phone)).not.toBeChecked();
});

test('replaces the code to receive when it expires', async ({
  advanceClock,
  phone,
  simulator,
}) => {
  await openWithBalance(phone, simulator);
  await phone.pressButton('Enviar');
  await phone.pressButton('Mi código para recibir');
  const expiredCode = await phone.readQrCode();

  await advanceClock(601);

  await expect.poll(() => phone.readQrCode()).not.toBe(expiredCode);
});

test('lists holders after the permission is granted in Settings', async ({
  page,
  phone,
  simulator,
}) => {
  await openWithBalance(phone, simulator);
  await phone.setPermission('location', 'blocked');
  await phone.pressButton('Enviar');
  await expectHeading(phone, 'Cauce no puede usar tu ubicación');

  await phone.setAppState('background');
  await phone.setPermission('location', 'granted');
  await phone.setAppState('foreground');

  await expect(page.getByRole('button', { name: LUIS })).toBeVisible();
});

for (const [mode, expectedTitle] of [
  ['timeout', 'No encontramos tu ubicación'],
  ['inaccurate', 'Tu ubicación no es precisa'],
]) {
  test(`explains a location result of ${mode}, with a retry and the QR alternative`, async ({
    page,
    phone,
    simulator,
  }) => {
    await openWithBalance(phone, simulator);
    await setLocationMode(phone, mode);
    await openRadar(phone);
    await expectHeading(phone, expectedTitle);
    await expect(phone.getButton('Escanear su código')).toBeVisible();

    await setLocationMode(phone, 'sampleArea');
    await phone.pressButton('Intentar de nuevo');

    await expect(page.getByRole('button', { name: LUIS })).toBeVisible();
  });
}

test('blocks an amount over what is left of the daily limit', async ({
  phone,
  simulator,
}) => {
  const holder = await openWithBalance(phone, simulator, 2_000_000);
  for (const amountText of ['5000', '4,500']) {
    await openRadar(phone);
    await fillTransfer(phone, LUIS, amountText);
    await confirmTransfer(phone, holder);
    await phone.pressButton('Listo');
  }

  await openRadar(phone);
  await fillTransfer(phone, LUIS, '500.01');

  await expect(
    phone.getText('Hoy solo puedes enviar $500.00 más.'),
  ).toBeVisible();
  await expect(phone.getButton('Continuar')).toBeDisabled();
});

test('publishes a visible holder only in the foreground', async ({
  advanceClock,
  page,
  phone,
  simulator,
}) => {
  await openWithBalance(phone, simulator);
  await becomeVisible(phone, createArea()(0));
  await phone.pressButton('Regresar');
  await phone.setAppState('background');
  const backgroundUrls = [];
  page.on('request', request => backgroundUrls.push(request.url()));

  await advanceClock(120);
  await page.evaluate(() => fetch('/api/health'));

  expect(backgroundUrls).toEqual([expect.stringContaining('/health')]);
  await Promise.all([
    page.waitForRequest(PRESENCE_URL),
    phone.setAppState('foreground'),
  ]);
});
