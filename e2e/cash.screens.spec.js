import {
  confirmAmount,
  createPartners,
  orderAtmCash,
  readPrintedCode,
  scanCode,
} from './cashFlows';
import { expectHeading, openTab, pressMethod } from './flows';
import { testScreens } from './screens';
import { expect } from './support';

const signIn = async ({ phone, simulator }) => {
  const holder = await simulator.createHolder({ balanceCents: 1_000_000 });
  await phone.openSignedIn(holder);
  return { holder, ...(await createPartners(simulator)) };
};

testScreens('The withdrawal menu and the branch screens', async fixtures => {
  const { checkScreen, phone } = fixtures;
  const { holder, redeemAtBranch } = await signIn(fixtures);
  await phone.pressButton('Retirar');
  await expect(phone.getText('Hasta $4,000')).toBeVisible();
  await checkScreen('withdraw-menu');
  await pressMethod(phone, 'En sucursal');
  await checkScreen('branch-form');
  await confirmAmount(phone, holder, '10,000.00');
  const code = await readPrintedCode(phone);
  await checkScreen('branch-code');
  await redeemAtBranch(code, holder.curp);
  await expectHeading(phone, 'Retiraste efectivo');
  await checkScreen('branch-receipt');
});

testScreens('The ATM screens', async fixtures => {
  const { advanceClock, checkScreen, phone } = fixtures;
  const { atm, holder } = await signIn(fixtures);
  const session = await atm.openSession();
  await scanCode(phone, session.code);
  await expectHeading(phone, 'Retirar en cajero');
  await checkScreen('atm-form');
  await confirmAmount(phone, holder, '2000');
  await expectHeading(phone, 'Retiro en proceso');
  await checkScreen('atm-ordered');
  await atm.takeOrder(session);
  await advanceClock(200);
  await expect(phone.getText('no ha confirmado')).toBeVisible();
  await checkScreen('atm-unconfirmed');
  await atm.reportDispense(session, 150_000);
  await expectHeading(phone, 'Retiraste efectivo');
  await checkScreen('atm-partial');
  await phone.pressButton('Listo');

  await orderAtmCash(phone, holder, atm, '500');
  await advanceClock(120);
  await expectHeading(phone, 'El cajero no recibió tu orden');
  await checkScreen('atm-not-taken');
  await phone.pressButton('Listo');

  await scanCode(phone, (await atm.openSession()).code);
  await expectHeading(phone, 'Retirar en cajero');
  await advanceClock(300);
  await expectHeading(phone, 'El código del cajero venció');
  await checkScreen('atm-expired');
});

testScreens('The store payment screens', async fixtures => {
  const { checkScreen, phone } = fixtures;
  const { holder, till } = await signIn(fixtures);
  await phone.pressButton('Pagar');
  await checkScreen('pay-menu');
  await pressMethod(phone, 'Mostrar mi código');
  await checkScreen('pay-code-form');
  await confirmAmount(phone, holder, '200');
  await expectHeading(phone, 'Tu código de pago');
  await checkScreen('pay-code');
  await phone.pressButton('Listo');

  await scanCode(phone, (await till.createQr()).payload);
  await expectHeading(phone, '¿Cuánto?');
  await checkScreen('pay-static');
  await phone.pressButton('Regresar');
  await phone.showCodeToCamera((await till.createQr(18_650)).payload);
  await expect(phone.getText('Vas a pagar')).toBeVisible();
  await checkScreen('pay-dynamic');
  await phone.setNetworkMode('airplane');
  await expect(phone.getButton('Pagar $186.50')).toBeDisabled();
  await checkScreen('pay-offline');
  await phone.setNetworkMode('online');
  await phone.pressButton('Pagar $186.50');
  await phone.enterPin(holder.pin);
  await expectHeading(phone, 'Pagaste tu compra');
  await checkScreen('pay-receipt');
});

testScreens('The scanner states', async fixtures => {
  const { checkScreen, page, phone } = fixtures;
  await signIn(fixtures);
  await checkScreen('scan-tab');
  await openTab(phone, 'Escanear');
  await checkScreen('scan');
  await phone.showCodeToCamera('https://example.com');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen('scan-unknown');
  await phone.pressButton('Escribir el código');
  await checkScreen('scan-type');
  await phone.getButton('Cerrar').click();

  for (const status of ['blocked', 'unavailable']) {
    await phone.pressButton('Regresar');
    await phone.setPermission('camera', status);
    await openTab(phone, 'Escanear');
    await expect(page.getByRole('alert')).toContainText('cámara');
    await checkScreen(`scan-${status}`);
  }
});
