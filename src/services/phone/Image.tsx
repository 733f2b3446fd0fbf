import FastImage from '@d11/react-native-fast-image';
import { StyleSheet } from 'react-native';
import type { ImageProps } from '../device/types';

export const Image = ({ uri, resizeMode, onLoad, onError }: ImageProps) => (
  <FastImage
    source={{ uri }}
    resizeMode={resizeMode}
    style={StyleSheet.absoluteFill}
    onLoad={onLoad}
    onError={onError}
  />
);

export const prefetchImages = (uris: readonly string[]) =>
  FastImage.preload(uris.map(uri => ({ uri })));
