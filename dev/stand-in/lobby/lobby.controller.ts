import { Controller, Get, Inject, Param, UseGuards } from '@nestjs/common';
import { createNotFoundError } from '../game/errors';
import { GameGuard } from '../game/game.guard';
import { LIVE_GAME_HOST } from '../game/hosts';
import { Caller } from '../game/parameters';
import { getMatchMap, getTeamIds, TEAM_SIZE } from '../matches/roster';
import type { Account } from '../state/Account';
import { StandInState } from '../state/StandInState';
import { getModePath } from '../world/queues';
import { listLobbyPlayers, LOBBY_QUEUE_ID, type LobbyPhase } from './lobby';
import { createLobbyLoadouts } from './lobbyLoadouts';

/** The value of every secret field, so that a test can search stored data for it. */
const LOBBY_SECRET = 'stand-in-lobby-secret';
const SELECTION_STATES = ['locked', 'locked', 'selected', 'locked', ''];

const requirePhase = (
  account: Account,
  phase: LobbyPhase,
  matchId = account.getLiveMatchId(),
) => {
  if (account.lobbyPhase !== phase || matchId !== account.getLiveMatchId()) {
    throw createNotFoundError();
  }
};

const createPresence = (account: Account, phase: LobbyPhase) => {
  requirePhase(account, phase);
  return {
    Subject: account.puuid,
    MatchID: account.getLiveMatchId(),
    Version: 1,
  };
};

@Controller({ host: LIVE_GAME_HOST })
@UseGuards(GameGuard)
export class LobbyController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('pregame/v1/players/:ownPuuid')
  getPregamePlayer(@Caller() account: Account) {
    return createPresence(account, 'agentSelect');
  }

  @Get('core-game/v1/players/:ownPuuid')
  getCoreGamePlayer(@Caller() account: Account) {
    return createPresence(account, 'inGame');
  }

  @Get('pregame/v1/matches/:matchId')
  getPregameMatch(
    @Caller() account: Account,
    @Param('matchId') matchId: string,
  ) {
    const allyTeam = {
      TeamID: getTeamIds(matchId).ownTeamId,
      Players: this.listPregameAllies(account, matchId).map(
        (player, index) => ({
          Subject: player.puuid,
          CharacterID: SELECTION_STATES[index] ? player.agentId : '',
          CharacterSelectionState: SELECTION_STATES[index],
          CompetitiveTier: 0,
          PlayerIdentity: player.identity,
        }),
      ),
    };
    return {
      ID: matchId,
      Teams: [allyTeam],
      AllyTeam: allyTeam,
      EnemyTeam: null,
      EnemyTeamSize: TEAM_SIZE,
      EnemyTeamLockCount: 3,
      PregameState: 'character_select_active',
      MapID: getMatchMap(matchId).url,
      Mode: getModePath(LOBBY_QUEUE_ID),
      QueueID: LOBBY_QUEUE_ID,
      ProvisioningFlowID: 'Matchmaking',
      IsRanked: true,
      PhaseTimeRemainingNS: 62e9,
      TeamMatchToken: LOBBY_SECRET,
    };
  }

  @Get('pregame/v1/matches/:matchId/loadouts')
  getPregameLoadouts(
    @Caller() account: Account,
    @Param('matchId') matchId: string,
  ) {
    const loadouts = createLobbyLoadouts(
      this.listPregameAllies(account, matchId),
    );
    return {
      Loadouts: loadouts.map(({ Loadout }) => Loadout),
      LoadoutsValid: true,
    };
  }

  @Get('core-game/v1/matches/:matchId')
  getCoreGameMatch(
    @Caller() account: Account,
    @Param('matchId') matchId: string,
  ) {
    requirePhase(account, 'inGame', matchId);
    return {
      MatchID: matchId,
      State: 'IN_PROGRESS',
      MapID: getMatchMap(matchId).url,
      ModeID: getModePath(LOBBY_QUEUE_ID),
      ProvisioningFlow: 'Matchmaking',
      MatchmakingData: { QueueID: LOBBY_QUEUE_ID, IsRanked: true },
      ConnectionDetails: { PlayerKey: LOBBY_SECRET },
      TeamMatchToken: LOBBY_SECRET,
      Players: listLobbyPlayers(this.state, account).map(player => ({
        Subject: player.puuid,
        TeamID: player.teamId,
        CharacterID: player.agentId,
        PlayerIdentity: player.identity,
        IsCoach: false,
      })),
    };
  }

  @Get('core-game/v1/matches/:matchId/loadouts')
  getCoreGameLoadouts(
    @Caller() account: Account,
    @Param('matchId') matchId: string,
  ) {
    requirePhase(account, 'inGame', matchId);
    return {
      Loadouts: createLobbyLoadouts(listLobbyPlayers(this.state, account)),
    };
  }

  private listPregameAllies(account: Account, matchId: string) {
    requirePhase(account, 'agentSelect', matchId);
    if (account.config.isPregameEnding) {
      throw createNotFoundError();
    }
    return listLobbyPlayers(this.state, account).slice(0, TEAM_SIZE);
  }
}
