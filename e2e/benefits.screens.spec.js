import { expectHeading, openTab } from './flows';
import { openMonth } from './monthFlows';
import { testScreens } from './screens';
import { expect } from './support';

const DEPOSITS = [
  { period: 'Aguinaldo', availableInDays: -90, expiresInDays: -30 },
  { period: 'Pago especial', availableInDays: -1, expiresInDays: 20 },
  { period: 'Siguiente bimestre', amountCents: 620_000, availableInDays: 24 },
];

testScreens(
  'My benefits and My month',
  async ({ checkScreen, page, phone, simulator }) => {
    await phone.openSignedIn(
      await simulator.createHolder({ hasHistory: true, deposits: DEPOSITS }),
    );
    await checkScreen('home-next-deposit');
    await page.getByRole('button', { name: /Próximo/ }).click();
    await expect(phone.getText('Faltan 24 días')).toBeVisible();
    await checkScreen('benefits');
    await phone.pressButton('Ver anteriores');
    await phone.getText('Vencido').scrollIntoViewIfNeeded();
    await checkScreen('benefits-earlier');
    await phone.pressButton('Regresar');

    await openMonth(phone);
    await expect(phone.getText(/por semana/)).toBeVisible();
    await checkScreen('month');
    await phone.pressButton('Mes anterior');
    await phone.getText(/Retiros · /).scrollIntoViewIfNeeded();
    await checkScreen('month-earlier');
    await page.route('**/api/movements/summary?*', () => {});
    await phone.pressButton('Mes anterior');
    await checkScreen('month-loading');
    await page.unrouteAll();
    await phone.setNetworkMode('airplane');
    await phone.pressButton('Mes anterior');
    await expectHeading(phone, 'No pudimos cargar este mes');
    await checkScreen('month-error');
  },
);

testScreens(
  "a new holder's benefits and month",
  async ({ checkScreen, phone, simulator }) => {
    const holder = await simulator.createHolder();
    await phone.openSignedIn(holder);
    await openMonth(phone);
    await expectHeading(phone, /Sin movimientos en/);
    await checkScreen('month-empty');
    await phone.pressButton('Regresar');

    await openTab(phone, 'Perfil');
    await phone.pressButton('Mis apoyos');
    await expectHeading(phone, 'Aún no tienes apoyos');
    await checkScreen('benefits-empty');
    await phone.pressButton('Regresar');
    await simulator.createDeposit(holder.curp);
    await phone.pressButton('Mis apoyos');
    await expect(phone.getText('Aún no tiene fecha')).toBeVisible();
    await phone.setNetworkMode('airplane');
    await checkScreen('benefits-offline');
  },
);
