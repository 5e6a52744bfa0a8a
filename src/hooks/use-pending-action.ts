import { useRef, useState } from 'react';

import { runInBackground } from '@/lib/logger';

type PendingAction = { isPending: boolean; startAction: () => void };

/** Runs `action` one call at a time, so that the second tap of a double tap does nothing. */
export function usePendingAction(action: () => Promise<unknown>): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // State lags a render behind, and both taps can arrive before that render.
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, startAction: () => runInBackground('Action', runAction()) };
}
