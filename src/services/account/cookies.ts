import { type Cookie, parseSetCookie } from 'set-cookie-parser';
import type { CookieJar } from '../device/types';

const isExpired = ({ maxAge, expires }: Cookie, now: number) => {
  if (maxAge !== undefined) {
    return maxAge <= 0;
  }
  return expires !== undefined && expires.getTime() <= now;
};

export const mergeCookies = (
  jar: CookieJar,
  setCookieHeader: string[],
  now: number,
): CookieJar => {
  const merged = { ...jar };
  // React Native joins all `Set-Cookie` headers with commas, hence `split`.
  for (const cookie of parseSetCookie(setCookieHeader, {
    decodeValues: false,
    split: true,
  })) {
    if (cookie.value === '' || isExpired(cookie, now)) {
      delete merged[cookie.name];
    } else {
      merged[cookie.name] = cookie.value;
    }
  }
  return merged;
};

export const formatCookieHeader = (jar: CookieJar) =>
  Object.entries(jar)
    .map(([name, value]) => `${name}=${value}`)
    .join('; ');
