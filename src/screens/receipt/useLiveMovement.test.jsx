import { NavigationContainer } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createSuccess } from '../../../dev/fakes/api/responses';
import {
  benefitMovement,
  user,
  withdrawalMovement,
} from '../../../dev/fakes/api/samples';
import { advanceSeconds, createDeferred, fakes } from '../../../test/renderApp';
import { createStore } from '../../store/createStore';
import { signedIn } from '../../store/sessionSlice';
import { useLiveMovement } from './useLiveMovement';

it('does not return the previous movement while another one loads', async () => {
  const store = createStore({
    adapters: fakes.adapters,
    config: { apiUrl: 'http://127.0.0.1' },
  });
  store.dispatch(signedIn({ accessToken: 'a', refreshToken: 'r', user }));
  fakes.api.setResponse('GET /movements/{movement_id}', ({ pathname }) =>
    pathname.endsWith(benefitMovement.id)
      ? createSuccess(benefitMovement)
      : createDeferred().promise,
  );
  const { rerender, result } = renderHook(useLiveMovement, {
    initialProps: benefitMovement.id,
    wrapper: ({ children }) => (
      <Provider store={store}>
        <NavigationContainer>{children}</NavigationContainer>
      </Provider>
    ),
  });
  await advanceSeconds(1);
  expect(result.current.movement).toEqual(benefitMovement);

  rerender(withdrawalMovement.id);
  await advanceSeconds(1);

  expect(result.current.movement).toBeUndefined();
});
