import {
  CODE_LABEL,
  enterNewPinTwice,
  expectSessionEnded,
  expectText,
  NEW_PASSWORD,
  openBiometricsOffer,
  openProfileRow,
  OTHER_PHONE_NAME,
  pressRow,
  registerWithOtherEmail,
  setBiometrics,
  signInOnOtherPhone,
  submitField,
  submitNewPassword,
} from './accountFlows';
import { expectBalance, expectHeading } from './flows';
import { expect, test } from './support';

const WRONG_PASSWORD = 'Esa no es tu contraseña';

test.describe('signed in', () => {
  let holder;

  const changePassword = async (phone, currentPassword) => {
    await openProfileRow(phone, 'Contraseña y NIP');
    await pressRow(phone, 'Cambiar contraseña');
    await phone.getField('Contraseña actual').fill(currentPassword);
    await submitNewPassword(phone, 'Contraseña nueva');
  };

  const requestEmailChange = async (phone, email, password) => {
    await openProfileRow(phone, 'Mis datos');
    await phone.pressButton('Cambiar correo');
    await phone.getField('Correo').fill(email);
    await phone.getField('Contraseña').fill(password);
    await phone.pressButton('Enviar código');
  };

  test.beforeEach(async ({ phone, simulator }) => {
    holder = await simulator.createHolder();
    await phone.openSignedIn(holder);
  });

  test('a new password ends the other sessions', async ({ phone }) => {
    const otherSession = await signInOnOtherPhone(phone, holder);

    await changePassword(phone, holder.password);

    await expectHeading(phone, 'Tu contraseña cambió');
    await expectSessionEnded(phone, otherSession);
    expect(
      await signInOnOtherPhone(phone, { ...holder, password: NEW_PASSWORD }),
    ).toHaveProperty('accessToken');
  });

  test('a wrong current password keeps the form', async ({ phone }) => {
    await changePassword(phone, 'Equivocada1');

    await expectText(phone, WRONG_PASSWORD);
    await expect(phone.getField('Contraseña nueva')).toHaveValue(NEW_PASSWORD);
  });

  test('changing the PIN takes the password', async ({ phone }) => {
    await openProfileRow(phone, 'Contraseña y NIP');
    await pressRow(phone, 'Cambiar NIP');
    await enterNewPinTwice(phone);

    await phone.getField('Contraseña').fill(holder.password);
    await phone.pressButton('Guardar NIP');

    await expectHeading(phone, 'Tu NIP quedó guardado');
  });

  test('a new e-mail takes its code, and the old one is told', async ({
    phone,
    simulator,
  }) => {
    const newEmail = `nuevo.${holder.email}`;
    await requestEmailChange(phone, newEmail, holder.password);

    await submitField(
      phone,
      CODE_LABEL,
      await simulator.waitForEmailedCode(newEmail),
    );

    await phone.pressButton('Listo');
    await expectText(phone, newEmail);
    await simulator.waitForMessage(holder.email, /tiene otro correo/);
  });

  test('a new e-mail is refused without the right password', async ({
    phone,
  }) => {
    await requestEmailChange(phone, 'nuevo@example.com', 'Equivocada1');

    await expectText(phone, WRONG_PASSWORD);
  });

  test('another phone can be signed out', async ({ phone }) => {
    const otherSession = await signInOnOtherPhone(phone, holder);
    await openProfileRow(phone, 'Mis teléfonos');

    await phone.pressButton(`Cerrar sesión en ${OTHER_PHONE_NAME}`);
    await phone.pressButton('Sí, cerrar sesión');

    await expectText(phone, 'solo está abierta en este teléfono');
    await expectSessionEnded(phone, otherSession);
  });

  test('a sign-in from a new phone sends an e-mail', async ({ simulator }) => {
    const message = await simulator.waitForMessage(
      holder.email,
      /teléfono nuevo/,
    );

    expect(message.text).not.toMatch(/https?:/);
  });
});

test('Home offers to verify an address edited at registration', async ({
  phone,
  simulator,
}) => {
  const holder = await registerWithOtherEmail(phone, simulator);
  await phone.openSignedIn(holder);

  await phone.pressButton('Confirmar correo');
  await phone.pressButton('Enviar código');
  await submitField(
    phone,
    CODE_LABEL,
    await simulator.waitForEmailedCode(holder.email),
  );
  await phone.pressButton('Listo');

  await expectBalance(phone, '$0.00');
  await expect(phone.getButton('Confirmar correo')).toBeHidden();
});

test.describe('with biometrics turned on', () => {
  let holder;

  test.beforeEach(async ({ phone, simulator }) => {
    holder = await simulator.createHolder({ balanceCents: 300_000 });
    await openBiometricsOffer(phone, holder);
    await expectText(phone, 'también podrá ver tu cuenta');
    await phone.pressButton('Usar huella');
    await expectBalance(phone, '$3,000.00');
  });

  test('a cold start opens without the PIN, also offline', async ({
    phone,
  }) => {
    await phone.setNetworkMode('airplane');

    await phone.restartApp();

    await expectBalance(phone, '$3,000.00');
  });

  test('a failed prompt leaves the PIN', async ({ phone }) => {
    await setBiometrics(phone, 'fingerprint', 'failed');

    await phone.restartApp();

    await expectText(phone, 'no pudo reconocerte');
    await phone.enterPin(holder.pin);
    await expectBalance(phone, '$3,000.00');
  });

  test('Profile turns them off', async ({ page, phone }) => {
    await openProfileRow(phone, 'Contraseña y NIP');

    await page.getByRole('switch', { name: 'Abrir con huella' }).click();
    await phone.restartApp();

    await expectText(phone, 'Escribe tu NIP');
    await expect(phone.getButton('Usar huella')).toBeHidden();
  });
});
