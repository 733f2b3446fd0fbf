import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Glow } from '../../../../components/Glow';
import { GradientFill } from '../../../../components/GradientFill';
import { GradientText } from '../../../../components/GradientText';
import { Logo } from '../../../../components/Logo';
import { Picture } from '../../../../components/Picture';
import { APP_NAME } from '../../../../config/app';
import {
  applyAlpha,
  createThemedStyles,
  mixColors,
  radii,
  spacing,
  useTheme,
} from '../../../../theme';
import type { ShareCardContent } from '../useShareCard';
import { MedalTag } from './MedalTag';
import { ShareCardFigures } from './ShareCardFigures';
import { ShareCardText } from './ShareCardText';

interface ShareCardProps {
  content: ShareCardContent;
  onPictureLoadEnd(url: string | null): void;
}

/** Fixed, so that every phone shares the same picture. */
export const CARD_SIZE = { width: 360, height: 450 };

const SCRIM_OPACITIES = [0.7, 0.05, 0.75, 1];
const SCRIM_LOCATIONS = [0, 0.22, 0.44, 0.62];

export const ShareCard = ({ content, onPictureLoadEnd }: ShareCardProps) => {
  const { accent, colors } = useTheme();
  const styles = useStyles();
  const { summary, result } = content;

  return (
    <View style={styles.card}>
      <Picture
        uri={content.mapUrl}
        resizeMode="cover"
        placeholderIcon={null}
        onLoadEnd={() => onPictureLoadEnd(content.mapUrl)}
        style={styles.map}
      />
      <GradientFill
        direction="vertical"
        colors={SCRIM_OPACITIES.map(alpha => applyAlpha(colors.bg, alpha))}
        locations={SCRIM_LOCATIONS}
      />
      <Glow color={accent.from} strength={0.45} style={styles.glow} />
      <View style={[styles.row, styles.header]}>
        <Logo size={28} />
        <ShareCardText variant="title" style={styles.fill}>
          {APP_NAME}
        </ShareCardText>
        <ShareCardText variant="labelSmall">{content.date}</ShareCardText>
      </View>
      <View style={[styles.row, styles.result]}>
        <View style={styles.fill}>
          <ShareCardText variant="title" color={result.color}>
            {content.headline}
          </ShareCardText>
          {result.score && (
            <GradientText style={summary.points && styles.score}>
              {result.score}
            </GradientText>
          )}
        </View>
        <View style={styles.medals}>
          {content.medals.map(medal => (
            <View key={medal} style={styles.medal}>
              <MedalTag medal={medal} allowFontScaling={false} />
            </View>
          ))}
        </View>
      </View>
      <ShareCardFigures summary={summary} rating={content.rating} />
      <View style={styles.row}>
        <View style={styles.fill}>
          <ShareCardText variant="title">{content.playerName}</ShareCardText>
          <ShareCardText variant="caption" color="text2">
            {content.playerDetails}
          </ShareCardText>
        </View>
        <View style={styles.team}>
          {content.agentUrls.map((url, index) => (
            <Picture
              key={index}
              uri={url}
              resizeMode="cover"
              placeholderIcon={UserRound}
              onLoadEnd={() => onPictureLoadEnd(url)}
              style={styles.agent}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ accent, colors }) => ({
  card: {
    ...CARD_SIZE,
    gap: spacing.gutter,
    padding: 18,
    backgroundColor: colors.bg,
    overflow: 'hidden',
  },
  map: { position: 'absolute', top: 0, left: 0, right: 0, bottom: '38%' },
  glow: { left: 0, right: 0, bottom: -110, height: 220 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  header: { marginBottom: 'auto' },
  result: { alignItems: 'flex-end' },
  fill: { flex: 1 },
  score: { fontSize: 60, lineHeight: 68 },
  medals: { alignItems: 'flex-end', gap: spacing.xs },
  medal: { borderRadius: radii.pill, backgroundColor: colors.bg },
  team: { flexDirection: 'row', paddingLeft: spacing.sm },
  agent: {
    width: 34,
    height: 34,
    marginLeft: -spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.bg,
    backgroundColor: mixColors(colors.raised, accent.from, 0.4),
  },
}));
