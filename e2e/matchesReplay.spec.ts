import path from 'node:path';
import { getCapturedMatches } from '../dev/stand-in/replay/capturedMatches';
import { readCapture } from '../dev/stand-in/replay/captures';
import { expect, test } from './support/fixtures';

const RESULT_TITLES = { win: 'Victory', loss: 'Defeat', draw: 'Draw' };

test.skip(!process.env.BUYPHASE_CAPTURES, 'BUYPHASE_CAPTURES is not set');
// The viewport is tall enough for the list to render every row.
test.use({ replay: true, viewport: { width: 390, height: 3200 } });

test('every captured match shows its expected figures', async ({
  app,
  page,
}) => {
  test.slow();
  const { matches } = readCapture<{ matches: object }>(
    'publisher/expected-matches',
  );
  await app.signIn();
  await app.openTab('Matches');

  for (const { captureName } of getCapturedMatches()) {
    const expected = matches[`${path.basename(captureName)}.json`];
    const players = Object.keys(expected.players).map(
      puuid => expected.players[puuid],
    );
    const describeKda = ({ kills, deaths, assists }) =>
      `kills ${kills}, deaths ${deaths}, assists ${assists}`;
    // Under replay the signed-in player takes the role of the first one.
    const [own] = players;
    const title = own ? RESULT_TITLES[own.outcome] : 'No result';

    await app.pressButton(
      new RegExp(`^${title}.*${own ? `${describeKda(own)}\\b` : ''}`),
    );

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    const rowLabels = await page
      .getByRole('listitem')
      .evaluateAll(rows => rows.map(row => row.ariaLabel));
    expect(rowLabels).toEqual(
      expect.arrayContaining(
        players.map(player =>
          expect.stringContaining(
            expected.roundBased
              ? `${describeKda(player)}, ${Math.round(player.acs)} ACS`
              : `${describeKda(player)}, score ${player.score.toLocaleString('en-GB')}`,
          ),
        ),
      ),
    );
    await app.pressButton('Back');
  }
});
