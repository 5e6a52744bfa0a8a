import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApplication } from './use-application';

/** Updates the current time on each multiple of `intervalMs`, while the screen has focus. */
export function useClockTick(intervalMs: number): void {
  const { environment } = useApplication().stores;

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function handleTick(): void {
        environment.getState().refreshEnvironment();
        const elapsedMs = environment.getState().now.getTime() % intervalMs;
        timer = setTimeout(handleTick, intervalMs - elapsedMs);
      }
      handleTick();
      return () => clearTimeout(timer);
    }, [environment, intervalMs]),
  );
}
