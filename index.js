// Importing expo first installs the WHATWG URL class that the app relies on.
import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { createNativeServices } from './src/services/native';

/* global process */
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

registerRootComponent(createApp(createNativeServices(serverUrl)));
