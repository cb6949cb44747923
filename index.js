import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { adapters, config } from './src/native';

const Root = () => <App adapters={adapters} config={config} />;

AppRegistry.registerComponent(appName, () => Root);
