import { createSession, joinSession, pressButton } from './support/flows';
import { expect, test } from './support/peerFixture';

test('a receipt and a low-battery alert move no control', async ({
  openDevice,
  addPeer,
}) => {
  const page = await openDevice();
  const credentials = await createSession(page);
  await page.getByLabel('Note', { exact: true }).fill('Wrap up soon');
  const measureControls = () =>
    Promise.all(
      ['Start', 'Next', 'Show', 'Blank'].map(name =>
        page.getByRole('button', { name, exact: true }).boundingBox(),
      ),
    );
  const expectedBoxes = await measureControls();

  const display = await addPeer('Teleprompter, stage left', credentials);
  display.client.setBattery({ percent: 12, charging: false });
  await pressButton(page, 'Show');

  await expect(page.getByText('On Teleprompter, stage left')).toBeInViewport();
  await expect(page.getByText('12%', { exact: true })).toBeInViewport();
  expect(await measureControls()).toEqual(expectedBoxes);
});

test('Show takes the focus away, so that a pedal turns pages again', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await createSession(page);
  const noteField = page.getByLabel('Note', { exact: true });
  await noteField.fill('Wrap up soon');
  await pressButton(page, 'Show');
  await expect(noteField).not.toBeFocused();

  const previousButton = page.getByRole('button', {
    name: 'Prev',
    exact: true,
  });
  await expect(async () => {
    await page.keyboard.press('PageDown');
    await expect(previousButton).toBeEnabled({
      timeout: 1000,
    });
  }).toPass({ timeout: 15_000 });
});

test('New code disconnects a display of the old session', async ({
  openDevice,
}) => {
  const host = await openDevice();
  const display = await openDevice();
  await joinSession(display, await createSession(host), 'Display');
  await expect(display.getByTestId('stage-timer')).toHaveText('5:00');

  await pressButton(host, 'Manage devices');
  await pressButton(host, 'New code');
  await pressButton(host, 'Get new code');
  await expect(display.getByText('Disconnected by the host')).toBeVisible();
});
