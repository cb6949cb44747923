import { createAtm, createTill, findPartner } from '../dev/simulator/partners';
import { expectHeading, openTab, pressMethod } from './flows';

/** The partners on the other side of the counter. */
export const createPartners = async simulator => {
  const samples = await simulator.getSamples();
  return {
    atm: createAtm(simulator, findPartner(samples, 'atm')),
    till: createTill(simulator, findPartner(samples, 'store')),
    redeemAtBranch: (code, curp) =>
      simulator.redeemWithdrawal(findPartner(samples, 'branch'), {
        code,
        curp,
      }),
  };
};

/** From a tab, opens the scanner and shows it a QR code. */
export const scanCode = async (phone, payload) => {
  await openTab(phone, 'Escanear');
  await phone.showCodeToCamera(payload);
};

/** On an amount form, types the amount and confirms it. */
export const confirmAmount = async (phone, holder, amountText) => {
  await phone.getField('Cantidad en pesos').fill(amountText);
  await phone.pressButton('Continuar');
  await phone.enterPin(holder.pin);
};

/** From a tab, orders cash and returns the ATM's session. */
export const orderAtmCash = async (phone, holder, atm, amountText) => {
  const session = await atm.openSession();
  await scanCode(phone, session.code);
  await confirmAmount(phone, holder, amountText);
  await expectHeading(phone, 'Retiro en proceso');
  return session;
};

export const readPrintedCode = async phone =>
  (await phone.page.getByTestId('token-code').innerText()).replaceAll(' ', '');

/** From Home, issues a branch code and returns it. */
export const issueBranchCode = async (phone, holder, amountText) => {
  await phone.pressButton('Retirar');
  await pressMethod(phone, 'En sucursal');
  await confirmAmount(phone, holder, amountText);
  return readPrintedCode(phone);
};

/** From Home, issues a payment code and waits for it. */
export const issuePaymentCode = async (phone, holder, amountText) => {
  await phone.pressButton('Pagar');
  await pressMethod(phone, 'Mostrar mi código');
  await confirmAmount(phone, holder, amountText);
  await expectHeading(phone, 'Tu código de pago');
};
