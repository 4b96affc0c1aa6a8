import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { deviceServices } from './src/device/deviceServices';

function DeviceApp() {
  return <App services={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
