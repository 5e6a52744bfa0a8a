import { createStore, type StoreApi } from 'zustand';

import type { ConnectionType } from '@/types/network';

import type { ServerScenario } from '../feed-server/server-scenarios';

/** How the user answers a permission prompt; `blocked` is a denial that is not asked again. */
export const PERMISSION_ANSWERS = ['granted', 'denied', 'blocked'] as const;
type PermissionAnswer = (typeof PERMISSION_ANSWERS)[number];

export const LOCATION_RESULTS = [...PERMISSION_ANSWERS, 'servicesOff', 'timeout'] as const;

/** Something that the app handed to the operating system. */
export type DeviceActivity = {
  kind:
    | 'openUrl'
    | 'openSettings'
    | 'copyText'
    | 'announceMessage'
    | 'playHaptic'
    | 'composeMail'
    | 'addCalendarEvent';
  detail: string;
};

export type DeviceSettings = {
  clockOffsetMs: number;
  languageCodes: string[];
  fontScale: number;
  connectionType: ConnectionType;
  /** False previews a build without EXPO_PUBLIC_FEED_URL, from the next launch on. */
  hasFeedUrl: boolean;
  serverScenario: ServerScenario;
  position: { latitude: number; longitude: number };
  locationResult: (typeof LOCATION_RESULTS)[number];
  calendarPermission: PermissionAnswer;
  notificationPermission: PermissionAnswer;
  hasMailAccount: boolean;
  /** Whether the system settings open, and an app handles each link. */
  canOpenUrls: boolean;
  canCopyText: boolean;
  canScheduleReminders: boolean;
  canLoadMapTiles: boolean;
  /** Makes every write to the database or to a file fail. */
  isStorageFull: boolean;
  /** Delays every write to the database. */
  isStorageSlow: boolean;
  isScreenReaderEnabled: boolean;
};

type DeviceState = DeviceSettings & { resumeCount: number; activities: DeviceActivity[] };

/** The phone that every fake reads. Tests and the control panel change it with `setState`. */
export type SimulatedDevice = StoreApi<DeviceState>;

const DEFAULT_SETTINGS: DeviceSettings = {
  clockOffsetMs: 0,
  languageCodes: ['en'],
  fontScale: 1,
  connectionType: 'wifi',
  hasFeedUrl: true,
  serverScenario: 'normal',
  position: { latitude: 44.6712, longitude: -63.5772 },
  locationResult: 'granted',
  calendarPermission: 'granted',
  notificationPermission: 'granted',
  hasMailAccount: true,
  canOpenUrls: true,
  canCopyText: true,
  canScheduleReminders: true,
  canLoadMapTiles: true,
  isStorageFull: false,
  isStorageSlow: false,
  isScreenReaderEnabled: false,
};

export function createSimulatedDevice(settings: Partial<DeviceSettings> = {}): SimulatedDevice {
  return createStore<DeviceState>()(() => ({
    ...DEFAULT_SETTINGS,
    ...settings,
    resumeCount: 0,
    activities: [],
  }));
}

export function recordActivity(
  device: SimulatedDevice,
  kind: DeviceActivity['kind'],
  detail = '',
): void {
  device.setState(({ activities }) => ({ activities: [...activities, { kind, detail }] }));
}

/** Applies `settings` while the app is in the background, then brings it to the foreground. */
export function resumeDevice(
  device: SimulatedDevice,
  settings: Partial<DeviceSettings> = {},
): void {
  device.setState(({ resumeCount }) => ({ ...settings, resumeCount: resumeCount + 1 }));
}

export function assertCapability(
  device: SimulatedDevice,
  name: Extract<keyof DeviceSettings, `can${string}`>,
): void {
  if (!device.getState()[name]) throw new Error(`Simulated failure: ${name} is false`);
}

export function assertStorageAvailable(device: SimulatedDevice): void {
  if (device.getState().isStorageFull) throw new Error('Simulated failure: isStorageFull is true');
}

export function assertOnline(device: SimulatedDevice): void {
  if (device.getState().connectionType === 'offline')
    throw new Error('Simulated failure: connectionType is "offline"');
}
