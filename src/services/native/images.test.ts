import { launchImageLibrary } from 'react-native-image-picker';
import { images } from './images';

const mockUpload = jest.fn();
let mockSourceSize;
let mockBytesPerPixel;

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

// A saved file's URI is "<width>x<height>.<format>".
jest.mock('expo-image-manipulator', () => {
  const createContext = ({ width, height }) => ({
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      return createContext({ width: width * scale, height: height * scale });
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({
        uri: `${width}x${height}.${format}`,
      }),
    }),
  });
  return {
    SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: source =>
        createContext(typeof source === 'string' ? mockSourceSize : source),
    },
  };
});

jest.mock('expo-file-system', () => ({
  File: function (uri) {
    const [width, height] = uri.split(/[x.]/);
    return { size: width * height * mockBytesPerPixel, upload: mockUpload };
  },
}));

const pickImage = ({ type, width, height, bytesPerPixel = 0.5 }) => {
  mockSourceSize = { width, height };
  mockBytesPerPixel = bytesPerPixel;
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'source', type }] });
  return images.pickImage();
};

describe('pickImage', () => {
  test.each([
    [4096, 3072, '2048x1536.jpeg'],
    [3072, 4096, '1536x2048.jpeg'],
    [640, 480, '640x480.jpeg'],
  ])('re-encodes a %i by %i photo as %s', async (width, height, uri) => {
    expect(await pickImage({ type: 'image/heic', width, height })).toEqual({
      uri,
      mimeType: 'image/jpeg',
    });
  });

  test.each(['image/png', 'image/webp'])(
    'keeps the transparency of %s',
    async type => {
      expect(await pickImage({ type, width: 64, height: 64 })).toEqual({
        uri: '64x64.png',
        mimeType: 'image/png',
      });
    },
  );

  test('scales a PNG down further when it exceeds 5 MB', async () => {
    const image = await pickImage({
      type: 'image/png',
      width: 4096,
      height: 4096,
      bytesPerPixel: 4,
    });

    expect(image.uri).toBe('1024x1024.png');
  });

  test('resolves to null when the picker is cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await images.pickImage()).toBeNull();
  });

  test("rejects with the picker's error", async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(images.pickImage()).rejects.toThrow('permission');
  });
});

describe('uploadImage', () => {
  const upload = {
    url: 'https://wingcue.test/v1/logos',
    bearerToken: 'token',
    image: { uri: '64x64.png', mimeType: 'image/png' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  test('sends the token, the type and the abort signal', async () => {
    await images.uploadImage(upload);

    const [url, options] = mockUpload.mock.lastCall;
    expect(url).toBe(upload.url);
    expect(options.signal).toBe(upload.signal);
    expect(options.headers).toEqual({
      Authorization: 'Bearer token',
      'Content-Type': 'image/png',
    });
  });

  test('resolves to an error response', async () => {
    mockUpload.mockResolvedValue({ status: 413, body: '{}' });

    expect(await images.uploadImage(upload)).toEqual({
      status: 413,
      body: '{}',
    });
  });

  test('reports progress as a fraction, once the total is known', async () => {
    mockUpload.mockImplementation(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 0, totalBytes: -1 });
      onProgress({ bytesSent: 50, totalBytes: 200 });
    });

    await images.uploadImage(upload);

    expect(upload.onProgress.mock.calls).toEqual([[0.25]]);
  });
});
