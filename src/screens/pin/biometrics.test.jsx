import { screen } from '@testing-library/react-native';

import { createSuccess } from '../../../dev/fakes/api/responses';
import { user } from '../../../dev/fakes/api/samples';
import {
  advanceSeconds,
  createDeferred,
  enterPin,
  fakes,
  pressButton,
  renderSignedIn,
  restartApp,
  setAppState,
  spendInBackground,
  submitSignIn,
} from '../../../test/renderApp';

const BALANCE = '$1,848.50';
const OFFER = '¿Abrir Cauce con tu huella?';
const PIN_PROMPT = 'Escribe tu NIP';

const switchAccount = async () => {
  await pressButton('Usar otra cuenta');
  await pressButton('Sí, cerrar sesión');
  await submitSignIn();
};

beforeEach(async () => {
  fakes.adapters.biometrics.setSensorType('fingerprint');
  await renderSignedIn();
});

describe('the offer', () => {
  it('is not repeated after it is declined', async () => {
    await pressButton('No, solo con mi NIP');

    await restartApp();
    await enterPin();

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it('stays open when the prompt is cancelled', async () => {
    fakes.adapters.biometrics.setPromptResult('cancelled');

    await pressButton('Usar huella');

    expect(screen.getByText(OFFER)).toBeOnTheScreen();
  });
});

describe('once turned on', () => {
  beforeEach(() => pressButton('Usar huella'));

  it('unlocks after 5 minutes in the background', async () => {
    await spendInBackground(301);

    expect(await screen.findByText(BALANCE)).toBeOnTheScreen();
  });

  it('does not prompt again when a cancelled prompt reactivates the app', async () => {
    fakes.adapters.biometrics.setPromptResult('cancelled');
    await restartApp();
    fakes.adapters.biometrics.setPromptResult('verified');

    await setAppState('inactive');
    await setAppState('active');

    expect(screen.getByText(PIN_PROMPT)).toBeOnTheScreen();
  });

  it('prompts again from the keypad', async () => {
    fakes.adapters.biometrics.setPromptResult('cancelled');
    await restartApp();
    await advanceSeconds(1);
    fakes.adapters.biometrics.setPromptResult('verified');

    await pressButton('Usar huella');

    expect(screen.getByText(BALANCE)).toBeOnTheScreen();
  });

  it('falls back to the PIN when the fingers are removed from the phone', async () => {
    fakes.adapters.biometrics.setSensorType('none');

    await restartApp();

    expect(screen.getByText(PIN_PROMPT)).toBeOnTheScreen();
    expect(screen.queryByText('Usar huella')).toBeNull();
  });

  it('is off again for the next session of the phone', async () => {
    fakes.adapters.biometrics.setPromptResult('cancelled');
    await restartApp();

    await switchAccount();
    await enterPin();

    expect(await screen.findByText(OFFER)).toBeOnTheScreen();
  });

  it("ignores an answer to the previous session's prompt", async () => {
    const prompt = createDeferred();
    fakes.adapters.biometrics.verifyUser = () => prompt.promise;
    await restartApp();
    await advanceSeconds(1);
    fakes.api.setResponse(
      'POST /login',
      createSuccess({
        accessToken: 'access-3',
        refreshToken: 'refresh-3',
        user,
      }),
    );
    await switchAccount();

    prompt.resolve('verified');
    await advanceSeconds(1);

    expect(screen.getByText(PIN_PROMPT)).toBeOnTheScreen();
  });
});
