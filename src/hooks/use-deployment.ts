import { type DeploymentDates, NO_DATES, type Role } from '@/domain/deployment';
import { calculateStage, type Stage } from '@/domain/deployment-stage';

import { useAppStore } from './use-application';

export function useDeploymentDates(): DeploymentDates {
  return useAppStore('deployment', (state) => state.deployment ?? NO_DATES);
}

export function useCurrentStage(): Stage {
  const dates = useDeploymentDates();
  return useAppStore('environment', (state) => calculateStage(dates, state.now));
}

export function useRole(): Role {
  return useAppStore('deployment', (state) => state.deployment?.role ?? 'family');
}
