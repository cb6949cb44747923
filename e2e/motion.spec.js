import { fillStoreWithdrawal } from './flows';
import { expect, test } from './support';

const pressAndHold = async (page, button) => {
  await button.hover();
  await page.mouse.down();
};

test('a pressed button dims without scaling under reduced motion', async ({
  page,
  phone,
}) => {
  await phone.openApp();
  const button = phone.getButton('Iniciar sesión');

  await pressAndHold(page, button);

  await expect(button).toHaveCSS('opacity', '0.7');
  await expect(button).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a pressed button scales down', async ({ page, phone }) => {
    await phone.openApp();
    const button = phone.getButton('Iniciar sesión');

    await pressAndHold(page, button);

    await expect(button).toHaveCSS(
      'transform',
      'matrix(0.97, 0, 0, 0.97, 0, 0)',
    );
  });

  test('screens and sheets end their entrance readable', async ({
    phone,
    simulator,
  }) => {
    const holder = await simulator.createHolder({ balanceCents: 100_000 });
    await phone.openSignedIn(holder);

    await fillStoreWithdrawal(phone, '500');
    await phone.pressButton('Continuar');
    await expect(phone.getButton('0')).toBeInViewport({ ratio: 1 });
    await phone.enterPin(holder.pin);

    expect(await phone.readQrCode()).toBeTruthy();
  });
});
