import { act, screen } from '@testing-library/react-native';

import { card, revealedCard } from '../../../dev/fakes/api/cardSamples';
import { createSuccess, REFUSALS } from '../../../dev/fakes/api/responses';
import {
  advanceSeconds,
  createDeferred,
  enterPin,
  fakes,
  pressButton,
  pressControl,
  renderSignedIn,
  setAirplaneMode,
  setAppState,
  spendInBackground,
} from '../../../test/renderApp';
import { readStoredText } from '../../../test/storedText';

const REVEAL = 'POST /card/reveal';
const HOUR_MS = 3600000;

const setClockOffset = clockOffsetMs => {
  fakes.api.setClockOffsetMs(clockOffsetMs);
  fakes.api.setResponse(REVEAL, () =>
    createSuccess({
      ...revealedCard,
      cvvExpiresAt: new Date(Date.now() + clockOffsetMs + 300000).toISOString(),
    }),
  );
};

const openCardTab = () => pressControl('tab', 'Tarjeta');

const revealCard = async () => {
  await renderSignedIn();
  await openCardTab();
  await pressButton('Mostrar datos');
  await enterPin();
};

const queryCvv = () =>
  screen.queryByText(revealedCard.cvv, { includeHiddenElements: true });

beforeEach(() => {
  fakes.api.setResponse('GET /card', createSuccess(card));
  setClockOffset(0);
});

describe('countdown', () => {
  it('starts at 5:00', async () => {
    await revealCard();

    expect(screen.getByRole('timer')).toHaveTextContent(/5:00/);
  });

  it('hides the CVV after 300 seconds', async () => {
    await revealCard();
    await advanceSeconds(299);
    expect(queryCvv()).toBeOnTheScreen();

    await advanceSeconds(1);

    expect(queryCvv()).toBeNull();
  });

  it.each([0, HOUR_MS, -HOUR_MS])(
    "shows 1:40 after 200 seconds in the background, with the phone's clock off by %i ms",
    async clockErrorMs => {
      jest.setSystemTime(Date.now() + clockErrorMs);
      setClockOffset(-clockErrorMs);
      await revealCard();

      await spendInBackground(200);

      expect(screen.getByRole('timer')).toHaveTextContent(/1:40/);
      expect(queryCvv()).toBeOnTheScreen();
    },
  );

  it('drops a CVV that expired in the background', async () => {
    await revealCard();
    await advanceSeconds(100);

    await spendInBackground(250);

    expect(queryCvv()).toBeNull();
  });
});

describe('card data', () => {
  it('is in neither the store nor any storage', async () => {
    await revealCard();

    const storedText = readStoredText();

    expect(storedText).toContain(`"last4":"${card.last4}"`);
    expect(storedText).not.toContain(revealedCard.pan);
    expect(storedText).not.toContain(`"${revealedCard.cvv}"`);
  });

  it('is not drawn while the app is inactive', async () => {
    await revealCard();

    await setAppState('inactive');

    expect(queryCvv()).toBeNull();
  });

  it('is dropped on leaving the tab', async () => {
    await revealCard();

    await pressControl('tab', 'Inicio');
    await openCardTab();

    expect(queryCvv()).toBeNull();
  });

  it('stays visible when the signal is lost', async () => {
    await revealCard();

    await setAirplaneMode(true);

    expect(queryCvv()).toBeOnTheScreen();
  });

  it('stays hidden after a wrong PIN', async () => {
    fakes.api.setResponse(REVEAL, REFUSALS.invalidPin);

    await revealCard();

    expect(screen.getByText(/NIP incorrecto/)).toBeOnTheScreen();
    expect(queryCvv()).toBeNull();
  });
});

describe('screen protection', () => {
  it('lasts only while the tab is focused', async () => {
    const { isCapturePrevented } = fakes.adapters.screenProtection;
    await renderSignedIn();
    await openCardTab();
    expect(isCapturePrevented()).toBe(true);

    await pressControl('tab', 'Inicio');

    expect(isCapturePrevented()).toBe(false);
  });

  it('is awaited before the PIN is asked for', async () => {
    const protection = createDeferred();
    fakes.adapters.screenProtection.preventCapture = () => protection.promise;
    await renderSignedIn();
    await openCardTab();
    await pressButton('Mostrar datos');
    expect(screen.queryByText('Escribe tu NIP')).toBeNull();

    await act(async () => protection.resolve());

    expect(screen.getByText('Escribe tu NIP')).toBeOnTheScreen();
  });

  it('prevents the reveal when it fails', async () => {
    fakes.adapters.screenProtection.preventCapture = () =>
      Promise.reject(new Error('Activity is null'));
    await renderSignedIn();
    await openCardTab();

    await pressButton('Mostrar datos');

    expect(screen.getByText(/No pudimos proteger/)).toBeOnTheScreen();
    expect(screen.queryByText('Escribe tu NIP')).toBeNull();
  });
});

it('leaves the switch off and says so when locking fails', async () => {
  fakes.api.setResponse('PATCH /card', REFUSALS.internalError);
  await renderSignedIn();
  await openCardTab();

  await pressControl('switch', 'Bloquear tarjeta');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText(/No pudimos cambiar el bloqueo/)).toBeOnTheScreen();
});
