import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/client';
import type { ControllerClient, DisplayClient } from '../realtime/types';
import type { Services } from '../services/types';
import type { RootState } from './rootReducer';

type ActiveClient = { unsubscribeFromDevice(): void } & (
  | { role: 'controller'; client: ControllerClient }
  | { role: 'display'; client: DisplayClient }
);

export type ThunkContext = {
  services: Services;
  api: ApiClient;
  /** The live session's client. Only `session/connection.ts` assigns it. */
  connection: ActiveClient | null;
};

export type AppThunk<Value = void> = ThunkAction<
  Value,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
