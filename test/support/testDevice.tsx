import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { Provider } from 'react-redux';
import { createFakeServices } from '../../dev/fakes';
import { createApp } from '../../src/App';
import type { SessionChange } from '../../src/domain/session/types';
import { changeSession } from '../../src/redux/session/clientThunks';
import type { AppStore } from '../../src/redux/store';
import type { InMemoryRelay } from '../relay/inMemoryRelay';
import { mountApp, unmountApp } from './appMounts';
import { advanceTime, flushPendingWork } from './fakeTime';

type Name = string | RegExp;

export type TestDevice = ReturnType<typeof createTestDevice>;

/** One phone: the real app on fake services, linked to `relay`. */
export const createTestDevice = (relay: InMemoryRelay, clockErrorMs = 0) => {
  const link = relay.createLink();
  const services = {
    ...createFakeServices(),
    serverUrl: relay.serverUrl,
    runtime: {
      getWallTime: () => Date.now() + clockErrorMs,
      getMonotonicTime: () => performance.now(),
      getRandomBytes: (byteCount: number) => randomBytes(byteCount),
      openSocket: link.openSocket,
      fetch: link.fetch,
    },
  };
  let testId = '';

  const device = {
    link,
    services,

    /** Queries limited to this device's screen. */
    get view() {
      return within(screen.getByTestId(testId));
    },

    get store(): AppStore {
      return device.view.UNSAFE_getByType(Provider).props.store;
    },

    /** The live session's state. */
    get state() {
      return device.store.getState().session.state!;
    },

    async launch() {
      testId = mountApp(createApp(services));
      await flushPendingWork();
    },

    /** Ends the app without a `leave`. Its storage remains. */
    async kill() {
      unmountApp(testId);
      await flushPendingWork();
    },

    async press(name: Name, role = 'button') {
      fireEvent.press(device.view.getByRole(role, { name }));
      await flushPendingWork();
    },

    typeText(label: Name, text: string) {
      fireEvent.changeText(device.view.getByLabelText(label), text);
    },

    /** Arranges state for a test that is about something else. */
    async applyChange(change: SessionChange) {
      act(() => void device.store.dispatch(changeSession(change)));
      await flushPendingWork();
    },

    /** Creates a session through the screens, from Home. */
    async createSession(name = '') {
      await device.press('Create session');
      device.typeText('Session name (optional)', name);
      await device.press('Create');
      const { code, pin } = device.store.getState().session.membership!;
      return { code, pin: pin! };
    },

    /** Joins through the Manual tab, from Home, and waits for the answer. */
    async joinSession(
      { code, pin }: { code: string; pin: string },
      role: 'Display' | 'Controller',
      deviceName: string = role,
    ) {
      await device.press('Join session');
      await device.press('Manual', 'tab');
      device.typeText('Code', code);
      device.typeText('PIN', pin);
      await device.press(role, 'radio');
      device.typeText('Device name', deviceName);
      await device.press('Join');
      await advanceTime(1500);
    },
  };
  return device;
};
