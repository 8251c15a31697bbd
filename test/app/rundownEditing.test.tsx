import { act, fireEvent } from '@testing-library/react-native';
import { deleteSegment } from '../../src/domain/changes/rundownChanges';
import { advanceTime } from '../support/fakeTime';
import { openRundown, pressUndo } from '../support/rundownScreens';
import { getSegmentId, listTitles } from '../support/rundownState';

test('adds the first segment from the empty state', async () => {
  const { host } = await openRundown('');
  await host.press('Add a segment');
  host.typeText('Title', ' Keynote ');
  host.typeText('Duration (optional)', '1h30');
  host.typeText('Page total', '40');
  await host.press('Add segment');

  expect(host.state.rundown.segments).toMatchObject([
    { title: 'Keynote', durationMs: 5_400_000, firstPage: null, pageTotal: 40 },
  ]);
  expect(
    host.view.getByRole('button', { name: '1. Keynote' }),
  ).toBeOnTheScreen();
});

test('names each invalid field and adds nothing', async () => {
  const { host } = await openRundown('');
  await host.press('Add a segment');
  host.typeText('Duration (optional)', 'soon');
  host.typeText('First page', '12');
  host.typeText('Page total', '10');
  await host.press('Add segment');

  expect(host.view.getByText('Give the segment a title.')).toBeOnTheScreen();
  expect(host.view.getByText(/“soon” isn’t a duration/)).toBeOnTheScreen();
  expect(
    host.view.getByText('Enter a total from 12 to 9999.'),
  ).toBeOnTheScreen();
  expect(listTitles(host.state)).toEqual([]);
});

describe('the editor', () => {
  const editTalk = async () => {
    const session = await openRundown();
    await session.host.press('2. Talk');
    await session.host.press('Edit');
    session.host.typeText('Title', 'Sermon');
    return session;
  };

  test('saves a new title and keeps the duration', async () => {
    const { host } = await editTalk();
    await host.press('Save');
    expect(host.state.rundown.segments[1]).toMatchObject({
      title: 'Sermon',
      durationMs: 1_200_000,
    });
  });

  test('asks before it discards typed text', async () => {
    const { host } = await editTalk();
    await host.press('Close');
    await host.press('Keep editing');
    expect(host.view.getByLabelText('Title')).toHaveDisplayValue('Sermon');
  });

  test('keeps typed text when a save is refused offline', async () => {
    const { host } = await editTalk();
    act(() => host.link.goOffline());
    await advanceTime(100);
    await host.press('Save');
    expect(host.view.getByLabelText('Title')).toHaveDisplayValue('Sermon');
  });

  test('adds the segment again if another operator deleted it', async () => {
    const { host, addDevice } = await editTalk();
    const partner = await addDevice('Controller');
    await partner.applyChange(
      deleteSegment(getSegmentId(partner.state, 'Talk')),
    );
    await advanceTime(100);
    await host.press('Save');
    expect(listTitles(host.state)).toEqual(['Welcome', 'Close', 'Sermon']);
  });
});

test('duplicates a segment', async () => {
  const { host } = await openRundown();
  await host.press('2. Talk');
  await host.press('Duplicate');
  expect(host.view.getByRole('button', { name: '3. Talk' })).toBeOnTheScreen();
});

test('undoes a deletion', async () => {
  const { host } = await openRundown();
  await host.press('2. Talk');
  await host.press('Delete');
  expect(listTitles(host.state)).toEqual(['Welcome', 'Close']);

  await pressUndo();
  expect(listTitles(host.state)).toEqual(['Welcome', 'Talk', 'Close']);
});

test('moves a segment with the sheet’s buttons', async () => {
  const { host } = await openRundown();
  await host.press('1. Welcome');
  await host.press('Move down');
  await host.press('Move down');
  expect(listTitles(host.state)).toEqual(['Talk', 'Close', 'Welcome']);
});

test('moves a segment with a screen reader’s action', async () => {
  const { host } = await openRundown();
  fireEvent(
    host.view.getByRole('button', { name: '2. Talk' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'moveUp' },
    },
  );
  expect(listTitles(host.state)).toEqual(['Talk', 'Welcome', 'Close']);
});

test('clears the rundown after a confirmation', async () => {
  const { host } = await openRundown();
  await host.press('Rundown options');
  await host.press('Clear rundown');
  expect(listTitles(host.state)).toHaveLength(3);

  await host.press('Clear');
  expect(host.view.getByText('Plan the whole show')).toBeOnTheScreen();
});

test('disables changes while offline', async () => {
  const { host } = await openRundown();
  act(() => host.link.goOffline());
  await advanceTime(100);

  expect(host.view.getByText('Offline. Reconnecting…')).toBeOnTheScreen();
  expect(
    host.view.getByRole('button', { name: 'Add a segment' }),
  ).toBeDisabled();
  expect(
    host.view.getByRole('button', { name: 'Next segment' }),
  ).toBeDisabled();
});
