import type { CSSProperties } from 'react';
import type { ImageProps } from '../../../src/services/device/types';

const fillStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};

export const BrowserImage = ({
  uri,
  resizeMode,
  onLoad,
  onError,
}: ImageProps) => (
  <img
    // A reused element shows its previous picture until the next one has loaded.
    key={uri}
    src={uri}
    alt=""
    // html-to-image fetches the picture again, and cannot read a cached non-CORS response.
    crossOrigin="anonymous"
    draggable={false}
    style={{ ...fillStyle, objectFit: resizeMode }}
    onLoad={onLoad}
    onError={onError}
  />
);
