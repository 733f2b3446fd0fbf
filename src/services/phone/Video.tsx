import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Video as NativeVideo } from 'react-native-video';
import type { VideoProps } from '../device/types';

export const Video = ({ uri, onReady, onError }: VideoProps) => {
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <NativeVideo
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      repeat
      onReadyForDisplay={onReady}
      onError={onError}
    />
  );
};
