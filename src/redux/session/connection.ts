import { MINUTE_MS } from '../../domain/time';
import { createControllerClient } from '../../realtime/controllerClient';
import { createDisplayClient } from '../../realtime/displayClient';
import type { SessionClient } from '../../realtime/types';
import type { Services } from '../../services/types';
import { sessionSlice, type OpenedSession } from '../slices/sessionSlice';
import type { AppThunk } from '../thunk';
import { createStoreAdapter, recordSessionUse } from './storeAdapter';

const BATTERY_POLL_INTERVAL_MS = MINUTE_MS / 2;

/** Feeds the client the app's foreground state, network changes and battery. */
const subscribeToDevice = (client: SessionClient, services: Services) => {
  const { lifecycle, device } = services;
  const reportBattery = () =>
    device.getBattery().then(client.setBattery, () => client.setBattery(null));
  void reportBattery();
  const batteryInterval = setInterval(reportBattery, BATTERY_POLL_INTERVAL_MS);
  const unsubscribers = [
    lifecycle.subscribeToForeground(client.setForeground),
    lifecycle.subscribeToNetworkChange(client.reconnectNow),
    () => clearInterval(batteryInterval),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};

const closeConnection =
  (closeClient: (client: SessionClient) => void): AppThunk =>
  (dispatch, _getState, context) => {
    const { connection } = context;
    if (connection === null) return;
    context.connection = null;
    connection.unsubscribeFromDevice();
    closeClient(connection.client);
    dispatch(sessionSlice.actions.sessionClosed());
  };

/** Frees this device's slot. The session stays under Recent. */
export const leaveSession = (): AppThunk => dispatch => {
  dispatch(recordSessionUse());
  dispatch(closeConnection(client => client.leave()));
};

/** Closes the socket as if the app had been killed. */
export const stopSession = () => closeConnection(client => client.stop());

/** Leaves the live session, if any, and connects to this one. */
export const openSession =
  (session: OpenedSession, { isNewSession = false } = {}): AppThunk =>
  (dispatch, _getState, context) => {
    dispatch(leaveSession());
    dispatch(sessionSlice.actions.sessionOpened(session));
    dispatch(recordSessionUse());

    const { services, api } = context;
    const { role, pin, displayKey, code, deviceName } = session.membership;
    const options = {
      runtime: services.runtime,
      api,
      store: dispatch(createStoreAdapter()),
      code,
      deviceName,
      resumeData: session.resumeData,
    };
    const connection =
      role === 'controller' && pin !== null
        ? {
            role,
            client: createControllerClient({ ...options, pin, isNewSession }),
          }
        : {
            role: 'display' as const,
            client: createDisplayClient({ ...options, pin, displayKey }),
          };
    context.connection = {
      ...connection,
      unsubscribeFromDevice: subscribeToDevice(connection.client, services),
    };
  };
