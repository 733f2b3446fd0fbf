import { getDayStart, toIsoDate } from '../utils/time';
import { readCapture } from './captures';

/** The act of the contracts capture, which the captured catalogue also knows. */
const ACTIVE_ACT_ID = '0981a882-4e7d-371a-70c4-c3b4f46c504a';

type CapturedSeason = {
  uuid: string;
  displayName: string;
  parentUuid: string | null;
  startTime: string;
  endTime: string;
};

type CapturedMmr = {
  LatestCompetitiveUpdate: { SeasonID: string };
  QueueSkills: {
    competitive: { SeasonalInfoBySeasonID: Record<string, object> };
  };
};

/** The content service has no capture, so its reply is built from the catalogue's seasons. */
export const createCapturedContent = () => {
  const seasons = readCapture<{ data: CapturedSeason[] }>(
    'catalogue/seasons',
  ).data;
  const activeEpisodeId = seasons.find(
    ({ uuid }) => uuid === ACTIVE_ACT_ID,
  )?.parentUuid;
  return {
    Seasons: seasons.map(season => {
      const isActive = [ACTIVE_ACT_ID, activeEpisodeId].includes(season.uuid);
      return {
        ID: season.uuid,
        Name: season.displayName,
        Type: season.parentUuid ? 'act' : 'episode',
        StartTime: season.startTime,
        EndTime: isActive ? toIsoDate(getDayStart(33)) : season.endTime,
        IsActive: isActive,
      };
    }),
  };
};

/** The rank capture is newer than the others, so its latest act is copied to the active one. */
export const createCapturedMmr = (puuid?: string) => {
  const mmr = readCapture<CapturedMmr>('publisher/mmr/platinum-2026-07');
  const acts = mmr.QueueSkills.competitive.SeasonalInfoBySeasonID;
  acts[ACTIVE_ACT_ID] = {
    ...acts[mmr.LatestCompetitiveUpdate.SeasonID],
    SeasonID: ACTIVE_ACT_ID,
  };
  return { ...mmr, Subject: puuid };
};
