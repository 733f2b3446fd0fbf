import { createRoster } from '../matches/roster';
import type { Account } from '../state/Account';
import type { StandInState } from '../state/StandInState';

export type LobbyPhase = 'none' | 'agentSelect' | 'inGame';

export const LOBBY_QUEUE_ID = 'competitive';

/** Roster indexes: one ally and one opponent hide their names, and two players their levels. */
const INCOGNITO_INDEXES = [3, 7];
const HIDDEN_LEVEL_INDEXES = [3, 8];
const MISSING_LOADOUT_INDEX = 1;

/** The players of the match that `account` is in, or will enter next. */
export const listLobbyPlayers = (state: StandInState, account: Account) =>
  createRoster(account.getLiveMatchId(), account.puuid, LOBBY_QUEUE_ID).map(
    (participant, index) => {
      const player = state.getAccount(participant.puuid);
      const { loadout } = player.getInventory();
      const agentId = participant.agent.id;
      return {
        ...participant,
        agentId: account.config.hasUpperCaseAgentIds
          ? agentId.toUpperCase()
          : agentId,
        tier: player.config.tier,
        guns:
          account.config.hasLobbyPlayerWithoutLoadout &&
          index === MISSING_LOADOUT_INDEX
            ? null
            : loadout.Guns,
        identity: {
          ...loadout.Identity,
          Subject: player.puuid,
          AccountLevel: player.config.accountLevel,
          Incognito: loadout.Incognito || INCOGNITO_INDEXES.includes(index),
          HideAccountLevel:
            loadout.Identity.HideAccountLevel ||
            HIDDEN_LEVEL_INDEXES.includes(index),
        },
      };
    },
  );

export type LobbyPlayer = ReturnType<typeof listLobbyPlayers>[number];
