import { ATM_LOCATION } from '../dev/simulator/partners';
import { formatShortMoney } from '../src/utils/money';
import {
  confirmAmount,
  createPartners,
  orderAtmCash,
  scanCode,
} from './cashFlows';
import { expectBalance, expectHeading, pressMethod } from './flows';
import { expect, test } from './support';

let atm;
let holder;

test.beforeEach(async ({ phone, simulator }) => {
  ({ atm } = await createPartners(simulator));
  holder = await simulator.createHolder({ balanceCents: 1_000_000 });
  await phone.openSignedIn(holder);
});

const serveOrder = async (session, dispensedCents) => {
  await atm.takeOrder(session);
  return atm.reportDispense(session, dispensedCents);
};

test('names the ATM and debits the dispensed cash', async ({ phone }) => {
  const session = await atm.openSession();
  await phone.pressButton('Retirar');
  await pressMethod(phone, 'En cajero');
  await phone.showCodeToCamera(session.code);
  await expect(phone.getText(ATM_LOCATION)).toBeVisible();
  await confirmAmount(phone, holder, '2000');
  await expect(phone.getText('Espera frente al cajero.')).toBeVisible();

  const { folio } = await serveOrder(session, 200_000);

  await expectHeading(phone, 'Retiraste efectivo');
  await expect(phone.getText(folio)).toBeVisible();
  await phone.pressButton('Listo');
  await expectBalance(phone, '$8,000.00');
});

test('says what was asked, delivered and charged after a partial dispense', async ({
  phone,
}) => {
  const session = await orderAtmCash(phone, holder, atm, '2000');

  await serveOrder(session, 150_000);

  await expect(
    phone.getText(
      'Pediste $2,000.00, te entregó $1,500.00 y solo eso te descontamos.',
    ),
  ).toBeVisible();
  await phone.pressButton('Listo');
  await expectBalance(phone, '$8,500.00');
});

test('charges nothing when the ATM dispenses nothing', async ({ phone }) => {
  const session = await orderAtmCash(phone, holder, atm, '2000');

  await serveOrder(session, 0);

  await expectHeading(phone, 'El cajero no entregó efectivo');
  await phone.pressButton('Listo');
  await expectBalance(phone, '$10,000.00');
});

test('releases an order that the ATM never takes', async ({
  phone,
  advanceClock,
}) => {
  await orderAtmCash(phone, holder, atm, '2000');

  await advanceClock(120);

  await expectHeading(phone, 'El cajero no recibió tu orden');
  await phone.pressButton('Listo');
  await expectBalance(phone, '$10,000.00');
});

test('tells the holder that a silent ATM has not confirmed', async ({
  phone,
  advanceClock,
}) => {
  await atm.takeOrder(await orderAtmCash(phone, holder, atm, '2000'));

  await advanceClock(240);

  await expect(phone.getText('El cajero no ha confirmado')).toBeVisible();
  await phone.pressButton('Listo');
  await expect(phone.getText('Apartado: $2,000.00')).toBeVisible();
});

test('states the multiple before an amount is typed', async ({ phone }) => {
  await scanCode(phone, (await atm.openSession()).code);

  await expect(phone.getText('pide de $50 en $50')).toBeVisible();
});

for (const [amountText, expectedMessage] of [
  ['125', 'Pide una cantidad de $50 en $50'],
  ['9050', 'hasta $9,000'],
]) {
  test(`refuses ${amountText} pesos before the PIN`, async ({
    phone,
    page,
  }) => {
    await scanCode(phone, (await atm.openSession()).code);

    await phone.getField('Cantidad en pesos').fill(amountText);
    await phone.getButton('Continuar').click({ force: true });

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(phone.getText('Escribe tu NIP')).toBeHidden();
  });
}

test('refuses a code that was already used', async ({ phone, page }) => {
  const session = await orderAtmCash(phone, holder, atm, '200');
  await phone.pressButton('Listo');

  await scanCode(phone, session.code);

  await expect(page.getByRole('alert')).toContainText('ya se usó');
});

test('offers to scan again when the session expires on the form', async ({
  phone,
  advanceClock,
}) => {
  await scanCode(phone, (await atm.openSession()).code);
  await expect(phone.getText(ATM_LOCATION)).toBeVisible();

  await advanceClock(300);
  await phone.pressButton('Escanear otro código');

  await expectHeading(phone, 'Escanear');
});

test('waits for an order that is in flight when the session expires', async ({
  phone,
  page,
  advanceClock,
}) => {
  await scanCode(phone, (await atm.openSession()).code);
  await expect(phone.getText(ATM_LOCATION)).toBeVisible();
  await advanceClock(295);
  const heldRoutes = [];
  await page.route('**/api/withdrawals', route => heldRoutes.push(route));
  await confirmAmount(phone, holder, '200');
  await expect.poll(() => heldRoutes.length).toBe(1);
  const [route] = heldRoutes;
  const response = await route.fetch();

  await advanceClock(5);

  await expect(phone.getText('Tu dinero no se movió')).toBeHidden();
  await route.fulfill({ response });
  await expectHeading(phone, 'Retiro en proceso');
});

test("states the server's limit in the menu", async ({ phone, page }) => {
  const scanResponse = page.waitForResponse('**/api/scans');
  await phone.pressButton('Retirar');
  const card = page.getByRole('button', { name: /En cajero/ });
  const cardText = await card.innerText();
  await card.click();

  await phone.showCodeToCamera((await atm.openSession()).code);

  const { limitCents } = await (await scanResponse).json();
  expect(cardText).toContain(`Hasta ${formatShortMoney(limitCents)}\n`);
});
