import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

const openHelp = async () => {
  await renderApp();
  await pressButton('¿Necesitas ayuda?');
};

describe('Help', () => {
  it.each([
    ['Llamar', 'tel:8000000000'],
    ['Escribir', 'mailto:ayuda@example.com'],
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

  it('finds a question by a word of its answer, without accents', async () => {
    await openHelp();

    typeText('Busca tu duda', 'INSCRIPCION');

    expect(screen.getByText('No encuentran mi CURP')).toBeOnTheScreen();
    expect(screen.queryByText('Olvidé mi NIP')).not.toBeOnTheScreen();
  });

  it('shows only the questions of the chosen category', async () => {
    await openHelp();

    await pressControl('radio', 'Engaños');

    expect(screen.getByText(/^Me llamaron/)).toBeOnTheScreen();
    expect(screen.queryByText('Olvidé mi NIP')).not.toBeOnTheScreen();
  });

  it('keeps one answer open at a time', async () => {
    await openHelp();
    await pressButton('Olvidé mi NIP');

    await pressButton('No encuentran mi CURP');

    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(
      /No encuentran mi CURP/,
    );
  });
});
