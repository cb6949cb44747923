import {
  enterPin,
  fakes,
  pressButton,
  pressControl,
  renderSignedIn,
  restartApp,
  setAirplaneMode,
} from '../../test/renderApp';

const listSentLanguages = () =>
  fakes.api.listRequests('PUT /me/language').map(({ body }) => body.language);

const chooseEnglish = async () => {
  await pressControl('tab', 'Perfil');
  await pressButton(/^Idioma/);
  await pressControl('radio', 'English');
};

beforeEach(renderSignedIn);

it('sends the chosen language once', async () => {
  await chooseEnglish();

  await restartApp();
  await enterPin();

  expect(listSentLanguages()).toEqual(['en']);
});

it('sends a language chosen offline after a restart and a reconnection', async () => {
  await setAirplaneMode(true);
  await chooseEnglish();
  await restartApp();
  await enterPin();
  expect(listSentLanguages()).toEqual([]);

  await setAirplaneMode(false);

  expect(listSentLanguages()).toEqual(['en']);
});
