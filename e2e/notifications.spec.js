import { expectBalance, expectHeading, openTab } from './flows';
import { expect, test } from './support';
import { listTray, openInbox } from './transferFlows';

const TRANSFER_TEXT = expect.stringMatching(
  /^Recibiste \$200\.00: De Luis M\./,
);

const receiveTransfer = async ({ advanceClock, phone, simulator }) => {
  const holder = await simulator.createHolder();
  await phone.openSignedIn(holder);
  await phone.setPermission('notifications', 'granted');
  await simulator.sendFromNeighbor({
    username: holder.username,
    amountCents: 20_000,
  });
  await advanceClock(15);
  await expect.poll(() => listTray(phone)).toEqual([TRANSFER_TEXT]);
  await expectBalance(phone, '$200.00');
};

test('opens the receipt from the inbox and clears the dot', async ({
  advanceClock,
  page,
  phone,
  simulator,
}) => {
  await receiveTransfer({ advanceClock, phone, simulator });
  await expect(
    page.getByRole('button', { name: /^Avisos, \d+ sin leer$/ }),
  ).toBeVisible();

  await openInbox(phone);
  await page.getByRole('button', { name: /^Recibiste \$200\.00/ }).click();

  await expectHeading(phone, 'Recibiste dinero');
  await phone.pressButton('Listo');
  await phone.pressButton('Regresar');
  await expect(phone.getButton('Avisos')).toBeVisible();
});

test('opens the receipt from the tray', async ({
  advanceClock,
  page,
  phone,
  simulator,
}) => {
  await receiveTransfer({ advanceClock, phone, simulator });

  await page.evaluate(() => {
    const { listDisplayed, pressNotification } = window.device.notifications;
    pressNotification(listDisplayed()[0].id);
  });

  await expectHeading(phone, 'Recibiste dinero');
});

test('shows the next holder of the phone nothing after an offline sign-out', async ({
  advanceClock,
  page,
  phone,
  simulator,
}) => {
  await receiveTransfer({ advanceClock, phone, simulator });
  await phone.setNetworkMode('airplane');
  await openTab(phone, 'Perfil');
  await phone.pressButton('Cerrar sesión');
  await phone.pressButton('Sí, cerrar sesión');
  await phone.setNetworkMode('online');

  await phone.signIn(await simulator.createHolder());
  await openInbox(phone);

  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(phone.getText('Recibiste')).toBeHidden();
  expect(await listTray(phone)).toEqual([]);
});

test('announces a new deposit', async ({ advanceClock, phone, simulator }) => {
  const holder = await simulator.createHolder();
  await phone.openSignedIn(holder);
  await openInbox(phone);
  await phone.pressButton('Activar avisos');

  await simulator.createDeposit(holder.curp);

  await expect
    .poll(async () => {
      await advanceClock(15);
      return listTray(phone);
    })
    .toEqual([
      expect.stringMatching(/^Llegó tu apoyo: Ya puedes cobrar \$3,000\.00/),
    ]);
  await expect(phone.getText('Ya puedes cobrar')).toBeVisible();
});

test("lists a scripted transfer in the simulator's tray", async ({
  page,
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder();
  await phone.openSignedIn(holder);
  await page.goto('/');
  const app = page.frameLocator('iframe');
  for (const digit of holder.pin) {
    await app.getByRole('button', { name: digit, exact: true }).click();
  }
  await expect(app.getByText('Saldo disponible')).toBeVisible();

  await page.getByLabel('Notification permission').selectOption('granted');
  await page.getByRole('button', { name: 'Emit a scripted transfer' }).click();

  await expect(
    page.getByRole('button', { name: /^Recibiste \$200\.00: De Luis M\./ }),
  ).toBeVisible();
});
