import { Controller, Get, Inject, UseGuards } from '@nestjs/common';
import { GameGuard } from '../game/game.guard';
import { SHARED_HOST } from '../game/hosts';
import { Caller } from '../game/parameters';
import type { Account } from '../state/Account';
import { StandInState } from '../state/StandInState';
import { toIsoDate } from '../utils/time';
import { ACTS, EPISODES, type Act } from '../world/seasons';
import { translateText } from '../world/text';
import { getActiveAct } from './activeAct';

const createSeason = (
  { id, name, startTime, endTime }: Act,
  type: string,
  isActive: boolean,
) => ({
  ID: id,
  Name: translateText(name),
  Type: type,
  StartTime: toIsoDate(startTime),
  EndTime: toIsoDate(endTime),
  IsActive: isActive,
});

@Controller({ host: SHARED_HOST })
@UseGuards(GameGuard)
export class ContentController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('content-service/v3/content')
  getContent(@Caller() account: Account) {
    const activeAct = getActiveAct(this.state, account);
    const activeEpisode = EPISODES.findLast(
      episode => episode.startTime <= activeAct.startTime,
    );
    return {
      DisabledIDs: [],
      Seasons: [
        ...EPISODES.map(episode =>
          createSeason(episode, 'episode', episode === activeEpisode),
        ),
        ...[...new Set([...ACTS, activeAct])].map(act =>
          createSeason(act, 'act', act === activeAct),
        ),
      ],
      Events: [],
    };
  }
}
