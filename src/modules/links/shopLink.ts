import { URL, URLSearchParams } from 'whatwg-url-minimum';

export const createShopLink = (accountId: string | null) =>
  accountId === null
    ? 'buyphase://shop'
    : `buyphase://shop?account=${encodeURIComponent(accountId)}`;

/** Null for any other link. Any app can send a link, so nothing but the account id is read. */
export const parseShopLink = (link: string) => {
  const url = URL.parse(link);
  return url?.protocol === 'buyphase:' && url.host === 'shop'
    ? { accountId: new URLSearchParams(url.search).get('account') }
    : null;
};
