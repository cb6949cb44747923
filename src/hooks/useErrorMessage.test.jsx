import { screen } from '@testing-library/react-native';

import { createRefusal } from '../../dev/fakes/api/responses';
import { SAMPLE_TIME } from '../../dev/fakes/api/samples';
import { fakes, renderApp, submitSignIn } from '../../test/renderApp';

it.each([
  [60, /Espera un minuto e intenta de nuevo\.$/],
  [10 * 60, /Intenta de nuevo después de las \d+:\d\d [ap]\.m\.$/],
  [24 * 3600, /Intenta mañana, después de las \d+:\d\d [ap]\.m\.$/],
])(
  'says when to retry a request that is limited for %i seconds',
  async (waitSeconds, expectedText) => {
    const retryAt = new Date(Date.parse(SAMPLE_TIME) + waitSeconds * 1000);
    fakes.api.setResponse(
      'POST /login',
      createRefusal(429, 'rate_limited', { retryAt: retryAt.toISOString() }),
    );
    await renderApp();

    await submitSignIn();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
