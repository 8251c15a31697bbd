import { fireEvent, screen } from '@testing-library/react-native';
import { flushPendingWork } from './fakeTime';
import { appendText, THREE_SEGMENTS } from './rundownState';
import { startSession } from './testNetwork';

/** A host on the Rundown screen of a session with the segments in `text`. */
export const openRundown = async (text = THREE_SEGMENTS) => {
  const session = await startSession();
  await session.host.applyChange(appendText(text));
  await session.host.press('Rundown');
  return session;
};

/** Toasts are a singleton, so the button is on no one device's screen. */
export const pressUndo = async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await flushPendingWork();
};
