import { useState } from 'react';
import { describeApiError } from '../../api/describeApiError';
import { uploadLogo } from '../../api/uploadLogo';
import { setLogo } from '../../domain/changes/stageChanges';
import { useAbortableRequest } from '../../hooks/useAbortableRequest';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import { useWaitUntilOnline } from '../../hooks/useWaitUntilOnline';

type LogoUpload =
  | { status: 'idle' }
  | { status: 'uploading'; fraction: number }
  | { status: 'failed'; message: string };

const UNREADABLE_MESSAGE = 'That picture can’t be read. Choose a PNG or JPEG.';

const FAILURE_MESSAGES = {
  unsupported_image: UNREADABLE_MESSAGE,
  body_too_large: 'That picture is over 5 MB. Choose a smaller one.',
  image_too_large: 'That picture is over 4096 × 4096. Choose a smaller one.',
  quota_exceeded: 'The upload limit has been reached. Try again tomorrow.',
  service_unavailable:
    'Logos are unavailable on the server right now. The show isn’t affected.',
};

export const useLogoUpload = () => {
  const { images, serverUrl } = useServices();
  const changeSession = useChangeSession();
  const waitUntilOnline = useWaitUntilOnline();
  const sessionToken = useAppSelector(
    root => root.session.resumeData.sessionToken,
  );
  const [upload, setUpload] = useState<LogoUpload>({ status: 'idle' });
  const { createSignal, abortRequest } = useAbortableRequest();

  const chooseLogo = async () => {
    const image = await images.pickImage().catch(() => {
      setUpload({ status: 'failed', message: UNREADABLE_MESSAGE });
      return null;
    });
    if (image === null || sessionToken === null) return;

    const signal = createSignal();
    const onProgress = (fraction: number) =>
      setUpload({ status: 'uploading', fraction });
    onProgress(0);
    try {
      const id = await uploadLogo(images, serverUrl, {
        image,
        bearerToken: sessionToken,
        signal,
        onProgress,
      });
      // The picker can suspend the app, and the upload can end before the
      // socket has reconnected.
      await waitUntilOnline(signal);
      if (!signal.aborted) changeSession(setLogo({ id }));
      setUpload({ status: 'idle' });
    } catch (error) {
      const message = describeApiError(error, FAILURE_MESSAGES);
      setUpload(
        signal.aborted ? { status: 'idle' } : { status: 'failed', message },
      );
    }
  };

  return {
    upload,
    chooseLogo,
    cancelUpload: abortRequest,
  };
};
