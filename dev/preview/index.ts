import './preview.css';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { createElement } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './createPreviewServices';
import { PreviewFrame } from './PreviewFrame';
import { standIns } from './standIns';

const services = createPreviewServices();

// For browser tests and the developer console.
Object.assign(window, { openRoute: router.push, standIns });

registerRootComponent(() => createElement(PreviewFrame, null, createElement(App, { services })));
