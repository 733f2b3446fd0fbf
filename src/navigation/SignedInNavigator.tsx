import { SignInScreen } from '../screens/auth/SignInScreen';
import { AgentDetailScreen } from '../screens/collection/AgentDetailScreen';
import { AgentsScreen } from '../screens/collection/AgentsScreen';
import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { EsportsScreen } from '../screens/compete/EsportsScreen';
import { PremierScreen } from '../screens/compete/PremierScreen';
import { PlayerCardsScreen } from '../screens/loadout/PlayerCardsScreen';
import { LiveLobbyScreen } from '../screens/lobby/LiveLobbyScreen';
import { PlayerSummaryScreen } from '../screens/lobby/PlayerSummaryScreen';
import { MatchStatsScreen } from '../screens/matches/MatchStatsScreen';
import { ScoreboardScreen } from '../screens/matches/ScoreboardScreen';
import { LeaderboardScreen } from '../screens/rank/LeaderboardScreen';
import { RankScreen } from '../screens/rank/RankScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BundleScreen } from '../screens/shop/BundleScreen';
import { HistoryScreen } from '../screens/shop/HistoryScreen';
import { AllSkinsScreen } from '../screens/skins/AllSkinsScreen';
import { ClipScreen } from '../screens/skins/ClipScreen';
import { SkinDetailScreen } from '../screens/skins/SkinDetailScreen';
import { WishlistScreen } from '../screens/skins/WishlistScreen';
import { signInOptions, Stack, stackProps } from './stack';
import { TabNavigator } from './TabNavigator';

/** Metro inlines each import at its use, so `getComponent` loads a screen when it is first opened. */
export const SignedInNavigator = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen
      name="SignIn"
      getComponent={() => SignInScreen}
      options={signInOptions}
    />
    <Stack.Screen name="Bundle" getComponent={() => BundleScreen} />
    <Stack.Screen name="History" getComponent={() => HistoryScreen} />
    <Stack.Screen name="SkinDetail" getComponent={() => SkinDetailScreen} />
    <Stack.Screen name="Clip" getComponent={() => ClipScreen} />
    <Stack.Screen name="Wishlist" getComponent={() => WishlistScreen} />
    <Stack.Screen name="AllSkins" getComponent={() => AllSkinsScreen} />
    <Stack.Screen name="PlayerCards" getComponent={() => PlayerCardsScreen} />
    <Stack.Screen name="Collection" getComponent={() => CollectionScreen} />
    <Stack.Screen name="Agents" getComponent={() => AgentsScreen} />
    <Stack.Screen name="AgentDetail" getComponent={() => AgentDetailScreen} />
    <Stack.Screen name="Scoreboard" getComponent={() => ScoreboardScreen} />
    <Stack.Screen name="MatchStats" getComponent={() => MatchStatsScreen} />
    <Stack.Screen name="Rank" getComponent={() => RankScreen} />
    <Stack.Screen name="Leaderboard" getComponent={() => LeaderboardScreen} />
    <Stack.Screen name="LiveLobby" getComponent={() => LiveLobbyScreen} />
    <Stack.Screen
      name="PlayerSummary"
      getComponent={() => PlayerSummaryScreen}
    />
    <Stack.Screen name="Premier" getComponent={() => PremierScreen} />
    <Stack.Screen name="Esports" getComponent={() => EsportsScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
  </Stack.Navigator>
);
