import { expectHeading } from './flows';
import { expect } from './support';

export const getCvv = page => page.getByTestId('card-cvv');

export const getLockSwitch = page =>
  page.getByRole('switch', { name: 'Bloquear tarjeta' });

export const pressRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

/** On the Card tab, shows the card and returns what a shop's form asks for. */
export const revealCard = async (phone, holder) => {
  const { page } = phone;
  await phone.pressButton('Mostrar datos');
  await phone.enterPin(holder.pin);
  await expect(getCvv(page)).toHaveText(/^\d{3}$/);
  const numberText = await page.getByTestId('card-number').innerText();
  return {
    pan: numberText.replaceAll(' ', ''),
    expiry: await phone.getText(/^\d\d\/\d\d$/).innerText(),
    cvv: await getCvv(page).innerText(),
  };
};

/** Acts as an online shop. A refusal rejects with an error that has `code`. */
export const createShop = async simulator => {
  const { partners } = await simulator.getSamples();
  const processor = partners.find(({ type }) => type === 'card');
  return {
    authorize: (card, amountCents = 24_900) =>
      simulator.authorizeCardPurchase(processor, {
        ...card,
        amountCents,
        merchantName: 'Librería El Faro',
      }),
    settle: ({ id }, action, amountCents) =>
      simulator.settleCardPurchase(processor, id, action, amountCents),
  };
};

/** Sends enough wrong CVVs to lock the card. */
export const exhaustCvvAttempts = async (shop, card) => {
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(shop.authorize({ ...card, cvv: '0000' })).rejects.toThrow(
      'invalid_cvv',
    );
  }
};

/** From Home, opens a brand and chooses a denomination. */
export const chooseGiftCard = async (phone, brand, amountText) => {
  await phone.pressButton('Regalos');
  await pressRow(phone.page, brand);
  await phone.page.getByRole('radio', { name: amountText }).click();
};

/** From Home, buys a Pixelandia card of 200 pesos and waits for its receipt. */
export const buyGiftCard = async (phone, holder) => {
  await chooseGiftCard(phone, 'Pixelandia', '$200');
  await phone.pressButton('Comprar por $200');
  await phone.enterPin(holder.pin);
  await expectHeading(phone, 'Compraste una tarjeta de regalo');
};

/** On a gift card's screen, shows its code and returns it. */
export const revealGiftCode = async (phone, holder) => {
  const code = phone.page.getByTestId('gift-code');
  await phone.pressButton('Mostrar código');
  await phone.enterPin(holder.pin);
  await expect(code).toHaveText(/^[A-Z]{3}(-\w{4}){3}$/);
  return code.innerText();
};

export const readClipboard = page =>
  page.evaluate(() => window.device.clipboard.getText());
