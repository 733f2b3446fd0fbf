import type { Device } from '../../src/services/device/types';
import { phoneDevice } from '../../src/services/phone';
import { toStandInUrl } from '../stand-in/client/urls';

// Keeps test accounts apart from real ones in the same installation.
const STORAGE_PREFIX = 'stand-in-';

const { keystore, webCookies, SignInView, Image, Video } = phoneDevice;

/** The phone's own libraries, with every URL that they load pointed at the stand-in. */
export const createStandInDevice = (standInUrl: string): Device => {
  const mapUrl = (url: string) => toStandInUrl(standInUrl, url);

  return {
    ...phoneDevice,
    keystore: {
      read: key => keystore.read(STORAGE_PREFIX + key),
      write: (key, secret) => keystore.write(STORAGE_PREFIX + key, secret),
      remove: key => keystore.remove(STORAGE_PREFIX + key),
      listKeys: async () =>
        (await keystore.listKeys())
          .filter(key => key.startsWith(STORAGE_PREFIX))
          .map(key => key.slice(STORAGE_PREFIX.length)),
    },
    openDatabase: name => phoneDevice.openDatabase(STORAGE_PREFIX + name),
    webCookies: {
      read: url => webCookies.read(mapUrl(url)),
      write: (url, cookies) => webCookies.write(mapUrl(url), cookies),
      clear: webCookies.clear,
    },
    SignInView: props => <SignInView {...props} url={mapUrl(props.url)} />,
    Image: props => <Image {...props} uri={mapUrl(props.uri)} />,
    prefetchImages: uris => phoneDevice.prefetchImages(uris.map(mapUrl)),
    Video: props => <Video {...props} uri={mapUrl(props.uri)} />,
  };
};
