import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useApplication } from '@/hooks/use-application';
import { navigateToRecord } from '@/lib/navigation';

/**
 * Returns a setter for the id of the one PDF that opens as soon as it is saved. Leaving the screen
 * clears the id, so that a viewer never opens over something else.
 */
export function useOpenWhenSaved(): (id: string | null) => void {
  const { downloads } = useApplication().stores;
  const pendingIdRef = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = downloads.subscribe(({ savedPdfs }) => {
        const id = pendingIdRef.current;
        if (id === null || !savedPdfs.has(id)) return;
        pendingIdRef.current = null;
        navigateToRecord('/pdf', id);
      });
      return () => {
        unsubscribe();
        pendingIdRef.current = null;
      };
    }, [downloads]),
  );

  return (id) => {
    pendingIdRef.current = id;
  };
}
