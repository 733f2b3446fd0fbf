import { createUuid } from '../utils/random';
import { getDayStart, toIsoDate } from '../utils/time';
import { CURRENT_RANK_TABLE_ID } from '../world/ids';
import { MISSIONS } from '../world/missions';
import { createPassChapters, getPassId } from '../world/passes';
import { ACTS, EPISODES, type Act } from '../world/seasons';
import type { TableContext } from './fields';

const CURRENT_RANK_TABLE_START = Date.UTC(2022, 5, 21);

const createDateFields = ({ startTime, endTime }: Act) => ({
  startTime: toIsoDate(startTime),
  endTime: toIsoDate(endTime),
});

export const createSeasonsTable = ({ translate }: TableContext) =>
  EPISODES.flatMap(episode => [
    ...episode.acts.map(act => ({
      uuid: act.id,
      displayName: translate(act.name),
      title:
        episode.endTime > getDayStart(0)
          ? `${translate(episode.name)} // ${translate(act.name)}`
          : null,
      type: 'EAresSeasonType::Act',
      ...createDateFields(act),
      parentUuid: episode.id,
    })),
    {
      uuid: episode.id,
      displayName: translate(episode.name),
      title: null,
      type: null,
      ...createDateFields(episode),
      parentUuid: null,
    },
  ]);

export const createCompetitiveSeasonsTable = () =>
  ACTS.map(act => ({
    uuid: createUuid('competitiveSeason', act.id),
    ...createDateFields(act),
    seasonUuid: act.id,
    competitiveTiersUuid:
      act.startTime < CURRENT_RANK_TABLE_START
        ? createUuid('rankTable', 3)
        : CURRENT_RANK_TABLE_ID,
    borders: null,
  }));

export const createContractsTable = ({ translate }: TableContext) =>
  EPISODES.flatMap(episode =>
    episode.acts.map(act => ({
      uuid: getPassId(act.id),
      displayName: `${translate(episode.name)}: ${translate(act.name)}`,
      displayIcon: null,
      content: {
        relationType: 'Season',
        relationUuid: act.id,
        chapters: createPassChapters(act.id),
        premiumVPCost: 1000,
      },
    })),
  );

export const createMissionsTable = ({ translate }: TableContext) => {
  const dates = {
    activationDate: toIsoDate(getDayStart(-30)),
    expirationDate: toIsoDate(getDayStart(33)),
  };
  return [
    ...MISSIONS.map(mission => ({
      uuid: mission.id,
      displayName: null,
      title: translate(mission.title),
      type: 'EAresMissionType::Weekly',
      xpGrant: mission.xp,
      progressToComplete: mission.target,
      ...dates,
      tags: null,
      objectives: [
        { objectiveUuid: mission.objectiveId, value: mission.target },
      ],
    })),
    {
      uuid: createUuid('mission', 'blank'),
      displayName: null,
      title: null,
      type: null,
      xpGrant: 0,
      progressToComplete: 1,
      ...dates,
      tags: null,
      objectives: null,
    },
  ];
};

export const createObjectivesTable = ({ translate }: TableContext) =>
  MISSIONS.map(mission => ({
    uuid: mission.objectiveId,
    directive: translate(mission.directive).replace(
      'headshots',
      '{Num}|plural(one=headshot,other=headshots)',
    ),
  }));
