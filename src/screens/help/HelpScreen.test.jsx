import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, renderApp } from '../../../test/renderApp';

const openHelp = async () => {
  await renderApp();
  await pressButton('¿Necesitas ayuda?');
};

describe('Help', () => {
  it.each([
    ['Llamar', 'tel:8000000000'],
    ['Enviar correo', 'mailto:ayuda@example.com'],
  ])('"%s" opens %s', async (label, url) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openHelp();

    await pressButton(label);

    expect(openUrl).toHaveBeenLastCalledWith(url);
  });

  it('leaves the number readable when the phone cannot call', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));
    await openHelp();

    await pressButton('Llamar');

    expect(screen.getByText(/No pudimos abrir la llamada/)).toBeOnTheScreen();
    expect(screen.getByText('800 000 0000')).toBeOnTheScreen();
  });
});
