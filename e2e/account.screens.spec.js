import {
  CODE_LABEL,
  enterNewPinTwice,
  expectText,
  NEW_PASSWORD,
  openBiometricsOffer,
  openProfileRow,
  openRecovery,
  OTHER_PHONE_NAME,
  pressRow,
  registerWithOtherEmail,
  setBiometrics,
  signInOnOtherPhone,
  signInWithNewPin,
  submitField,
  submitNewPassword,
} from './accountFlows';
import { expectHeading, openTab } from './flows';
import { testScreens } from './screens';

testScreens(
  'Welcome and Register',
  async ({ checkScreen, page, phone, simulator }) => {
    const entry = await simulator.createRosterEntry();
    await phone.openApp();
    await expectHeading(phone, 'Cauce');
    await checkScreen('welcome');
    await phone.pressButton('Registrarme');
    await page.getByRole('checkbox', { name: 'términos' }).click();
    await page.getByRole('checkbox', { name: 'privacidad' }).click();
    await checkScreen('register-documents');
    await phone.pressButton('Continuar');
    await phone.getField('CURP').fill(entry.curp);
    await checkScreen('register-curp');
    await phone.pressButton('Continuar');
    await phone
      .getField(CODE_LABEL)
      .fill(await simulator.waitForEmailedCode(entry.email));
    await checkScreen('register-code');
    await phone.pressButton('Continuar');
    await expectText(phone, entry.fullName);
    await checkScreen('register-details');
    await phone.pressButton('Sí, soy yo');
    await phone.getField('Contraseña').fill(NEW_PASSWORD);
    await phone.getField('Repite tu contraseña').fill(NEW_PASSWORD);
    await checkScreen('register-password');
    await phone.pressButton('Crear mi cuenta');
    await expectHeading(phone, 'Tu cuenta está lista');
    await checkScreen('register-success');
  },
);

testScreens(
  'Sign in, lost phone and PIN screens',
  async ({ checkScreen, phone, simulator }) => {
    const holder = await simulator.createHolder({ pin: null });
    await phone.openApp();
    await phone.pressButton('Iniciar sesión');
    await checkScreen('sign-in');
    await phone.pressButton('Perdí o me robaron mi teléfono');
    await checkScreen('lost-phone');
    await phone.pressButton('Regresar');
    await phone.getField('Usuario').fill(holder.username);
    await phone.getField('Contraseña').fill('Equivocada1');
    await phone.pressButton('Entrar');
    await expectText(phone, 'no coinciden');
    await checkScreen('sign-in-refused');
    await simulator.freezeAccount(holder.curp);
    await phone.getField('Contraseña').fill(holder.password);
    await phone.pressButton('Entrar');
    await expectHeading(phone, 'Crea tu NIP');
    await checkScreen('pin-create');
    await enterNewPinTwice(phone);
    await expectText(phone, 'detenida por seguridad');
    await checkScreen('home-frozen');
  },
);

testScreens('recovery screens', async ({ checkScreen, phone, simulator }) => {
  const holder = await simulator.createHolder({ balanceCents: 300_000 });
  await openRecovery(phone);
  await checkScreen('recovery-curp');
  await submitField(phone, 'CURP', holder.curp);
  await submitField(phone, CODE_LABEL, '00000000');
  await expectText(phone, 'Ese código no es correcto');
  await checkScreen('recovery-code-refused');
  await submitField(
    phone,
    CODE_LABEL,
    await simulator.waitForEmailedCode(holder.email),
  );
  await expectText(phone, holder.username);
  await checkScreen('recovery-password');
  await submitNewPassword(phone);
  await expectHeading(phone, 'Recuperaste tu cuenta');
  await checkScreen('recovery-success');
  await signInWithNewPin(phone);
  await checkScreen('home-limited');
});

testScreens(
  'biometrics, Profile and password screens',
  async ({ checkScreen, phone, simulator }) => {
    const holder = await simulator.createHolder();
    await openBiometricsOffer(phone, holder);
    await checkScreen('biometrics-offer');
    await phone.pressButton('Usar huella');
    await openTab(phone, 'Perfil');
    await checkScreen('profile');
    await pressRow(phone, 'Contraseña y NIP');
    await checkScreen('security');
    await pressRow(phone, 'Cambiar contraseña');
    await checkScreen('change-password');
    await phone.getField('Contraseña actual').fill(holder.password);
    await submitNewPassword(phone, 'Contraseña nueva');
    await expectHeading(phone, 'Tu contraseña cambió');
    await checkScreen('change-password-saved');
    await setBiometrics(phone, 'fingerprint', 'failed');
    await phone.restartApp();
    await expectText(phone, 'no pudo reconocerte');
    await checkScreen('unlock');
  },
);

testScreens(
  'e-mail and phone screens',
  async ({ checkScreen, phone, simulator }) => {
    const holder = await registerWithOtherEmail(phone, simulator);
    await signInOnOtherPhone(phone, holder);
    await phone.openSignedIn(holder);
    await checkScreen('home-unverified-email');
    await openProfileRow(phone, 'Mis datos');
    await checkScreen('personal-data');
    await phone.pressButton('Confirmar correo');
    await phone.getField('Correo').fill(`nuevo.${holder.email}`);
    await phone.getField('Contraseña').fill(holder.password);
    await checkScreen('change-email');
    await phone.pressButton('Enviar código');
    await phone
      .getField(CODE_LABEL)
      .fill(await simulator.waitForEmailedCode(`nuevo.${holder.email}`));
    await checkScreen('change-email-code');
    await phone.pressButton('Continuar');
    await phone.pressButton('Listo');
    await phone.pressButton('Regresar');
    await phone.setNetworkMode('airplane');
    await pressRow(phone, 'Mis teléfonos');
    await expectHeading(phone, 'No pudimos cargar tus teléfonos');
    await checkScreen('phones-offline');
    await phone.setNetworkMode('online');
    await expectText(phone, OTHER_PHONE_NAME);
    await checkScreen('phones');
    await phone.pressButton(`Cerrar sesión en ${OTHER_PHONE_NAME}`);
    await checkScreen('phones-sign-out');
  },
);
