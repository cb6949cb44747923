import { confirmAmount, issueBranchCode } from './cashFlows';
import { expectHeading, openTab } from './flows';
import { expect, Phone, test } from './support';

let holder;
let phone;

const getPanel = (page, name) =>
  page.getByRole('region', { name, exact: true });

const pressPanelButton = (panel, name) =>
  panel.getByRole('button', { name }).click();

const openScanner = async () => {
  await openTab(phone, 'Escanear');
  await phone.page.waitForFunction(() => window.device.camera.isActive());
};

test.beforeEach(async ({ page, simulator }) => {
  holder = await simulator.createHolder({ balanceCents: 300_000 });
  await page.goto('/');
  await expect(getPanel(page, 'ATM')).toBeVisible();
  phone = new Phone(page.frame({ url: /app\.html$/ }));
  await phone.signIn(holder);
});

test('reports a partial dispense after going silent as the ATM', async ({
  page,
}) => {
  const panel = getPanel(page, 'ATM');
  await openScanner();
  await pressPanelButton(panel, 'Show a new code');
  await confirmAmount(phone, holder, '2000');
  await expectHeading(phone, 'Retiro en proceso');
  await panel.getByLabel('Outcome').selectOption('silent');
  await pressPanelButton(panel, 'Serve the order');
  await expect(panel).toContainText('went silent');

  await panel.getByLabel('Outcome').selectOption('partial');
  await pressPanelButton(panel, 'Serve the order');

  await expect(panel).toContainText('Dispensed $1,500.00 of $2,000.00');
});

test('pays out a branch code as the teller', async ({ page }) => {
  const panel = getPanel(page, 'Teller');
  await panel
    .getByLabel('Branch code')
    .fill(await issueBranchCode(phone, holder, '500'));
  await panel.getByLabel('CURP').fill(holder.curp);

  await pressPanelButton(panel, 'Pay out');

  await expect(panel).toContainText('Hand over $500.00');
});

test('refunds a paid QR as the store', async ({ page }) => {
  const panel = getPanel(page, 'Store payment');
  await openScanner();
  await pressPanelButton(panel, "Show the store's QR");
  await confirmAmount(phone, holder, '80');
  await expectHeading(phone, 'Pagaste tu compra');

  await pressPanelButton(panel, 'Refund it');

  await expect(panel).toContainText('Refunded $80.00');
});
