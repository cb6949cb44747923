import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const emitNetworkState = state =>
  NetInfo.addEventListener.mock.lastCall[0](state);
const emitAppState = state => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => NetInfo.refresh.mockClear());

describe('network', () => {
  it('disables the reachability probe', () => {
    const [configuration] = NetInfo.configure.mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected=%s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    network.subscribe(listener);

    emitNetworkState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['active', 1],
    ['background', 0],
  ])('on app state "%s", refreshes %i times', (appState, expectedCount) => {
    network.subscribe(jest.fn());

    emitAppState(appState);

    expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedCount);
  });

  it('removes both subscriptions on unsubscribe', () => {
    const removeNetInfoListener = jest.fn();
    const appStateSubscription = { remove: jest.fn() };
    NetInfo.addEventListener.mockReturnValueOnce(removeNetInfoListener);
    AppState.addEventListener.mockReturnValueOnce(appStateSubscription);
    const unsubscribe = network.subscribe(jest.fn());

    unsubscribe();

    expect(removeNetInfoListener).toHaveBeenCalled();
    expect(appStateSubscription.remove).toHaveBeenCalled();
  });
});
