import { expectHeading, openTab } from './flows';

export const openMonth = async phone => {
  await openTab(phone, 'Movimientos');
  await phone.page.getByRole('button', { name: /Ver mi mes/ }).click();
  await expectHeading(phone, 'Mi mes');
};
