import { parseAmount } from '../src/utils/money';
import { issueStoreToken } from './flows';
import { openMonth } from './monthFlows';
import { expect, test } from './support';

test("the months' changes add up to the balance", async ({
  page,
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder({ hasHistory: true });
  const homeResponse = page.waitForResponse('**/api/home');
  await phone.openSignedIn(holder);
  const { balance } = await (await homeResponse).json();
  await openMonth(phone);
  const readChangeCents = async () => {
    const text = await phone.getText(/^Tu saldo /).innerText();
    const amountCents = parseAmount(text.split(' ').at(-1)) ?? 0;
    return text.includes('bajó') ? -amountCents : amountCents;
  };

  let totalCents = await readChangeCents();
  while (await phone.getButton('Mes anterior').isEnabled()) {
    await phone.pressButton('Mes anterior');
    totalCents += await readChangeCents();
  }

  expect(totalCents).toBe(balance.balanceCents);
});

test('leaves held money out of the weekly amount', async ({
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder({
    balanceCents: 250_000,
    deposits: [{ availableInDays: 21 }],
  });
  await phone.openSignedIn(holder);
  await issueStoreToken(phone, holder, '500');
  await phone.pressButton('Listo');

  await openMonth(phone);

  await expect(phone.getText('$666 por semana')).toBeVisible();
});
