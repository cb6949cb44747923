import { enterNewPinTwice, NEW_PIN } from './accountFlows';
import {
  expectBalance,
  expectHeading,
  fillStoreWithdrawal,
  openTab,
} from './flows';
import { expect, test } from './support';

const submitPassword = async (phone, password) => {
  await phone.getField('Contraseña').fill(password);
  await phone.pressButton('Guardar NIP');
};

test.describe('without a PIN', () => {
  let holder;

  test.beforeEach(async ({ phone, simulator }) => {
    holder = await simulator.createHolder({ pin: null, balanceCents: 300_000 });
    await phone.openSignedIn(holder);
    await fillStoreWithdrawal(phone, '500');
    await phone.pressButton('Continuar');
  });

  test('the first debit asks for one and keeps the form', async ({ phone }) => {
    await enterNewPinTwice(phone);
    await phone.pressButton('Listo');

    await phone.pressButton('Continuar');
    await phone.enterPin(NEW_PIN);

    await expectHeading(phone, 'Tu código de retiro');
  });

  test('creating one takes the password 5 minutes after sign-in', async ({
    phone,
    advanceClock,
  }) => {
    await advanceClock(301);
    await enterNewPinTwice(phone);

    await submitPassword(phone, holder.password);

    await expectHeading(phone, 'Tu NIP quedó guardado');
  });

  test('a guessable one is refused', async ({ phone }) => {
    await phone.enterPin('123456');

    await expect(phone.getText('fácil de adivinar')).toBeVisible();
  });

  test('a different repetition starts over', async ({ phone }) => {
    await phone.enterPin(NEW_PIN);
    await phone.enterPin('739165');

    await expect(phone.getText('no fueron iguales')).toBeVisible();
  });
});

test.describe('with a PIN', () => {
  let holder;

  test.beforeEach(async ({ phone, simulator }) => {
    holder = await simulator.createHolder({ balanceCents: 300_000 });
    await phone.openSignedIn(holder);
  });

  test('the app locks after 5 minutes in the background', async ({
    phone,
    page,
    advanceClock,
  }) => {
    await phone.setAppState('background');
    await advanceClock(301);

    await phone.setAppState('foreground');

    await expect(page.getByTestId('available-balance')).toHaveCount(0);
    await phone.enterPin(holder.pin);
    await expectBalance(phone, '$3,000.00');
  });

  test('the password replaces a forgotten PIN at unlock', async ({ phone }) => {
    await phone.restartApp();
    await phone.pressButton('Olvidé mi NIP');
    await enterNewPinTwice(phone);
    await submitPassword(phone, 'Incorrecta1');
    await expect(phone.getText('Esa no es tu contraseña')).toBeVisible();

    await submitPassword(phone, holder.password);

    await expectBalance(phone, '$3,000.00');
  });

  test('five wrong PINs at a debit end the session', async ({ phone }) => {
    await fillStoreWithdrawal(phone, '500');
    await phone.pressButton('Continuar');

    await phone.enterPin('000001'.repeat(5));

    await expect(phone.getButton('Entrar')).toBeVisible();
  });

  test('the next holder of the phone sees nothing of the previous one', async ({
    phone,
    page,
    simulator,
  }) => {
    const nextHolder = await simulator.createHolder({
      fullName: 'Ernesto Vargas Soto',
    });
    await openTab(phone, 'Movimientos');
    await phone.restartApp();
    await phone.pressButton('Usar otra cuenta');
    await phone.pressButton('Sí, cerrar sesión');

    await phone.signIn(nextHolder);

    await expectBalance(phone, '$0.00');
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      /Elena|300000/,
    );
  });
});
