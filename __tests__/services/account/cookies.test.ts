import { mergeCookies } from '../../../src/services/account/cookies';

const NOW = Date.parse('2027-01-08T00:00:00Z');

test('comma-joined cookies with commas in Expires are merged by name', () => {
  const header =
    'ssid=new%3D; Expires=Sun, 07 Feb 2027 00:00:00 GMT; HttpOnly, clid=ec1; Max-Age=60';

  expect(mergeCookies({ ssid: 'old', tdid: 'device' }, [header], NOW)).toEqual({
    ssid: 'new%3D',
    clid: 'ec1',
    tdid: 'device',
  });
});

test.each([
  'asid=',
  'asid=x; Max-Age=0',
  'asid=x; Expires=Thu, 01 Jan 1970 00:00:00 GMT',
])('"%s" deletes the cookie', header => {
  expect(mergeCookies({ asid: 'old', ssid: 'kept' }, [header], NOW)).toEqual({
    ssid: 'kept',
  });
});
