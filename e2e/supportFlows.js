import { openProfileRow } from './accountFlows';
import { expectHeading, issueStoreToken } from './flows';
import { expect, SMALL_CHAIN } from './support';

/** Signs in a new holder and ends on the receipt of a withdrawal of all their 500 pesos. */
export const openWithdrawalReceipt = async (phone, simulator) => {
  const holder = await simulator.createHolder({ balanceCents: 50_000 });
  await phone.openSignedIn(holder);
  await issueStoreToken(phone, holder, '500');
  await simulator.redeemAtStore(await phone.readQrCode(), {
    chain: SMALL_CHAIN,
  });
  await expectHeading(phone, 'Retiraste efectivo');
  return holder;
};

export const chooseReason = (phone, name) =>
  phone.page.getByRole('radio', { name }).click();

export const readFolio = async phone => {
  const folio = phone.getText(/^[ER]-\w{4}-\w{4}-\w\w$/);
  await expect(folio).toBeVisible();
  return folio.textContent();
};

/** From a receipt, opens a case and returns its folio. */
export const reportProblem = async phone => {
  await phone.pressButton('Reportar un problema');
  await chooseReason(phone, 'No me dieron el efectivo');
  await phone.getField('Cuéntanos más').fill('La caja no tenía cambio.');
  await phone.pressButton('Enviar reporte');
  return readFolio(phone);
};

/** From a new case, goes back through its receipt to Home. */
export const leaveCase = async phone => {
  await phone.pressButton('Listo');
  await expectHeading(phone, 'Comprobante');
  await phone.pressButton('Listo');
};

/** From a tab, requests the deletion and returns its folio. */
export const requestDeletion = async (phone, holder) => {
  await openProfileRow(phone, 'Eliminar mi cuenta');
  await phone.pressButton('Pedir la eliminación');
  await phone.enterPin(holder.pin);
  return readFolio(phone);
};
