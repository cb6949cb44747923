import { screen } from '@testing-library/react-native';

import {
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

const openCurpStep = async () => {
  await renderApp();
  await pressButton('Registrarme');
  await pressControl('checkbox', 'Acepto los términos');
  await pressControl('checkbox', 'Acepto el aviso de privacidad');
  await pressButton('Continuar');
};

describe("Register with Android's back button", () => {
  it('goes one step back and keeps the typed CURP', async () => {
    await openCurpStep();
    typeText('CURP', 'oxca5501');

    await pressAndroidBack();

    expect(screen.getByText('Paso 1 de 4')).toBeOnTheScreen();
    await pressButton('Continuar');
    expect(screen.getByLabelText('CURP')).toHaveDisplayValue('OXCA 5501');
  });

  it('asks before leaving with a typed CURP', async () => {
    await openCurpStep();
    typeText('CURP', 'oxca5501');
    await pressAndroidBack();

    await pressAndroidBack();

    expect(screen.getByText('¿Salir del registro?')).toBeOnTheScreen();
  });

  it('leaves at once when nothing was typed', async () => {
    await openCurpStep();
    await pressAndroidBack();

    await pressAndroidBack();

    expect(screen.queryByText('Paso 1 de 4')).not.toBeOnTheScreen();
    expect(screen.getByText('Registrarme')).toBeOnTheScreen();
  });
});
