import { inspect } from 'node:util';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { createApiClient } from '../../../src/services/api/client';
import { endpoints } from '../../../src/services/api/endpoints';

const WALLET = endpoints.store.wallet('eu', 'puuid');

const createClient = transport => createApiClient(transport, jest.fn());

const respondWith = (status, data, headers = {}) =>
  jest.fn(async config => ({ status, data, headers, config }));

const catchFailure = promise => promise.catch(error => error);

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test.each([
  [429, '<html>', 'busy'],
  [403, '<html>', 'busy'],
  [200, '{"type":"auth","error":"rate_limited"}', 'busy'],
  [403, '{"errorCode":"SCHEDULED_DOWNTIME"}', 'maintenance'],
  [403, '{"errorCode":"FORBIDDEN"}', 'rejected'],
  [404, '{"errorCode":"RESOURCE_NOT_FOUND"}', 'notFound'],
  [409, '{}', 'conflict'],
  [503, '', 'server'],
  [200, '<html>', 'unreadable'],
  [200, '', 'unreadable'],
])('status %i with body "%s" fails as %s', async (status, body, kind) => {
  await expect(
    createClient(respondWith(status, body)).request(WALLET),
  ).rejects.toMatchObject({ kind });
});

test('a request has a 15-second timeout, no native cookies and no caching', async () => {
  const transport = respondWith(200, '{}');

  await createClient(transport).request(WALLET);

  expect(transport.mock.calls[0][0]).toMatchObject({
    timeout: 15_000,
    withCredentials: false,
    headers: { 'Cache-Control': 'no-store' },
  });
});

test('a transport failure does not expose the request headers', async () => {
  const client = createClient(config =>
    Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED, config)),
  );

  const failure = await catchFailure(
    client.request(WALLET, { headers: { Authorization: 'Bearer secret' } }),
  );

  expect(failure.kind).toBe('timeout');
  expect(inspect(failure, { depth: null })).not.toContain('secret');
});

test.each([
  ['timeout', 'timeout'],
  ['Unable to resolve host', 'offline'],
])('the Android network error "%s" fails as %s', async (responseText, kind) => {
  const client = createClient(config =>
    Promise.reject(
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {
        responseText,
      }),
    ),
  );

  await expect(client.request(WALLET)).rejects.toMatchObject({ kind });
});

test('nothing is sent offline', async () => {
  const transport = respondWith(200, '{}');
  onlineManager.setOnline(false);

  await expect(createClient(transport).request(WALLET)).rejects.toMatchObject({
    kind: 'offline',
  });

  expect(transport).not.toHaveBeenCalled();
});

test('the back-off without Retry-After is 10, 20, 40 and then 60 seconds', async () => {
  const client = createClient(respondWith(429, ''));
  const backoffsMs = [];

  while (backoffsMs.length < 5) {
    const { details } = await catchFailure(client.request(WALLET));
    backoffsMs.push(details.retryAt - Date.now());
    jest.setSystemTime(details.retryAt);
  }

  expect(backoffsMs).toEqual([10_000, 20_000, 40_000, 60_000, 60_000]);
});

test('Retry-After pauses that host only', async () => {
  const transport = respondWith(429, '', { 'retry-after': '90' });
  const client = createClient(transport);
  await catchFailure(client.request(WALLET));
  jest.advanceTimersByTime(89_000);

  await catchFailure(client.request(WALLET));
  await catchFailure(client.request(endpoints.catalogue.version()));

  expect(
    transport.mock.calls.map(([config]) => new URL(config.url).host),
  ).toEqual(['pd.eu.a.pvp.net', 'valorant-api.com']);
});

test('at most two requests per host are in flight', async () => {
  const transport = jest.fn(() => new Promise(() => {}));
  const client = createClient(transport);

  Array.from({ length: 5 }, () => client.request(WALLET));
  await jest.advanceTimersByTimeAsync(0);

  expect(transport).toHaveBeenCalledTimes(2);
});

describe('a queued request', () => {
  const respondAfter = (delayMs: number) => config =>
    new Promise((resolve, reject) => {
      const timeout = new AxiosError('timeout', AxiosError.ECONNABORTED);
      setTimeout(() => reject(timeout), config.timeout);
      setTimeout(() => resolve(respondWith(200, '{}')(config)), delayMs);
    });

  test('times out 15 seconds after it was made when the host is silent', async () => {
    const client = createClient(respondAfter(600_000));
    const durationsMs = [];

    for (let index = 0; index < 6; index++) {
      const startedAt = Date.now();
      client
        .request(WALLET)
        .catch(() => durationsMs.push(Date.now() - startedAt));
      await jest.advanceTimersByTimeAsync(index * 1000);
    }
    await jest.advanceTimersByTimeAsync(60_000);

    expect(durationsMs).toEqual(Array(6).fill(15_000));
  });

  test('keeps its whole timeout while the host answers slowly', async () => {
    const client = createClient(respondAfter(14_000));

    const requests = Array.from({ length: 6 }, () => client.request(WALLET));
    await jest.advanceTimersByTimeAsync(42_000);

    await expect(Promise.all(requests)).resolves.toHaveLength(6);
  });
});

test('rank requests are limited to a burst of 24 and then 24 a minute', async () => {
  const transport = respondWith(200, '{}');
  const client = createClient(transport);

  Array.from({ length: 60 }, () =>
    client.request(endpoints.rank.player('eu', 'puuid')),
  );
  await jest.advanceTimersByTimeAsync(0);
  expect(transport).toHaveBeenCalledTimes(24);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(transport).toHaveBeenCalledTimes(48);
});

test('an id cannot change the route', () => {
  expect(endpoints.matches.details('eu', '../x?y').path).toBe(
    '/match-details/v1/matches/..%2Fx%3Fy',
  );
});
