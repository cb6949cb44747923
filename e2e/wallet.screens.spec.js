import {
  expectHeading,
  fillStoreWithdrawal,
  issueStoreToken,
  openCollect,
  openTab,
  pressMethod,
} from './flows';
import { testScreens } from './screens';
import { expect, SMALL_CHAIN } from './support';

const DEPOSIT = {
  program: 'Pensión',
  period: 'ene–feb',
  amountCents: 1_000_000,
  expiresInDays: 30,
};

testScreens(
  'Home, Collect and Movements',
  async ({ checkScreen, page, phone, simulator }) => {
    const deposits = [DEPOSIT, { availableInDays: 50 }];
    await phone.openSignedIn(
      await simulator.createHolder({ hasHistory: true, deposits }),
    );
    await checkScreen('home');
    await openCollect(phone);
    await checkScreen('collect');
    await phone.pressButton('Cobrar $10,000.00');
    await expectHeading(phone, 'Cobraste tu apoyo');
    await checkScreen('receipt-benefit');
    await phone.pressButton('Listo');
    await openTab(phone, 'Movimientos');
    await expect(page.getByRole('progressbar')).toBeHidden();
    await checkScreen('movements');
    await phone.pressButton('Fechas');
    await checkScreen('movements-dates');
    await phone.setNetworkMode('airplane');
    await phone.pressButton('Mes pasado');
    await expectHeading(phone, 'No pudimos cargar tus movimientos');
    await checkScreen('movements-error');
  },
);

testScreens(
  'store withdrawal screens',
  async ({ checkScreen, phone, simulator }) => {
    const holder = await simulator.createHolder({ balanceCents: 1_000_000 });
    await phone.openSignedIn(holder);
    await fillStoreWithdrawal(phone, '10,000.00');
    await checkScreen('store-withdrawal-over-limit');
    await phone.pressButton('$500');
    await phone.pressButton('Continuar');
    await phone.enterPin('000001');
    await expect(phone.getText('NIP incorrecto')).toBeVisible();
    await checkScreen('pin-sheet');
    await phone.enterPin(holder.pin);
    await expectHeading(phone, 'Tu código de retiro');
    await checkScreen('store-token');
    await phone.pressButton('Cancelar retiro');
    await checkScreen('store-token-cancel');
    await phone.pressButton('Sí, cancelar código');
    await expectHeading(phone, 'El código se canceló');
    await checkScreen('receipt-cancelled');
    await phone.pressButton('Listo');
    await issueStoreToken(phone, holder, '800');
    const code = await phone.page.getByTestId('token-code').innerText();
    await phone.pressButton('Listo');
    await phone.setNetworkMode('airplane');
    await checkScreen('home-offline');
    await phone.setNetworkMode('online');
    await phone.page.getByRole('button', { name: /Ver código/ }).click();
    await simulator.redeemAtStore(code.replaceAll(' ', ''), {
      chain: SMALL_CHAIN,
    });
    await expectHeading(phone, 'Retiraste efectivo');
    await checkScreen('receipt-store-withdrawal');
  },
);

testScreens(
  'empty, loading and unknown states',
  async ({ advanceClock, checkScreen, page, phone, simulator }) => {
    const holder = await simulator.createHolder({ deposits: [DEPOSIT] });
    await phone.openSignedIn(holder);
    await checkScreen('home-empty');
    await openTab(phone, 'Movimientos');
    await expectHeading(phone, 'Aún no tienes movimientos');
    await checkScreen('movements-empty');
    await openTab(phone, 'Inicio');
    await page.route('**/api/deposits/*/collect', route => route.abort());
    await openCollect(phone);
    await phone.pressButton('Cobrar $10,000.00');
    await expectHeading(phone, 'Estamos confirmando tu operación');
    await checkScreen('request-pending');
    await advanceClock(31);
    await expectHeading(phone, 'Tu dinero no se movió');
    await checkScreen('request-failed');
    await phone.pressButton('Ir al inicio');
    await page.route('**/api/chains', () => {});
    await phone.pressButton('Retirar');
    await pressMethod(phone, 'En tienda');
    await checkScreen('store-withdrawal-loading');
    await phone.restartApp();
    await phone.pressButton('Olvidé mi NIP');
    await checkScreen('pin-choose');
    await phone.enterPin('739164739164');
    await checkScreen('pin-password');
  },
);
