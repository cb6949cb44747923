import { createElement, useEffect, useState } from 'react';
import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createBrowserAdapters } from './browser/adapters';
import { createDevice } from './browser/device';
import { simulateFontScale } from './browser/fontScale';

const adapters = createBrowserAdapters();
const config = {
  apiUrl: `${window.location.origin}/api`,
  supportPhone: '800 555 0100',
  supportEmail: 'ayuda@example.com',
};

window.device = createDevice(adapters);
simulateFontScale(window.systemFontScale ?? 1);

// Renders App again when the simulated phone's locale changes, keeping its state.
const PreviewApp = props => {
  const [, setLocale] = useState();
  useEffect(() => window.device.onLocaleChange(setLocale), []);
  return createElement(App, props);
};

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { adapters, config },
});
