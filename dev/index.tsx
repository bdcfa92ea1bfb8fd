import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { PdfWebView } from '../src/components/pdf/PdfWebView';
import { createDeviceServices } from '../src/services/deviceServices';
import { loadBrowserServices } from './browser/services';
import { DevPanel } from './DevPanel';
import { addDevServices } from './devServices';

// Metro runs a module at its first use, so neither platform runs the other's adapters.
const isBrowser = Platform.OS === 'web';
const servicesPromise = Promise.resolve(
  isBrowser ? loadBrowserServices() : createDeviceServices(),
).then(addDevServices);

function DevApp(): ReactElement {
  return (
    <App services={use(servicesPromise)}>
      {!isBrowser && <PdfWebView />}
      <DevPanel />
    </App>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
