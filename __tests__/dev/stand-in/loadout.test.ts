import {
  LOADOUT_PATH,
  setUpStandInSession,
  username,
} from '../../support/standInSession';

const session = setUpStandInSession();

describe('a loadout write', () => {
  const changeGun = async (gunIndex, fields) => {
    const loadout = await session.getBody(LOADOUT_PATH);
    Object.assign(loadout.Guns[gunIndex], fields);
    return session.http.put(LOADOUT_PATH, loadout);
  };

  it.each([
    ['an owned skin', 200, 'Sunsworn Rifle'],
    ['an unowned skin', 400, 'Cinderfall Rifle'],
    ["another weapon's skin", 400, 'Sunsworn Sniper'],
  ])('with %s gives %i', async (_description, status, idOrName) => {
    const skin = await session.control.getSkin({ idOrName });
    const response = await changeGun(0, {
      SkinID: skin.skinId,
      SkinLevelID: skin.skinLevelId,
      ChromaID: skin.chromaIds[0],
    });
    expect(response.status).toBe(status);
  });

  it('is refused with one charm instance on two guns', async () => {
    const { CharmID, CharmLevelID, CharmInstanceID } = (
      await session.getBody(LOADOUT_PATH)
    ).Guns[0];
    expect(
      (await changeGun(1, { CharmID, CharmLevelID, CharmInstanceID })).status,
    ).toBe(400);
  });

  it('conflicts with a newer version', async () => {
    const loadout = await session.getBody(LOADOUT_PATH);
    await session.control.bumpLoadoutVersion({ username });
    expect((await session.http.put(LOADOUT_PATH, loadout)).status).toBe(409);
  });
});
