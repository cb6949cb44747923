import fs from 'node:fs';
import { PNG } from 'pngjs';

import {
  dropResponses,
  expectBalance,
  expectHeading,
  openCollect,
} from './flows';
import { expect, test } from './support';

const COLLECT_URL = '**/api/deposits/*/collect';
const CONFIRM_LABEL = 'Cobrar $3,000.00';

let holder;

test.beforeEach(async ({ phone, simulator }) => {
  holder = await simulator.createHolder({
    deposits: [{ amountCents: 300_000 }],
  });
  await phone.openSignedIn(holder);
});

test('acceptance check 3: collecting credits the balance and gives a receipt', async ({
  phone,
  page,
}) => {
  await expectBalance(phone, '$0.00');

  await openCollect(phone);
  await phone.pressButton(CONFIRM_LABEL);

  await expectHeading(phone, 'Cobraste tu apoyo');
  await expect(phone.getText(/^\w{4}-\w{4}-\w{2}$/)).toBeVisible();
  await phone.pressButton('Listo');
  await expectBalance(phone, '$3,000.00');
  await expect(
    page.getByRole('button', { name: /\+\$3,000\.00/ }),
  ).toBeVisible();
  await expect(phone.getText('Llegó tu apoyo')).toBeHidden();
});

test('shares the receipt as a PNG image', async ({ phone, page }) => {
  await openCollect(phone);
  await phone.pressButton(CONFIRM_LABEL);

  const downloadPromise = page.waitForEvent('download');
  await phone.pressButton('Compartir');

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^comprobante-.+\.png$/);
  expect(
    PNG.sync.read(fs.readFileSync(await download.path())).height,
  ).toBeGreaterThan(300);
});

test('sends one key for two taps on a slow server', async ({ phone, page }) => {
  const heldRoutes = [];
  await page.route(COLLECT_URL, route => heldRoutes.push(route));
  await openCollect(phone);

  await phone.getButton(CONFIRM_LABEL).dblclick({ delay: 50 });
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();

  await expectHeading(phone, 'Cobraste tu apoyo');
  expect(heldRoutes).toHaveLength(1);
});

test('shows the original receipt after a lost response and a restart', async ({
  phone,
  page,
}) => {
  await dropResponses(page, COLLECT_URL);
  await page.route('**/api/requests/*', route => route.abort());
  await openCollect(phone);
  await phone.pressButton(CONFIRM_LABEL);
  await expectHeading(phone, 'Estamos confirmando tu operación');

  await phone.restartApp();
  await page.unrouteAll();
  await phone.enterPin(holder.pin);

  await expectHeading(phone, 'Cobraste tu apoyo');
  await phone.pressButton('Regresar');
  await expectBalance(phone, '$3,000.00');
  await expect(page.getByRole('button', { name: /^Cobrar / })).toBeHidden();
});

test('cancels a request that never arrived, and blocks its late arrival', async ({
  phone,
  page,
  advanceClock,
}) => {
  await page.route(COLLECT_URL, route => route.abort());
  await openCollect(phone);
  const requestPromise = page.waitForRequest(COLLECT_URL);
  await phone.pressButton(CONFIRM_LABEL);
  await expectHeading(phone, 'Estamos confirmando tu operación');

  await advanceClock(31);

  await expectHeading(phone, 'Tu dinero no se movió');
  const lateResponse = await page.request.fetch(await requestPromise);
  expect((await lateResponse.json()).code).toBe('request_cancelled');
});
