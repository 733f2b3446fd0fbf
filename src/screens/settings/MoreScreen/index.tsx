import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { ResourceNotice } from '../../../components/ResourceNotice';
import { ScrollContent } from '../../../components/ScrollContent';
import { combineResources } from '../../../hooks/resources';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useAgents } from '../../../modules/agents/hooks';
import { useCollectionSummary } from '../../../modules/collection/hooks';
import { inventoryQuery } from '../../../modules/inventory/api';
import { ownRankQuery } from '../../../modules/rank/api';
import { useOwnRank } from '../../../modules/rank/hooks';
import { TabScreen } from '../../shared/TabScreen';
import { AccountStrip } from './components/AccountStrip';
import { AgentsTile } from './components/AgentsTile';
import { CollectionTile } from './components/CollectionTile';
import { CompeteMenu } from './components/CompeteMenu';
import { RankHero } from './components/RankHero';
import { SettingsRow } from './components/SettingsRow';
import { styles } from './styles';

const QUERY_KEYS = [ownRankQuery.key, inventoryQuery.key];

export const MoreScreen = () => {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const rank = useOwnRank();
  const collection = useCollectionSummary();
  const agents = useAgents();
  useScrollToTop(scrollRef);
  useRefetchOnFocus(QUERY_KEYS);

  return (
    <TabScreen title={t('common.tabs.more')}>
      <ScrollContent
        ref={scrollRef}
        onRefresh={combineResources({ rank, collection, agents }).reload}
      >
        <ResourceNotice resource={rank} />
        <AccountStrip />
        <RankHero rank={rank} />
        <View style={styles.tiles}>
          <CollectionTile collection={collection} />
          <AgentsTile agents={agents} />
        </View>
        <CompeteMenu />
        <SettingsRow />
      </ScrollContent>
    </TabScreen>
  );
};
