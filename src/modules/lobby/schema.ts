import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  optionalIdSchema,
  textSchema,
} from '../../services/api/schema';
import type { Lobby, LobbyPlayer } from './types';

const SPECTATOR_TEAM_ID = 'neutral';

export const liveMatchIdSchema = z
  .object({ MatchID: idSchema })
  .transform(body => body.MatchID);

const playerSchema = z.object({
  Subject: idSchema,
  CharacterID: optionalIdSchema,
  // Only agent select reports it.
  CharacterSelectionState: z.string().default('locked'),
  PlayerIdentity: z.object({
    AccountLevel: z.number().catch(0),
    // An unreadable flag must not reveal a name.
    Incognito: z.boolean().catch(true),
    HideAccountLevel: z.boolean().nullish(),
  }),
});

const toLobbyPlayer = (
  { PlayerIdentity: identity, ...row }: z.infer<typeof playerSchema>,
  teamId: string,
): LobbyPlayer => ({
  puuid: row.Subject,
  teamId,
  agentId: row.CharacterID,
  isLockedIn: row.CharacterSelectionState === 'locked',
  level: identity.HideAccountLevel ? null : identity.AccountLevel || null,
  isHidden: identity.Incognito,
});

/** `EnemyTeam` is left unread: it can fill before the game itself shows the opponents. */
export const agentSelectSchema = z
  .object({
    ID: idSchema,
    MapID: optionalIdSchema,
    QueueID: textSchema,
    AllyTeam: z
      .object({ TeamID: idSchema, Players: createListSchema(playerSchema) })
      .transform(team =>
        team.Players.map(row => toLobbyPlayer(row, team.TeamID)),
      )
      .nullable(),
    EnemyTeamSize: z.number().catch(0),
    EnemyTeamLockCount: z.number().catch(0),
  })
  .transform((body): Lobby => ({
    phase: 'agentSelect',
    matchId: body.ID,
    mapId: body.MapID,
    queueId: body.QueueID,
    players: body.AllyTeam ?? [],
    opponentSlots: {
      count: body.EnemyTeamSize,
      lockedCount: body.EnemyTeamLockCount,
    },
  }));

/** Null for a finished match and for the practice range. */
export const inGameSchema = z
  .object({
    MatchID: idSchema,
    State: z.enum(['IN_PROGRESS', 'POST_GAME', 'CLOSED']),
    MapID: optionalIdSchema,
    ProvisioningFlow: textSchema,
    MatchmakingData: z.object({ QueueID: textSchema }).nullish(),
    Players: createListSchema(
      playerSchema.extend({ TeamID: idSchema, IsCoach: z.boolean().nullish() }),
    ),
  })
  .transform((body): Lobby | null =>
    body.State === 'IN_PROGRESS' && body.ProvisioningFlow !== 'ShootingRange'
      ? {
          phase: 'inGame',
          matchId: body.MatchID,
          mapId: body.MapID,
          queueId: body.MatchmakingData?.QueueID ?? '',
          players: body.Players.filter(
            row => !row.IsCoach && row.TeamID !== SPECTATOR_TEAM_ID,
          ).map(row => toLobbyPlayer(row, row.TeamID)),
          opponentSlots: null,
        }
      : null,
  );
