import { expectHeading } from './flows';
import { testScreens } from './screens';
import { expect } from './support';
import {
  confirmTransfer,
  fillTransfer,
  LUIS,
  openInbox,
  openRadar,
  setLocationMode,
} from './transferFlows';

testScreens(
  'radar states',
  async ({ advanceClock, checkScreen, page, phone, simulator }) => {
    const reopenRadar = async expectedTitle => {
      await phone.pressButton('Regresar');
      await phone.pressButton('Enviar');
      await expectHeading(phone, expectedTitle);
    };
    await phone.openSignedIn(await simulator.createHolder());
    await phone.pressButton('Enviar');
    await expectHeading(phone, 'Encuentra a quien está cerca');
    await checkScreen('radar-permission');
    await phone.setPermission('location', 'blocked');
    await reopenRadar('Cauce no puede usar tu ubicación');
    await checkScreen('radar-blocked');
    await phone.setPermission('location', 'limited');
    await reopenRadar('Falta tu ubicación exacta');
    await checkScreen('radar-approximate');
    await phone.setPermission('location', 'granted');
    await setLocationMode(phone, 'timeout');
    await reopenRadar('No encontramos tu ubicación');
    await checkScreen('radar-timeout');
    await setLocationMode(phone, 'unmappedArea');
    await reopenRadar('Aún no hay nadie cerca');
    await checkScreen('radar-empty');
    await phone.setNetworkMode('airplane');
    await checkScreen('radar-offline');
    await phone.setNetworkMode('online');
    await page.route('**/api/radar/nearby', route =>
      route.fulfill({
        status: 500,
        headers: { 'X-Server-Time': String(Date.now()) },
        json: { code: 'internal_error' },
      }),
    );
    await advanceClock(8);
    await expectHeading(phone, 'No pudimos buscar personas cerca');
    await checkScreen('radar-error');
    await page.route('**/api/radar/nearby', () => {});
    await reopenRadar('Buscando personas cerca…');
    await checkScreen('radar-searching');
  },
);

testScreens(
  'transfer screens',
  async ({ advanceClock, checkScreen, page, phone, simulator }) => {
    const holder = await simulator.createHolder({ balanceCents: 1_000_000 });
    await phone.openSignedIn(holder);
    await openRadar(phone);
    await expectHeading(phone, '2 personas a menos de 200 m');
    await checkScreen('radar');
    await fillTransfer(phone, LUIS, '5,000.01');
    await expect(
      phone.getText('Puedes enviar hasta $5,000.00 cada vez.', { exact: true }),
    ).toBeVisible();
    await checkScreen('transfer-over-limit');
    await phone.pressButton('$200');
    await advanceClock(601);
    await phone.pressButton('Continuar');
    await checkScreen('transfer-pin');
    await phone.enterPin(holder.pin);
    await expect(phone.getText('Pasaron más de 10 minutos')).toBeVisible();
    await checkScreen('transfer-refused');
    await Promise.all([
      page.waitForResponse(
        response => response.url().endsWith('/radar/nearby') && response.ok(),
      ),
      phone.pressButton('Regresar'),
    ]);
    await fillTransfer(phone, LUIS, '200');
    await confirmTransfer(phone, holder);
    await checkScreen('receipt-transfer');
    await phone.pressButton('Listo');
    await phone.pressButton('Enviar');
    await phone.pressButton('Mi código para recibir');
    await expect(page.getByTestId('own-alias')).toBeVisible();
    await checkScreen('receive-code');
  },
);

testScreens('inbox states', async ({ checkScreen, page, phone, simulator }) => {
  const holder = await simulator.createHolder({ hasHistory: true });
  await simulator.sendFromNeighbor({
    username: holder.username,
    amountCents: 20_000,
  });
  await phone.openSignedIn(holder);
  await checkScreen('home-unread');
  await phone.setNetworkMode('airplane');
  await openInbox(phone);
  await expectHeading(phone, 'No pudimos cargar tus avisos');
  await checkScreen('inbox-offline');
  await phone.setNetworkMode('online');
  await expect(phone.getText('Recibiste $200.00')).toBeVisible();
  await checkScreen('inbox');
  await phone.pressButton('Regresar');
  await phone.setPermission('notifications', 'blocked');
  await page.route('**/api/notifications', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: { items: [], nextCursor: null },
    }),
  );
  await openInbox(phone);
  await expectHeading(phone, 'Aún no tienes avisos');
  await checkScreen('inbox-empty-blocked');
});
