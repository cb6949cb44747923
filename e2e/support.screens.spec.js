import { openProfileRow } from './accountFlows';
import { expectBalance, expectHeading } from './flows';
import { testScreens } from './screens';
import { stallRequests } from './stallRequests';
import { expect } from './support';
import {
  chooseReason,
  leaveCase,
  openWithdrawalReceipt,
  readFolio,
  reportProblem,
  requestDeletion,
} from './supportFlows';

testScreens('Help screens', async ({ checkScreen, page, phone }) => {
  await phone.openApp();
  await phone.pressButton('¿Necesitas ayuda?');
  await checkScreen('help');
  await phone.getField('Busca tu duda').fill('estafa');
  await page.getByRole('button', { name: /^Me llamaron/ }).click();
  await checkScreen('help-answer');
  await phone.getField('Busca tu duda').fill('hipoteca');
  await phone.getButton('Ver todas las dudas').scrollIntoViewIfNeeded();
  await checkScreen('help-empty');
});

testScreens('Case screens', async ({ checkScreen, page, phone, simulator }) => {
  await openWithdrawalReceipt(phone, simulator);
  await phone.pressButton('Reportar un problema');
  await phone.pressButton('Enviar reporte');
  await checkScreen('report-invalid');
  await chooseReason(phone, 'No reconozco este movimiento');
  await phone.getField('Cuéntanos más').fill('Ese día no salí de mi casa.');
  await checkScreen('report');
  await phone.pressButton('Regresar');
  await checkScreen('report-discard');
  await phone.pressButton('Seguir escribiendo');
  await phone.pressButton('Enviar reporte');
  const folio = await readFolio(phone);
  await checkScreen('case-open');
  await phone.pressButton('Listo');
  await phone.pressButton('Reportar un problema');
  await expectHeading(phone, 'Ya reportaste este movimiento');
  await checkScreen('report-already-open');
  await page.getByRole('button', { name: /No reconozco/ }).click();
  await phone.pressButton('Listo');
  await page.getByRole('button', { name: 'Regresar' }).click();
  await phone.pressButton('Listo');
  await simulator.resolveCase(folio, {
    response: 'La tienda confirmó que no fuiste tú.',
    refundCents: 50_000,
  });
  await openProfileRow(phone, 'Mis reportes');
  await expect(phone.getText('Devuelto')).toBeVisible();
  await checkScreen('cases');
  await page.getByRole('button', { name: /No reconozco/ }).click();
  await expectHeading(phone, 'Te devolvimos $500.00');
  await checkScreen('case-refunded');
  await phone.pressButton('Listo');
  await phone.pressButton('Regresar');
  await openProfileRow(phone, 'Eliminar mi cuenta');
  await expectHeading(phone, 'Primero retira tu dinero');
  await checkScreen('deletion-refused');
});

testScreens(
  'Closed case screens',
  async ({ checkScreen, page, phone, simulator }) => {
    await openWithdrawalReceipt(phone, simulator);
    const folio = await reportProblem(phone);
    await leaveCase(phone);
    await simulator.resolveCase(folio, {
      response: 'La tienda nos mostró que te entregó el efectivo.',
    });
    await openProfileRow(phone, 'Mis reportes');
    const failRequests = await stallRequests(page, '**/api/cases/*');
    await page.getByRole('button', { name: /No me dieron/ }).click();
    await checkScreen('case-loading');
    await expect(phone.getText('Estamos revisando tu reporte')).toBeHidden();
    await failRequests();
    await expectHeading(phone, 'Ya revisamos tu reporte');
    await checkScreen('case-closed');
  },
);

testScreens(
  'Profile loading screens',
  async ({ checkScreen, page, phone, simulator }) => {
    await phone.openSignedIn(await simulator.createHolder());
    await stallRequests(page, /\/api\/(cases|me\/(deletion|sessions))/);
    for (const [rowTitle, screenName] of [
      ['Mis reportes', 'cases-loading'],
      ['Mis teléfonos', 'phones-loading'],
      ['Eliminar mi cuenta', 'deletion-loading'],
    ]) {
      await openProfileRow(phone, rowTitle);
      await checkScreen(screenName);
      await phone.pressButton('Regresar');
    }
  },
);

testScreens(
  'Crash screens',
  async ({ checkScreen, page, phone, simulator }) => {
    await phone.openSignedIn(await simulator.createHolder());
    // A status that this version of the app does not know fails to render.
    await page.route('**/api/cases*', async route =>
      route.fulfill({
        response: await route.fetch(),
        json: { items: [{ id: '1', status: 'unknown' }] },
      }),
    );
    await openProfileRow(phone, 'Mis reportes');
    await expectHeading(phone, 'Algo falló en la app');
    await checkScreen('crash');
    await phone.pressButton('Volver a abrir');
    await expectBalance(phone, '$0.00');
  },
);

testScreens('Deletion screens', async ({ checkScreen, phone, simulator }) => {
  const holder = await simulator.createHolder({ deposits: [{}] });
  await phone.openSignedIn(holder);
  await phone.setNetworkMode('airplane');
  await openProfileRow(phone, 'Mis reportes');
  await expectHeading(phone, 'No pudimos cargar tus reportes');
  await checkScreen('cases-error');
  await phone.setNetworkMode('online');
  await expectHeading(phone, 'No tienes reportes');
  await checkScreen('cases-empty');
  await phone.pressButton('Regresar');
  await openProfileRow(phone, 'Eliminar mi cuenta');
  await expectHeading(phone, '¿Quieres eliminar tu cuenta?');
  await checkScreen('deletion');
  await phone.pressButton('Regresar');
  await requestDeletion(phone, holder);
  await checkScreen('deletion-requested');
});
