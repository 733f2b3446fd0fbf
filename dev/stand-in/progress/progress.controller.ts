import { Controller, Get, Inject, Param, UseGuards } from '@nestjs/common';
import { createNotFoundError } from '../game/errors';
import { GameGuard } from '../game/game.guard';
import { PLAYER_DATA_HOST } from '../game/hosts';
import { Caller } from '../game/parameters';
import type { Account } from '../state/Account';
import { StandInState } from '../state/StandInState';
import { sumBy } from '../utils/collections';
import { getPeriod, toIsoDate } from '../utils/time';
import { MISSIONS } from '../world/missions';
import {
  getLevelForTotalXp,
  getPassId,
  getTotalXpForLevel,
} from '../world/passes';
import { getActAt } from '../world/seasons';
import { getActiveAct } from './activeAct';

const PREVIOUS_PASS_LEVEL = 48;

const createContract = (actId: string, totalXp: number) => {
  const level = getLevelForTotalXp(totalXp);
  return {
    ContractDefinitionID: getPassId(actId),
    ContractProgression: { TotalProgressionEarned: totalXp },
    ProgressionLevelReached: level,
    ProgressionTowardsNextLevel: totalXp - getTotalXpForLevel(level),
  };
};

@Controller({ host: PLAYER_DATA_HOST })
@UseGuards(GameGuard)
export class ProgressController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('contracts/v1/contracts/:ownPuuid')
  getContracts(@Caller() account: Account) {
    const act = getActiveAct(this.state, account);
    const hasPlayed = account.getMatches().length > 0;
    const previousPassXp = hasPlayed
      ? getTotalXpForLevel(PREVIOUS_PASS_LEVEL)
      : 0;
    const refillTime = getPeriod(this.state.getTime(), 7, 2).endTime;

    return {
      Version: 1,
      Subject: account.puuid,
      Contracts: [
        createContract(getActAt(act.startTime - 1).id, previousPassXp),
        createContract(act.id, account.getPassXp()),
      ].filter(
        contract => contract.ContractProgression.TotalProgressionEarned > 0,
      ),
      Missions: MISSIONS.map(({ id, objectiveId, progress, target }) => ({
        ID: id,
        Objectives: { [objectiveId]: hasPlayed ? progress : 0 },
        Complete: hasPlayed && progress >= target,
        ExpirationTime: toIsoDate(act.endTime),
      })),
      MissionMetadata: {
        NPECompleted: true,
        WeeklyRefillTime: account.config.omitsRefillTime
          ? undefined
          : toIsoDate(refillTime),
      },
    };
  }

  @Get('contracts/v1/players/:ownPuuid/matches/:matchId')
  getMatchXp(@Caller() account: Account, @Param('matchId') matchId: string) {
    const matches = account.getMatches();
    const matchIndex = matches.findIndex(({ id }) => id === matchId);
    const match = matches[matchIndex];
    const act = getActiveAct(this.state, account);
    if (!match || match.startTime < act.startTime) {
      throw createNotFoundError();
    }

    const passId = getPassId(act.id);
    const totalXpAfter =
      account.getPassXp() - sumBy(matches.slice(0, matchIndex), ({ xp }) => xp);
    return {
      ID: match.id,
      CreatedAt: toIsoDate(match.startTime),
      StartTime: match.startTime,
      XPGrants: {
        GamePlayed: 0,
        GameWon: 0,
        RoundPlayed: match.xp - 1000,
        RoundWon: 1000,
        Missions: null,
        NumAFKRounds: 0,
      },
      ContractDeltas:
        totalXpAfter >= match.xp
          ? {
              [passId]: {
                ID: passId,
                TotalXPBefore: totalXpAfter - match.xp,
                TotalXPAfter: totalXpAfter,
              },
            }
          : null,
      MissionDeltas: null,
      RewardGrants: null,
    };
  }

  @Get('account-xp/v1/players/:ownPuuid')
  getAccountXp(@Caller() account: Account) {
    return {
      Version: 1,
      Subject: account.puuid,
      Progress: { Level: account.config.accountLevel, XP: 1840 },
      History: account
        .getMatches()
        .slice(0, 20)
        .map(({ id }) => ({ ID: id, XPDelta: 400 })),
    };
  }
}
