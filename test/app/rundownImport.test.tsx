import { screen } from '@testing-library/react-native';
import { flushPendingWork } from '../support/fakeTime';
import { openRundown } from '../support/rundownScreens';
import { listTitles, THREE_SEGMENTS } from '../support/rundownState';

const pasteText = async (text, existingText = '') => {
  const { host } = await openRundown(existingText);
  await host.press(existingText ? 'Paste' : 'Paste a rundown');
  host.services.sharing.copyText(text);
  await host.press('Paste from clipboard');
  await flushPendingWork();
  return host;
};

test('previews a table before anything changes', async () => {
  const host = await pasteText('Title\tMin\nOpening\t10\nPanel\t50\nTotal\t60');
  expect(host.view.getByText('2 segments · 1 h')).toBeOnTheScreen();
  expect(host.view.getByText('Panel')).toBeOnTheScreen();
  expect(
    host.view.getByText('Row 4 isn’t a segment: Total · 60'),
  ).toBeOnTheScreen();
  expect(listTitles(host.state)).toEqual([]);
});

test('returns to the list with the pasted segments', async () => {
  const host = await pasteText(THREE_SEGMENTS);
  await host.press('Use 3 segments');
  expect(host.view.getByRole('button', { name: '3. Close' })).toBeOnTheScreen();
});

test('shows an unreadable row with its number and cause', async () => {
  const host = await pasteText('Opening,10\nPanel,soon');
  expect(host.view.getByText('Row 2')).toBeOnTheScreen();
  expect(host.view.getByText(/“soon” isn’t a duration/)).toBeOnTheScreen();
});

test('asks before it leaves an unreadable row out', async () => {
  const host = await pasteText('Opening,10\nPanel,soon');
  await host.press('Use 1 segment');
  expect(
    host.view.getByText('1 unreadable row will be left out.'),
  ).toBeOnTheScreen();
  expect(listTitles(host.state)).toEqual([]);
});

test.each([
  ['Add to the end', ['Welcome', 'Talk', 'Close', 'Encore']],
  ['Replace the rundown', ['Encore']],
])('offers “%s” in a session with a rundown', async (label, titles) => {
  const host = await pasteText('Encore - 4 min', THREE_SEGMENTS);
  await host.press('Use 1 segment');
  await host.press(label);
  expect(listTitles(host.state)).toEqual(titles);
});

test('offers only to replace when both would not fit', async () => {
  const host = await pasteText('Talk,5\n'.repeat(198), THREE_SEGMENTS);
  await host.press('Use 198 segments');
  expect(
    host.view.getByRole('button', { name: 'Replace the rundown' }),
  ).toBeOnTheScreen();
  expect(
    host.view.queryByRole('button', { name: 'Add to the end' }),
  ).toBeNull();
});

test.each([
  ['an empty clipboard', '', /Copy a table or a list first/],
  ['an oversized clipboard', 'x'.repeat(100_001), /too much text/],
])('explains %s', async (_, text, message) => {
  await pasteText(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('asks before Back discards the text', async () => {
  const host = await pasteText(THREE_SEGMENTS);
  await host.press('Back');
  await host.press('Keep editing');
  expect(host.view.getByLabelText('Rundown text')).toHaveDisplayValue(
    THREE_SEGMENTS,
  );
});
