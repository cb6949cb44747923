import { openProfileRow } from './accountFlows';
import { dropResponses, expectBalance, expectHeading, openTab } from './flows';
import { expect, test } from './support';
import {
  chooseReason,
  leaveCase,
  openWithdrawalReceipt,
  readFolio,
  reportProblem,
} from './supportFlows';

const RESPONSE = 'La tienda revisó su caja.';

const openOnlyCase = async phone => {
  await openProfileRow(phone, 'Mis reportes');
  await phone.page.getByRole('button', { name: /No me dieron/ }).click();
};

test.beforeEach(({ phone, simulator }) =>
  openWithdrawalReceipt(phone, simulator),
);

test('a report gets a folio and reaches support with its note', async ({
  phone,
  simulator,
}) => {
  const folio = await reportProblem(phone);

  await expectHeading(phone, 'Estamos revisando tu reporte');
  expect((await simulator.getSupportQueue()).cases).toContainEqual(
    expect.objectContaining({ folio, note: 'La caja no tenía cambio.' }),
  );
});

test('a full refund reverses the movement and restores the balance', async ({
  phone,
  simulator,
}) => {
  const folio = await reportProblem(phone);
  await leaveCase(phone);

  await simulator.resolveCase(folio, {
    response: RESPONSE,
    refundCents: 50_000,
  });

  await openOnlyCase(phone);
  await expectHeading(phone, 'Te devolvimos $500.00');
  await expect(phone.getText('Devuelto')).toBeVisible();
  await phone.pressButton('Listo');
  await phone.pressButton('Regresar');
  await openTab(phone, 'Inicio');
  await expectBalance(phone, '$500.00');
});

test("a case closed without a refund shows support's answer", async ({
  phone,
  simulator,
}) => {
  const folio = await reportProblem(phone);
  await leaveCase(phone);

  await simulator.resolveCase(folio, { response: RESPONSE });

  await openOnlyCase(phone);
  await expect(phone.getText(RESPONSE)).toBeVisible();
});

test('a movement with an open case leads to that case', async ({ phone }) => {
  await reportProblem(phone);
  await phone.pressButton('Listo');

  await phone.pressButton('Reportar un problema');

  await expectHeading(phone, 'Ya reportaste este movimiento');
});

test('a report needs a reason', async ({ phone }) => {
  await phone.pressButton('Reportar un problema');

  await phone.pressButton('Enviar reporte');

  await expect(phone.getText('Elige lo que pasó.')).toBeVisible();
});

test('"another problem" needs a note', async ({ phone }) => {
  await phone.pressButton('Reportar un problema');
  await chooseReason(phone, 'Otro problema');

  await phone.pressButton('Enviar reporte');

  await expect(phone.getText(/Cuéntanos qué pasó/)).toBeVisible();
});

test('a resend after a lost response keeps the note and opens one case', async ({
  page,
  phone,
  simulator,
}) => {
  const note = 'Se cortó la señal.';
  await phone.pressButton('Reportar un problema');
  await chooseReason(phone, 'La cantidad está mal');
  await phone.getField('Cuéntanos más').fill(note);
  await dropResponses(page, '**/api/cases');
  await phone.pressButton('Enviar reporte');
  await expect(
    phone.getText(/No pudimos enviar tu reporte/).first(),
  ).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await phone.pressButton('Enviar reporte');

  const folio = await readFolio(phone);
  const { cases } = await simulator.getSupportQueue();
  expect(cases.filter(item => item.note === note)).toMatchObject([{ folio }]);
});

test('leaving with an unsent note asks first', async ({ phone }) => {
  await phone.pressButton('Reportar un problema');
  await phone.getField('Cuéntanos más').fill('No me dieron');

  await phone.pressButton('Regresar');
  await phone.pressButton('Seguir escribiendo');
  await expect(phone.getField('Cuéntanos más')).toHaveValue('No me dieron');

  await phone.pressButton('Regresar');
  await phone.pressButton('Sí, salir');
  await expectHeading(phone, 'Comprobante');
});
