import type { z } from 'zod';
import type {
  CatalogueItem,
  PassReward,
  PlayerCard,
  Skin,
} from '../catalogue/types';
import type { storedContractsSchema } from './records';

export type Contracts = z.infer<typeof storedContractsSchema>;
export type ContractProgress = Contracts['progress'][number];
export type AssignedMission = NonNullable<Contracts['missions']>[number];

export interface PassLevel {
  number: number;
  /** The cost of this level alone. */
  xp: number;
  earnedXp: number;
  isReached: boolean;
}

export interface TrackReward extends PassReward {
  /** Unique within the pass, which `itemId` is not. */
  key: string;
  level: number;
  isFree: boolean;
  isEpilogue: boolean;
  /** `reached` is a paid reward at a reached level while the inventory is unknown. */
  status: 'earned' | 'reached' | 'needsPremium' | 'next' | 'upcoming';
  remainingXp: number;
}

export interface Chapter {
  number: number;
  isEpilogue: boolean;
  xp: number;
  earnedXp: number;
  levels: PassLevel[];
  rewards: TrackReward[];
}

export interface BattlePass {
  level: number;
  endsAt: number | null;
  chapters: Chapter[];
  /** The chapter of the next level, or the last chapter of a finished pass. */
  currentChapter: Chapter;
  /** The reward of the next level, or the last reward of a finished pass. */
  featuredReward: TrackReward;
  isFinished: boolean;
}

export type PassState =
  | { status: 'active'; pass: BattlePass }
  | { status: 'betweenActs' | 'notInCatalogue'; pass?: undefined };

/** A reward's catalogue row, with the fields that only skins or cards have. */
export type RewardItem = CatalogueItem &
  Partial<
    Pick<Skin, 'rarity'> & Pick<PlayerCard, 'wideImageUrl' | 'tallImageUrl'>
  >;
