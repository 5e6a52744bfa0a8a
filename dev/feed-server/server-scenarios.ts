/** How the feed server answers a request, chosen by the request's `scenario` query parameter. */
export const SERVER_SCENARIOS = [
  'normal',
  'timeout',
  'serverError',
  'signInPage',
  'truncated',
  'lowerVersion',
] as const;
export type ServerScenario = (typeof SERVER_SCENARIOS)[number];

export function addScenarioToUrl(url: string, scenario: ServerScenario): string {
  if (scenario === 'normal') return url;
  const scenarioUrl = new URL(url);
  scenarioUrl.searchParams.set('scenario', scenario);
  return scenarioUrl.href;
}
