export const ROLES = ['family', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const CLOCK_MODES = ['days', 'dhm', 'weeksDays', 'percent', 'sinceStart'] as const;
export type ClockMode = (typeof CLOCK_MODES)[number];

export type DeploymentDates = { startAt: Date | null; returnAt: Date | null };

export type Deployment = DeploymentDates & {
  id: string;
  title: string;
  role: Role;
  clockMode: ClockMode;
  /** A name inside the photo directory, whose absolute path changes on iOS updates. */
  photoFileName: string | null;
  createdAt: Date;
};

export const NO_DATES: DeploymentDates = { startAt: null, returnAt: null };
