import {
  createShop,
  exhaustCvvAttempts,
  getCvv,
  getLockSwitch,
  pressRow,
  readClipboard,
  revealCard,
} from './cardFlows';
import { expectBalance, expectHeading, openTab } from './flows';
import { expect, test as baseTest } from './support';

const test = baseTest.extend({
  shop: async ({ simulator }, provide) => provide(await createShop(simulator)),

  holder: async ({ simulator }, provide) =>
    provide(await simulator.createHolder({ balanceCents: 300_000 })),

  /** The holder's card, revealed on the Card tab. */
  card: async ({ holder, phone }, provide) => {
    await phone.openSignedIn(holder);
    await openTab(phone, 'Tarjeta');
    await provide(await revealCard(phone, holder));
  },
});

test('acceptance check 6: the CVV is hidden at 0:00', async ({
  advanceClock,
  card,
  page,
  shop,
}) => {
  await expect(page.getByRole('timer')).toHaveText(/5:00|4:5\d/);
  await advanceClock(270);
  await expect(getCvv(page)).toHaveText(card.cvv);

  await advanceClock(30);

  await expect(page.getByRole('timer')).toContainText('0:00');
  await expect(getCvv(page)).toHaveText('•••');
  await expect(page.getByTestId('card-number')).toContainText('••••');
  await expect(shop.authorize(card)).rejects.toThrow('invalid_cvv');
});

test("keeps the CVV and its time during a visit to a shop's app", async ({
  advanceClock,
  card,
  page,
  phone,
}) => {
  await phone.setAppState('background');
  await expect(getCvv(page)).toHaveText('•••');

  await advanceClock(200);
  await phone.setAppState('foreground');

  await expect(getCvv(page)).toHaveText(card.cvv);
  await expect(page.getByRole('timer')).toHaveText(/1:(40|[23]\d)/);
});

test('copies the number without spaces', async ({ card, page, phone }) => {
  await phone.pressButton('Copiar el número');

  await expect(phone.getText('Número copiado')).toBeVisible();
  expect(await readClipboard(page)).toBe(card.pan);
});

test('replaces the CVV at a new reveal', async ({
  card,
  holder,
  phone,
  shop,
}) => {
  await phone.pressButton('Ocultar datos');

  const newCard = await revealCard(phone, holder);

  await expect(shop.authorize(card)).rejects.toThrow('invalid_cvv');
  expect((await shop.authorize(newCard)).status).toBe('authorized');
});

test('shows a purchase that was captured in part', async ({
  card,
  page,
  phone,
  shop,
}) => {
  await shop.settle(await shop.authorize(card, 24_900), 'capture', 19_900);

  await phone.pressButton('Compras con tarjeta');
  await pressRow(page, 'Librería El Faro');

  await expectHeading(phone, 'Compraste con tu tarjeta');
  await expect(phone.getText('$199.00')).toBeVisible();
  await expect(phone.getText('$249.00')).toBeVisible();
});

test('returns the money of a refunded purchase', async ({
  card,
  holder,
  phone,
  shop,
}) => {
  const order = await shop.settle(
    await shop.authorize(card),
    'capture',
    24_900,
  );
  await shop.settle(order, 'refund', 4_900);

  await phone.restartApp();
  await phone.enterPin(holder.pin);

  await expectBalance(phone, '$2,800.00');
});

test('declines purchases until the holder unlocks the card', async ({
  card,
  holder,
  page,
  phone,
  shop,
}) => {
  await getLockSwitch(page).click();
  await expect(getLockSwitch(page)).toBeChecked();
  await expect(shop.authorize(card)).rejects.toThrow('card_locked');

  await getLockSwitch(page).click();

  const newCard = await revealCard(phone, holder);
  expect((await shop.authorize(newCard)).status).toBe('authorized');
});

test('explains a lock caused by wrong CVVs', async ({
  card,
  holder,
  phone,
  shop,
}) => {
  await phone.pressButton('Ocultar datos');
  await exhaustCvvAttempts(shop, card);

  await phone.pressButton('Mostrar datos');
  await phone.enterPin(holder.pin);

  await expect(phone.getText('escribió mal sus datos')).toBeVisible();
});
