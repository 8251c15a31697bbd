import type { ImageService } from '../../../src/services/types';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/png, image/jpeg';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

/** Unlike the phone's service, it uploads the file without scaling it. */
export const images: ImageService = {
  async pickImage() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      mimeType: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    };
  },

  async uploadImage({ url, bearerToken, image, signal, onProgress }) {
    const body = await (await fetch(image.uri, { signal })).blob();

    // fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      request.setRequestHeader('Authorization', `Bearer ${bearerToken}`);
      request.setRequestHeader('Content-Type', image.mimeType);
      request.upload.onprogress = event =>
        onProgress(event.loaded / event.total);
      request.onload = () =>
        resolve({ status: request.status, body: request.responseText });
      request.onerror = () =>
        reject(new Error(`POST ${url} received no response.`));
      request.onabort = () => reject(signal.reason);
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },
};
