import { expectHeading, openTab } from './flows';
import { testScreens } from './screens';

testScreens(
  'profile sheets and legal documents',
  async ({ checkScreen, page, phone, simulator }) => {
    await phone.openSignedIn(await simulator.createHolder());
    await openTab(phone, 'Perfil');
    await phone.getButton('Cerrar sesión').scrollIntoViewIfNeeded();
    await checkScreen('profile-scrolled');
    await phone.pressButton('Cerrar sesión');
    await checkScreen('sign-out');
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Idioma' }).click();
    await checkScreen('language');
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Aviso de privacidad' }).click();
    await expectHeading(phone, 'Aviso de privacidad');
    await checkScreen('legal-document');
  },
);
