import { screen } from '@testing-library/react-native';

import { fakes, pressButton, renderApp } from '../../../test/renderApp';

const RENDER_ERROR = new Error('Gradient failed to render');

const renderCrashedApp = async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const gradient = jest.fn(() => null);
  fakes.adapters.views.LinearGradient = gradient;
  await renderApp();
  gradient.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await pressButton('Iniciar sesión');
  gradient.mockImplementation(() => null);
};

describe('ErrorBoundary', () => {
  it("shows the recovery screen with support's number", async () => {
    await renderCrashedApp();

    expect(screen.getByText('Algo falló en la app')).toBeOnTheScreen();
    expect(screen.getByText('800 000 0000')).toBeOnTheScreen();
  });

  it('reports the error', async () => {
    await renderCrashedApp();

    expect(fakes.adapters.crashReports.reportedErrors).toContain(RENDER_ERROR);
  });

  it('reopens the first screen', async () => {
    await renderCrashedApp();

    await pressButton('Volver a abrir');

    expect(
      screen.getByRole('button', { name: 'Iniciar sesión' }),
    ).toBeOnTheScreen();
  });
});
