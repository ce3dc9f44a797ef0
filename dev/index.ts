import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { createEmulatedServices } from './emulated-services';
import { stackAt } from './stack/stack';

// The emulators run beside whatever served this bundle, which a phone knows by its LAN address.
const server = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${server}`);
const services = createEmulatedServices(stackAt(hostname, Number(port)));

registerRootComponent(() => createElement(App, { services }));
