import type { ImageService, ImageUpload } from '../services/types';
import { ApiError } from './client';
import type { components } from './schema';

type Reply = Partial<
  components['schemas']['LogoResponse'] & components['schemas']['Problem']
>;

/** Resolves to the logo's id, or rejects with an ApiError. */
export const uploadLogo = async (
  images: ImageService,
  serverUrl: string,
  upload: Omit<ImageUpload, 'url'>,
) => {
  const { id, code, title } = await images
    .uploadImage({ ...upload, url: `${serverUrl}/v1/logos` })
    .then(({ body }): Reply => JSON.parse(body))
    .catch((cause): Reply => ({ title: `Logo upload failed: ${cause}` }));
  if (id === undefined)
    throw new ApiError(
      code ?? 'unreachable',
      title ?? 'The reply has no logo id.',
    );
  return id;
};
