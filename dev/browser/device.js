import { createLocalStorageMap } from './localStorageMap';

const COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** The controls of the simulated phone, for the simulator and for Playwright. */
export const createDevice = ({ camera, network, permissions }) => {
  const settings = createLocalStorageMap('device');

  const getNetworkMode = () => settings.get('networkMode') ?? 'online';

  /** @param {'online' | 'airplane' | 'unreachable'} mode */
  const setNetworkMode = mode => {
    settings.set('networkMode', mode);
    // The preview's proxy resets the connection of a request with apiBlocked=true.
    document.cookie = `apiBlocked=${mode !== 'online'}; path=/; max-age=${COOKIE_MAX_AGE_SECONDS}`;
    network.setConnected(mode !== 'airplane');
  };

  // react-native-web derives AppState from the document's visibility.
  const setForeground = isForeground => {
    Object.defineProperty(document, 'visibilityState', {
      configurable: true,
      value: isForeground ? 'visible' : 'hidden',
    });
    document.dispatchEvent(new Event('visibilitychange'));
  };

  setNetworkMode(getNetworkMode());

  return {
    camera,
    permissions,
    getNetworkMode,
    setNetworkMode,
    isForeground: () => document.visibilityState === 'visible',
    setForeground,
    restartApp: () => window.location.reload(),
    reinstallApp: () => {
      localStorage.clear();
      window.location.reload();
    },
  };
};
