import type {
  CookieJar,
  Device,
  KeyValueDatabase,
  LocalNotification,
  PickedFile,
} from '../../src/services/device/types';

export const KEYSTORE_NAME = 'keystore';

export interface StorageAccess {
  operation: 'read' | 'write';
  /** A database name, or `KEYSTORE_NAME`. */
  storeName: string;
  /** `*` when the operation covers every key. */
  key: string;
}

/** Everything that a phone keeps between launches, or shows outside the app. */
export interface PhoneState {
  /** Values by key, by store name. */
  stores: Record<string, Record<string, string>>;
  webCookies: CookieJar;
  widgetJson: string | null;
  shownNotifications: LocalNotification[];
  dailyNotifications: Map<string, LocalNotification & { firstAt: number }>;
  hasNotificationPermission: boolean;
  sharedFiles: { fileName: string; json: string }[];
  fileToPick: PickedFile | null;
  localeTags: string[];
  /** Runs before each storage access; it fails the access by throwing, and delays it by not settling. */
  onStorageAccess?(access: StorageAccess): void | Promise<void>;
}

export const createPhoneState = (): PhoneState => ({
  stores: {},
  webCookies: {},
  widgetJson: null,
  shownNotifications: [],
  dailyNotifications: new Map(),
  hasNotificationPermission: true,
  sharedFiles: [],
  fileToPick: null,
  localeTags: ['en-GB'],
});

const openStore = (phone: PhoneState, storeName: string): KeyValueDatabase => {
  const accessValues = async (
    operation: StorageAccess['operation'],
    key: string,
  ) => {
    await phone.onStorageAccess?.({ operation, storeName, key });
    return (phone.stores[storeName] ??= {});
  };

  return {
    getItem: async key => (await accessValues('read', key))[key] ?? null,
    getAllKeys: async () => Object.keys(await accessValues('read', '*')),
    setItem: async (key, value) => {
      (await accessValues('write', key))[key] = value;
    },
    removeItem: async key => {
      delete (await accessValues('write', key))[key];
    },
    clear: async () => {
      await accessValues('write', '*');
      phone.stores[storeName] = {};
    },
  };
};

const EmptyView = () => null;

/** A `Device` with no views, for tests and benchmarks. A second device on the same `phone` is a relaunch. */
export const createMemoryDevice = (phone: PhoneState): Device => {
  const secrets = openStore(phone, KEYSTORE_NAME);

  return {
    keystore: {
      read: secrets.getItem,
      write: secrets.setItem,
      remove: secrets.removeItem,
      listKeys: secrets.getAllKeys,
    },
    openDatabase: name => openStore(phone, name),
    webCookies: {
      read: async () => phone.webCookies,
      write: async (_url, cookies) => {
        phone.webCookies = { ...phone.webCookies, ...cookies };
      },
      clear: async () => {
        phone.webCookies = {};
      },
    },
    SignInView: EmptyView,
    Image: EmptyView,
    Video: EmptyView,
    Gradient: EmptyView,
    GradientText: EmptyView,
    prefetchImages: () => undefined,
    triggerHaptic: () => undefined,
    sharing: {
      shareViewAsPng: async () => true,
      shareJsonFile: async (json, fileName) => {
        phone.sharedFiles.push({ fileName, json });
        return true;
      },
    },
    pickFile: async () => phone.fileToPick,
    writeWidgetRecord: async json => {
      phone.widgetJson = json;
    },
    notifications: {
      hasPermission: async () => phone.hasNotificationPermission,
      requestPermission: async () => phone.hasNotificationPermission,
      show: async notification => {
        phone.shownNotifications.push(notification);
      },
      scheduleDaily: async (notification, firstAt) => {
        phone.dailyNotifications.set(notification.id, {
          ...notification,
          firstAt,
        });
      },
      cancel: async id => {
        phone.dailyNotifications.delete(id);
        phone.shownNotifications = phone.shownNotifications.filter(
          notification => notification.id !== id,
        );
      },
    },
    links: {
      getInitialLink: async () => null,
      subscribe: () => () => undefined,
    },
    scheduleBackgroundTask: async () => undefined,
    getLocaleTags: () => phone.localeTags,
    getRandomBytes: byteCount =>
      Uint8Array.from({ length: byteCount }, () => Math.random() * 256),
  };
};
