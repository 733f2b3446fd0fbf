import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { useAgents } from '../../../modules/agents/hooks';
import { PushedScreen } from '../../shared/PushedScreen';
import { AgentGrid, AgentGridSkeleton } from './components/AgentGrid';

export const AgentsScreen = () => {
  const { t } = useTranslation();
  const resource = useAgents();

  return (
    <PushedScreen title={t('collection.agents.title')}>
      <ResourceView resource={resource} skeleton={<AgentGridSkeleton />}>
        {agents => <AgentGrid agents={agents} onRefresh={resource.reload} />}
      </ResourceView>
    </PushedScreen>
  );
};
