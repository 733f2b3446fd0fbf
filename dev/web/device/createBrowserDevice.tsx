import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../../../src/services/device/types';
import { redirectToStandIn } from '../../shared/redirectToStandIn';
import { browserSharing, pickBrowserFile } from './files';
import { BrowserGradient } from './Gradient';
import { BrowserGradientText } from './GradientText';
import { BrowserImage } from './Image';
import { browserKeystore } from './keystore';
import { browserLinks } from './links';
import { browserNotifications } from './notifications';
import { BrowserSignInView, browserWebCookies } from './SignInView';
import { BrowserVideo } from './Video';

export const WIDGET_STORAGE_KEY = 'widget';

const prefetchImage = (uri: string) => {
  const image = new Image();
  image.crossOrigin = 'anonymous';
  image.src = uri;
};

export const createBrowserDevice = (standInUrl: string): Device =>
  redirectToStandIn(standInUrl, {
    keystore: browserKeystore,
    openDatabase: createAsyncStorage,
    webCookies: browserWebCookies,
    SignInView: BrowserSignInView,
    Image: BrowserImage,
    prefetchImages: uris => uris.forEach(prefetchImage),
    Video: BrowserVideo,
    Gradient: BrowserGradient,
    GradientText: BrowserGradientText,
    triggerHaptic: strength =>
      window.dispatchEvent(new CustomEvent('haptic', { detail: strength })),
    sharing: browserSharing,
    pickFile: pickBrowserFile,
    writeWidgetRecord: async json =>
      localStorage.setItem(WIDGET_STORAGE_KEY, json),
    notifications: browserNotifications,
    links: browserLinks,
    // A browser has no scheduler; `window.phoneSystem` runs the task on demand.
    scheduleBackgroundTask: async () => undefined,
    getLocaleTags: () => [...navigator.languages],
    getRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
  });
