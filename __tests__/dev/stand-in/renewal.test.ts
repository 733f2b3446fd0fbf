import { parseSetCookie } from 'set-cookie-parser';
import {
  AUTHORIZE_PARAMETERS,
  setUpStandInSession,
} from '../../support/standInSession';

const session = setUpStandInSession();

const renewTokens = jar =>
  session.http.post(
    'https://auth.riotgames.com/api/v1/authorization',
    AUTHORIZE_PARAMETERS,
    {
      headers: {
        Cookie: Object.entries(jar)
          .map(entry => entry.join('='))
          .join('; '),
      },
    },
  );

describe('renewal', () => {
  it('rotates three cookies in one comma-joined header', async () => {
    const header = (await renewTokens(session.cookies)).headers['set-cookie'];
    const rotatedCookies = parseSetCookie(header, { split: true }).filter(
      ({ name, value }) => session.cookies[name] !== value,
    );
    expect(header).toHaveLength(1);
    expect(rotatedCookies.map(({ name }) => name)).toEqual([
      'clid',
      'csid',
      'ssid',
    ]);
  });

  it('refuses an incomplete jar with status 200', async () => {
    expect(await renewTokens({ ssid: session.cookies.ssid })).toMatchObject({
      status: 200,
      data: { type: 'auth' },
    });
  });
});
