import { createPartners, issueBranchCode, readPrintedCode } from './cashFlows';
import { expectBalance, expectHeading, pressMethod } from './flows';
import { expect, test } from './support';

let holder;
let redeemAtBranch;

test.beforeEach(async ({ phone, simulator }) => {
  ({ redeemAtBranch } = await createPartners(simulator));
  holder = await simulator.createHolder({ balanceCents: 300_037 });
  await phone.openSignedIn(holder);
});

test('empties the account with an 8-digit code and the CURP', async ({
  phone,
}) => {
  await phone.pressButton('Retirar');
  await pressMethod(phone, 'En sucursal');
  await phone.pressButton('$3,000.37');
  await phone.pressButton('Continuar');
  await phone.enterPin(holder.pin);
  const code = await readPrintedCode(phone);

  await redeemAtBranch(code, holder.curp);

  expect(code).toMatch(/^\d{8}$/);
  await expectHeading(phone, 'Retiraste efectivo');
  await expect(phone.getText('Sucursal Zapopan Centro')).toBeVisible();
  await phone.pressButton('Listo');
  await expectBalance(phone, '$0.00');
});

test("refuses the code with another person's CURP", async ({ phone }) => {
  const code = await issueBranchCode(phone, holder, '500');

  await expect(
    redeemAtBranch(code, 'OXCA550101HYNYHN04'),
  ).rejects.toMatchObject({
    code: 'token_not_found',
  });
  await expectHeading(phone, 'Tu código de retiro');
});

test('shows the code and the CURP after an offline restart', async ({
  phone,
}) => {
  const code = await issueBranchCode(phone, holder, '500');
  await phone.setNetworkMode('airplane');
  await phone.restartApp();
  await phone.enterPin(holder.pin);

  await phone.getText('Ver código').click();

  expect(await readPrintedCode(phone)).toBe(code);
  await expect(phone.getText(holder.curp.slice(-8))).toBeVisible();
});
