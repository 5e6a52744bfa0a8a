import { useShallow } from 'zustand/react/shallow';

import { type DeploymentDates, NO_DATES, type Role } from '@/domain/deployment';
import { calculateStage, type Stage } from '@/domain/deployment-stage';

import { useAppStore } from './use-application';

/** Keeps its identity when another field changes, such as the clock mode. */
export function useDeploymentDates(): DeploymentDates {
  return useAppStore(
    'deployment',
    useShallow((state) => {
      const { startAt, returnAt } = state.deployment ?? NO_DATES;
      return { startAt, returnAt };
    }),
  );
}

export function useCurrentStage(): Stage {
  const dates = useDeploymentDates();
  return useAppStore('environment', (state) => calculateStage(dates, state.now));
}

export function useRole(): Role {
  return useAppStore('deployment', (state) => state.deployment?.role ?? 'family');
}
