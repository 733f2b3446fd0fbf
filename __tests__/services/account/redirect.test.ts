import fc from 'fast-check';
import {
  isSignInRedirect,
  parseTokenGrant,
} from '../../../src/services/account/redirect';

const encodeToken = claims =>
  `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;

const FRAGMENT = `access_token=${encodeToken({ sub: 'ABC' })}&iss=https%3A%2F%2Fauth.riotgames.com&id_token=${encodeToken({ nonce: 'n' })}&expires_in=3600&state=s`;

test.each(['opt_in', 'opt_in/', 'en-us/opt_in', 'ja-JP/opt_in/'])(
  'the tokens are read from /%s',
  path => {
    expect(
      parseTokenGrant(`https://playvalorant.com/${path}#${FRAGMENT}`),
    ).toMatchObject({ accountId: 'abc', state: 's', nonce: 'n' });
  },
);

test.each([
  'https://playvalorant.com.example.test/opt_in',
  'https://playvalorant.com@example.test/opt_in',
  'https://example.test/?next=https://playvalorant.com/opt_in',
  'https://playvalorantXcom/opt_in',
  'http://playvalorant.com/opt_in',
  'https://playvalorant.com/opt_in_other',
])('%s is not the redirect', url => {
  expect(isSignInRedirect(`${url}#${FRAGMENT}`)).toBe(false);
});

test('a redirect with an arbitrary access token gives no grant', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(
        parseTokenGrant(
          `https://playvalorant.com/opt_in#id_token=x&access_token=${text}`,
        ),
      ).toBeNull();
    }),
  );
});
