import type { Role } from '../deployment';
import type { Stage } from '../deployment-stage';

type StageItem = { stage: Stage; targetRole?: Role; order?: number };

/** Returns every item of `stage`: those for `role`, then those for everyone, then the rest. */
export function selectStageItems<Item extends StageItem>(
  items: readonly Item[],
  stage: Stage,
  role: Role,
): Item[] {
  const rankedRoles = [role, undefined];
  function getRank({ targetRole }: Item): number {
    return rankedRoles.includes(targetRole) ? rankedRoles.indexOf(targetRole) : rankedRoles.length;
  }

  return items
    .filter((item) => item.stage === stage)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || (first.order ?? 0) - (second.order ?? 0),
    );
}
