import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/fakeTime';
import { openRundown } from '../support/rundownScreens';
import {
  appendText,
  getSegmentId,
  loadByTitle,
  THREE_SEGMENTS,
} from '../support/rundownState';
import { startSession } from '../support/testNetwork';

test('the Controller has no segment controls without a rundown', async () => {
  const { host } = await startSession();
  expect(host.view.queryByRole('button', { name: 'Next segment' })).toBeNull();
});

test('the current title replaces the timer’s end time', async () => {
  const { host } = await startSession();
  await host.applyChange(appendText(THREE_SEGMENTS));
  await host.applyChange(loadByTitle('Welcome'));
  expect(host.view.getByText('1 of 3 · Welcome')).toBeVisible();
  expect(host.view.queryByText(/^Ends at/)).toBeNull();
});

test('Load puts the title and an idle timer on the stage', async () => {
  const { host, addDevice } = await openRundown();
  const display = await addDevice('Display');
  await host.press('2. Talk');
  await host.press('Load this segment');
  await host.press('Load');
  await advanceTime(3000);

  expect(display.view.getByTestId('stage-title')).toHaveTextContent('Talk');
  expect(display.view.getByTestId('stage-timer')).toHaveTextContent('20:00');
});

test('the stage shows the next title as an option', async () => {
  const { host, addDevice } = await openRundown();
  const display = await addDevice('Display');
  await host.applyChange(loadByTitle('Welcome'));
  await host.press('Rundown options');
  await host.press('Show next title', 'switch');
  await advanceTime(100);

  expect(display.view.getByText('Next: Talk')).toBeOnTheScreen();
});

describe('two operators who both confirm Next', () => {
  const openBothDialogs = async () => {
    const { host, addDevice } = await startSession();
    await host.applyChange(appendText(THREE_SEGMENTS));
    await host.applyChange(loadByTitle('Welcome'));
    const partner = await addDevice('Controller');
    await host.press('Next segment');
    await partner.press('Next segment');
    return { host, partner };
  };

  test('advance by one when their messages cross', async () => {
    const { host, partner } = await openBothDialogs();
    host.link.setFaults({ uplink: { delayMs: 300 } });
    await host.press('Load and start');
    await partner.press('Load and start');
    await advanceTime(2000);

    expect(host.state.progress.currentSegmentId).toBe(
      getSegmentId(host.state, 'Talk'),
    );
    expect(partner.state).toEqual(host.state);
  });

  test('do not restart the segment when one is later', async () => {
    const { host, partner } = await openBothDialogs();
    await host.press('Load and start');
    const { timer, progress } = host.state;
    await advanceTime(3000);
    await partner.press('Load and start');
    await advanceTime(100);

    expect(host.state).toMatchObject({ timer, progress });
  });
});

test('a long walk-on puts the show behind', async () => {
  const { host } = await openRundown('Welcome - 10s\nTalk - 20 min');
  await host.applyChange(loadByTitle('Welcome'));
  await advanceTime(10_000);
  await host.applyChange(loadByTitle('Talk', false));
  expect(host.view.getByText('Show is on time')).toBeOnTheScreen();

  await advanceTime(62_000);
  expect(host.view.getByText('Show is 1 min behind')).toBeOnTheScreen();
});

describe('the report', () => {
  const endShortShow = async () => {
    const { host } = await openRundown('=Welcome - 10s');
    await host.press('Next segment');
    await host.press('Load and start');
    await advanceTime(14_000);
    await host.press('End show');
    await host.press('End show');
    await host.press('See the report');
    return host;
  };

  test('is empty before the first Start', async () => {
    const { host } = await openRundown();
    await host.press('Report');
    expect(host.view.getByText('No times yet')).toBeOnTheScreen();
  });

  test('shows a segment’s overrun', async () => {
    const host = await endShortShow();
    expect(host.view.getByText('+0:04')).toBeOnTheScreen();
  });

  test('is shared as a CSV file', async () => {
    const host = await endShortShow();
    await host.press('Share as CSV');
    expect(host.services.sharing.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(/^Sunday service report .*\.csv$/),
        contents: expect.stringContaining(`"'=Welcome",0:00:10,0:00:14,4,`),
      },
    ]);
  });

  test('says so when sharing fails', async () => {
    const host = await endShortShow();
    jest
      .spyOn(host.services.sharing, 'shareCsvFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await host.press('Share as CSV');
    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});
