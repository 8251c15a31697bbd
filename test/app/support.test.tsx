import { showNote } from '../../src/domain/changes/noteChanges';
import { createProblemResponse } from '../relay/httpApi';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

/** A host that has run a session, on Contact support with a message typed. */
const openSupport = async () => {
  const { host, relay, credentials } = await startSession();
  const server = { requests: [], isAvailable: true };
  relay.addRoute('POST', '/v1/support-requests', async request => {
    server.requests.push(await request.json());
    return server.isAvailable
      ? new Response(null, { status: 202 })
      : createProblemResponse(503, 'service_unavailable');
  });
  await host.applyChange(showNote('Private note'));
  await host.press('Back');
  await host.press('Settings');
  await host.press('Contact support');
  host.typeText('Message', 'The display froze.');
  return { host, server, credentials };
};

test('a request carries the message and address, and no diagnostics by default', async () => {
  const { host, server } = await openSupport();
  host.typeText('Reply address (optional)', ' name@example.com ');
  await host.press('Send');
  expect(server.requests).toEqual([
    {
      id: expect.any(String),
      message: 'The display froze.',
      replyTo: 'name@example.com',
      appVersion: host.services.device.appVersion,
    },
  ]);
  expect(host.view.getByText('Message sent')).toBeOnTheScreen();
});

test('text typed while an earlier request is in flight is kept', async () => {
  const { host } = await openSupport();
  host.link.setFaults({ downlink: { delayMs: 1000 } });
  await host.press('Send');
  await host.press('Back');
  await host.press('Contact support');
  host.typeText('Message', 'A second problem.');
  await advanceTime(1500);
  expect(host.view.getByLabelText('Message')).toHaveDisplayValue(
    'A second problem.',
  );
});

test.each([
  ['Message', ' ', 'Tell us what happened.'],
  ['Message', 'x'.repeat(5001), 'Use at most 5000 characters (1 too many).'],
  [
    'Reply address (optional)',
    'a@example.com, b@example.com',
    'Enter one address, like name@example.com.',
  ],
])('an invalid %s is not sent (case %#)', async (label, text, expected) => {
  const { host, server } = await openSupport();
  host.typeText(label, text);
  await host.press('Send');
  expect(host.view.getByText(expected)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('the attached diagnostics are the text that the user can read', async () => {
  const { host, server } = await openSupport();
  await host.press('Read diagnostics');
  const shownText = host.view.getByText(/status online/).props.children;
  await host.press('Close');
  await host.press('Attach diagnostics', 'switch');
  await host.press('Send');
  expect(server.requests[0].diagnostics).toBe(shownText);
});

test('diagnostics hold no code, PIN, token or note', async () => {
  const { host, server, credentials } = await openSupport();
  await host.press('Attach diagnostics', 'switch');
  await host.press('Send');
  const { sessionToken } = host.store.getState().session.resumeData;
  const textWithoutTimes = server.requests[0].diagnostics.replace(
    /^\S+Z /gm,
    '',
  );
  for (const secret of [
    credentials.code,
    credentials.pin,
    sessionToken,
    'Private note',
  ]) {
    expect(textWithoutTimes).not.toContain(secret);
  }
});

describe('after a 503', () => {
  const failSubmit = async () => {
    const support = await openSupport();
    support.server.isAvailable = false;
    await support.host.press('Send');
    return support;
  };

  test('the cause is shown', async () => {
    const { host } = await failSubmit();
    expect(host.view.getByText(/Support is unavailable/)).toBeOnTheScreen();
  });

  test('the draft survives a restart', async () => {
    const { host } = await failSubmit();
    await host.kill();
    await host.launch();
    await host.press('Settings');
    await host.press('Contact support');
    expect(host.view.getByLabelText('Message')).toHaveDisplayValue(
      'The display froze.',
    );
  });

  test('a repeated submit keeps its id', async () => {
    const { host, server } = await failSubmit();
    await host.press('Send');
    expect(server.requests[1].id).toBe(server.requests[0].id);
  });

  test('an edited message gets a new id', async () => {
    const { host, server } = await failSubmit();
    host.typeText('Message', 'The display froze twice.');
    await host.press('Send');
    expect(server.requests[1].id).not.toBe(server.requests[0].id);
  });
});
