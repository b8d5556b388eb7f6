import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createFakeServices } from '../fakes/createFakeServices';
import { ControlPanel } from './ControlPanel';
import { openIndexedDbStorage } from './indexedDbStorage';
import { createSubscriptionControl } from './subscriptionControl';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

// Vite proxies every path outside /preview/ to the server, so both have one origin.
const services = createFakeServices({
  serverUrl: window.location.origin,
  openStorage: openIndexedDbStorage,
  clock: { getNow: () => Date.now(), getTimeZone: () => timeZone },
});
services.billing.controls.unshift(createSubscriptionControl(services));
const { DialogHost } = services.dialogs;

createRoot(document.getElementById('phone')!).render(
  <>
    <App services={services} />
    <DialogHost />
  </>,
);
createRoot(document.getElementById('panel')!).render(
  <ControlPanel services={services} />,
);
