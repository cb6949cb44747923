import { fillStoreWithdrawal } from './flows';
import { expect, LARGE_CHAIN, Phone, SMALL_CHAIN, test } from './support';

const getPanel = (page, name) => page.getByRole('region', { name });

const getPhoneFrame = page => page.frame({ url: /app\.html$/ });

const canPhoneReachApi = page =>
  getPhoneFrame(page).evaluate(() =>
    fetch('/api/health').then(
      response => response.ok,
      () => false,
    ),
  );

const postToApi = async (request, path, data, headers) =>
  (await request.post(`/api${path}`, { data, headers })).json();

const issueStoreCode = async (request, simulator, amountCents) => {
  const { username, password, pin } = await simulator.createHolder({
    balanceCents: 300_000,
  });
  const { accessToken } = await postToApi(request, '/login', {
    username,
    password,
  });
  const { partners } = await simulator.getSamples();
  const chainId = partners.find(({ name }) => name === SMALL_CHAIN).id;
  const { code } = await postToApi(
    request,
    '/withdrawals',
    { channel: 'store', chainId, amountCents, pin },
    {
      Authorization: `Bearer ${accessToken}`,
      'Idempotency-Key': crypto.randomUUID(),
    },
  );
  return code;
};

const redeemTypedCode = async (page, code, purchasePesos) => {
  const cashier = getPanel(page, 'Cashier');
  await cashier.getByLabel('Chain').selectOption({ label: SMALL_CHAIN });
  await cashier.getByLabel('Purchase (pesos)').fill(purchasePesos);
  await cashier.getByLabel('Withdrawal code').fill(code);
  await cashier.getByRole('button', { name: 'Redeem typed code' }).click();
};

const findSample = async (simulator, fullName) =>
  (await simulator.getSamples()).people.find(
    person => person.fullName === fullName,
  );

test.use({ viewport: { width: 1280, height: 900 }, deviceScaleFactor: 1 });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(getPanel(page, 'Phone')).toBeVisible();
});

test('shows the app beside the panels', async ({ page }) => {
  await expect(
    getPhoneFrame(page).getByRole('button', { name: 'Iniciar sesión' }),
  ).toBeVisible();
});

test('lists a sample login that signs in', async ({ page, request }) => {
  const [, username, password] = await getPanel(page, 'Sample people')
    .getByRole('listitem')
    .filter({ hasText: 'Rosa Méndez Cruz' })
    .getByRole('code')
    .allTextContents();

  const { user } = await postToApi(request, '/login', { username, password });

  expect(user.fullName).toBe('Rosa Méndez Cruz');
});

test('shows the e-mail that the server sends', async ({
  page,
  request,
  simulator,
}) => {
  const { curp, email } = await simulator.createRosterEntry();

  await postToApi(request, '/register/check', { curp });

  await expect(
    getPanel(page, 'Mailbox').getByRole('listitem').filter({ hasText: email }),
  ).toContainText(/\d{4} ?\d{4}/);
});

test('issues a verification code that the API accepts', async ({
  page,
  request,
  simulator,
}) => {
  const { curp, fullName } = await findSample(simulator, 'Carmen Ortiz Pérez');
  const institution = getPanel(page, 'Institution');

  await institution.getByLabel('Beneficiary').selectOption(curp);
  await institution
    .getByRole('button', { name: 'Issue verification code' })
    .click();

  const result = await institution.getByRole('status').textContent();
  const [verificationCode] = result.match(/\d{8}/);
  expect(
    await postToApi(request, '/register/verify', { curp, verificationCode }),
  ).toMatchObject({ fullName });
});

test('issues a deposit that the holder can collect', async ({
  page,
  request,
  simulator,
}) => {
  const { curp, login } = await findSample(simulator, 'Jorge Hernández López');
  const institution = getPanel(page, 'Institution');

  await institution.getByLabel('Beneficiary').selectOption(curp);
  await institution.getByLabel('Period').fill(`Pago ${Date.now()}`);
  await institution.getByLabel('Amount (pesos)').fill('1234.56');
  await institution.getByRole('button', { name: 'Issue deposit' }).click();

  await expect(institution.getByRole('status')).toContainText('$1,234.56');
  const { accessToken } = await postToApi(request, '/login', {
    username: login.username,
    password: login.password,
  });
  const home = await request.get('/api/home', {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  expect((await home.json()).deposits).toContainEqual(
    expect.objectContaining({ amountCents: 123_456 }),
  );
});

test('redeems a store code as the cashier', async ({
  page,
  request,
  simulator,
}) => {
  const code = await issueStoreCode(request, simulator, 50_000);

  await redeemTypedCode(page, code, '50');

  await expect(getPanel(page, 'Cashier').getByRole('status')).toContainText(
    'Hand over $500.00',
  );
});

test("scans the phone's QR as the cashier", async ({ page, simulator }) => {
  const holder = await simulator.createHolder({ balanceCents: 300_000 });
  const frame = getPhoneFrame(page);
  const phone = new Phone(frame);
  await phone.signIn(holder);
  await fillStoreWithdrawal(phone, '500', LARGE_CHAIN);
  await phone.pressButton('Continuar');
  await phone.enterPin(holder.pin);
  await expect(phone.getButton('Cancelar retiro')).toBeVisible();
  await expect(phone.getButton('0')).toBeHidden();

  await page.getByRole('button', { name: "Scan the phone's QR" }).click();

  await expect(getPanel(page, 'Cashier').getByRole('status')).toContainText(
    'Hand over $500.00',
  );
});

test("shows the partner API's refusal to the cashier", async ({
  page,
  request,
  simulator,
}) => {
  const code = await issueStoreCode(request, simulator, 50_000);

  await redeemTypedCode(page, code, '49.99');

  await expect(getPanel(page, 'Cashier').getByRole('alert')).toContainText(
    'minimum_purchase_not_met',
  );
});

test("advances the server's clock", async ({ page, request }) => {
  const getServerTime = async () =>
    Number((await request.get('/api/health')).headers()['x-server-time']);
  const startTime = await getServerTime();

  await page.getByRole('button', { name: '+1 hour' }).click();

  await expect.poll(getServerTime).toBeGreaterThan(startTime + 3_600_000);
});

for (const label of ['Airplane mode', 'Connected, API unreachable']) {
  test(`fails the phone's requests in "${label}"`, async ({ page }) => {
    await page.getByLabel('Network').selectOption({ label });

    expect(await canPhoneReachApi(page)).toBe(false);
  });
}

test("restores the phone's requests when back online", async ({ page }) => {
  await page.getByLabel('Network').selectOption('airplane');
  await page.getByLabel('Network').selectOption('online');

  expect(await canPhoneReachApi(page)).toBe(true);
});

test('keeps the phone settings across a reload', async ({ page }) => {
  await page.getByLabel('Network').selectOption('airplane');
  await page.getByLabel('Camera permission').selectOption('blocked');

  await page.reload();

  await expect(page.getByLabel('Network')).toHaveValue('airplane');
  await expect(page.getByLabel('Camera permission')).toHaveValue('blocked');
});

test('sends the app to the background', async ({ page }) => {
  await page.getByLabel('App state').selectOption('background');

  expect(
    await getPhoneFrame(page).evaluate(() => document.visibilityState),
  ).toBe('hidden');
});
