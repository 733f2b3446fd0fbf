import {
  getOfferNames,
  setUpStandInSession,
  username,
} from '../../support/standInSession';

const session = setUpStandInSession();

describe('the shop', () => {
  it('offers a chosen skin after a rotation', async () => {
    const { skinId } = await session.control.getSkin({
      idOrName: 'Sunsworn Knife',
    });
    await session.control.rotateShop({ username, skinId });
    expect(await getOfferNames(session)).toContain('Sunsworn Knife');
  });

  it('has a different skin name in each language', async () => {
    const names = await Promise.all(
      ['en-US', 'id-ID', 'es-ES', 'pt-BR', 'ja-JP', 'th-TH'].map(language =>
        getOfferNames(session, language),
      ),
    );
    expect(new Set(names.map(([firstName]) => firstName)).size).toBe(6);
  });

  it('offers a patch-day skin before the catalogue lists it', async () => {
    await session.control.startPatchDay();
    await session.signIn();
    expect((await getOfferNames(session))[3]).toBeUndefined();
    await session.control.publishCatalogue();
    expect((await getOfferNames(session))[3]).toBe('Starwake Rifle');
  });
});
