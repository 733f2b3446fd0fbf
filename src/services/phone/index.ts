import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocales } from 'react-native-localize';
import type { Device } from '../device/types';
import { scheduleBackgroundTask } from './backgroundTask';
import { getRandomBytes } from './getRandomBytes';
import { Gradient } from './Gradient';
import { GradientText } from './GradientText';
import { Image, prefetchImages } from './Image';
import { keystore } from './keystore';
import { links } from './links';
import { NativeShopWidget } from './NativeShopWidget';
import { notifications } from './notifications';
import { pickFile } from './pickFile';
import { sharing } from './sharing';
import { SignInView } from './SignInView';
import { triggerHaptic } from './triggerHaptic';
import { Video } from './Video';
import { webCookies } from './webCookies';

/**
 * Metro defers a named import until its first use, but evaluates a default
 * import with the importing file. A member whose file has a default import and
 * that the first frame does not need is therefore a getter.
 */
export const phoneDevice: Device = {
  keystore,
  openDatabase: createAsyncStorage,
  SignInView,
  Image,
  prefetchImages,
  Video,
  Gradient,
  GradientText,
  triggerHaptic,
  pickFile,
  writeWidgetRecord: json => NativeShopWidget.writeRecord(json),
  scheduleBackgroundTask,
  getLocaleTags: () => getLocales().map(locale => locale.languageTag),
  getRandomBytes,
  get webCookies() {
    return webCookies;
  },
  get sharing() {
    return sharing;
  },
  get notifications() {
    return notifications;
  },
  get links() {
    return links;
  },
};
