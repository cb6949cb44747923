import {
  buyGiftCard,
  chooseGiftCard,
  pressRow,
  readClipboard,
  revealGiftCode,
} from './cardFlows';
import { dropResponses, expectBalance, expectHeading } from './flows';
import { expect, test as baseTest } from './support';

const test = baseTest.extend({
  /** Signed in with 300 pesos. */
  holder: [
    async ({ phone, simulator }, provide) => {
      const holder = await simulator.createHolder({ balanceCents: 30_000 });
      await phone.openSignedIn(holder);
      await provide(holder);
    },
    { auto: true },
  ],
});

test('leads from the receipt to a code that can be copied', async ({
  holder,
  page,
  phone,
}) => {
  await buyGiftCard(phone, holder);
  await pressRow(page, 'Ver mi código');
  const code = await revealGiftCode(phone, holder);

  await phone.pressButton('Copiar código');

  expect(await readClipboard(page)).toBe(code);
  await expect(phone.getText('te pedirá que le pagues')).toBeVisible();
});

test('keeps the same code in My gift cards', async ({
  holder,
  page,
  phone,
}) => {
  await buyGiftCard(phone, holder);
  await pressRow(page, 'Ver mi código');
  const code = await revealGiftCode(phone, holder);
  await phone.restartApp();
  await phone.enterPin(holder.pin);

  await phone.pressButton('Regalos');
  await pressRow(page, 'Mis tarjetas de regalo');
  await pressRow(page, 'Pixelandia.*200');

  expect(await revealGiftCode(phone, holder)).toBe(code);
});

test('sells one card when the response is lost', async ({
  holder,
  page,
  phone,
}) => {
  await dropResponses(page, '**/api/giftcards');

  await chooseGiftCard(phone, 'Pixelandia', '$100');
  await phone.pressButton('Comprar por $100');
  await phone.enterPin(holder.pin);

  await expectHeading(phone, 'Compraste una tarjeta de regalo', {
    timeout: 15_000,
  });
  await phone.pressButton('Listo');
  await expectBalance(phone, '$200.00');
});

test('filters the catalogue by category, and searches every category', async ({
  page,
  phone,
}) => {
  const brands = page.getByRole('button', { name: /Desde|Agotada/ });
  await phone.pressButton('Regalos');

  await page.getByRole('radio', { name: 'Viajes' }).click();
  await expect(brands).toHaveText([/Ruedo Go/, /Vámonos/]);
  await phone.getField('Buscar marca').fill('pixel');

  await expect(brands).toHaveText([/Pixelandia/]);
});

test('does not offer a sold-out denomination', async ({ page, phone }) => {
  await phone.pressButton('Regalos');

  await pressRow(page, 'Pixelandia');

  await expect(
    page.getByRole('radio', { name: '$500 Agotada' }),
  ).toBeDisabled();
});

test('blocks a denomination above the balance', async ({ phone }) => {
  await chooseGiftCard(phone, 'Tianguis', '$500');

  await expect(phone.getText('No te alcanza')).toBeVisible();
  await expect(phone.getButton('Comprar por $500')).toBeDisabled();
});
