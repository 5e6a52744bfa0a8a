import type { Adapters } from '@/types/adapters';

import { expo } from '../../app.json';
import { createFakeCalendar } from './calendar.fake';
import { createFakeLocation } from './location.fake';
import { createFakeMail } from './mail.fake';
import { createFakeNetwork } from './network.fake';
import { createFakePushService, type FakePushService } from './push.fake';
import type { SimulatedDevice } from './simulated-device';
import { createFakeSystem } from './system.fake';

type FakeAdapters = Pick<
  Adapters,
  | 'appVersion'
  | 'system'
  | 'excludeFilesFromBackup'
  | 'clearAndroidCookies'
  | 'network'
  | 'location'
  | 'mail'
  | 'calendar'
> & { pushService: FakePushService };

/** The stand-ins that the browser preview and Jest share. */
export function createFakeAdapters(device: SimulatedDevice): FakeAdapters {
  return {
    appVersion: expo.version,
    system: createFakeSystem(device),
    excludeFilesFromBackup: () => Promise.resolve(),
    clearAndroidCookies: () => undefined,
    network: createFakeNetwork(device),
    location: createFakeLocation(device),
    mail: createFakeMail(device),
    calendar: createFakeCalendar(device),
    pushService: createFakePushService(device),
  };
}
