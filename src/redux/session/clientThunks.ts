import type { SessionChange } from '../../domain/session/types';
import type { ChangeOutcome } from '../../realtime/types';
import type { AppThunk, ThunkContext } from '../thunk';

const getControllerClient = ({ connection }: ThunkContext) =>
  connection?.role === 'controller' ? connection.client : null;

/** Null until the clock offset is known. */
export const getSessionTime =
  (): AppThunk<number | null> =>
  (_dispatch, _getState, { connection }) =>
    connection?.client.getSessionTime() ?? null;

export const changeSession =
  (change: SessionChange): AppThunk<ChangeOutcome> =>
  (_dispatch, _getState, context) =>
    getControllerClient(context)?.applyChange(change) ?? 'offline';

export const disconnectDevice =
  (deviceId: string): AppThunk =>
  (_dispatch, _getState, context) =>
    getControllerClient(context)?.disconnectDevice(deviceId);

export const liftPinLockout = (): AppThunk => (_dispatch, _getState, context) =>
  getControllerClient(context)?.liftPinLockout();

export const reportDrawn =
  (): AppThunk =>
  (_dispatch, _getState, { connection }) => {
    if (connection?.role === 'display') connection.client.reportDrawn();
  };

export const getDeviceId =
  (): AppThunk<string> =>
  (_dispatch, _getState, { api }) =>
    api.deviceId;
