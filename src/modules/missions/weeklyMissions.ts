import { sumBy } from '../../utils/collections';
import type { CatalogueTable, RowsByTable } from '../catalogue/types';
import type { AssignedMission } from '../pass/types';
import { formatObjective } from './objectiveText';
import type { Mission, WeeklyMissions } from './types';

type MissionDefinition = RowsByTable['missions'];
type ObjectiveTable = CatalogueTable<RowsByTable['objectives']>;

/** Some missions have no title of their own, only their objectives' text. */
const getTitle = (
  definition: MissionDefinition,
  objectiveTable: ObjectiveTable | undefined,
) =>
  definition.name ||
  definition.objectives
    .map(({ id, target }) =>
      formatObjective(objectiveTable?.findRow(id)?.template ?? '', target),
    )
    .filter(Boolean)
    .join(' · ');

const getTarget = ({ objectives, target }: MissionDefinition) =>
  sumBy(objectives, objective => objective.target) || target;

/** Keeps the missions that the catalogue lacks, since a new act's weekly ones are among them. */
export const listWeeklyMissions = (
  assignedMissions: readonly AssignedMission[],
  missionTable: CatalogueTable<MissionDefinition>,
  objectiveTable: ObjectiveTable | undefined,
): Mission[] =>
  assignedMissions
    .flatMap(({ id, objectives, isComplete, expiresAt }) => {
      const definition = missionTable.findRow(id);
      if (definition && !definition.isWeekly) {
        return [];
      }
      const target = (definition && getTarget(definition)) || null;
      const count = sumBy(objectives, objective => objective.progress);
      const maxProgress = target ?? count;

      return {
        id,
        title: (definition && getTitle(definition, objectiveTable)) || null,
        progress: isComplete ? maxProgress : Math.min(count, maxProgress),
        target,
        xp: definition?.xp || null,
        isComplete,
        expiresAt,
      };
    })
    .sort(
      (first, second) => Number(first.isComplete) - Number(second.isComplete),
    );

/** The time to the next refill, or else to the first expiry. Null when neither is ahead. */
export const getMissionTimer = (
  { missions, refillsAt }: WeeklyMissions,
  now: number,
) => {
  if (refillsAt !== null && refillsAt > now) {
    return { kind: 'refill', remainingMs: refillsAt - now } as const;
  }
  const expiryTimes = missions
    .flatMap(mission => mission.expiresAt ?? [])
    .filter(expiresAt => expiresAt > now);

  return expiryTimes.length > 0
    ? ({ kind: 'expiry', remainingMs: Math.min(...expiryTimes) - now } as const)
    : null;
};
