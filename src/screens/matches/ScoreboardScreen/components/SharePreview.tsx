import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { showToast } from '../../../../components/toast';
import { usePendingTask } from '../../../../components/usePendingTask';
import type { ArchiveEntry } from '../../../../modules/matches/types';
import { useDevice } from '../../../../services/device/context';
import {
  createThemedStyles,
  DarkThemeProvider,
  radii,
} from '../../../../theme';
import { useShareCard } from '../useShareCard';
import { ShareCard } from './ShareCard';

const FILE_NAME = 'buyphase-match.png';

export const SharePreview = (entry: ArchiveEntry) => {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const styles = useStyles();
  const cardRef = useRef<View>(null);
  const content = useShareCard(entry);
  const [settledUrls, setSettledUrls] = useState<(string | null)[]>([null]);
  const [isSharing, shareCard] = usePendingTask(() =>
    sharing
      .shareViewAsPng(cardRef, FILE_NAME)
      .catch(() =>
        showToast({ icon: Share, message: t('matches.share.failed') }),
      ),
  );
  const isReady =
    content.isCatalogueSettled &&
    [content.mapUrl, ...content.agentUrls].every(url =>
      settledUrls.includes(url),
    );

  return (
    <>
      {/* The corners are rounded outside the captured view, so the PNG has no transparent pixels. */}
      <View style={styles.frame}>
        <View ref={cardRef} collapsable={false}>
          <DarkThemeProvider>
            <ShareCard
              content={content}
              onPictureLoadEnd={url => setSettledUrls(urls => [...urls, url])}
            />
          </DarkThemeProvider>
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
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    overflow: 'hidden',
  },
}));
