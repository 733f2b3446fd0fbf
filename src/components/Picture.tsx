import { onlineManager } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../services/device/context';
import type { ImageProps } from '../services/device/types';
import { Icon, type IconComponent } from './Icon';

interface PictureProps {
  uri: string | null;
  resizeMode?: ImageProps['resizeMode'];
  /** Shown when `uri` is null or fails to load; null leaves the area empty. */
  placeholderIcon?: IconComponent | null;
  /** Called when `uri` has loaded or failed; never for a null `uri`. */
  onLoadEnd?(): void;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it must name what it shows. */
export const Picture = ({
  uri,
  resizeMode = 'contain',
  placeholderIcon = ImageIcon,
  onLoadEnd,
  style,
}: PictureProps) => {
  const { Image } = useDevice();
  // Holds the URI rather than a flag, so a recycled list cell does not inherit the failure.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const canLoad = uri !== null && uri !== failedUri;

  useEffect(() => {
    // A picture that failed offline loads again when the connection changes.
    if (failedUri !== null) {
      return onlineManager.subscribe(() => setFailedUri(null));
    }
  }, [failedUri]);

  const handleError = () => {
    setFailedUri(uri);
    onLoadEnd?.();
  };

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {canLoad && (
        <Image
          uri={uri}
          resizeMode={resizeMode}
          onLoad={onLoadEnd}
          onError={handleError}
        />
      )}
      {!canLoad && placeholderIcon && (
        <Icon icon={placeholderIcon} color="text3" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
