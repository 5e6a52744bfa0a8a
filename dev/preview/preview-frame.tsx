import boldFont from '@assets/fonts/Figtree-Bold.ttf';
import extraBoldFont from '@assets/fonts/Figtree-ExtraBold.ttf';
import mediumFont from '@assets/fonts/Figtree-Medium.ttf';
import regularFont from '@assets/fonts/Figtree-Regular.ttf';
import semiBoldFont from '@assets/fonts/Figtree-SemiBold.ttf';
import { useFonts } from 'expo-font';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { SimulatedDevice } from '../fakes/simulated-device';
import { ActivityNotice } from './activity-notice';
import { ControlPanel } from './control-panel';

// A phone build embeds these through the expo-font config plugin.
const FONTS = {
  'Figtree-Regular': regularFont,
  'Figtree-Medium': mediumFont,
  'Figtree-SemiBold': semiBoldFont,
  'Figtree-Bold': boldFont,
  'Figtree-ExtraBold': extraBoldFont,
};

const LOCK_NOTICE_DELAY_MS = 1000;

type LockStatus = 'pending' | 'blocked' | 'held';

/** Only one tab can open the browser's database, so each tab waits for a lock that it never releases. */
function useDatabaseLock(): LockStatus {
  const [status, setStatus] = useState<LockStatus>('pending');
  useEffect(() => {
    const timer = setTimeout(() => setStatus('blocked'), LOCK_NOTICE_DELAY_MS);
    void navigator.locks.request('porchlight-database', () => {
      clearTimeout(timer);
      setStatus('held');
      return new Promise(() => undefined);
    });
  }, []);
  return status;
}

type PreviewFrameProps = { device: SimulatedDevice; children: ReactNode };

/** Fills a narrow window with the app. A wide one shows it at phone size beside the control panel. */
export function PreviewFrame({ device, children }: PreviewFrameProps): ReactElement {
  const [areFontsLoaded] = useFonts(FONTS);
  const lockStatus = useDatabaseLock();

  return (
    <div className="flex size-full items-center justify-center gap-8 bg-border md:p-4">
      <main className="relative flex size-full flex-col overflow-hidden bg-background md:max-h-211 md:w-97.5 md:rounded-[28px]">
        {lockStatus === 'held' && areFontsLoaded && children}
        {lockStatus === 'blocked' && (
          <p className="m-auto p-8 text-center font-semibold text-foreground">
            Porchlight is open in another tab. Close that tab to continue here.
          </p>
        )}
        <ActivityNotice device={device} />
      </main>
      <ControlPanel device={device} />
    </div>
  );
}
