import Sparkle from 'lucide-react-native/icons/sparkle';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { GradientFill } from '../../../../components/GradientFill';
import { OverArt } from '../../../../components/OverArt';
import { Picture } from '../../../../components/Picture';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { radii, spacing, useTheme } from '../../../../theme';

interface DescriptionCardProps {
  subject: { name: string; description: string; imageUrl: string | null };
  tagLabel?: string;
}

/** A role or an ability. Their icons are white, so the backing is dark in every theme. */
export const DescriptionCard = ({
  subject,
  tagLabel,
}: DescriptionCardProps) => {
  const { accent, colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.backing}>
          <GradientFill
            direction="diagonal"
            colors={[accent.textOnLight, colors.heroEnd]}
          />
          <OverArt>
            <Picture
              uri={subject.imageUrl}
              placeholderIcon={Sparkle}
              style={styles.icon}
            />
          </OverArt>
        </View>
        <Text role="heading" variant="title" style={styles.name}>
          {subject.name}
        </Text>
        {tagLabel !== undefined && <Tag label={tagLabel} />}
      </View>
      <Text variant="bodySmall" color="text2">
        {subject.description}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  backing: {
    padding: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  icon: { width: 28, height: 28 },
  name: { flex: 1 },
});
