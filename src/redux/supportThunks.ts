import { generateUuid } from '../domain/session/identity';
import { formatDiagnostics } from './slices/diagnosticsSlice';
import {
  clearSupportDraft,
  editSupportDraft,
} from './slices/supportDraftSlice';
import type { AppThunk } from './thunk';

/** Rejects with an ApiError, and keeps the draft, unless the server stores it. */
export const sendSupportRequest =
  (message: string, replyTo: string | undefined): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, services: { device, runtime } }) => {
    const { supportDraft: draft, diagnostics } = getState();
    const requestId = draft.requestId ?? generateUuid(runtime.getRandomBytes);
    dispatch(editSupportDraft({ requestId }));
    await api.sendSupportRequest({
      id: requestId,
      message,
      replyTo,
      appVersion: device.appVersion,
      diagnostics: draft.includesDiagnostics
        ? formatDiagnostics(diagnostics, device.description)
        : undefined,
    });
    // The user can reopen the form and edit the draft during the request.
    if (getState().supportDraft.requestId === requestId) {
      dispatch(clearSupportDraft());
    }
  };
