import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

import { connectEmulators } from '../connectEmulators';
import { DEFAULT_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST, shiftPorts } from '../environment';

const services = createDeviceServices(FIREBASE_OPTIONS);

// The emulators run on the machine that serves the bundle.
const [host = LOOPBACK_HOST, port = DEFAULT_PORTS.phone] = Constants.expoConfig?.hostUri?.split(':') ?? [];
connectEmulators(services.firebase, host, shiftPorts(Number(port) - DEFAULT_PORTS.phone));

registerRootComponent(() => createElement(App, { services }));
