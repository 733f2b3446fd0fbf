import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useActiveAccount } from '../../../../modules/accounts/hooks';
import { spacing } from '../../../../theme';

/** The title below the player's name, as the game shows it. */
export const TitlePreview = ({ title }: { title: string }) => {
  const account = useActiveAccount();

  return (
    <Card style={styles.card}>
      <Icon icon={Quote} color="gold" fillOpacity={0.25} />
      <Text variant="h2" align="center">
        {account?.gameName}
      </Text>
      <Text variant="title" color="gold" align="center">
        {title}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
