import { ATM_LOCATION } from '../dev/simulator/partners';
import emvCases from '../server/tests/payments/emv_cases.json';
import { createPartners, scanCode } from './cashFlows';
import { expectHeading, openTab } from './flows';
import { expect, test } from './support';

const getPayload = caseName =>
  emvCases.find(({ name }) => name === caseName).payload;

test.describe('signed in', () => {
  test.beforeEach(async ({ phone, simulator }) => {
    await phone.openSignedIn(
      await simulator.createHolder({ balanceCents: 300_000 }),
    );
  });

  test('says why each unusable code is refused, and keeps scanning', async ({
    phone,
    page,
  }) => {
    await openTab(phone, 'Escanear');

    for (const [payload, expectedMessage] of [
      ['https://example.com', 'No reconocemos este código'],
      [getPayload('codi_payment_request'), 'es de CoDi'],
      [getPayload('mxn_misread_amount'), 'No pudimos leer bien'],
      [getPayload('usd_currency'), 'otra moneda'],
      [getPayload('mxn_dynamic'), 'todavía no acepta Cauce'],
    ]) {
      await phone.showCodeToCamera(payload);

      await expect(page.getByRole('alert')).toContainText(expectedMessage);
    }
  });

  test('accepts a typed code on a phone without a camera', async ({
    phone,
    simulator,
  }) => {
    const { atm } = await createPartners(simulator);
    const { code } = await atm.openSession();
    await phone.setPermission('camera', 'unavailable');
    await openTab(phone, 'Escanear');
    await expectHeading(phone, 'No encontramos la cámara');

    await phone.pressButton('Escribir el código');
    await phone.getField('Código').fill(code.toLowerCase().replaceAll(' ', ''));
    await phone.pressButton('Continuar');

    await expect(phone.getText(ATM_LOCATION)).toBeVisible();
  });

  test('retries a code that was read without a connection', async ({
    phone,
    simulator,
  }) => {
    const { atm } = await createPartners(simulator);
    await phone.setNetworkMode('unreachable');
    await scanCode(phone, (await atm.openSession()).code);
    await expect(phone.getText('No hay conexión')).toBeVisible();

    await phone.setNetworkMode('online');
    await phone.pressButton('Intentar de nuevo');

    await expect(phone.getText(ATM_LOCATION)).toBeVisible();
  });
});

test('fills in the CURP from its certificate', async ({ phone, page }) => {
  await phone.openApp();
  await phone.pressButton('Registrarme');
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
  }
  await phone.pressButton('Continuar');
  await phone.pressButton('Escanear mi CURP');
  await phone.showCodeToCamera('7501234567890|otro');
  await expect(page.getByRole('alert')).toContainText('constancia de CURP');

  await phone.showCodeToCamera('OXCA550101HYNYHN04||OXTE|CAY|ANA|MUJER|');

  await expect(page.getByRole('textbox')).toHaveValue('OXCA 550101 HYNYHN04');
});
