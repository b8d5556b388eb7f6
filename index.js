import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './platform/createPhoneServices';
import { registerNotificationHandlers } from './platform/phoneLocalNotifications';

let services;

/**
 * The native projects pass their `GIGTILL_SERVER_URL` build setting as the prop `serverUrl`.
 * Android also passes `hasMapsKey`: whether the build has a Google Maps key.
 */
function PhoneApp({ serverUrl, hasMapsKey = false }) {
  services ??= createPhoneServices(serverUrl, hasMapsKey);
  return <App services={services} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
