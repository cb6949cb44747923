import { SAMPLE_BILLS } from '../dev/simulator/sampleBills';
import {
  expectText,
  getRow,
  openAsBillPayer,
  openBill,
  openReferenceForm,
  payBill,
  setBill,
  showBarcode,
  submitReference,
} from './billFlows';
import { expectHeading } from './flows';
import { testScreens } from './screens';
import { expect } from './support';

const BILLERS_URL = '**/api/billers';

testScreens('biller lists', async ({ checkScreen, page, phone, simulator }) => {
  await openAsBillPayer(phone, simulator, { hasHistory: true });
  const heldRoutes = [];
  await page.route(BILLERS_URL, route => heldRoutes.push(route));
  await phone.pressButton('Servicios');
  await checkScreen('bills-loading');
  await heldRoutes[0].fulfill({
    headers: { 'X-Server-Time': String(Date.now()) },
    json: { items: [], isAvailable: false },
  });
  await expectHeading(phone, 'Aún no hay servicios para pagar');
  await checkScreen('bills-unavailable');
  await page.unroute(BILLERS_URL);
  await phone.pressButton('Ir al inicio');
  await phone.pressButton('Servicios');
  await expectHeading(phone, 'Mis servicios');
  await checkScreen('bills');
  await phone.getField('Buscar servicio').fill('predial');
  await checkScreen('bills-no-match');
  await phone.pressButton('Ver todas');
  await phone.pressButton('Editar Luz de casa');
  await checkScreen('bill-saved');
  await phone.pressButton('Quitar de Mis servicios');
  await checkScreen('bill-saved-delete');
  await phone.pressButton('No, conservar');
  await phone.pressButton('Regresar');
  await getRow(phone, /Escanear mi recibo/).click();
  await showBarcode(phone, SAMPLE_BILLS.ambiguous.barcode);
  await expectHeading(phone, '¿De qué empresa es tu recibo?');
  await checkScreen('bill-choose');
});

testScreens('bill look-ups', async ({ checkScreen, phone, simulator }) => {
  await openAsBillPayer(phone, simulator, { balanceCents: 10_000 });
  await openReferenceForm(phone);
  await checkScreen('bill-reference');
  await setBill(simulator, { behavior: 'unknownReference' });
  await submitReference(phone);
  await expectText(phone, 'La empresa no reconoce esta referencia');
  await checkScreen('bill-reference-unknown');
  await phone.pressButton('Escanear mi recibo');
  await checkScreen('bill-scanner');
  await showBarcode(phone, SAMPLE_BILLS.electricity.barcode);
  await expectHeading(phone, 'No encontramos este recibo');
  await checkScreen('bill-unknown');
  await phone.pressButton('Regresar');
  await setBill(simulator, { behavior: 'unavailable' });
  await phone.pressButton('Escanear mi recibo');
  await showBarcode(phone, SAMPLE_BILLS.electricity.barcode);
  await expectText(phone, 'La empresa no responde');
  await checkScreen('bill-biller-down');
  await setBill(simulator, { amountCents: 0 });
  await phone.pressButton('Intentar de nuevo');
  await expectHeading(phone, 'No debes nada');
  await checkScreen('bill-nothing-due');
  await phone.pressButton('Ir al inicio');
  await setBill(simulator, { amountCents: 1_000_000 });
  await openBill(phone);
  await expect(phone.getButton('Pagar $10,000.00')).toBeDisabled();
  await checkScreen('bill-unaffordable');
});

testScreens('bill payments', async ({ checkScreen, phone, simulator }) => {
  const holder = await openAsBillPayer(phone, simulator);
  await openBill(phone);
  await expectText(phone, 'Guardar en Mis servicios');
  await checkScreen('bill-due');
  await phone.setNetworkMode('airplane');
  await expect(phone.getButton('Pagar $286.00')).toBeDisabled();
  await checkScreen('bill-offline');
  await phone.setNetworkMode('online');
  await phone.pressButton('Pagar $286.00');
  await setBill(simulator, { amountCents: 31_000, behavior: 'decline' });
  await phone.enterPin(holder.pin);
  await expectHeading(phone, '$310.00');
  await checkScreen('bill-amount-changed');
  await payBill(phone, holder, 'Pagar $310.00');
  await expectText(phone, 'tu recibo sigue sin pagar');
  await checkScreen('receipt-bill-declined');
  await phone.pressButton('Listo');
  await setBill(simulator);
  await openBill(phone);
  await payBill(phone, holder);
  await expectHeading(phone, 'Pagaste tu servicio');
  await checkScreen('receipt-bill');
  await phone.pressButton('Listo');
  await setBill(simulator, { behavior: 'hang' });
  await openBill(phone);
  await expectText(phone, 'Ya pagaste este recibo.');
  await checkScreen('bill-duplicate');
  await payBill(phone, holder, 'Pagar otra vez $286.00');
  await expectText(phone, 'No lo pagues otra vez', { timeout: 20_000 });
  await checkScreen('receipt-bill-pending');
});
