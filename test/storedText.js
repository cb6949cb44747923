import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { fakes } from './renderApp';

/** All that the app keeps outside its screens: the Redux store and both storages. */
export const readStoredText = () =>
  JSON.stringify([
    screen.UNSAFE_getByType(Provider).props.store.getState(),
    [...fakes.adapters.cacheStorage.items],
    [...fakes.adapters.secureStorage.items],
  ]);
