import { pressRow } from './accountFlows';
import { expect, test } from './support';

const openProfile = async (phone, holder) => {
  await phone.openSignedIn(holder);
  await phone.page.getByRole('tab', { name: 'Perfil' }).click();
};

test("shows the holder's personal data", async ({ phone, simulator }) => {
  const holder = await simulator.createHolder({ curp: 'VASE580314MOCRTL07' });
  await openProfile(phone, holder);
  await phone.expectAccessible();

  await phone.pressButton('Mis datos');

  await expect(phone.getText('VASE 580314 MOCRTL07')).toBeVisible();
  await expect(phone.getText('14 de marzo de 1958')).toBeVisible();
  await expect(phone.getText(holder.email)).toBeVisible();
});

test('offers to create a PIN to a holder without one', async ({
  phone,
  simulator,
}) => {
  await openProfile(phone, await simulator.createHolder({ pin: null }));

  await phone.pressButton('Contraseña y NIP');
  await pressRow(phone, 'Crear NIP');

  await expect(phone.getText('Elige 6 números')).toBeVisible();
});

test('keeps the chosen language after a restart', async ({
  page,
  phone,
  simulator,
}) => {
  await openProfile(phone, await simulator.createHolder());

  await page.getByRole('button', { name: 'Idioma' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(phone.getButton('Password and PIN')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getText('Enter your PIN')).toBeVisible();
});

test('shows the privacy notice with the support contact', async ({
  phone,
  simulator,
}) => {
  await openProfile(phone, await simulator.createHolder());

  await phone.pressButton('Aviso de privacidad');

  await expect(phone.getText('Llama al 800 555 0100')).toBeVisible();
  await phone.expectAccessible();
});

test('stays signed out after a restart', async ({ phone, simulator }) => {
  await openProfile(phone, await simulator.createHolder());

  await phone.pressButton('Cerrar sesión');
  await phone.pressButton('Sí, cerrar sesión');

  await expect(phone.getButton('Registrarme')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getButton('Registrarme')).toBeVisible();
});

test.describe('on a phone set to English', () => {
  test.use({ locale: 'en-US' });

  test('opens in English', async ({ phone }) => {
    await phone.openApp();

    await expect(phone.getButton('Register')).toBeVisible();
  });
});
