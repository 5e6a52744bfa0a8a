import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { DeviceActivity, SimulatedDevice } from '../fakes/simulated-device';

const DISPLAY_DURATION_MS = 6000;

const ACTIVITY_TITLES: Partial<Record<DeviceActivity['kind'], string>> = {
  openUrl: 'A phone would open',
  openSettings: 'A phone would open its settings',
  composeMail: 'A phone would open this mail draft',
  addCalendarEvent: 'A phone would add to its calendar',
};

/** Shows what a phone would have handed to another app. */
export function ActivityNotice({ device }: { device: SimulatedDevice }): ReactElement | null {
  const activity = useStore(device, (state) =>
    state.activities.findLast(({ kind }) => kind in ACTIVITY_TITLES),
  );
  const [expiredActivity, setExpiredActivity] = useState<DeviceActivity>();

  useEffect(() => {
    const timer = setTimeout(() => setExpiredActivity(activity), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [activity]);

  if (!activity || activity === expiredActivity) return null;
  return (
    <output className="pointer-events-none absolute inset-x-3 top-3 rounded-2xl bg-night p-4 font-normal text-[14px] wrap-anywhere whitespace-pre-wrap text-night-foreground shadow-xl">
      <div className="font-bold text-lamp">{ACTIVITY_TITLES[activity.kind]}</div>
      {activity.detail}
    </output>
  );
}
