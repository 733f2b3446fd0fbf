import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Shop: undefined;
  Loadout: undefined;
  Matches: undefined;
  Pass: undefined;
  More: undefined;
};

export type TabName = keyof TabParamList;

export type RootStackParamList = {
  Welcome: undefined;
  /** With `accountId`, the page starts with that account's cookies. */
  SignIn: { accountId: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Bundle: { bundleId: string };
  History: undefined;
  /** `skinId` may also be the id of one of the skin's levels. */
  SkinDetail: { skinId: string };
  Clip: { videoUrl: string; title: string };
  Wishlist: undefined;
  AllSkins: undefined;
  PlayerCards: undefined;
  Collection: undefined;
  Agents: undefined;
  AgentDetail: { agentId: string };
  Scoreboard: { matchId: string };
  MatchStats: undefined;
  Rank: undefined;
  Leaderboard: undefined;
  LiveLobby: undefined;
  PlayerSummary: { puuid: string };
  Premier: undefined;
  Esports: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
