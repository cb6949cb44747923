import {
  expectBalance,
  expectHeading,
  issueStoreToken,
  openTab,
} from './flows';
import { expect, test } from './support';

let holder;

test.beforeEach(async ({ phone, simulator }) => {
  holder = await simulator.createHolder({
    balanceCents: 300_000,
    deposits: [{}],
  });
  await phone.openSignedIn(holder);
});

test('acceptance check 10: offline shows the cached balance and disables money actions', async ({
  phone,
  page,
}) => {
  await phone.setNetworkMode('airplane');

  await expectBalance(phone, '$3,000.00');
  await expect(
    phone.getText(/Última actualización: hoy, \d+:\d\d/),
  ).toBeVisible();
  await expect(phone.getText('Sin conexión.')).toBeVisible();
  await expect(phone.getButton('Retirar')).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Cobrar / })).toBeDisabled();
});

test('is offline when the network is connected but the API is unreachable', async ({
  phone,
}) => {
  await phone.setNetworkMode('unreachable');

  await phone.restartApp();
  await phone.enterPin(holder.pin);

  await expect(phone.getText('Sin conexión.')).toBeVisible();
  await expect(phone.getButton('Retirar')).toBeDisabled();
});

test("is offline when a carrier's page answers in place of the API", async ({
  phone,
  page,
}) => {
  await page.route('**/api/**', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Recarga</h1>' }),
  );

  await phone.restartApp();
  await phone.enterPin(holder.pin);

  await expect(phone.getText('Sin conexión.')).toBeVisible();
  await expectBalance(phone, '$3,000.00');
});

test('recovers by itself when the API is reachable again', async ({
  phone,
  advanceClock,
}) => {
  await phone.setNetworkMode('unreachable');
  await openTab(phone, 'Movimientos');
  await expect(phone.getText('Sin conexión.')).toBeVisible();
  await openTab(phone, 'Inicio');

  await phone.setNetworkMode('online');
  await advanceClock(5);

  await expect(phone.getButton('Retirar')).toBeEnabled();
});

test('shows the balance and the issued QR after a cold start in airplane mode', async ({
  phone,
  page,
}) => {
  await issueStoreToken(phone, holder, '500');
  const code = await phone.readQrCode();
  await expectBalance(phone, '$2,500.00');
  await phone.setNetworkMode('airplane');

  await phone.restartApp();
  await phone.enterPin(holder.pin);

  await expectBalance(phone, '$2,500.00');
  await page.getByRole('button', { name: /Ver código/ }).click();
  expect(await phone.readQrCode()).toBe(code);
});

test('opens a cached movement and its receipt', async ({ phone, page }) => {
  await phone.setNetworkMode('airplane');

  await openTab(phone, 'Movimientos');
  await page.getByRole('button', { name: /\+\$3,000\.00/ }).click();

  await expectHeading(phone, 'Cobraste tu apoyo');
});
