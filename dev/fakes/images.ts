import type {
  ImageService,
  ImageUpload,
  PickedImage,
} from '../../src/services/types';

type UploadResponse = Awaited<ReturnType<ImageService['uploadImage']>>;

/** The test reports progress with `onProgress`, then settles the upload. */
type ControlledUpload = ImageUpload & {
  respond(response: UploadResponse): void;
  failWithNetworkError(): void;
};

export const createFakeImages = () => {
  const uploads: ControlledUpload[] = [];
  let pickResult: PickedImage | Error | null = {
    uri: 'file:///fake/logo.png',
    mimeType: 'image/png',
  };

  const service: ImageService = {
    async pickImage() {
      if (pickResult instanceof Error) throw pickResult;
      return pickResult;
    },
    uploadImage: upload =>
      new Promise((resolve, reject) => {
        upload.signal.addEventListener('abort', () =>
          reject(new Error('Fake upload was aborted.')),
        );
        uploads.push({
          ...upload,
          respond: resolve,
          failWithNetworkError: () =>
            reject(new Error('Fake upload received no response.')),
        });
      }),
  };

  return {
    ...service,
    uploads,
    /** `null` cancels the picker, and an Error rejects `pickImage`. */
    setPickResult(result: PickedImage | Error | null) {
      pickResult = result;
    },
  };
};
