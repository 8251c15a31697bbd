import { expect, test } from './support/fixtures';
import { createSession, pressButton } from './support/flows';

const MESSAGE = 'The lectern display dropped out during the second talk.';
/** The recipient that the dev entry configures. */
const OPERATOR_ADDRESS = 'support@example.com';
const REPLY_ADDRESS = 'crew@venue.test';

test.use({ serverEntry: 'dev' });

const getMailLogLines = server =>
  server.logs.split('\n').filter(line => line.includes('mail received'));

test('a support request is mailed to the operator', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await createSession(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Contact support');
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await page.getByLabel('Reply address (optional)').fill(REPLY_ADDRESS);
  await page.getByRole('switch', { name: 'Attach diagnostics' }).click();
  await pressButton(page, 'Send');

  await expect(page.getByText('Message sent')).toBeVisible();
  await expect.poll(() => getMailLogLines(server)).toHaveLength(1);
  const [mail] = getMailLogLines(server);
  expect(mail).toContain(` to=[${OPERATOR_ADDRESS}] `);
  expect(mail).toContain(` reply_to=<${REPLY_ADDRESS}> `);
  expect(mail).toContain(MESSAGE);
  expect(mail).toMatch(/diagnostics\.txt:.*status online/);
});
