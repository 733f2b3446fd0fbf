import {
  getFirstPageDetails,
  puuid,
  setUpStandInSession,
  username,
} from '../../support/standInSession';

const session = setUpStandInSession();

describe('matches', () => {
  it('have blank player names', async () => {
    const players = (await getFirstPageDetails(session)).flatMap(
      match => match.players,
    );
    expect(
      new Set(players.map(player => player.gameName + player.tagLine)),
    ).toEqual(new Set(['']));
  });

  it('are won by the team that the history says', async () => {
    const expectedWins = (await session.control.getMatches({ username })).map(
      match => match.outcome === 'win',
    );
    const wins = (await getFirstPageDetails(session)).map(
      ({ teams, players }) =>
        teams.find(team => team.teamId === players[0].teamId).won,
    );
    expect(wins).toEqual(expectedWins);
  });

  it('carry a promotion into the rating updates', async () => {
    await session.control.finishMatch({ username, ratingEarned: 65 });
    const { Matches } = await session.getBody(
      `/mmr/v1/players/${puuid}/competitiveupdates`,
    );
    expect(Matches[0]).toMatchObject({
      TierBeforeUpdate: 19,
      TierAfterUpdate: 20,
      RankedRatingAfterUpdate: 5,
    });
  });
});
