import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The default reachability probe requests a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Reports the current state, then each change. An unknown state counts as
   * connected.
   *
   * @param {(isConnected: boolean) => void} listener
   * @returns {() => void} Unsubscribes the listener.
   */
  subscribe(listener) {
    const removeNetInfoListener = NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
    // iOS delivers no network events to an app in the background.
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          NetInfo.refresh();
        }
      },
    );

    return () => {
      removeNetInfoListener();
      appStateSubscription.remove();
    };
  },
};
