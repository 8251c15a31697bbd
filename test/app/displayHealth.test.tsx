import {
  goOffline,
  grantPro,
  reconnect,
  reportBattery,
  setForeground,
  startSessionWithLectern,
} from '../support/deviceScreens';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const getChip = (host, name) => host.view.getByRole('button', { name });

describe('the header chip', () => {
  test('leads to Share when there is no display', async () => {
    const { host } = await startSession();
    await host.press('Add display');
    expect(host.view.getByText('Share session')).toBeOnTheScreen();
  });

  test('counts several healthy displays', async () => {
    const { host, addDevice } = await startSessionWithLectern();
    await grantPro(host);
    await addDevice('Display', 'Band');
    expect(getChip(host, '2 displays online')).toBeOnTheScreen();
  });

  test('names the one display of several that is low on battery', async () => {
    const { host, addDevice } = await startSessionWithLectern();
    await grantPro(host);
    await reportBattery(await addDevice('Display', 'Band'), 12);
    expect(getChip(host, 'Band low on battery')).toHaveTextContent(/12%/);
  });

  test('raises no alert for a low battery that is charging', async () => {
    const { host, lectern } = await startSessionWithLectern();
    await reportBattery(lectern, 12, true);
    expect(getChip(host, 'Lectern online')).toBeOnTheScreen();
  });

  test('follows a display that drops out and returns', async () => {
    const { host, lectern } = await startSessionWithLectern();
    await goOffline(lectern);
    await advanceTime(15_000, 5000);
    expect(getChip(host, 'Lectern stale')).toBeOnTheScreen();
    await advanceTime(30_000, 5000);
    expect(getChip(host, 'Lectern offline')).toBeOnTheScreen();
    await reconnect(lectern);
    expect(getChip(host, 'Lectern online')).toBeOnTheScreen();
  });

  test('does not blame a display while the controller is offline', async () => {
    const { host } = await startSessionWithLectern();
    await goOffline(host);
    await advanceTime(50_000, 5000);
    expect(getChip(host, 'Lectern unknown')).toBeOnTheScreen();
  });
});

describe('the devices list', () => {
  test('gives each name, role and status, with this device last', async () => {
    const { addDevice } = await startSessionWithLectern();
    const backup = await addDevice('Controller', 'Sound desk');
    const rows = backup.view.getAllByLabelText(/, Online/);
    expect(rows.map(row => row.props['aria-label'])).toEqual([
      expect.stringMatching(/^Lectern, Display, Online/),
      expect.stringMatching(/^Controller, Controller · Host, Online/),
      'Sound desk, Controller · This device, Online',
    ]);
  });

  test.each([
    [64, false, '64%'],
    [64, true, '64%, charging'],
    [20, false, '20%, low battery'],
  ])('shows a battery at %i, charging %s', async (percent, charging, text) => {
    const { host, lectern } = await startSessionWithLectern();
    await host.press('Manage devices');
    await reportBattery(lectern, percent, charging);
    expect(host.view.getByText(text)).toBeOnTheScreen();
  });

  test('shows a display that is in the background', async () => {
    const { host, lectern } = await startSessionWithLectern();
    await host.press('Manage devices');
    await setForeground(lectern, false);
    expect(host.view.getByText('In the background')).toBeOnTheScreen();
  });

  test('shows a poor connection', async () => {
    const { host, lectern } = await startSessionWithLectern();
    await host.press('Manage devices');
    lectern.link.setFaults({ downlink: { delayMs: 700 } });
    await advanceTime(20_000, 5000);
    expect(host.view.getByText('Poor connection')).toBeOnTheScreen();
  });
});
