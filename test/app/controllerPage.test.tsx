import { fireEvent } from '@testing-library/react-native';
import { setPage, turnPage } from '../../src/domain/changes/pageChanges';
import { getButton, pressInOrder } from '../support/controllerSteps';
import { flushPendingWork } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const TOTAL_LABEL = 'Total pages (optional)';

const startOnPage = async (current, total) => {
  const { host } = await startSession();
  await host.applyChange(setPage({ current, total }));
  return host;
};

const submitField = async (host, label, text) => {
  await host.press('Go to page');
  host.typeText(label, text);
  await host.press('Set page');
};

test('Next and Prev turn the page on a display', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await pressInOrder(host, 'Next', 'Next', 'Next', 'Prev');
  expect(display.view.getByTestId('stage-page')).toHaveTextContent('3');
});

test('two presses of Next before a render turn two pages', async () => {
  const host = await startOnPage(1, null);
  const nextButton = getButton(host, 'Next');
  fireEvent.press(nextButton);
  fireEvent.press(nextButton);
  await flushPendingWork();
  expect(host.state.page.current).toBe(3);
});

test.each([
  ['Prev', 1, 40],
  ['Next', 40, 40],
  ['Next', 9999, null],
])('%s is disabled at page %d of %s', async (name, current, total) => {
  const host = await startOnPage(current, total);
  expect(getButton(host, name)).toBeDisabled();
});

test.each(['12', ' 12 ', '١٢', '１２'])('"%s" goes to page 12', async text => {
  const host = await startOnPage(1, 40);
  await submitField(host, 'Page', text);
  expect(host.view.getByTestId('controller-page')).toHaveTextContent('12 / 40');
});

test.each([
  ['41', 40, 'Enter a page from 1 to 40.'],
  ['0', null, 'Enter a page from 1 to 9999.'],
  ['10000', null, 'Enter a page from 1 to 9999.'],
  ['1.5', null, 'Enter a page from 1 to 9999.'],
])(
  'page "%s" of %s is refused with the range',
  async (text, total, message) => {
    const host = await startOnPage(2, total);
    await submitField(host, 'Page', text);
    expect(host.view.getByText(message)).toBeVisible();
    expect(host.state.page.current).toBe(2);
  },
);

test('a total below the current page is refused with the range', async () => {
  const host = await startOnPage(12, 40);
  await submitField(host, TOTAL_LABEL, '11');
  expect(host.view.getByText('Enter a total from 12 to 9999.')).toBeVisible();
});

test('an empty total removes it', async () => {
  const host = await startOnPage(12, 40);
  await submitField(host, TOTAL_LABEL, '');
  expect(host.state.page).toEqual({ current: 12, total: null });
});

test('a lower page and a lower total are set together', async () => {
  const host = await startOnPage(30, 40);
  await host.press('Go to page');
  host.typeText('Page', '1');
  host.typeText(TOTAL_LABEL, '8');
  await host.press('Set page');
  expect(host.state.page).toEqual({ current: 1, total: 8 });
});

test('setting the total keeps a page that was turned meanwhile', async () => {
  const host = await startOnPage(12, null);
  await host.press('Go to page');
  host.typeText(TOTAL_LABEL, '40');
  await host.applyChange(turnPage(1));
  await host.press('Set page');
  expect(host.state.page).toEqual({ current: 13, total: 40 });
});
