import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';

import { ApplicationRoot } from '@/bootstrap/application-root';

import { createBrowserDevice } from './browser/browser-device';
import { createBrowserAdapters } from './browser/create-browser-adapters';
import { PreviewFrame } from './preview/preview-frame';

const device = createBrowserDevice();
const adapters = createBrowserAdapters(device);

registerRootComponent(() => (
  <PreviewFrame device={device}>
    <ApplicationRoot adapters={adapters} />
  </PreviewFrame>
));
