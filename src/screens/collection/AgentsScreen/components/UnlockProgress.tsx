import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientText } from '../../../../components/GradientText';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';

interface UnlockProgressProps {
  unlockedCount: number;
  agentCount: number;
}

export const UnlockProgress = ({
  unlockedCount,
  agentCount,
}: UnlockProgressProps) => {
  const { t } = useTranslation();
  const label = t('collection.agents.progress');
  return (
    <View>
      <Text variant="label" color="text2" align="center">
        {label}
      </Text>
      <GradientText align="center">{`${unlockedCount} / ${agentCount}`}</GradientText>
      <ProgressBar
        label={label}
        progress={unlockedCount / agentCount}
        style={styles.bar}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { marginTop: spacing.gutter },
});
