import { type CSSProperties, useEffect, useState } from 'react';
import type {
  CookieJar,
  SignInViewProps,
  WebCookies,
} from '../../../src/services/device/types';

const frameStyle: CSSProperties = { flex: 1, border: 0 };

let cookieJar: CookieJar = {};

export const browserWebCookies: WebCookies = {
  read: async () => cookieJar,
  write: async (_url, cookies) => {
    cookieJar = { ...cookieJar, ...cookies };
  },
  clear: async () => {
    cookieJar = {};
  },
};

/** An iframe hides its cookies and navigations, so the stand-in's page exchanges them in a query and a message. */
export const BrowserSignInView = ({
  url,
  onNavigate,
  onLoadEnd,
  onLoadError,
}: SignInViewProps) => {
  const [frameUrl] = useState(
    () =>
      `${url}&${new URLSearchParams({ cookies: JSON.stringify(cookieJar) })}`,
  );

  useEffect(() => {
    const handleMessage = ({ data }: MessageEvent) => {
      if (data?.type === 'stand-in-redirect') {
        cookieJar = { ...cookieJar, ...data.cookies };
        onNavigate(data.url);
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onNavigate]);

  // An iframe fires `load` for the browser's error page too.
  const handleLoad = () => (navigator.onLine ? onLoadEnd() : onLoadError(url));

  return (
    <iframe
      title="Sign-in page"
      src={frameUrl}
      style={frameStyle}
      onLoad={handleLoad}
    />
  );
};
