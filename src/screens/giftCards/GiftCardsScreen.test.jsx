import { screen } from '@testing-library/react-native';

import { brand, giftCard } from '../../../dev/fakes/api/cardSamples';
import { createRefusal, createSuccess } from '../../../dev/fakes/api/responses';
import {
  enterPin,
  fakes,
  pressButton,
  pressControl,
  renderSignedIn,
} from '../../../test/renderApp';
import { readStoredText } from '../../../test/storedText';

const CODE = 'PXL-7Q2M-9K4T';

const setBrands = items =>
  fakes.api.setResponse('GET /giftcards/brands', createSuccess({ items }));

const openCatalog = async () => {
  await renderSignedIn();
  await pressButton('Regalos');
};

const buyWithCatalogChange = async (brands, refusal) => {
  await openCatalog();
  await pressButton(/Pixelandia/);
  await pressControl('radio', '$100');
  setBrands(brands);
  fakes.api.setResponse('POST /giftcards', refusal);
  await pressButton('Comprar por $100');
  await enterPin();
};

beforeEach(() => setBrands([brand]));

it('keeps a revealed code out of the store and every storage', async () => {
  const responses = {
    'GET /giftcards': { items: [giftCard], nextCursor: null },
    'GET /giftcards/{gift_card_id}': giftCard,
    'POST /giftcards/{gift_card_id}/reveal': { redemptionCode: CODE },
  };
  Object.entries(responses).forEach(([operation, body]) =>
    fakes.api.setResponse(operation, createSuccess(body)),
  );
  await openCatalog();
  await pressButton(/Mis tarjetas de regalo/);
  await pressButton(/Pixelandia/);

  await pressButton('Mostrar código');
  await enterPin();

  expect(screen.getByText(CODE)).toBeOnTheScreen();
  expect(readStoredText()).toContain(giftCard.id);
  expect(readStoredText()).not.toContain(CODE);
});

it('explains a denomination that sells out during the purchase', async () => {
  const denominations = [{ denominationCents: 10000, isInStock: false }];

  await buyWithCatalogChange(
    [{ ...brand, denominations }],
    createRefusal(409, 'gift_card_sold_out'),
  );

  expect(screen.getByRole('radio', { name: /Agotada/ })).toBeDisabled();
  expect(screen.getByText(/no se movió.*agotar/)).toBeOnTheScreen();
});

it('explains a brand that is retired during the purchase', async () => {
  await buyWithCatalogChange([], createRefusal(404, 'gift_card_not_offered'));

  expect(
    await screen.findByText('Ya no vendemos esta marca'),
  ).toBeOnTheScreen();
});

it('still leads to My gift cards when the catalogue is empty', async () => {
  setBrands([]);

  await openCatalog();

  expect(screen.getByText('Por ahora no hay tarjetas')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Mis tarjetas/ })).toBeEnabled();
});
