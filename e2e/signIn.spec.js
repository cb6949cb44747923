import { expect, test } from './support';

const MAX_FAILURES = 5;
const LOCKOUT_SECONDS = 15 * 60;
const WRONG_CREDENTIALS = 'El usuario o la contraseña no coinciden';
const LOCKOUT = 'Hubo demasiados intentos';

const openSignIn = async phone => {
  await phone.openApp();
  await phone.pressButton('Iniciar sesión');
};

const submitCredentials = async (phone, { username, password }) => {
  await phone.getField('Usuario').fill(username);
  await phone.getField('Contraseña').fill(password);
  await phone.pressButton('Entrar');
};

const lockAccount = async (phone, { username }) => {
  await openSignIn(phone);
  for (let failureCount = 0; failureCount < MAX_FAILURES; failureCount += 1) {
    const response = phone.page.waitForResponse('**/api/login');
    await submitCredentials(phone, { username, password: 'Equivocada1' });
    await response;
  }
  await expect(phone.getText(LOCKOUT)).toBeVisible();
};

const expectSignedIn = phone =>
  expect(phone.getText('Crea tu NIP')).toBeVisible();

test('ignores case and a trailing space in the username', async ({
  phone,
  simulator,
}) => {
  const { username, password } = await simulator.createHolder({ pin: null });
  await openSignIn(phone);

  await submitCredentials(phone, {
    username: `${username[0].toUpperCase()}${username.slice(1)} `,
    password,
  });

  await expectSignedIn(phone);
});

test('does not trim the password', async ({ phone, simulator }) => {
  const holder = await simulator.createHolder({
    password: 'Girasol2468 ',
    pin: null,
  });
  await openSignIn(phone);

  await submitCredentials(phone, { ...holder, password: 'Girasol2468' });
  await expect(phone.getText(WRONG_CREDENTIALS)).toBeVisible();

  await submitCredentials(phone, holder);
  await expectSignedIn(phone);
});

test('names each empty field', async ({ phone }) => {
  await openSignIn(phone);

  await phone.pressButton('Entrar');

  await expect(phone.getText('Escribe tu usuario.')).toBeVisible();
  await expect(phone.getText('Escribe tu contraseña.')).toBeVisible();
  await phone.expectAccessible();
});

test('a lockout survives opening recovery and a restart', async ({
  advanceClock,
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder();
  await lockAccount(phone, holder);

  await phone.pressButton('Olvidé mi usuario o contraseña');
  await expect(phone.getField('CURP')).toBeVisible();
  await phone.pressButton('Regresar');
  await expect(phone.getText(LOCKOUT)).toBeVisible();
  await advanceClock(LOCKOUT_SECONDS - 5 * 60);
  await openSignIn(phone);
  await submitCredentials(phone, holder);

  await expect(phone.getText(LOCKOUT)).toBeVisible();
  await expect(phone.getText(/Quedan [345]\smin/)).toBeVisible();
});

test("a lockout ends at the server's deadline", async ({
  advanceClock,
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder({ pin: null });
  await lockAccount(phone, holder);

  await advanceClock(LOCKOUT_SECONDS);

  await expect(phone.getText(LOCKOUT)).toBeHidden();
  await submitCredentials(phone, holder);
  await expectSignedIn(phone);
});

test('keeps the credentials while offline', async ({ phone, simulator }) => {
  const holder = await simulator.createHolder({ pin: null });
  await openSignIn(phone);
  await phone.setNetworkMode('unreachable');

  await submitCredentials(phone, holder);

  await expect(phone.getText('Necesitas señal para seguir')).toBeVisible();
  await phone.setNetworkMode('online');
  await phone.pressButton('Entrar');
  await expectSignedIn(phone);
});

test('opens with the reason when a session without a PIN times out', async ({
  advanceClock,
  phone,
  simulator,
}) => {
  await phone.openSignedIn(await simulator.createHolder({ pin: null }));

  await phone.setAppState('background');
  await advanceClock(301);
  await phone.setAppState('foreground');

  await expect(phone.getText('dejaste de usar Cauce un rato')).toBeVisible();
  await expect(phone.getField('Usuario')).toBeVisible();
});
