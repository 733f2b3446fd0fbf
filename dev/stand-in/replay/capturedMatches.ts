import { createLazy, getCyclic } from '../utils/collections';
import { listCaptures, readCapture } from './captures';

type CapturedDetails = {
  matchInfo: { matchId: string; gameStartMillis: number; queueID: string };
  players: {
    subject: string;
    gameName: string;
    tagLine: string;
    teamId: string;
  }[];
};

/** Newest first. The signed-in player takes the role of `ownSubject`, the first player who is no spectator. */
export const getCapturedMatches = createLazy(() =>
  listCaptures('publisher/match-details')
    .map(captureName => {
      const { matchInfo, players } = readCapture<CapturedDetails>(captureName);
      return {
        captureName,
        id: matchInfo.matchId,
        startTime: matchInfo.gameStartMillis,
        queueId: matchInfo.queueID,
        players,
        ownSubject: getCyclic(
          players.filter(player => player.teamId !== 'Neutral'),
          0,
        ).subject,
      };
    })
    .sort((first, second) => second.startTime - first.startTime),
);

export const findCapturedName = (puuid: string) => {
  const player = getCapturedMatches()
    .flatMap(match => match.players)
    .find(({ subject, gameName }) => subject === puuid && gameName);
  return player && { GameName: player.gameName, TagLine: player.tagLine };
};
