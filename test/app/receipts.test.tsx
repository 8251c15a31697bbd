import { setAutoHide } from '../../src/domain/changes/noteChanges';
import { setLogo } from '../../src/domain/changes/stageChanges';
import {
  goOffline,
  grantPro,
  reconnect,
  setForeground,
  showNoteText,
  startSessionWithLectern,
} from '../support/deviceScreens';
import { advanceTime } from '../support/fakeTime';

const startWithTwoDisplays = async () => {
  const session = await startSessionWithLectern();
  await grantPro(session.host);
  return { ...session, band: await session.addDevice('Display', 'Band') };
};

test('the Notes card names the displays that have the note', async () => {
  const { host } = await startWithTwoDisplays();
  await showNoteText(host, 'Wrap up');
  expect(host.view.getByText('On Lectern and Band')).toBeOnTheScreen();
});

test('three displays are counted instead of named', async () => {
  const { host, addDevice } = await startWithTwoDisplays();
  await addDevice('Display', 'Foyer');
  await showNoteText(host, 'Wrap up');
  expect(host.view.getByText('On 3 displays')).toBeOnTheScreen();
});

test('a note has no receipt until the display has drawn it', async () => {
  const { host, lectern } = await startSessionWithLectern();
  lectern.link.setFaults({ downlink: { delayMs: 400 } });
  await showNoteText(host, 'Wrap up');
  expect(host.view.getByText('Sending…')).toBeOnTheScreen();
});

test('the receipt does not flicker while a page turn is in transit', async () => {
  const { host, lectern } = await startSessionWithLectern();
  await showNoteText(host, 'Wrap up');
  await advanceTime(3000);
  lectern.link.setFaults({ downlink: { delayMs: 400 } });
  await host.press('Next');
  expect(host.view.getByText('On Lectern')).toBeOnTheScreen();
});

test('a display that is behind is named until it catches up', async () => {
  const { host, band } = await startWithTwoDisplays();
  await goOffline(band);
  await showNoteText(host, 'Wrap up');
  await advanceTime(2000);
  expect(host.view.getByText('Band is behind')).toBeOnTheScreen();
  await reconnect(band);
  expect(host.view.getByText('On Lectern and Band')).toBeOnTheScreen();
});

test('a display in the background does not count', async () => {
  const { host, band } = await startWithTwoDisplays();
  await setForeground(band, false);
  await showNoteText(host, 'Wrap up');
  await advanceTime(3000);
  expect(host.view.getByText('On Lectern')).toBeOnTheScreen();
});

test('a note that no display shows is a warning', async () => {
  const { host, lectern } = await startSessionWithLectern();
  await setForeground(lectern, false);
  await showNoteText(host, 'Wrap up');
  expect(host.view.getByText('Not on any display')).toBeOnTheScreen();
});

test('under Blank the card says that the note is hidden', async () => {
  const { host } = await startSessionWithLectern();
  await showNoteText(host, 'Wrap up');
  await host.press('Blank');
  expect(host.view.getByText('Hidden by Blank')).toBeOnTheScreen();
});

test('under the logo the card says that the note is hidden', async () => {
  const { host } = await startSessionWithLectern();
  await showNoteText(host, 'Wrap up');
  await host.applyChange(setLogo({ id: 'a'.repeat(32), visible: true }));
  expect(host.view.getByText('Hidden by the logo')).toBeOnTheScreen();
});

test('the receipt goes when the note hides itself', async () => {
  const { host } = await startSessionWithLectern();
  await host.applyChange(setAutoHide(5));
  await showNoteText(host, 'Wrap up');
  await advanceTime(5000);
  expect(host.view.queryByText('On Lectern')).toBeNull();
});

test('an offline controller claims no receipt', async () => {
  const { host } = await startSessionWithLectern();
  await showNoteText(host, 'Wrap up');
  await goOffline(host);
  expect(host.view.queryByText('On Lectern')).toBeNull();
});

test('a display that stops responding loses its receipt', async () => {
  const { host, lectern } = await startSessionWithLectern();
  await showNoteText(host, 'Wrap up');
  await goOffline(lectern);
  await advanceTime(16_000, 1000);
  expect(host.view.getByText('Lectern is not responding')).toBeOnTheScreen();
});

test('a newer revision that lacks the note is not a receipt', async () => {
  const { host, lectern, addDevice } = await startSessionWithLectern();
  const backup = await addDevice('Controller');
  host.link.setFaults({
    uplink: { delayMs: 1500 },
    downlink: { delayMs: 200 },
  });
  await showNoteText(host, 'Wrap up');
  await backup.press('Next');
  await backup.press('Next');
  await advanceTime(500);
  expect(lectern.view.queryByText('Wrap up')).toBeNull();
  expect(host.view.getByText('Sending…')).toBeOnTheScreen();
});

test('a returning controller gets the receipt before the next heartbeat', async () => {
  const { host, addDevice } = await startSessionWithLectern();
  const backup = await addDevice('Controller');
  await goOffline(host);
  await showNoteText(backup, 'Wrap up');
  await reconnect(host);
  expect(host.view.getByText('On Lectern')).toBeOnTheScreen();
});
