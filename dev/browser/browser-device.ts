import {
  createSimulatedDevice,
  resumeDevice,
  type SimulatedDevice,
} from '../fakes/simulated-device';
import { DEVICE_STORAGE_KEY } from './storage-keys';

declare global {
  interface Window {
    /** The browser tests' access to the simulated phone. */
    simulatedDevice: SimulatedDevice;
  }
}

function applyFontScale(fontScale: number): void {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
}

/** A simulated phone that keeps its settings across a reload and follows the browser's state. */
export function createBrowserDevice(): SimulatedDevice {
  const device = createSimulatedDevice({
    ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'),
    languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
  });

  applyFontScale(device.getState().fontScale);
  device.subscribe(({ activities: _activities, ...settings }) => {
    localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(settings));
    applyFontScale(settings.fontScale);
  });

  window.addEventListener('offline', () => device.setState({ connectionType: 'offline' }));
  window.addEventListener('online', () => device.setState({ connectionType: 'wifi' }));
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) resumeDevice(device);
  });

  window.simulatedDevice = device;
  return device;
}
