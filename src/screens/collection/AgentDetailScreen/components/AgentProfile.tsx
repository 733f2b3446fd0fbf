import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollContent } from '../../../../components/ScrollContent';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { Text } from '../../../../components/Text';
import { sortAbilities } from '../../../../modules/agents/abilities';
import type { Agent } from '../../../../modules/catalogue/types';
import { radii, spacing } from '../../../../theme';
import { AgentHero, HERO_HEIGHT } from './AgentHero';
import { DescriptionCard } from './DescriptionCard';

export const AgentProfile = ({ agent }: { agent: Agent }) => {
  const { t } = useTranslation();

  const getSlotLabel = (slot: string) =>
    slot === 'Ultimate' || slot === 'Passive'
      ? t(`collection.agents.slots.${slot}`)
      : undefined;

  return (
    <ScrollContent>
      <AgentHero agent={agent} />
      <Text color="text2">{agent.description}</Text>
      {agent.role && (
        <DescriptionCard
          subject={agent.role}
          tagLabel={t('collection.agents.role')}
        />
      )}
      <SectionHeader
        title={t('collection.agents.abilities')}
        style={styles.section}
      />
      {sortAbilities(agent.abilities).map(ability => (
        <DescriptionCard
          key={ability.slot}
          subject={ability}
          tagLabel={getSlotLabel(ability.slot)}
        />
      ))}
    </ScrollContent>
  );
};

export const AgentProfileSkeleton = () => (
  <>
    <Skeleton height={HERO_HEIGHT} radius={radii.hero} />
    <SkeletonGrid rowCount={4} height={96} />
  </>
);

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
