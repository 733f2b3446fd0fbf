import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../../../components/HeroCard';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import type { PremierTeam } from '../../../../modules/premier/types';
import { spacing } from '../../../../theme';
import { TeamCrest } from './TeamCrest';

const MAX_LARGE_NAME_LENGTH = 10;

export const TeamHero = ({ team }: { team: PremierTeam }) => {
  const { name, tag, season } = team;
  const { t } = useTranslation();
  const isCompact = useIsNarrowScreen() || name.length > MAX_LARGE_NAME_LENGTH;

  return (
    <HeroCard art={<TeamCrest tag={tag} isOwnTeam />}>
      <Text variant="caption">
        {[tag && `#${tag}`, season?.name].filter(Boolean).join(' · ')}
      </Text>
      <Text role="heading" variant={isCompact ? 'h2' : 'h1'}>
        {name}
      </Text>
      <View style={styles.tags}>
        {season ? (
          <Tag
            variant="solid"
            color="gold"
            icon={Shield}
            label={
              season.divisionName ??
              t('compete.premier.division', { division: season.division })
            }
          />
        ) : (
          <Tag color="text" label={t('compete.premier.notEnrolled')} />
        )}
        {season?.isDivisionProvisional && (
          <Tag color="text" label={t('compete.premier.provisional')} />
        )}
      </View>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
