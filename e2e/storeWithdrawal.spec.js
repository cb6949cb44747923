import {
  dropResponses,
  expectBalance,
  expectHeading,
  fillStoreWithdrawal,
  issueStoreToken,
  pressMethod,
} from './flows';
import { expect, SMALL_CHAIN, test } from './support';

let holder;

test.beforeEach(async ({ phone, simulator }) => {
  holder = await simulator.createHolder({ balanceCents: 300_000 });
  await phone.openSignedIn(holder);
});

test('turns the code into the receipt when the cashier redeems it', async ({
  phone,
  simulator,
}) => {
  await issueStoreToken(phone, holder, '500');

  const { folio } = await simulator.redeemAtStore(await phone.readQrCode(), {
    chain: SMALL_CHAIN,
  });

  await expectHeading(phone, 'Retiraste efectivo');
  await expect(phone.getText(folio)).toBeVisible();
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,500.00');
  await expect(phone.getText('Ver código')).toBeHidden();
});

test('reaches the PIN in five taps', async ({ phone, page }) => {
  await phone.pressButton('Retirar');
  await pressMethod(phone, 'En tienda');
  await page.getByRole('radio', { name: SMALL_CHAIN }).click();
  await phone.pressButton('$500');
  await phone.pressButton('Continuar');

  await expect(phone.getText('Escribe tu NIP')).toBeVisible();
});

test('preselects the chain of the last withdrawal', async ({ phone, page }) => {
  await issueStoreToken(phone, holder, '500');
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,500.00');

  await phone.pressButton('Retirar');
  await pressMethod(phone, 'En tienda');

  await expect(page.getByRole('radio', { name: SMALL_CHAIN })).toBeChecked();
});

test('prints the digits of the QR code under it', async ({ phone, page }) => {
  await issueStoreToken(phone, holder, '500');

  const printedCode = await page.getByTestId('token-code').innerText();

  expect(printedCode.replaceAll(' ', '')).toBe(await phone.readQrCode());
});

test('states the minimum purchase before the code', async ({ phone }) => {
  await fillStoreWithdrawal(phone, '500');

  await expect(
    phone.getText('comprar al menos $50 en la tienda'),
  ).toBeVisible();
});

test("acceptance check 4: an amount over the chain's limit is blocked", async ({
  phone,
  page,
}) => {
  await fillStoreWithdrawal(phone, '1,500');

  await expect(page.getByRole('alert')).toContainText('hasta $1,000.');
  await expect(phone.getButton('Continuar')).toBeDisabled();
});

test('acceptance check 5: an expired token restores the available balance', async ({
  phone,
  simulator,
  advanceClock,
}) => {
  await issueStoreToken(phone, holder, '500');
  const code = await phone.readQrCode();
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,500.00');

  await advanceClock(600);

  await expectBalance(phone, '$3,000.00');
  await expect(phone.getText('Venció')).toBeVisible();
  await expect(
    simulator.redeemAtStore(code, { chain: SMALL_CHAIN }),
  ).rejects.toMatchObject({ code: 'token_expired' });
});

test('turns the open code into its receipt at expiry', async ({
  phone,
  advanceClock,
}) => {
  await issueStoreToken(phone, holder, '500');

  await advanceClock(600);

  await expectHeading(phone, 'El código venció');
});

test('cancels a code after asking', async ({ phone }) => {
  await issueStoreToken(phone, holder, '500');

  await phone.pressButton('Cancelar retiro');
  await phone.pressButton('Sí, cancelar código');

  await expectHeading(phone, 'El código se canceló');
  await phone.pressButton('Listo');
  await expectBalance(phone, '$3,000.00');
});

test('shows a field error and no PIN sheet for an invalid amount', async ({
  phone,
  page,
}) => {
  await fillStoreWithdrawal(phone, '');

  for (const amountText of ['', '.', '0', '-5', '1e3', '0.001', '1.500']) {
    await phone.getField('Cantidad en pesos').fill(amountText);
    await phone.pressButton('Continuar');

    await expect(page.getByRole('alert')).toContainText('Escribe una cantidad');
    await expect(phone.getText('Escribe tu NIP')).toBeHidden();
  }
});

test('shows the fee and the remaining balance before the PIN', async ({
  phone,
}) => {
  await fillStoreWithdrawal(phone, '3,20');

  await phone.pressButton('Continuar');

  await expect(
    phone.getText('Sin comisión · Te quedarán $2,996.80'),
  ).toBeVisible();
});

test('accepts the right PIN after a wrong one', async ({ phone }) => {
  await fillStoreWithdrawal(phone, '500');
  await phone.pressButton('Continuar');
  await phone.enterPin('000001');
  await expect(phone.getText('Te quedan 4 intentos')).toBeVisible();

  await phone.enterPin(holder.pin);

  await expectHeading(phone, 'Tu código de retiro');
});

test('shows the code after its response was lost', async ({ phone, page }) => {
  await dropResponses(page, '**/api/withdrawals');
  await fillStoreWithdrawal(phone, '500');
  await phone.pressButton('Continuar');

  await phone.enterPin(holder.pin);

  await expectHeading(phone, 'Estamos confirmando tu operación');
  await expectHeading(phone, 'Tu código de retiro', { timeout: 15_000 });
});

test('keeps the amount and both buttons reachable at 200% text with the keyboard open', async ({
  phone,
  page,
}) => {
  const keyboardHeight = 250;
  await phone.enableLargeText();
  await page.setViewportSize({ width: 320, height: 568 - keyboardHeight });

  await fillStoreWithdrawal(phone, '1,000.00');

  const amountField = phone.getField('Cantidad en pesos');
  await amountField.scrollIntoViewIfNeeded();
  await expect(amountField).toBeInViewport({ ratio: 1 });
  expect(
    await amountField.evaluate(input => input.scrollWidth - input.clientWidth),
  ).toBe(0);
  await expect(phone.getButton('Continuar')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Regresar')).toBeInViewport({ ratio: 1 });
});
