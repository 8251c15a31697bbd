import { setPage } from '../../src/domain/changes/pageChanges';
import { extendPro } from '../../src/domain/changes/sessionChanges';
import { setDuration } from '../../src/domain/changes/timerChanges';
import { HOUR_MS } from '../../src/domain/time';
import { expect, openTab, test, waitForLiveStage } from './support/webFixtures';

test('two tabs in different sessions each reload into their own', async ({
  createHost,
  openDisplay,
}) => {
  const page = await openDisplay();
  const otherHost = await createHost();
  otherHost.applyChanges(setDuration(420_000));
  await waitForLiveStage(await openTab(page, otherHost.displayLink));
  await page.reload();
  await expect(page.getByTestId('stage-timer')).toHaveText('5:00');
});

test('a replaced tab rejoins as a second device, and stays it across a reload', async ({
  host,
  openDisplay,
}) => {
  host.applyChanges(extendPro(Date.now() + HOUR_MS));
  const firstTab = await openDisplay();
  const secondTab = await openTab(firstTab, host.displayLink);
  await expect.poll(() => host.onlinePeers).toHaveLength(2);
  await waitForLiveStage(firstTab);

  await firstTab.reload();
  host.applyChanges(setPage({ current: 7, total: null }));
  for (const tab of [firstTab, secondTab]) {
    await waitForLiveStage(tab);
    await expect(tab.getByTestId('stage-page')).toHaveText('7');
  }
  expect(host.device.peers).toHaveLength(2);
});

test('a replaced tab in a free session says that the session is full', async ({
  host,
  openDisplay,
}) => {
  const firstTab = await openDisplay();
  const secondTab = await openTab(firstTab, host.displayLink);
  await expect(firstTab.getByTestId('join-error')).toContainText(
    'Session full',
  );
  await waitForLiveStage(secondTab);
});

test('three tabs keep three identities when each is reloaded with no controller', async ({
  host,
  openDisplay,
}) => {
  host.applyChanges(extendPro(Date.now() + HOUR_MS));
  const tabs = [await openDisplay()];
  while (tabs.length < 3) {
    tabs.push(await openTab(tabs[0], host.displayLink));
    await expect.poll(() => host.onlinePeers).toHaveLength(tabs.length);
  }
  for (const tab of tabs) await waitForLiveStage(tab);

  host.device.stop();
  for (const index of [1, 2, 0]) await tabs[index].reload();
  for (const tab of tabs) await waitForLiveStage(tab);
});
