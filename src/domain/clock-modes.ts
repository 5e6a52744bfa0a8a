import { CLOCK_MODES, type ClockMode, type DeploymentDates } from './deployment';

export function listEnabledModes({ startAt, returnAt }: DeploymentDates): readonly ClockMode[] {
  if (startAt && returnAt) return CLOCK_MODES;
  if (returnAt) return ['days', 'dhm', 'weeksDays'];
  if (startAt) return ['sinceStart'];
  return [];
}

/** Returns `mode`, or the first enabled mode when `dates` disables `mode`. */
export function resolveClockMode(dates: DeploymentDates, mode: ClockMode): ClockMode {
  const enabledModes = listEnabledModes(dates);
  return enabledModes.includes(mode) ? mode : (enabledModes[0] ?? mode);
}

export function getNextClockMode(dates: DeploymentDates, mode: ClockMode): ClockMode {
  const enabledModes = listEnabledModes(dates);
  return enabledModes[(enabledModes.indexOf(mode) + 1) % enabledModes.length] ?? mode;
}
