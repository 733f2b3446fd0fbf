import type { Device } from '../../src/services/device/types';
import { toStandInUrl } from '../stand-in/client/urls';

/** Points every URL that `device` loads at the stand-in. */
export const redirectToStandIn = (
  standInUrl: string,
  device: Device,
): Device => {
  const { webCookies, SignInView, Image, Video } = device;
  const mapUrl = (url: string) => toStandInUrl(standInUrl, url);

  return {
    ...device,
    webCookies: {
      read: url => webCookies.read(mapUrl(url)),
      write: (url, cookies) => webCookies.write(mapUrl(url), cookies),
      clear: webCookies.clear,
    },
    SignInView: props => <SignInView {...props} url={mapUrl(props.url)} />,
    Image: props => <Image {...props} uri={mapUrl(props.uri)} />,
    prefetchImages: uris => device.prefetchImages(uris.map(mapUrl)),
    Video: props => <Video {...props} uri={mapUrl(props.uri)} />,
  };
};
