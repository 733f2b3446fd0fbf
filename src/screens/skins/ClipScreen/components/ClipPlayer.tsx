import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { StateCard } from '../../../../components/StateCard';
import { useDevice } from '../../../../services/device/context';
import { fixedColors } from '../../../../theme';
import { SECOND_MS } from '../../../../utils/time';
import { styles } from '../styles';

/** A native player reports no error while a connection is stalled. */
const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

export const ClipPlayer = ({ uri }: { uri: string }) => {
  const { t } = useTranslation();
  const { Video } = useDevice();
  const [status, setStatus] = useState<'loading' | 'playing' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {status !== 'failed' && (
        <Video
          uri={uri}
          onReady={() => setStatus('playing')}
          onError={() => setStatus('failed')}
        />
      )}
      <View style={styles.status}>
        {status === 'loading' && (
          <ActivityIndicator
            size="large"
            color={fixedColors.white}
            aria-label={t('common.loading')}
          />
        )}
        {status === 'failed' && (
          <StateCard
            variant="error"
            icon={VideoOff}
            title={t('skins.clip.failed')}
            message={t('common.failures.offline.message')}
            action={{
              label: t('common.tryAgain'),
              onPress: () => setStatus('loading'),
            }}
          />
        )}
      </View>
    </View>
  );
};
