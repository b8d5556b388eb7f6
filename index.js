import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './platform/createPhoneServices';

let services;

/** The native projects pass their `GIGTILL_SERVER_URL` build setting as the prop `serverUrl`. */
function PhoneApp({ serverUrl }) {
  services ??= createPhoneServices(serverUrl);
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
