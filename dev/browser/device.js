import { toCanvas } from 'html-to-image';
import jsQR from 'jsqr';
import { flushSync } from 'react-dom';
import { createLocalStorageMap } from './localStorageMap';

const COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

const readQrCode = async () => {
  const canvas = await toCanvas(document.body, { skipFonts: true });
  const { data, width, height } = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  const qrCode = jsQR(data, width, height);
  if (!qrCode) {
    throw new Error('The phone shows no QR code.');
  }
  return qrCode.data;
};

/** The controls of the simulated phone, for the simulator and for Playwright. */
export const createDevice = ({
  biometrics,
  clipboard,
  deviceInfo,
  screenProtection,
  camera,
  location,
  network,
  notifications,
  push,
  permissions,
}) => {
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
  const setAppState = appState => {
    Object.defineProperty(document, 'visibilityState', {
      configurable: true,
      value: appState === 'foreground' ? 'visible' : 'hidden',
    });
    document.dispatchEvent(new Event('visibilitychange'));
  };

  const localeListeners = new Set();

  const onLocaleChange = listener => {
    localeListeners.add(listener);
    return () => localeListeners.delete(listener);
  };

  /** Returns once the app has rendered in `locale`. */
  const setLocale = locale => {
    deviceInfo.setLocale(locale);
    flushSync(() => localeListeners.forEach(listener => listener(locale)));
  };

  setNetworkMode(getNetworkMode());

  return {
    camera,
    location,
    notifications,
    push,
    permissions,
    biometrics,
    getNetworkMode,
    clipboard,
    screenProtection,
    setNetworkMode,
    getAppState: () =>
      document.visibilityState === 'visible' ? 'foreground' : 'background',
    setAppState,
    onLocaleChange,
    setLocale,
    readQrCode,
    restartApp: () => window.location.reload(),
    reinstallApp: () => {
      localStorage.clear();
      window.location.reload();
    },
  };
};
