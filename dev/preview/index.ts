import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { createApp } from '../../src/App';
import { fonts } from '../../src/constants/theme';
import { createPreviewServices } from './services';

const services = createPreviewServices();
window.wingcueFakes = services;

void loadAsync({
  [fonts.medium]: require('../../src/assets/fonts/Inter-Medium.ttf'),
  [fonts.bold]: require('../../src/assets/fonts/Inter-Bold.ttf'),
  [fonts.extraBold]: require('../../src/assets/fonts/Inter-ExtraBold.ttf'),
  [fonts.numeralMedium]: require('../../src/assets/fonts/BarlowSemiCondensed-Medium.ttf'),
  [fonts.numeralBold]: require('../../src/assets/fonts/BarlowSemiCondensed-Bold.ttf'),
}).then(() => registerRootComponent(createApp(services)));
