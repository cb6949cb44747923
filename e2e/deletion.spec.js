import { openProfileRow } from './accountFlows';
import { expectBalance, expectHeading, issueStoreToken } from './flows';
import { expect, test } from './support';
import {
  leaveCase,
  openWithdrawalReceipt,
  readFolio,
  reportProblem,
  requestDeletion,
} from './supportFlows';

const CANCELLATION_PERIOD_SECONDS = 7 * 24 * 3600;

const submitCredentials = async (phone, { username, password }) => {
  await phone.pressButton('Iniciar sesión');
  await phone.getField('Usuario').fill(username);
  await phone.getField('Contraseña').fill(password);
  await phone.pressButton('Entrar');
};

test('acceptance check 11: deletion with a balance is refused with instructions to withdraw', async ({
  page,
  phone,
  simulator,
}) => {
  await phone.openSignedIn(
    await simulator.createHolder({ balanceCents: 300_000 }),
  );

  await openProfileRow(phone, 'Eliminar mi cuenta');

  await expectHeading(phone, 'Primero retira tu dinero');
  await expect(phone.getText(/porque tienes \$3,000\.00/)).toBeVisible();
  await expect(phone.getButton('Pedir la eliminación')).toBeHidden();
  await phone.pressButton('Retirar mi dinero');
  await expect(page.getByRole('button', { name: /sucursal/i })).toBeVisible();
});

test('deletion is refused while a movement is pending', async ({
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder({ balanceCents: 50_000 });
  await phone.openSignedIn(holder);
  await issueStoreToken(phone, holder, '500');
  await phone.pressButton('Listo');

  await openProfileRow(phone, 'Eliminar mi cuenta');

  await expectHeading(phone, 'Tienes una operación pendiente');
});

test('deletion is refused while a case is open', async ({
  phone,
  simulator,
}) => {
  await openWithdrawalReceipt(phone, simulator);
  await reportProblem(phone);
  await leaveCase(phone);

  await openProfileRow(phone, 'Eliminar mi cuenta');

  await expectHeading(phone, 'Tienes un reporte en revisión');
});

test('deletion warns about an uncollected deposit', async ({
  phone,
  simulator,
}) => {
  await phone.openSignedIn(await simulator.createHolder({ deposits: [{}] }));

  await openProfileRow(phone, 'Eliminar mi cuenta');

  await expect(phone.getText('Tienes $3,000.00 por cobrar.')).toBeVisible();
});

test('deletion warns about saved gift codes', async ({ phone, simulator }) => {
  await phone.openSignedIn(await simulator.createHolder({ hasHistory: true }));

  await openProfileRow(phone, 'Eliminar mi cuenta');

  await expect(phone.getText('Tienes tarjetas de regalo.')).toBeVisible();
});

test('a request whose response is lost still shows its folio', async ({
  page,
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder();
  await phone.openSignedIn(holder);
  await openProfileRow(phone, 'Eliminar mi cuenta');
  await phone.pressButton('Pedir la eliminación');
  await page.route(
    '**/api/me/deletion',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await phone.enterPin(holder.pin);

  await expectHeading(phone, 'Vamos a eliminar tu cuenta', { timeout: 20_000 });
});

test('signing in before the erasure offers to cancel the request', async ({
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder();
  await phone.openSignedIn(holder);
  const folio = await requestDeletion(phone, holder);
  await phone.pressButton('Cerrar sesión');

  await submitCredentials(phone, holder);

  expect(await readFolio(phone)).toBe(folio);
  await phone.pressButton('Cancelar la solicitud');
  await phone.enterPin(holder.pin);
  await expectBalance(phone, '$0.00');
});

test('an erased holder cannot sign in', async ({
  advanceClock,
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder();
  await phone.openSignedIn(holder);
  const folio = await requestDeletion(phone, holder);
  await phone.pressButton('Cerrar sesión');
  await advanceClock(CANCELLATION_PERIOD_SECONDS);

  await simulator.eraseAccount(folio);

  await submitCredentials(phone, holder);
  await expect(phone.page.getByRole('alert')).toContainText('no coinciden');
});
