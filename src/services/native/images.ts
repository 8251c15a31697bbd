import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import type { ImageService, PickedImage } from '../types';

const MAX_FILE_BYTES = 5_000_000;
/** Tried in order: a detailed PNG exceeds MAX_FILE_BYTES at 2048 px. */
const MAX_EDGES_PX = [2048, 1024, 512];
const JPEG_QUALITY = 0.85;
const TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

const scaleToFit = async (image: ImageRef, maxEdgePx: number) => {
  if (Math.max(image.width, image.height) <= maxEdgePx) {
    return image;
  }
  const size =
    image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx };
  return ImageManipulator.manipulate(image).resize(size).renderAsync();
};

const encodeForUpload = async (
  sourceUri: string,
  hasAlpha: boolean,
): Promise<PickedImage> => {
  // Rendering applies the EXIF orientation, which the server discards.
  const upright = await ImageManipulator.manipulate(sourceUri).renderAsync();
  for (const maxEdgePx of MAX_EDGES_PX) {
    const scaled = await scaleToFit(upright, maxEdgePx);
    const { uri } = await scaled.saveAsync({
      format: hasAlpha ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    if (new File(uri).size <= MAX_FILE_BYTES) {
      return { uri, mimeType: hasAlpha ? 'image/png' : 'image/jpeg' };
    }
  }
  throw new Error(`The image exceeds ${MAX_FILE_BYTES} bytes at every size.`);
};

export const images: ImageService = {
  async pickImage() {
    const response = await launchImageLibrary({ mediaType: 'photo' });
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(
        `The image picker failed: ${response.errorMessage ?? response.errorCode}`,
      );
    }
    return encodeForUpload(
      asset.uri,
      TYPES_WITH_ALPHA.includes(asset.type ?? ''),
    );
  },

  uploadImage: async ({ url, bearerToken, image, signal, onProgress }) =>
    new File(image.uri).upload(url, {
      headers: {
        Authorization: `Bearer ${bearerToken}`,
        'Content-Type': image.mimeType,
      },
      // An iOS background session waits for a network instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress({ bytesSent, totalBytes }) {
        if (totalBytes > 0) {
          onProgress(bytesSent / totalBytes);
        }
      },
    }),
};
