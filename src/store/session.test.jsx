import { act, screen } from '@testing-library/react-native';

import { createSuccess, REFUSALS } from '../../dev/fakes/api/responses';
import { home, token, user } from '../../dev/fakes/api/samples';
import {
  advanceSeconds,
  createDeferred,
  enterPin,
  fakes,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
  renderSignedIn,
  restartApp,
  setAirplaneMode,
  setAppState,
  spendInBackground,
  submitSignIn,
} from '../../test/renderApp';

const BALANCE = '$1,848.50';
const WRONG_PIN = '000001';

// The push token names the phone, not a holder.
const listStoredKeys = () =>
  [fakes.adapters.secureStorage, fakes.adapters.cacheStorage]
    .flatMap(({ items }) => [...items.keys()])
    .filter(key => key !== 'pushToken');

const signOut = async () => {
  await pressControl('tab', 'Perfil');
  await pressButton('Cerrar sesión');
  await pressButton('Sí, cerrar sesión');
};

describe('lock', () => {
  it('stays open after 299 seconds in the background', async () => {
    await renderSignedIn();

    await spendInBackground(299);

    expect(screen.getByText(BALANCE)).toBeOnTheScreen();
  });

  it.each([301, -60])(
    'locks when the clock moved %i seconds in the background',
    async seconds => {
      await renderSignedIn();

      await spendInBackground(seconds);

      expect(screen.getByText('Escribe tu NIP')).toBeOnTheScreen();
      expect(
        screen.queryByText(BALANCE, { includeHiddenElements: true }),
      ).toBeNull();
    },
  );

  it.each([299, 301])(
    'is locked when the process was killed during %i seconds in the background',
    async seconds => {
      await renderSignedIn();
      await setAppState('background');
      jest.setSystemTime(Date.now() + seconds * 1000);

      await restartApp();
      await pressAndroidBack();

      expect(screen.getByText('Escribe tu NIP')).toBeOnTheScreen();
      expect(
        screen.queryByText(BALANCE, { includeHiddenElements: true }),
      ).toBeNull();
    },
  );

  it('requests no data while locked', async () => {
    await renderSignedIn();
    const requestCount = fakes.api.listRequests('GET /home').length;

    await spendInBackground(301);

    expect(fakes.api.listRequests('GET /home')).toHaveLength(requestCount);
  });

  it('is not dismissed by Android back', async () => {
    await renderSignedIn();
    await spendInBackground(301);

    await pressAndroidBack();

    expect(screen.getByText('Escribe tu NIP')).toBeOnTheScreen();
  });

  it('asks a holder without a PIN for the password', async () => {
    const userWithoutPin = { ...user, hasPin: false };
    fakes.api.setResponse(
      'POST /login',
      createSuccess({
        accessToken: 'a',
        refreshToken: 'r',
        user: userWithoutPin,
      }),
    );
    fakes.api.setResponse(
      'GET /home',
      createSuccess({ ...home, user: userWithoutPin }),
    );
    await renderApp();
    await submitSignIn();
    await pressButton('Ahora no');

    await spendInBackground(301);

    expect(screen.getByRole('button', { name: 'Entrar' })).toBeOnTheScreen();
  });

  it('locks again when the PIN was replaced from another phone', async () => {
    await renderSignedIn();
    await restartApp();
    fakes.api.setResponse('POST /refresh', REFUSALS.invalidPin);

    await enterPin();

    expect(screen.getByText('Escribe tu NIP')).toBeOnTheScreen();
  });
});

describe('offline unlock', () => {
  beforeEach(async () => {
    await renderSignedIn();
    await setAirplaneMode(true);
    await restartApp();
  });

  it('keeps the failure count across a restart', async () => {
    await enterPin(WRONG_PIN);
    await restartApp();

    await enterPin(WRONG_PIN);

    expect(
      screen.getByText('NIP incorrecto. Te quedan 3 intentos.'),
    ).toBeOnTheScreen();
  });

  it('ends the session at the fifth failure', async () => {
    await enterPin(WRONG_PIN.repeat(5));

    expect(screen.getByRole('button', { name: 'Entrar' })).toBeOnTheScreen();
    expect(listStoredKeys()).toEqual([]);
  });
});

describe('access token', () => {
  it('is renewed when it has expired', async () => {
    await renderApp();
    await submitSignIn();
    fakes.api.setResponse('GET /home', ({ headers }) =>
      headers.authorization === 'Bearer access-2'
        ? createSuccess(home)
        : REFUSALS.invalidToken,
    );

    await pressButton('Ahora no');

    expect(screen.getByText(BALANCE)).toBeOnTheScreen();
  });

  it('cannot be renewed after the server ended the session', async () => {
    await renderSignedIn();
    fakes.api.setResponse('GET /home', REFUSALS.invalidToken);
    fakes.api.setResponse('POST /refresh', REFUSALS.sessionEnded);

    await spendInBackground(1);

    expect(screen.getByRole('button', { name: 'Entrar' })).toBeOnTheScreen();
  });
});

describe('shared phone', () => {
  it('keeps codes, tokens and the CURP out of unencrypted storage', async () => {
    fakes.api.setResponse(
      'GET /home',
      createSuccess({ ...home, activeTokens: [token] }),
    );

    await renderSignedIn();

    const storedText = [...fakes.adapters.cacheStorage.items.values()].join();
    expect(storedText).toContain('184850');
    expect(storedText).not.toMatch(
      new RegExp(`${token.code}|${user.curp}|refresh-1|482915`),
    );
  });

  it('erases the stored data at an offline sign-out', async () => {
    fakes.api.setResponse(
      'GET /home',
      createSuccess({ ...home, activeTokens: [token] }),
    );
    await renderSignedIn();
    await pressControl('tab', 'Movimientos');
    await setAirplaneMode(true);

    await signOut();

    expect(listStoredKeys()).toEqual([]);
  });

  it("clears the previous holder's notifications at an offline sign-out", async () => {
    const { notifications, permissions, push } = fakes.adapters;
    permissions.setStatus('notifications', 'granted');
    await renderSignedIn();
    await act(async () => push.emitTransferReceived());
    expect(notifications.listDisplayed()).toHaveLength(1);
    await setAirplaneMode(true);

    await signOut();

    expect(notifications.listDisplayed()).toEqual([]);
  });

  it("discards the previous holder's late response", async () => {
    await renderSignedIn();
    const lateResponse = createDeferred();
    fakes.api.setResponse('GET /home', () => lateResponse.promise);
    await setAppState('active');
    await signOut();
    fakes.api.setResponse('GET /home', () => createDeferred().promise);
    fakes.api.setResponse(
      'POST /login',
      createSuccess({
        accessToken: 'access-3',
        refreshToken: 'refresh-3',
        user: { ...user, id: 'user-2', givenName: 'Jorge' },
      }),
    );
    await submitSignIn();
    await pressButton('Ahora no');

    lateResponse.resolve(createSuccess(home));
    await advanceSeconds(1);

    expect(screen.getByText('Hola, Jorge')).toBeOnTheScreen();
    expect(screen.queryByText(BALANCE)).toBeNull();
  });
});
