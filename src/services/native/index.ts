import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { billing } from './billing';
import { camera } from './camera';
import { createDeviceService } from './device';
import { createDocumentView } from './documentView';
import { createFeedbackService } from './feedback';
import { createHardwareKeyService } from './hardwareKeys';
import { images } from './images';
import { createLifecycleService } from './lifecycle';
import { links } from './links';
import { runtime } from './runtime';
import { createScreenService } from './screen';
import { secrets } from './secrets';
import { sharing } from './sharing';

/** Also locks a phone to portrait, so call it once, from the entry point. */
export const createNativeServices = (serverUrl: string): Services => ({
  serverUrl,
  runtime,
  storage: AsyncStorage,
  secrets,
  billing,
  camera,
  feedback: createFeedbackService(),
  screen: createScreenService(),
  sharing,
  links,
  lifecycle: createLifecycleService(),
  device: createDeviceService(),
  hardwareKeys: createHardwareKeyService(),
  images,
  DocumentView: createDocumentView(serverUrl),
});
