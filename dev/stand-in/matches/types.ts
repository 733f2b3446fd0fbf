import type { Agent } from '../world/agents';
import type { QueueId } from '../world/queues';
import type { Rating } from '../world/ranks';

export type Outcome = 'win' | 'loss' | 'draw';

/** What a match must turn out as, from its owner's side. */
export type MatchResult = {
  queueId: QueueId;
  outcome: Outcome;
  isSurrendered?: boolean;
  hasOwnAce?: boolean;
};

/** The seed of a match; its details are generated from this on demand. */
export type Match = MatchResult & {
  id: string;
  ownerPuuid: string;
  startTime: number;
  ratingBefore: Rating;
  ratingAfter: Rating;
  ratingEarned: number;
  xp: number;
};

export type Participant = {
  puuid: string;
  teamId: string;
  partyId: string;
  agent: Agent;
};

export type Kill = {
  roundTime: number;
  killer: string;
  victim: string;
  assistants: string[];
  /** The players who are alive after the kill. */
  survivors: string[];
};

export type Round = {
  winningTeam: string;
  resultCode: string;
  ceremony: string;
  ceremonyPlayer?: string;
  kills: Kill[];
};

export type Simulation = {
  rounds: Round[];
  pointsByTeam: Record<string, number>;
  winningTeam: string | null;
};
