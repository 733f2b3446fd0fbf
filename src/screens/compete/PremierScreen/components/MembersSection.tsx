import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../../components/SectionHeader';
import { TextButton } from '../../../../components/TextButton';
import { useHasShortLines } from '../../../../components/useHasShortLines';
import { useMemberNames } from '../../../../modules/premier/hooks';
import type { PremierMember } from '../../../../modules/premier/types';
import { spacing } from '../../../../theme';
import { premierStyles } from '../styles';
import { MemberTile } from './MemberTile';

export const MembersSection = ({ members }: { members: PremierMember[] }) => {
  const { t } = useTranslation();
  const { data: names, failure, reload } = useMemberNames(members);
  const width = useHasShortLines() ? '100%' : '50%';

  return (
    <View style={premierStyles.section}>
      <SectionHeader
        title={t('compete.premier.members')}
        trailing={
          !names &&
          failure && (
            <TextButton
              label={t('compete.premier.loadNames')}
              onPress={reload}
            />
          )
        }
      />
      <View role="list" style={styles.grid}>
        {members.map(member => (
          <View
            key={member.puuid}
            role="listitem"
            style={[styles.cell, { width }]}
          >
            <MemberTile
              member={member}
              playerName={names?.find(({ puuid }) => puuid === member.puuid)}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
