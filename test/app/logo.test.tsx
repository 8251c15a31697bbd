import { act, fireEvent, screen } from '@testing-library/react-native';
import { setLogo } from '../../src/domain/changes/stageChanges';
import { goOffline, reconnect } from '../support/deviceScreens';
import { flushPendingWork } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const LOGO_ID = 'a'.repeat(32);

const openStyle = async (logoId = null) => {
  const { host } = await startSession();
  await host.applyChange(setLogo({ id: logoId }));
  await host.press('Style');
  return host;
};

const startUpload = async () => {
  const host = await openStyle();
  await host.press('Choose a picture');
  return { host, upload: host.services.images.uploads[0] };
};

const respond = async (upload, status, body) => {
  upload.respond({ status, body: JSON.stringify(body) });
  await flushPendingWork();
};

test('an upload carries the controller’s session token', async () => {
  const { host, upload } = await startUpload();
  expect(upload).toMatchObject({
    url: 'https://wingcue.test/v1/logos',
    bearerToken: host.store.getState().session.resumeData.sessionToken,
  });
});

test('an upload shows its progress', async () => {
  const { host, upload } = await startUpload();
  act(() => upload.onProgress(0.4));
  expect(host.view.getByText('Uploading 40%')).toBeOnTheScreen();
});

test('an uploaded logo is in the state, and not shown yet', async () => {
  const { host, upload } = await startUpload();
  await respond(upload, 201, { id: LOGO_ID });
  expect(host.state.logo).toEqual({ id: LOGO_ID, visible: false });
});

test('an upload that ends before the socket reconnects is kept', async () => {
  const { host, upload } = await startUpload();
  await goOffline(host);
  await respond(upload, 201, { id: LOGO_ID });
  await reconnect(host);
  expect(host.state.logo.id).toBe(LOGO_ID);
});

test('Cancel discards an upload that is waiting for the socket', async () => {
  const { host, upload } = await startUpload();
  await goOffline(host);
  await respond(upload, 201, { id: LOGO_ID });
  await host.press('Cancel');
  await reconnect(host);
  expect(host.state.logo.id).toBeNull();
});

test.each([
  [503, 'service_unavailable', /unavailable on the server/],
  [415, 'unsupported_image', /PNG or JPEG/],
  [429, 'quota_exceeded', /upload limit/],
])('a %i %s names its cause', async (status, code, expected) => {
  const { host, upload } = await startUpload();
  await respond(upload, status, { status, code, title: code });
  expect(host.view.getByText(expected)).toBeOnTheScreen();
});

test('a network failure says to check the connection', async () => {
  const { host, upload } = await startUpload();
  upload.failWithNetworkError();
  await flushPendingWork();
  expect(host.view.getByText(/Check your connection/)).toBeOnTheScreen();
});

test('Cancel aborts the upload without an error', async () => {
  const { host, upload } = await startUpload();
  await host.press('Cancel');
  expect(upload.signal.aborted).toBe(true);
  expect(host.view.queryByText('Logo not uploaded')).toBeNull();
});

test('a cancelled picker uploads nothing', async () => {
  const host = await openStyle();
  host.services.images.setPickResult(null);
  await host.press('Choose a picture');
  expect(host.services.images.uploads).toEqual([]);
});

test('Remove can be undone', async () => {
  const host = await openStyle(LOGO_ID);
  await host.press('Remove');
  expect(host.state.logo.id).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(host.state.logo.id).toBe(LOGO_ID);
});

test('Show logo puts it on a display', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await host.applyChange(setLogo({ id: LOGO_ID }));
  await host.press('Show logo', 'switch');
  expect(display.view.getByTestId('stage-logo')).toBeOnTheScreen();
});
