import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { lightColors } from '../../src/constants/themeColors';
import { showNote } from '../../src/domain/changes/noteChanges';
import { getButton, pickValue, pressInOrder } from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const startWithDisplay = async () => {
  const { host, addDevice } = await startSession();
  return { host, display: await addDevice('Display') };
};

const showDraft = async (host, text) => {
  host.typeText('Note', text);
  await host.press('Show');
};

const saveNote = async (host, text) => {
  host.typeText('New saved note', text);
  await host.press('Save note');
};

describe('the draft', () => {
  test('Show puts it on the display, and Hide takes it down', async () => {
    const { host, display } = await startWithDisplay();
    await showDraft(host, '<b>Two</b> more');
    expect(display.view.getByTestId('stage-notes')).toHaveTextContent(
      '<b>Two</b> more',
    );
    await host.press('Hide');
    expect(display.view.queryByTestId('stage-notes')).toBeNull();
  });

  test('it survives a visit to Home', async () => {
    const { host } = await startSession();
    host.typeText('Note', 'Half typed');
    await pressInOrder(host, 'Back', 'Sunday service');
    expect(host.view.getByLabelText('Note')).toHaveDisplayValue('Half typed');
  });

  test('Show dismisses the keyboard', async () => {
    const { host } = await startSession();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await showDraft(host, 'Louder');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('Show is disabled for spaces alone', async () => {
    const { host } = await startSession();
    host.typeText('Note', ' \n ');
    expect(getButton(host, 'Show')).toBeDisabled();
  });

  test('280 code points are shown', async () => {
    const { host } = await startSession();
    await showDraft(host, '🎤'.repeat(280));
    expect(host.state.notes.text).toBe('🎤'.repeat(280));
  });

  test('281 code points block Show, turn the counter red and stay uncut', async () => {
    const { host } = await startSession();
    host.typeText('Note', '🎤'.repeat(281));
    expect(getButton(host, 'Show')).toBeDisabled();
    expect(host.view.getByText('281 / 280')).toHaveStyle({
      color: lightColors.error,
    });
    expect(host.view.getByText(/1 too many/)).toBeVisible();
    expect(host.view.getByLabelText('Note')).toHaveDisplayValue(
      '🎤'.repeat(281),
    );
  });

  test('another operator’s note is named, and leaves the draft untouched', async () => {
    const { host, addDevice } = await startSession();
    const secondOperator = await addDevice('Controller');
    host.typeText('Note', 'しゅうり');
    await showDraft(secondOperator, 'Mic is off');
    expect(host.view.getByText('Showing: “Mic is off”')).toBeVisible();
    expect(host.view.getByLabelText('Note')).toHaveDisplayValue('しゅうり');
  });
});

describe('auto-hide', () => {
  const showFor10Seconds = async host => {
    await host.press('Auto-hide: Off');
    pickValue(host, 'Hide after', 10);
    await host.press('Done');
    await showDraft(host, 'Wrap up');
  };

  test('Hide counts the seconds down', async () => {
    const { host } = await startSession();
    await showFor10Seconds(host);
    expect(getButton(host, 'Hide (10)')).toBeEnabled();
    await advanceTime(3000);
    expect(getButton(host, 'Hide (7)')).toBeEnabled();
  });

  test('at 0 the card says that no note is showing', async () => {
    const { host } = await startSession();
    await showFor10Seconds(host);
    await advanceTime(10_000);
    expect(getButton(host, 'Hide')).toBeDisabled();
    expect(host.view.getByText('No note is showing.')).toBeVisible();
  });

  test('a controller that joins 4 s in sees 6 s', async () => {
    const { host, addDevice } = await startSession();
    await showFor10Seconds(host);
    const secondOperator = await addDevice('Controller');
    await advanceTime(host.state.notes.shownAt + 4100 - Date.now());
    expect(getButton(secondOperator, 'Hide (6)')).toBeEnabled();
  });
});

describe('saved notes', () => {
  test('one press shows one, and keeps the draft', async () => {
    const { host, display } = await startWithDisplay();
    host.typeText('Note', 'Half typed');
    await host.press('Show “Wrap up”');
    expect(display.view.getByTestId('stage-notes')).toHaveTextContent(
      'Wrap up',
    );
    expect(host.view.getByLabelText('Note')).toHaveDisplayValue('Half typed');
  });

  test('the draft can be saved, and survives a restart', async () => {
    const { host } = await startSession();
    host.typeText('Note', 'Slow down');
    await pressInOrder(host, 'Saved notes', 'Save note');
    await host.kill();
    await host.launch();
    await host.press('Sunday service');
    expect(getButton(host, 'Show “Slow down”')).toBeVisible();
  });

  test('closing the sheet asks before it drops typed text', async () => {
    const { host } = await startSession();
    await host.press('Saved notes');
    host.typeText('New saved note', 'Slow down');
    await pressInOrder(host, 'Close', 'Keep editing');
    expect(host.view.getByLabelText('New saved note')).toHaveDisplayValue(
      'Slow down',
    );
  });

  test('a duplicate is refused', async () => {
    const { host } = await startSession();
    await host.press('Saved notes');
    await saveNote(host, ' Louder ');
    expect(host.view.getByText('That note is already saved.')).toBeVisible();
  });

  test('a 13th is refused, and its text is kept', async () => {
    const { host } = await startSession();
    await host.press('Saved notes');
    for (let count = 3; count <= 13; count++)
      await saveNote(host, `Note ${count}`);
    expect(host.view.getByText(/^You can save 12 notes/)).toBeVisible();
    expect(host.view.getByLabelText('New saved note')).toHaveDisplayValue(
      'Note 13',
    );
  });

  test('a deleted one leaves the card', async () => {
    const { host } = await startSession();
    await pressInOrder(host, 'Saved notes', 'Delete “Wrap up”', 'Close');
    expect(
      host.view.queryByRole('button', { name: 'Show “Wrap up”' }),
    ).toBeNull();
  });

  test('Undo puts a deleted one back at its index', async () => {
    const { host } = await startSession();
    await pressInOrder(host, 'Saved notes', 'Delete “Wrap up”');
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(host.store.getState().savedNotes).toEqual(['Wrap up', 'Louder']);
  });
});

test('under Blank the card does not say that the note is showing', async () => {
  const { host } = await startSession();
  await pressInOrder(host, 'Show “Louder”', 'Blank');
  expect(host.view.getByText('Behind Blank: “Louder”')).toBeVisible();
});

test('Flash reaches the display and keeps the note', async () => {
  const { host, display } = await startWithDisplay();
  await host.applyChange(showNote('Wrap up'));
  await host.press('Flash');
  expect(display.state.notes).toMatchObject({
    visible: true,
    flashAt: expect.any(Number),
  });
});
