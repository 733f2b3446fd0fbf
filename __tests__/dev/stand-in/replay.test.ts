import { describeWithCaptures } from '../../support/captures';
import {
  getFirstPageDetails,
  getOfferNames,
  puuid,
  setUpStandInSession,
} from '../../support/standInSession';

describeWithCaptures('with --replay', () => {
  const session = setUpStandInSession({ replay: true });

  it('serves the captured shop and catalogue', async () => {
    expect(await getOfferNames(session)).toEqual([
      'Ego Knife',
      'Oni Ares',
      'Sakura Vandal',
      'Singularity Butterfly Knife',
    ]);
  });

  it('puts the signed-in player in all 20 captured matches', async () => {
    const matches = await getFirstPageDetails(session);
    expect(
      matches.filter(({ players }) =>
        players.some(({ subject }) => subject === puuid),
      ),
    ).toHaveLength(20);
  });
});
