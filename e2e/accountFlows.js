import { expectHeading, openTab } from './flows';
import { expect } from './support';

export const NEW_PASSWORD = 'Jacaranda2028';
export const NEW_PIN = '739164';
export const CODE_LABEL = 'Código de 8 números';
export const OTHER_PHONE_NAME = 'Samsung Galaxy A03';

export const expectText = (phone, text) =>
  expect(phone.getText(text)).toBeVisible();

export const pressRow = (phone, name) =>
  phone.page.getByRole('button', { name }).click();

export const openProfileRow = async (phone, name) => {
  await openTab(phone, 'Perfil');
  await pressRow(phone, name);
};

export const submitField = async (phone, label, value) => {
  await phone.getField(label).fill(value);
  await phone.pressButton('Continuar');
};

export const submitNewPassword = async (phone, label = 'Contraseña') => {
  await phone.getField(label).fill(NEW_PASSWORD);
  await phone.getField('Repite tu contraseña').fill(NEW_PASSWORD);
  await phone.pressButton('Guardar contraseña');
};

export const enterNewPinTwice = async phone => {
  await expectText(phone, 'Elige 6 números');
  await phone.enterPin(NEW_PIN);
  await phone.enterPin(NEW_PIN);
};

export const openRecovery = async phone => {
  await phone.openApp();
  await phone.pressButton('Iniciar sesión');
  await phone.pressButton('Olvidé mi usuario o contraseña');
};

/** From the first step of recovery to its success screen. `getCode` runs after the CURP is sent. */
export const recoverAccount = async (phone, curp, getCode) => {
  await submitField(phone, 'CURP', curp);
  await submitField(phone, CODE_LABEL, await getCode());
  await submitNewPassword(phone);
  await expectHeading(phone, 'Recuperaste tu cuenta');
};

/** From recovery's success screen to Home. */
export const signInWithNewPin = async phone => {
  await phone.pressButton('Entrar a mi cuenta');
  await expectHeading(phone, 'Qué gusto verte');
  await phone.getField('Contraseña').fill(NEW_PASSWORD);
  await phone.pressButton('Entrar');
  await enterNewPinTwice(phone);
  await expectText(phone, 'Saldo disponible');
};

/** Calls the API as another phone would, and returns the response's body. */
export const postFromOtherPhone = async (phone, path, data) =>
  (await phone.page.request.post(`/api${path}`, { data })).json();

export const signInOnOtherPhone = (phone, { username, password }) =>
  postFromOtherPhone(phone, '/login', {
    username,
    password,
    deviceId: 'other-phone',
    deviceName: OTHER_PHONE_NAME,
  });

export const expectSessionEnded = async (phone, { refreshToken }) =>
  expect(
    await postFromOtherPhone(phone, '/refresh', { refreshToken }),
  ).toMatchObject({ code: 'session_ended' });

export const setBiometrics = (phone, sensorType, promptResult = 'verified') =>
  phone.page.evaluate(
    ([type, result]) => {
      window.device.biometrics.setSensorType(type);
      window.device.biometrics.setPromptResult(result);
    },
    [sensorType, promptResult],
  );

/** Signs in on a phone with a fingerprint sensor, up to the offer to use it. */
export const openBiometricsOffer = async (phone, holder) => {
  await phone.openApp();
  await setBiometrics(phone, 'fingerprint');
  await phone.pressButton('Iniciar sesión');
  await phone.getField('Usuario').fill(holder.username);
  await phone.getField('Contraseña').fill(holder.password);
  await phone.pressButton('Entrar');
  await phone.enterPin(holder.pin);
  await expectHeading(phone, '¿Abrir Cauce con tu huella?');
};

/** Registers a roster entry with an address other than the roster's, and returns the holder. */
export const registerWithOtherEmail = async (phone, simulator) => {
  const { curp } = await simulator.createRosterEntry();
  const { registrationToken } = await postFromOtherPhone(
    phone,
    '/register/verify',
    { curp, verificationCode: await simulator.issueVerificationCode(curp) },
  );
  const login = {
    email: `${curp.toLowerCase()}@example.com`,
    password: NEW_PASSWORD,
  };
  const { username } = await postFromOtherPhone(phone, '/register', {
    ...login,
    registrationToken,
    acceptedTerms: true,
    acceptedPrivacy: true,
  });
  return { ...login, curp, username };
};
