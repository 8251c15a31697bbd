import { fireEvent } from '@testing-library/react-native';
import { setDuration } from '../../src/domain/changes/timerChanges';
import {
  goOffline,
  reconnect,
  setForeground,
  showNoteText,
  startSessionWithLectern,
} from '../support/deviceScreens';
import { advanceTime } from '../support/fakeTime';

const startWithCue = async (switchName = 'Vibrate on cues') => {
  const session = await startSessionWithLectern();
  const { lectern } = session;
  fireEvent(lectern.view.getByTestId('stage-surface'), 'longPress');
  await lectern.press(switchName, 'switch');
  return { ...session, feedback: lectern.services.feedback };
};

/** The warning is due after 5 s, and zero after 65 s. */
const startCountdown = async host => {
  await host.applyChange(setDuration(65_000));
  await host.press('Start');
};

test('a stage is silent by default', async () => {
  const { host, lectern } = await startSessionWithLectern();
  await showNoteText(host, 'Wrap up');
  await startCountdown(host);
  await advanceTime(70_000, 5000);
  expect(lectern.services.feedback.cues).toEqual([]);
  expect(lectern.services.feedback.getChimeCount()).toBe(0);
});

test('a display vibrates once each for a note, the warning and zero', async () => {
  const { host, feedback } = await startWithCue();
  await showNoteText(host, 'Wrap up');
  await startCountdown(host);
  await advanceTime(80_000, 5000);
  expect(feedback.cues).toEqual(['note', 'warning', 'zero']);
});

test('the chime is a separate choice from vibration', async () => {
  const { host, feedback } = await startWithCue('Chime on cues');
  await showNoteText(host, 'Wrap up');
  expect(feedback.getChimeCount()).toBe(1);
  expect(feedback.cues).toEqual([]);
});

test('a display that lost its connection still feels the warning', async () => {
  const { host, lectern, feedback } = await startWithCue();
  await startCountdown(host);
  await goOffline(lectern);
  await advanceTime(6000);
  expect(feedback.cues).toEqual(['warning']);
});

test('a rejoin does not fire the note that it brings', async () => {
  const { host, lectern, feedback } = await startWithCue();
  await goOffline(lectern);
  await showNoteText(host, 'Wrap up');
  await reconnect(lectern);
  expect(lectern.view.getByText('Wrap up')).toBeOnTheScreen();
  expect(feedback.cues).toEqual([]);
});

test('a return from the background does not fire a missed cue', async () => {
  const { host, lectern, feedback } = await startWithCue();
  await startCountdown(host);
  await setForeground(lectern, false);
  await advanceTime(6000);
  await setForeground(lectern, true);
  await advanceTime(2000);
  expect(feedback.cues).toEqual([]);
});

test('an operator feels the warning on another session screen', async () => {
  const { host } = await startSessionWithLectern();
  await startCountdown(host);
  await host.press('Manage devices');
  await host.press('Vibrate on cues', 'switch');
  await advanceTime(6000);
  expect(host.services.feedback.cues).toEqual(['warning']);
});

test('an operator feels another operator’s note, but not their own', async () => {
  const { host, addDevice } = await startSessionWithLectern();
  const backup = await addDevice('Controller');
  await host.press('Manage devices');
  await host.press('Vibrate on cues', 'switch');
  await host.press('Back');
  await showNoteText(host, 'Wrap up');
  await showNoteText(backup, 'Speak up');
  expect(host.services.feedback.cues).toEqual(['note']);
});

test('an operator feels a note that their own merge brings', async () => {
  const { host, addDevice } = await startSessionWithLectern();
  const backup = await addDevice('Controller');
  await host.press('Manage devices');
  await host.press('Vibrate on cues', 'switch');
  await host.press('Back');
  backup.link.setFaults({
    uplink: { delayMs: 500 },
    downlink: { delayMs: 1000 },
  });
  await showNoteText(backup, 'Speak up');
  await host.press('Next');
  await host.press('Next');
  await advanceTime(2000);
  expect(host.services.feedback.cues).toEqual(['note']);
});
