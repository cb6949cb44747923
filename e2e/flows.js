import { expect, SMALL_CHAIN } from './support';

export const expectBalance = (phone, amountText) =>
  expect(phone.page.getByTestId('available-balance')).toHaveText(amountText);

export const expectHeading = (phone, name, options) =>
  expect(phone.page.getByRole('heading', { name })).toBeVisible(options);

export const openTab = (phone, name) =>
  phone.page.getByRole('tab', { name }).click();

/** From Home, opens the only deposit's confirmation. */
export const openCollect = phone =>
  phone.page.getByRole('button', { name: /^Cobrar / }).click();

/** Presses a card of the Withdraw or Pay menu, whose name goes on with its steps. */
export const pressMethod = (phone, title) =>
  phone.page.getByRole('button', { name: title }).click();

/** From Home, fills the store withdrawal form. */
export const fillStoreWithdrawal = async (
  phone,
  amountText,
  chain = SMALL_CHAIN,
) => {
  await phone.pressButton('Retirar');
  await pressMethod(phone, 'En tienda');
  await phone.page.getByRole('radio', { name: chain }).click();
  await phone.getField('Cantidad en pesos').fill(amountText);
};

/** From Home, issues a store token and waits for its code. */
export const issueStoreToken = async (phone, holder, amountText) => {
  await fillStoreWithdrawal(phone, amountText);
  await phone.pressButton('Continuar');
  await phone.enterPin(holder.pin);
  await expectHeading(phone, 'Tu código de retiro');
};

/** Lets the server perform each request to `urlPattern` and drops its response. */
export const dropResponses = (page, urlPattern) =>
  page.route(urlPattern, async route => {
    await route.fetch();
    await route.abort();
  });
