import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { showToast } from '../../../../components/toast';
import { usePendingTask } from '../../../../components/usePendingTask';
import type { ArchiveEntry } from '../../../../modules/matches/types';
import { useDevice } from '../../../../services/device/context';
import {
  createThemedStyles,
  DarkThemeProvider,
  radii,
  spacing,
} from '../../../../theme';
import { useShareCard } from '../useShareCard';
import { CARD_SIZE, ShareCard } from './ShareCard';

const FILE_NAME = 'buyphase-match.png';
const MAX_SCALE = 1.15;

export const SharePreview = (entry: ArchiveEntry) => {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const styles = useStyles();
  const cardRef = useRef<View>(null);
  const content = useShareCard(entry);
  const [settledUrls, setSettledUrls] = useState<(string | null)[]>([]);
  const [isSharing, shareCard] = usePendingTask(() =>
    sharing
      .shareViewAsPng(cardRef, FILE_NAME)
      .catch(() =>
        showToast({ icon: Share, message: t('matches.share.failed') }),
      ),
  );
  const availableWidth = useWindowDimensions().width - 2 * spacing.margin;
  const scale = Math.min(availableWidth / CARD_SIZE.width, MAX_SCALE);
  const isReady =
    content.isCatalogueSettled &&
    [content.mapUrl, ...content.agentUrls].every(
      url => url === null || settledUrls.includes(url),
    );

  return (
    <>
      {/* Rounding and scaling are applied outside the captured view, so the PNG has neither. */}
      <View
        style={[
          styles.frame,
          { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale },
        ]}
      >
        <View style={{ transform: [{ scale }] }}>
          <View ref={cardRef} role="figure" collapsable={false}>
            <DarkThemeProvider>
              <ShareCard
                content={content}
                onPictureLoadEnd={url => setSettledUrls(urls => [...urls, url])}
              />
            </DarkThemeProvider>
          </View>
        </View>
      </View>
      <Button
        icon={Share}
        label={t('matches.share.action')}
        isDisabled={!isReady}
        isLoading={!isReady || isSharing}
        onPress={shareCard}
      />
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    overflow: 'hidden',
  },
}));
