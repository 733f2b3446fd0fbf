import CookieManager from '@preeternal/react-native-cookie-manager';
import type { WebCookies } from '../device/types';

// On iOS the default is Foundation's store, which the web view does not use.
const WEB_VIEW_STORE = { iosCookieStore: 'webKit' } as const;

export const webCookies: WebCookies = {
  read: async url => {
    const cookies = await CookieManager.get(url, WEB_VIEW_STORE);
    return Object.fromEntries(
      Object.values(cookies).map(({ name, value }) => [name, value]),
    );
  },
  write: async (url, cookies) => {
    const attributes = {
      path: '/',
      httpOnly: true,
      secure: url.startsWith('https:'),
    };
    await Promise.all(
      Object.entries(cookies).map(([name, value]) =>
        CookieManager.set(url, { name, value, ...attributes }, WEB_VIEW_STORE),
      ),
    );
  },
  clear: async () => {
    await CookieManager.clearAllStores();
  },
};
