import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import App from '../App';
import { createFakeAdapters } from '../dev/fakes';
import { createFakeApi } from '../dev/fakes/api/createFakeApi';
import { SAMPLE_PIN, SAMPLE_TIME } from '../dev/fakes/api/samples';

const CONFIG = {
  apiUrl: 'http://127.0.0.1',
  supportPhone: '800 000 0000',
  supportEmail: 'ayuda@example.com',
};

/** The fakes of the current test. They outlive restartApp, as a phone's storage does. */
export const fakes = {};

const createListenerSet = target => {
  const listeners = new Set();
  jest
    .spyOn(target, 'addEventListener')
    .mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return listeners;
};

let appStateListeners;
let backListeners;

beforeEach(() => {
  // Node's fetch classes need the real microtask functions.
  jest.useFakeTimers({
    now: new Date(SAMPLE_TIME),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  fakes.adapters = createFakeAdapters();
  fakes.api = createFakeApi();
  global.fetch = request => fakes.api.fetch(request);
  appStateListeners = createListenerSet(AppState);
  backListeners = createListenerSet(BackHandler);
});

afterEach(() => {
  expect(fakes.api.contractErrors).toEqual([]);
});

export const advanceSeconds = seconds =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

const flushUpdates = () => advanceSeconds(0.05);

export const renderApp = async () => {
  render(<App adapters={fakes.adapters} config={CONFIG} />);
  await flushUpdates();
};

export const restartApp = async () => {
  screen.unmount();
  await renderApp();
};

export const pressControl = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
};

export const pressButton = name => pressControl('button', name);

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const enterPin = async (pin = SAMPLE_PIN) => {
  for (const digit of pin) {
    await pressButton(digit);
  }
};

/** Goes from the Welcome screen to the PIN offer. */
export const submitSignIn = async () => {
  await pressButton('Iniciar sesión');
  typeText('Usuario', 'rosa4821');
  typeText('Contraseña', 'Cauce2468');
  await pressButton('Entrar');
};

export const renderSignedIn = async () => {
  await renderApp();
  await submitSignIn();
  await enterPin();
};

export const setAppState = async appState => {
  act(() => [...appStateListeners].forEach(listener => listener(appState)));
  await flushUpdates();
};

/** Timers do not run in the background; only the clock moves. */
export const spendInBackground = async seconds => {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
};

export const setAirplaneMode = async isEnabled => {
  fakes.api.setReachable(!isEnabled);
  act(() => fakes.adapters.network.setConnected(!isEnabled));
  await flushUpdates();
};

export const pressAndroidBack = async () => {
  act(() => {
    [...backListeners].reverse().some(listener => listener());
  });
  await flushUpdates();
};

/** A promise and its resolve function, for a response that arrives on demand. */
export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise(resolve =>
    Object.assign(deferred, { resolve }),
  );
  return deferred;
};
