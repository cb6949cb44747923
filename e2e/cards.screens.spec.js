import {
  createShop,
  exhaustCvvAttempts,
  getCvv,
  getLockSwitch,
  pressRow,
  revealCard,
  revealGiftCode,
} from './cardFlows';
import { expectHeading, openTab } from './flows';
import { testScreens } from './screens';
import { stallRequests } from './stallRequests';
import { expect } from './support';

testScreens(
  'digital card screens',
  async ({ advanceClock, checkScreen, page, phone, simulator }) => {
    const holder = await simulator.createHolder({ balanceCents: 300_000 });
    const shop = await createShop(simulator);
    await phone.openSignedIn(holder);
    await openTab(phone, 'Tarjeta');
    await phone.pressButton('Compras con tarjeta');
    await expectHeading(phone, 'Aún no tienes compras');
    await checkScreen('card-purchases-empty');
    await phone.pressButton('Ver mi tarjeta');
    await checkScreen('card-masked');
    await phone.pressButton('Mostrar datos');
    await checkScreen('card-pin');
    await phone.pressButton('Cancelar');
    const card = await revealCard(phone, holder);
    await shop.settle(await shop.authorize(card, 12_900), 'capture', 9_900);
    await shop.settle(await shop.authorize(card, 45_000), 'reverse');
    await shop.authorize(card);
    await advanceClock(48);
    await checkScreen('card-revealed');
    await advanceClock(252);
    await expect(getCvv(page)).toHaveText('•••');
    await checkScreen('card-expired');
    await exhaustCvvAttempts(shop, card);
    await phone.pressButton('Compras con tarjeta');
    await expect(phone.getText('$99.00')).toBeVisible();
    await checkScreen('card-purchases');
    await pressRow(page, 'Librería El Faro.*249');
    await expectHeading(phone, 'Compra aprobada');
    await checkScreen('receipt-card-pending');
    await phone.pressButton('Listo');
    await phone.pressButton('Regresar');
    await expect(getLockSwitch(page)).toBeChecked();
    await checkScreen('card-locked');
    await getLockSwitch(page).click();
    await expect(getLockSwitch(page)).not.toBeChecked();
    await phone.setNetworkMode('airplane');
    await expect(phone.getButton('Mostrar datos')).toBeDisabled();
    await checkScreen('card-offline');
  },
);

testScreens(
  'gift card catalogue screens',
  async ({ checkScreen, page, phone, simulator }) => {
    await phone.openSignedIn(await simulator.createHolder());
    const failRequests = await stallRequests(page, '**/api/giftcards/brands');
    await phone.pressButton('Regalos');
    await checkScreen('gift-cards-loading');
    await phone.setNetworkMode('airplane');
    await failRequests();
    await expectHeading(phone, 'No pudimos cargar las marcas');
    await checkScreen('gift-cards-error');
    await phone.setNetworkMode('online');
    await expect(phone.getField('Buscar marca')).toBeVisible();
    await checkScreen('gift-cards');
    await phone.getField('Buscar marca').fill('zzz');
    await checkScreen('gift-cards-no-match');
    await phone.pressButton('Ver todas las marcas');
    await pressRow(page, 'Mis tarjetas de regalo');
    await expectHeading(phone, 'Aún no tienes tarjetas');
    await checkScreen('my-gift-cards-empty');
    await phone.pressButton('Regresar');
    await pressRow(page, 'La Vitrina');
    await checkScreen('gift-card-sold-out');
    await phone.pressButton('Regresar');
    await pressRow(page, 'Zona Arcade');
    await page.getByRole('radio', { name: '$600' }).click();
    await checkScreen('gift-card-unaffordable');
    await phone.pressButton('Regresar');
    await checkScreen('gift-cards-scrolled');
  },
);

testScreens(
  'gift card purchase screens',
  async ({ checkScreen, page, phone, simulator }) => {
    const holder = await simulator.createHolder({
      hasHistory: true,
      balanceCents: 100_000,
    });
    await phone.openSignedIn(holder);
    await phone.pressButton('Regalos');
    await pressRow(page, 'Mis tarjetas de regalo');
    await expect(phone.getText('$50.00')).toBeVisible();
    await checkScreen('my-gift-cards');
    await phone.pressButton('Regresar');
    await pressRow(page, 'Pixelandia');
    await page.getByRole('radio', { name: '$200' }).click();
    await checkScreen('gift-card-brand');
    await phone.pressButton('Comprar por $200');
    await checkScreen('gift-card-pin');
    await phone.enterPin(holder.pin);
    await expectHeading(phone, 'Compraste una tarjeta de regalo');
    await checkScreen('receipt-gift-card');
    await pressRow(page, 'Ver mi código');
    await expect(phone.getButton('Mostrar código')).toBeVisible();
    await checkScreen('gift-code-masked');
    await revealGiftCode(phone, holder);
    await checkScreen('gift-code');
  },
);
