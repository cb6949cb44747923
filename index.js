import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { adapters, config, startCrashReports } from './src/native';

startCrashReports(config.sentryDsn);

const Root = () => <App adapters={adapters} config={config} />;

AppRegistry.registerComponent(appName, () => Root);
