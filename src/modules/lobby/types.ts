import type { PlayerName } from '../players/types';

export type LobbyPhase = 'agentSelect' | 'inGame';

export interface LobbyPlayer {
  puuid: string;
  teamId: string;
  /** Null until the player picks one. */
  agentId: string | null;
  isLockedIn: boolean;
  /** Null when the player hides it. */
  level: number | null;
  /** The name and the matches of a hidden player must never be requested. */
  isHidden: boolean;
}

export interface NamedPlayer extends LobbyPlayer {
  isSelf: boolean;
  /** Null for a hidden player, and until the names are loaded. */
  name: PlayerName | null;
}

export interface RosterPlayer extends NamedPlayer {
  /** Null until the rank is loaded. */
  tier: number | null;
}

export interface Lobby {
  phase: LobbyPhase;
  matchId: string;
  mapId: string | null;
  /** Empty for a custom game. */
  queueId: string;
  /** In agent select, only the player's own team. */
  players: LobbyPlayer[];
  /** All that is known of the opponents in agent select; null in game. */
  opponentSlots: { count: number; lockedCount: number } | null;
}

export interface LobbyState {
  lobby: Lobby | null;
  /** A finished match or a practice range that the player is still listed in. */
  inactiveMatchId?: string;
}

export interface EquippedWeapon {
  weaponId: string;
  skinId: string | null;
  variantId: string | null;
  charmId: string | null;
}

export interface PlayerLoadout {
  /** Null when the response does not say whose loadout this is. */
  puuid: string | null;
  weapons: EquippedWeapon[];
}
