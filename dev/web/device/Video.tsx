import type { CSSProperties } from 'react';
import type { VideoProps } from '../../../src/services/device/types';

const fillStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

export const BrowserVideo = ({ uri, onReady, onError }: VideoProps) => (
  <video
    src={uri}
    autoPlay
    loop
    muted
    playsInline
    style={fillStyle}
    onLoadedData={onReady}
    onError={onError}
  />
);
