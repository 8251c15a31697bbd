import { test } from '../browser/support/fixtures';
import { createSession } from '../browser/support/flows';
import { captureScreen } from './support/captureScreen';

test('a new session', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  await captureScreen(page, 'controller-new');
});
