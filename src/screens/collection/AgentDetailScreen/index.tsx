import { ResourceView } from '../../../components/ResourceView';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { NotInCatalogue } from '../../shared/NotInCatalogue';
import { PushedScreen } from '../../shared/PushedScreen';
import { AgentProfile, AgentProfileSkeleton } from './components/AgentProfile';

export const AgentDetailScreen = ({ route }: ScreenProps<'AgentDetail'>) => {
  const agents = useCatalogueTable('agents');
  const agent = agents.data?.findRow(route.params.agentId);

  return (
    <PushedScreen>
      <ResourceView resource={agents} skeleton={<AgentProfileSkeleton />}>
        {() => (agent ? <AgentProfile agent={agent} /> : <NotInCatalogue />)}
      </ResourceView>
    </PushedScreen>
  );
};
