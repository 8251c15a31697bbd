// The entry point of debug builds: the native services, with fake billing.
import { registerRootComponent } from 'expo';
import { DevSettings, NativeModules } from 'react-native';
import { createApp } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { createFakeBilling } from './fakes/billing';

const SERVER_PORT = 8080;
const BILLING_MODES = [
  'succeeds',
  'pends',
  'cancels',
  'fails',
  'unreachable',
  'hangs',
] as const;
const OWNERSHIPS = ['owned', 'restorable', 'none'] as const;

const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const services = createNativeServices(
  `http://${metroUrl.hostname}:${SERVER_PORT}`,
);
const billing = createFakeBilling(services.storage);

for (const mode of BILLING_MODES) {
  DevSettings.addMenuItem(`Billing mode: ${mode}`, () => billing.setMode(mode));
}
for (const ownership of OWNERSHIPS) {
  DevSettings.addMenuItem(`Pro ownership: ${ownership}`, () =>
    billing.setOwnership(ownership),
  );
}

registerRootComponent(createApp({ ...services, billing }));
