import { act } from '@testing-library/react-native';
import { saveRundown } from '../../src/redux/slices/savedRundownsSlice';
import { advanceTime } from '../support/fakeTime';
import { openRundown, pressUndo } from '../support/rundownScreens';
import { appendText, listTitles } from '../support/rundownState';

const saveAs = async (host, name) => {
  await host.press('Save on this device');
  host.typeText('Name', name);
  await host.press('Save');
};

const openSavedRundown = async () => {
  const { host } = await openRundown();
  await host.press('Saved');
  await saveAs(host, 'Weekly');
  return host;
};

test('a saved rundown is usable in another session after a restart', async () => {
  const host = await openSavedRundown();
  await advanceTime(1000);
  await host.kill();
  await host.launch();
  await host.createSession('Next week');
  await host.press('Rundown');
  await host.press('Saved rundowns');
  await host.press('Weekly');
  await host.press('Add 3 segments');

  expect(host.state.session.name).toBe('Next week');
  expect(listTitles(host.state)).toEqual(['Welcome', 'Talk', 'Close']);
});

test('saving under a used name replaces that rundown, once confirmed', async () => {
  const host = await openSavedRundown();
  await host.applyChange(appendText('Encore'));
  await saveAs(host, 'weekly');
  await host.press('Replace');

  const { savedRundowns } = host.store.getState();
  expect(savedRundowns.map(({ segments }) => segments.length)).toEqual([4]);
});

test('renames a saved rundown', async () => {
  const host = await openSavedRundown();
  await host.press('Options for Weekly');
  await host.press('Rename');
  host.typeText('Name', 'Evening');
  await host.press('Rename');
  expect(host.view.getByRole('button', { name: 'Evening' })).toBeOnTheScreen();
});

test('undoes the deletion of a saved rundown', async () => {
  const host = await openSavedRundown();
  await host.press('Options for Weekly');
  await host.press('Delete');
  expect(host.view.getByText('Nothing saved yet')).toBeOnTheScreen();

  await pressUndo();
  expect(host.view.getByRole('button', { name: 'Weekly' })).toBeOnTheScreen();
});

test('refuses a 26th rundown and says why', async () => {
  const host = await openSavedRundown();
  act(() => {
    for (let index = 1; index < 25; index += 1) {
      host.store.dispatch(
        saveRundown({ id: `${index}`, name: `Show ${index}`, segments: [] }),
      );
    }
  });
  await saveAs(host, 'One more');
  expect(host.view.getByText(/holds 25 rundowns/)).toBeOnTheScreen();
});
