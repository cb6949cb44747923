import { SAMPLE_BILLS } from '../dev/simulator/sampleBills';
import { expect } from './support';

export const BILL = SAMPLE_BILLS.electricity;

/** Resets the biller, whose settings outlive a test, and signs a new holder in. */
export const openAsBillPayer = async (phone, simulator, holderOptions) => {
  await setBill(simulator);
  const holder = await simulator.createHolder({
    balanceCents: 300_000,
    ...holderOptions,
  });
  await phone.openSignedIn(holder);
  return holder;
};

/** Options: `behavior`, and `amountCents`, which is 28,600 by default. */
export const setBill = (simulator, options) =>
  simulator.setBill({ reference: BILL.reference, ...options });

export const getRow = (phone, titlePattern) =>
  phone.page.getByRole('button', { name: titlePattern });

export const showBarcode = async (phone, barcode) => {
  await phone.showCodeToCamera(barcode, 'code-128');
  await phone.showCodeToCamera(barcode, 'code-128');
};

/** From Home, opens the reference form of the sample bill's biller. */
export const openReferenceForm = async phone => {
  await phone.pressButton('Servicios');
  await getRow(phone, /CFE\s*Luz/).click();
};

export const submitReference = async (phone, reference = BILL.reference) => {
  await phone.getField('Referencia').fill(reference);
  await phone.pressButton('Ver cuánto debo');
};

/** From Home, types the sample bill's reference and asks for its amount. */
export const openBill = async phone => {
  await openReferenceForm(phone);
  await submitReference(phone);
};

export const payBill = async (phone, holder, label = 'Pagar $286.00') => {
  await phone.pressButton(label);
  await phone.enterPin(holder.pin);
};

export const expectText = (phone, text, options) =>
  expect(phone.getText(text).first()).toBeVisible(options);
