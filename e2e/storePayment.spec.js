import {
  confirmAmount,
  createPartners,
  issuePaymentCode,
  scanCode,
} from './cashFlows';
import { expectBalance, expectHeading, pressMethod } from './flows';
import { expect, LARGE_CHAIN, test } from './support';

let holder;
let till;

test.beforeEach(async ({ phone, simulator }) => {
  ({ till } = await createPartners(simulator));
  holder = await simulator.createHolder({ balanceCents: 300_000 });
  await phone.openSignedIn(holder);
});

const payDynamicQr = async phone => {
  const qrCode = await till.createQr(15_050);
  await scanCode(phone, qrCode.payload);
  await phone.pressButton('Pagar $150.50');
  await phone.enterPin(holder.pin);
  await expectHeading(phone, 'Pagaste tu compra');
  await phone.pressButton('Listo');
  return till.getQr(qrCode);
};

test("pays the amount of a store's QR, and the store learns it", async ({
  phone,
}) => {
  const { status } = await payDynamicQr(phone);

  expect(status).toBe('paid');
  await expectBalance(phone, '$2,849.50');
});

test('asks for the amount of a static QR', async ({ phone }) => {
  const { payload } = await till.createQr();
  await phone.pressButton('Pagar');
  await pressMethod(phone, 'Escanear en la caja');
  await phone.showCodeToCamera(payload);
  await expect(phone.getText(LARGE_CHAIN)).toBeVisible();

  await confirmAmount(phone, holder, '19.99');

  await expectHeading(phone, 'Pagaste tu compra');
  await expect(phone.getText('−$19.99')).toBeVisible();
});

test('says that a QR was already paid', async ({ phone, page }) => {
  const { payload } = await payDynamicQr(phone);

  await scanCode(phone, payload);

  await expect(page.getByRole('alert')).toContainText('ya se pagó');
});

test('moves no money when the store cancels before the PIN', async ({
  phone,
  page,
}) => {
  const qrCode = await till.createQr(15_050);
  await scanCode(phone, qrCode.payload);
  await phone.pressButton('Pagar $150.50');

  await till.cancelQr(qrCode);
  await phone.enterPin(holder.pin);

  await expect(page.getByRole('alert')).toContainText(
    'Tu dinero no se movió. Este código ya no sirve.',
  );
});

test('blocks a QR for more than the balance', async ({ phone, page }) => {
  await scanCode(phone, (await till.createQr(300_001)).payload);

  await expect(page.getByRole('alert')).toContainText('No te alcanza');
  await expect(phone.getButton('Pagar $3,000.01')).toBeDisabled();
});

test('shows a partial refund as its own movement', async ({ phone }) => {
  const { payments } = await payDynamicQr(phone);

  await till.refundPayment(payments[0], 5_050);
  await phone.restartApp();
  await phone.enterPin(holder.pin);

  await expectBalance(phone, '$2,900.00');
  await phone.getText('+$50.50').click();
  await expectHeading(phone, 'Te devolvieron dinero');
  await expect(phone.getText(payments[0].folio)).toBeVisible();
});

test('charges only the purchase to a payment code', async ({ phone }) => {
  await issuePaymentCode(phone, holder, '200');

  await till.redeemPaymentCode(await phone.readQrCode(), 18_750);

  await expectHeading(phone, 'Pagaste tu compra');
  await expect(phone.getText(LARGE_CHAIN)).toBeVisible();
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,812.50');
});

test('shows the payment code offline', async ({ phone }) => {
  await issuePaymentCode(phone, holder, '200');
  const code = await phone.readQrCode();
  await phone.setNetworkMode('airplane');
  await phone.restartApp();
  await phone.enterPin(holder.pin);

  await phone.getText('Pago de $200.00').click();

  expect(await phone.readQrCode()).toBe(code);
});
