import { within } from '@testing-library/react-native';
import { setPage } from '../../src/domain/changes/pageChanges';
import { setBlank } from '../../src/domain/changes/stageChanges';
import {
  goOffline,
  showNoteText,
  startSessionWithLectern,
} from '../support/deviceScreens';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const openStage = async () => {
  const session = await startSessionWithLectern();
  await session.host.press('Full screen');
  return session;
};

describe('the live preview', () => {
  test('is one tap away from the header', async () => {
    const { host } = await startSessionWithLectern();
    await showNoteText(host, 'Wrap up');
    await host.press('Lectern online');
    const sheet = within(host.view.getByLabelText('Live preview'));
    expect(sheet.getByText('Wrap up', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('is always shown at the width of a tablet', async () => {
    const { host } = await startSessionWithLectern();
    await host.press('Next');
    expect(
      host.view.getByTestId('stage-page', INCLUDE_HIDDEN),
    ).toHaveTextContent('2');
  });
});

describe('the full-screen stage', () => {
  test('turns the page for every display with its tap zones', async () => {
    const { host, lectern } = await openStage();
    await host.press('Next');
    await host.press('Next');
    await host.press('Prev');
    expect(host.view.getByTestId('stage-page')).toHaveTextContent('2');
    expect(lectern.view.getByTestId('stage-page')).toHaveTextContent('2');
  });

  test.each([
    ['Prev', 1],
    ['Next', 40],
  ])('disables %s at page %i of 40', async (name, current) => {
    const { host } = await openStage();
    await host.applyChange(setPage({ current, total: 40 }));
    expect(host.view.getByRole('button', { name })).toBeDisabled();
  });

  test('keeps the screen awake in stage mode', async () => {
    const { host } = await openStage();
    expect(host.services.screen.isKeptAwake()).toBe(true);
    expect(host.services.screen.isInStageMode()).toBe(true);
  });

  test('shows the connection tag and disables its zones offline', async () => {
    const { host } = await openStage();
    await goOffline(host);
    expect(host.view.getByText('Reconnecting')).toBeOnTheScreen();
    expect(host.view.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('says that Blank is on', async () => {
    const { host } = await openStage();
    await host.applyChange(setBlank(true));
    expect(host.view.getByText('Blank is on')).toBeOnTheScreen();
  });

  test('exits to the Controller', async () => {
    const { host } = await openStage();
    await host.press('Exit full screen');
    expect(host.view.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(host.services.screen.isInStageMode()).toBe(false);
  });
});
