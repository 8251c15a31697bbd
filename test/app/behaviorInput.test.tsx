import { act } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { advanceTime } from '../support/fakeTime';
import { appendText, loadByTitle } from '../support/rundownState';
import { startSession } from '../support/testNetwork';

const MARKUP = '<img src=x><b>A</b>';

const DIGIT_SETS = [
  ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
  ['full-width', '０１２３４５６７８９'],
];

const convertDigits = (text, digits) =>
  text.replace(/\d/g, digit => digits[digit]);

test.each(DIGIT_SETS)('a PIN in %s digits joins', async (_, digits) => {
  const { credentials, launchDevice } = await startSession();
  const display = await launchDevice();
  const pin = convertDigits(credentials.pin, digits);
  await display.joinSession({ ...credentials, pin }, 'Display');
  expect(display.view.getByTestId('stage')).toBeVisible();
});

test.each(DIGIT_SETS)('a page in %s digits is set', async (_, digits) => {
  const { host } = await startSession();
  await host.press('Go to page');
  host.typeText('Page', convertDigits('12', digits));
  await host.press('Set page');
  expect(host.view.getByTestId('controller-page')).toHaveTextContent('12');
});

test('a scanned link with another host, extra parameters, a fragment and a lower-case code joins', async () => {
  const { credentials, createDevice } = await startSession();
  const display = createDevice();
  const fetchSpy = jest.spyOn(display.services.runtime, 'fetch');
  const socketSpy = jest.spyOn(display.services.runtime, 'openSocket');
  await display.launch();
  await display.press('Join session');
  const code = credentials.code.toLowerCase();
  act(() =>
    display.services.camera.scan(
      `https://other.test/join?utm=x&c=${code}&p=${credentials.pin}#top`,
    ),
  );
  await display.press('Join');
  await advanceTime(1500);

  expect(display.view.getByTestId('stage')).toBeVisible();
  const urls = [
    ...fetchSpy.mock.calls.map(([request]) => request.url),
    ...socketSpy.mock.calls.map(([url]) => url),
  ];
  expect(new Set(urls.map(url => new URL(url).host))).toEqual(
    new Set(['wingcue.test']),
  );
});

test('another operator’s page turn leaves a half-typed page untouched', async () => {
  const { host, addDevice } = await startSession();
  const secondOperator = await addDevice('Controller');
  await host.press('Go to page');
  host.typeText('Page', '4');
  await secondOperator.press('Next');
  expect(host.view.getByLabelText('Page')).toHaveDisplayValue('4');
});

describe('markup stays text', () => {
  test('in a session name', async () => {
    const { host } = await startSession(MARKUP);
    expect(host.view.getByText(MARKUP)).toBeVisible();
  });

  test('in a device name', async () => {
    const { host, addDevice } = await startSession();
    await addDevice('Display', MARKUP);
    await host.press('Manage devices');
    expect(host.view.getByText(MARKUP)).toBeVisible();
  });

  test('in a segment title', async () => {
    const { host, addDevice } = await startSession();
    const display = await addDevice('Display');
    await host.applyChange(appendText(`${MARKUP} - 5 min`));
    await host.applyChange(loadByTitle(MARKUP));
    expect(display.view.getByTestId('stage-title')).toHaveTextContent(MARKUP);
  });
});

test('the stage turns off the iOS edge swipe', async () => {
  const { addDevice } = await startSession();
  const display = await addDevice('Display');
  const topScreen = display.view.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(topScreen.props.gestureEnabled).toBe(false);
});
