import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';
import { readFirebaseOptions } from '@/device/firebaseOptions';

const services = createDeviceServices(readFirebaseOptions());

registerRootComponent(() => createElement(App, { services }));
