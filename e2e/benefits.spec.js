import { expectBalance, expectHeading, openCollect, openTab } from './flows';
import { expect, test } from './support';

test("opens from Home's next deposit and counts the days", async ({
  page,
  phone,
  simulator,
}) => {
  const deposits = [{ availableInDays: 73 }, { availableInDays: 12 }];
  await phone.openSignedIn(await simulator.createHolder({ deposits }));

  await page.getByRole('button', { name: /Próximo/ }).click();

  await expect(phone.getText('Faltan 12 días')).toBeVisible();
});

test('collects the available deposit, and offers no other', async ({
  phone,
  simulator,
}) => {
  const deposits = [
    { amountCents: 100_000, availableInDays: -60, expiresInDays: -1 },
    { amountCents: 200_000, expiresInDays: 0 },
    { amountCents: 300_000, availableInDays: 1 },
  ];
  await phone.openSignedIn(await simulator.createHolder({ deposits }));
  await openTab(phone, 'Perfil');
  await phone.pressButton('Mis apoyos');
  await expect(phone.getText('Vencido')).toBeVisible();

  await openCollect(phone);
  await phone.pressButton('Cobrar $2,000.00');

  await expectHeading(phone, 'Cobraste tu apoyo');
  await phone.pressButton('Listo');
  await openTab(phone, 'Inicio');
  await expectBalance(phone, '$2,000.00');
});

test('gives the next deposit while offline', async ({
  page,
  phone,
  simulator,
}) => {
  const deposits = [{ availableInDays: 1 }];
  await phone.openSignedIn(await simulator.createHolder({ deposits }));
  await phone.setNetworkMode('airplane');

  await page.getByRole('button', { name: /Próximo/ }).click();

  await expect(phone.getText('Llega mañana')).toBeVisible();
});
