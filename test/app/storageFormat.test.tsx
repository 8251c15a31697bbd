// The fixture is the storage of a device that hosted one session and displayed
// another, as the app wrote it in format version 1. Users hold such documents,
// so never edit one to pass a test: add a migration to `readDocument`.
import { STORED_SLICE_NAMES } from '../../src/redux/persistence/storedSlices';
import { pressInOrder } from '../support/controllerSteps';
import { createTestNetwork } from '../support/testNetwork';
import documents from './fixtures/storageVersion1.json';

const CONTROLLER_KEY = 'wingcue/sessions/HBB2XB/controller';
const DISPLAY_KEY = 'wingcue/sessions/DJL8VP/display';

/** Launches offline, so that every value comes from the fixture. */
const launchOnFixture = async () => {
  const device = createTestNetwork().createDevice();
  jest.setSystemTime(new Date('2027-01-10T11:00:00Z'));
  for (const [key, document] of Object.entries(documents)) {
    device.services.storage.items.set(key, JSON.stringify(document));
  }
  device.link.goOffline();
  device.services.billing.setMode('unreachable');
  await device.launch();
  return device;
};

test.each(STORED_SLICE_NAMES)('the %s document opens whole', async name => {
  const { store } = await launchOnFixture();
  expect(store.getState()).toMatchObject({
    [name]: documents[`wingcue/${name}`].data,
  });
});

test.each([
  ['Spring conference', CONTROLLER_KEY],
  ['Sunday service', DISPLAY_KEY],
])('the session "%s" opens whole', async (sessionName, key) => {
  const device = await launchOnFixture();
  await device.press(sessionName);
  expect(device.store.getState().session).toMatchObject(documents[key].data);
});

test('the Controller shows the stored show', async () => {
  const device = await launchOnFixture();
  await device.press('Spring conference');

  const { view } = device;
  expect(view.getByText('HBB2XB · PIN 6308')).toBeVisible();
  expect(view.getByText('2 of 3 · Keynote: Åse 終 🎤')).toBeVisible();
  expect(view.getByTestId('controller-timer')).toHaveTextContent('39:30');
  expect(view.getByTestId('controller-page')).toHaveTextContent('3 / 48');
});

test('the stage shows the stored show', async () => {
  const device = await launchOnFixture();
  await device.press('Sunday service');

  const { view } = device;
  expect(view.getByTestId('stage-title')).toHaveTextContent('Sermon');
  expect(view.getByTestId('stage-timer')).toHaveTextContent('20:00');
  expect(view.getByTestId('stage-page')).toHaveTextContent('2');
});

test('Pro is kept while the store is unreachable', async () => {
  const device = await launchOnFixture();
  await pressInOrder(device, 'Settings', 'Wingcue Pro');
  expect(device.view.getByText('You have Pro')).toBeVisible();
});
