import { screen } from '@testing-library/react-native';

import { fakes, pressButton, renderSignedIn } from '../../../test/renderApp';

beforeEach(async () => {
  await renderSignedIn();
  await pressButton(/^Cobrar Pensión/);
  await pressButton('Cobrar $3,000.00');
});

it('shares an image named after the folio', async () => {
  await pressButton('Compartir');

  expect(fakes.adapters.imageSharing.sharedImages).toEqual([
    { fileName: 'comprobante-7K4M-92QD-81' },
  ]);
});

it('says so when the image cannot be created', async () => {
  fakes.adapters.imageSharing.setShareError(new Error('Capture failed'));

  await pressButton('Compartir');

  expect(screen.getByText(/No pudimos crear la imagen/)).toBeOnTheScreen();
});
