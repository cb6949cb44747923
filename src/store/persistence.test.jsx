import { createSuccess } from '../../dev/fakes/api/responses';
import { home, token } from '../../dev/fakes/api/samples';
import {
  fakes,
  renderSignedIn,
  restartApp,
  submitSignIn,
} from '../../test/renderApp';

it("erases the previous holder's codes at a sign-in after a failed keychain read", async () => {
  const { secureStorage } = fakes.adapters;
  fakes.api.setResponse(
    'GET /home',
    createSuccess({ ...home, activeTokens: [token] }),
  );
  await renderSignedIn();
  // The adapter reports a failed read as an absent item.
  const failedRead = jest
    .spyOn(secureStorage, 'getItem')
    .mockResolvedValue(null);
  await restartApp();
  failedRead.mockRestore();

  await submitSignIn();

  expect([...secureStorage.items.values()].join()).not.toContain(token.code);
});
