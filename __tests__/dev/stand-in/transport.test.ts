import {
  LOADOUT_PATH,
  setUpStandInSession,
  WALLET_PATH,
} from '../../support/standInSession';

const session = setUpStandInSession();

describe('the transport', () => {
  it('times out on a timeout fault', async () => {
    await session.control.setFault({ kind: 'timeout' });
    await expect(
      session.http.get(WALLET_PATH, { timeout: 50 }),
    ).rejects.toMatchObject({ code: 'ECONNABORTED' });
  });

  it('cancels a held request on abort', async () => {
    await session.control.holdReplies();
    await expect(
      session.http.get(WALLET_PATH, { signal: AbortSignal.timeout(50) }),
    ).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });

  it('delivers a held reply on release', async () => {
    await session.control.holdReplies({ urlIncludes: 'wallet' });
    const heldRequest = session.http.get(WALLET_PATH);
    await session.http.get(LOADOUT_PATH);
    await session.control.releaseReplies();
    expect((await heldRequest).status).toBe(200);
  });

  it('fails as a network error for a host that does not exist', async () => {
    await expect(
      session.http.get(`https://pd.br.a.pvp.net${WALLET_PATH}`),
    ).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  it('ends a counted fault after that many requests', async () => {
    await session.control.setFault({ kind: 'rateLimit', count: 1 });
    expect((await session.http.get(WALLET_PATH)).status).toBe(429);
    expect((await session.http.get(WALLET_PATH)).status).toBe(200);
  });
});
