import { expectHeading, openTab } from './flows';
import { expect, test } from './support';

const getRows = page =>
  page.getByRole('button', { name: / · .*\$[\d,]+\.\d\d/ });

test.beforeEach(async ({ phone, simulator }) => {
  await phone.openSignedIn(await simulator.createHolder({ hasHistory: true }));
  await openTab(phone, 'Movimientos');
});

test('loads every page once while scrolling', async ({ page }) => {
  const pages = [];
  page.on('response', async response => {
    if (response.url().includes('cursor=')) {
      pages.push(await response.json());
    }
  });
  await getRows(page).first().hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return pages.at(-1)?.nextCursor;
    })
    .toBeNull();

  const movementIds = pages.flatMap(({ items }) => items.map(({ id }) => id));
  expect(movementIds.length).toBeGreaterThan(20);
  expect(new Set(movementIds).size).toBe(movementIds.length);
});

test('filters by type', async ({ page }) => {
  await page.getByRole('radio', { name: 'Apoyos' }).click();

  await expect(getRows(page).first()).toContainText('Apoyo ·');
  await expect(getRows(page).filter({ hasNotText: 'Apoyo ·' })).toHaveCount(0);
});

test('filters by month', async ({ phone, page }) => {
  const lastMonth = await page.evaluate(() => {
    const now = new Date();
    return new Date(now.getFullYear(), now.getMonth() - 1).toLocaleString(
      'es-MX',
      { month: 'long' },
    );
  });
  await phone.pressButton('Fechas');

  await phone.pressButton('Mes pasado');

  const dayHeadings = page.getByRole('heading', { name: / de /i });
  await expect(dayHeadings.first()).toContainText(lastMonth);
  await expect(dayHeadings.filter({ hasNotText: lastMonth })).toHaveCount(0);
});

test('offers to clear a date filter that matches nothing', async ({
  phone,
  page,
}) => {
  await phone.pressButton('Fechas');
  await page.getByRole('button', { name: /^Hasta/ }).click();
  await page.getByLabel('Hasta', { exact: true }).fill('2020-01-15');
  await phone.pressButton('Ver movimientos');
  await expectHeading(phone, 'No hay movimientos así');

  await phone.pressButton('Ver todos');

  await expect(getRows(page).first()).toBeVisible();
});

test('opens the receipt of a row', async ({ phone, page }) => {
  await getRows(page).first().click();

  await expectHeading(phone, 'Comprobante');
});
