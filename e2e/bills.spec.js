import fs from 'node:fs';
import { PNG } from 'pngjs';

import { SAMPLE_BILLS } from '../dev/simulator/sampleBills';
import {
  BILL,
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
import { expectBalance, expectHeading, openTab } from './flows';
import { expect, Phone, test } from './support';

// Covers the gateway's timeout of 5 s.
const AFTER_GATEWAY_TIMEOUT = { timeout: 20_000 };

let holder;

test.beforeEach(async ({ phone, simulator }) => {
  holder = await openAsBillPayer(phone, simulator);
});

test('acceptance check 7: a scanned bill is quoted, paid and shared as an image', async ({
  page,
  phone,
}) => {
  await openTab(phone, 'Escanear');
  await showBarcode(phone, BILL.barcode);
  await expectHeading(phone, '$286.00');
  await payBill(phone, holder);

  await expectHeading(phone, 'Pagaste tu servicio');
  await expectText(phone, BILL.reference);
  await expectText(phone, /^\d{9}$/);
  const downloadPromise = page.waitForEvent('download');
  await phone.pressButton('Compartir');
  const imagePath = await (await downloadPromise).path();
  expect(PNG.sync.read(fs.readFileSync(imagePath)).height).toBeGreaterThan(300);
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,714.00');
});

test('asks which biller an ambiguous barcode is from, and charges its fee', async ({
  phone,
}) => {
  await phone.pressButton('Servicios');
  await getRow(phone, /Escanear mi recibo/).click();
  await showBarcode(phone, SAMPLE_BILLS.ambiguous.barcode);
  await expectHeading(phone, '¿De qué empresa es tu recibo?');

  await getRow(phone, /Aguas del Lago/).click();
  await payBill(phone, holder, 'Pagar $291.00');

  await expectHeading(phone, 'Pagaste tu servicio');
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,709.00');
});

test("keeps scanning past a link and another biller's barcode", async ({
  phone,
}) => {
  await openReferenceForm(phone);
  await phone.pressButton('Escanear mi recibo');
  await phone.showCodeToCamera('https://example.com/recibo');
  await showBarcode(phone, SAMPLE_BILLS.ambiguous.barcode);
  await expectText(phone, 'Ese código no es de un recibo de CFE');

  await showBarcode(phone, BILL.barcode);

  await expectText(phone, '012 345 678 901');
});

test('does not take an unrelated barcode for a reference of its length', async ({
  phone,
}) => {
  await openReferenceForm(phone);
  await phone.pressButton('Escanear mi recibo');

  await showBarcode(phone, '750123456789');

  await expectText(phone, 'Ese código no es de un recibo de CFE');
});

test('finds a biller by its category, ignoring accents', async ({ phone }) => {
  await phone.pressButton('Servicios');

  await phone.getField('Buscar servicio').fill('telefono');

  await expect(getRow(phone, /Telenorte/)).toBeVisible();
  await expect(getRow(phone, /CFE/)).toBeHidden();
});

test('lists only the billers of the chosen category', async ({
  page,
  phone,
}) => {
  await phone.pressButton('Servicios');

  await page.getByRole('radio', { name: 'Agua' }).click();

  await expect(getRow(phone, /comisión/i)).toHaveCount(2);
});

test('masks the reference and says how many digits it needs', async ({
  phone,
}) => {
  await openReferenceForm(phone);

  await submitReference(phone, '0123456');

  await expect(phone.getField('Referencia')).toHaveValue('012 345 6');
  await expectText(phone, 'Deben ser 12 números y escribiste 7.');
});

test('retries a reference once the biller is back', async ({
  phone,
  simulator,
}) => {
  await setBill(simulator, { behavior: 'unavailable' });
  await openBill(phone);
  await expectText(phone, 'La empresa no responde');

  await setBill(simulator);
  await phone.pressButton('Ver cuánto debo');

  await expectHeading(phone, '$286.00');
});

test('asks again when the amount changed after the quote', async ({
  phone,
  simulator,
}) => {
  await openBill(phone);
  await expectHeading(phone, '$286.00');
  await setBill(simulator, { amountCents: 31_000 });

  await payBill(phone, holder);

  await expectText(phone, 'El total cambió: ahora es de $310.00');
  await payBill(phone, holder, 'Pagar $310.00');
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,690.00');
});

test('warns about a scanned bill that was paid by its typed reference', async ({
  phone,
}) => {
  await openBill(phone);
  await payBill(phone, holder);
  await phone.pressButton('Listo');

  await openTab(phone, 'Escanear');
  await showBarcode(phone, BILL.barcode);

  await expectText(phone, 'Ya pagaste este recibo.');
  await payBill(phone, holder, 'Pagar otra vez $286.00');
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,428.00');
});

test('shows a timed-out payment as pending, and then as paid', async ({
  advanceClock,
  phone,
  simulator,
}) => {
  await setBill(simulator, { behavior: 'hang' });
  await openBill(phone);
  await payBill(phone, holder);
  await expectHeading(phone, 'Operación pendiente', AFTER_GATEWAY_TIMEOUT);

  await setBill(simulator);
  await advanceClock(60);

  await expectHeading(phone, 'Pagaste tu servicio', AFTER_GATEWAY_TIMEOUT);
  await phone.pressButton('Listo');
  await expectBalance(phone, '$2,714.00');
});

test('releases the money of a declined payment', async ({
  phone,
  simulator,
}) => {
  await setBill(simulator, { behavior: 'decline' });
  await openBill(phone);

  await payBill(phone, holder);

  await expectText(phone, 'tu recibo sigue sin pagar');
  await phone.pressButton('Listo');
  await expectBalance(phone, '$3,000.00');
});

test('saves, opens, renames and deletes a reference', async ({ phone }) => {
  await openBill(phone);
  await getRow(phone, /Guardar en Mis servicios/).click();
  await phone.getField('Nombre').fill('Luz de mamá');
  await phone.pressButton('Guardar');
  await payBill(phone, holder);
  await phone.pressButton('Listo');
  await phone.pressButton('Servicios');

  await getRow(phone, /Luz de mamá\s*CFE/).click();
  await expectHeading(phone, '$286.00');
  await phone.pressButton('Regresar');
  await phone.pressButton('Editar Luz de mamá');
  await phone.getField('Nombre').fill('Rancho');
  await phone.pressButton('Guardar');
  await phone.pressButton('Editar Rancho');
  await phone.pressButton('Quitar de Mis servicios');
  await phone.pressButton('Sí, quitar');

  await expectHeading(phone, '¿Qué quieres pagar?');
  await expect(phone.getText('Rancho')).toBeHidden();
});

test('keeps the reference out of the server log', async ({
  backend,
  phone,
  simulator,
}) => {
  await openBill(phone);
  await expectHeading(phone, '$286.00');
  await setBill(simulator, { behavior: 'unavailable' });
  await payBill(phone, holder);
  await expectText(phone, 'La empresa no responde');
  await setBill(simulator);
  await payBill(phone, holder);
  await expectHeading(phone, 'Pagaste tu servicio');

  const log = backend.logLines.join('\n');
  expect(log).toContain('biller_gateway_failed');
  expect(log).not.toContain(BILL.reference);
});

test("pays a bill that the simulator's panel shows to the camera", async ({
  page,
}) => {
  await page.goto('/');
  const panel = page.getByRole('region', { name: 'Biller' });
  await panel.getByLabel('Amount due (pesos)').fill('412.50');
  const framedPhone = new Phone(page.frame({ url: /app\.html$/ }));
  await framedPhone.enterPin(holder.pin);
  await openTab(framedPhone, 'Escanear');
  await framedPhone.page.waitForFunction(() => window.device.camera.isActive());

  await panel.getByRole('button', { name: 'Show barcode' }).click();
  await payBill(framedPhone, holder, 'Pagar $412.50');

  await expectHeading(framedPhone, 'Pagaste tu servicio');
});
