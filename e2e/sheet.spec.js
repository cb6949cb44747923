import { openTab } from './flows';
import { expect, test } from './support';

const HANDLE_CENTER_OFFSET = 12;

const dragSheetDown = async (page, distance) => {
  const backdrop = page.getByRole('button', { name: 'Cerrar', exact: true });
  const { height, width, x, y } = await backdrop.boundingBox();
  const [handleX, handleY] = [x + width / 2, y + height + HANDLE_CENTER_OFFSET];
  await page.mouse.move(handleX, handleY);
  await page.mouse.down();
  await page.mouse.move(handleX, handleY + distance, { steps: 10 });
  await page.mouse.up();
};

test('closes a sheet when its handle is dragged down', async ({
  page,
  phone,
  simulator,
}) => {
  await phone.openSignedIn(await simulator.createHolder());
  await openTab(phone, 'Perfil');
  await page.getByRole('button', { name: 'Idioma' }).click();
  const option = page.getByRole('radio', { name: 'English' });
  // A hover waits for the entrance animation to end.
  await option.hover();

  await dragSheetDown(page, 140);

  await expect(option).toBeHidden();
});
