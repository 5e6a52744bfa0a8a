import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/create-device-adapters';
import { ApplicationRoot } from '@/bootstrap/application-root';

const adapters = createDeviceAdapters();

registerRootComponent(() => <ApplicationRoot adapters={adapters} />);
