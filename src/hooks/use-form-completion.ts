import { useEffect, useRef, useState } from 'react';

import { navigateBack } from '@/lib/navigation';

import { useWrite } from './use-write';

type FormCompletion = {
  isCompleted: boolean;
  /**
   * Runs `write`, then leaves the screen with `navigate`. A failure is shown and the form stays.
   * Calls made during or after a successful write do nothing, so a double tap writes once.
   */
  completeForm: <Result>(
    write: () => Promise<Result>,
    navigate?: (result: Result) => void,
  ) => Promise<void>;
};

export function useFormCompletion(): FormCompletion {
  const awaitWrite = useWrite();
  const isLockedRef = useRef(false);
  const [completion, setCompletion] = useState<{ leaveScreen: () => void } | null>(null);

  // Navigation waits for the render that lifts the guard on unsaved changes.
  useEffect(() => {
    completion?.leaveScreen();
  }, [completion]);

  return {
    isCompleted: completion !== null,
    async completeForm(write, navigate = navigateBack) {
      if (isLockedRef.current) return;
      isLockedRef.current = true;
      isLockedRef.current = await awaitWrite(
        write().then((result) => setCompletion({ leaveScreen: () => navigate(result) })),
      );
    },
  };
}
