import type { Services } from '../../src/services/types';
import { createFakeBilling } from './billing';
import { createFakeCamera } from './camera';
import { createFakeDevice } from './device';
import { createFakeDocumentView } from './documentView';
import { createFakeFeedback } from './feedback';
import { createFakeHardwareKeys } from './hardwareKeys';
import { createFakeImages } from './images';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLinks } from './links';
import { createFakeScreen } from './screen';
import { createFakeSharing } from './sharing';
import { createFakeSecrets, createMemoryStorage } from './storage';

/** One device's services. Each carries its controls beside its methods. */
export const createFakeServices = () =>
  ({
    storage: createMemoryStorage(),
    secrets: createFakeSecrets(),
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    feedback: createFakeFeedback(),
    screen: createFakeScreen(),
    sharing: createFakeSharing(),
    links: createFakeLinks(),
    lifecycle: createFakeLifecycle(),
    device: createFakeDevice(),
    hardwareKeys: createFakeHardwareKeys(),
    images: createFakeImages(),
    DocumentView: createFakeDocumentView(),
  }) satisfies Omit<Services, 'serverUrl' | 'runtime'>;

export type FakeServices = ReturnType<typeof createFakeServices>;
