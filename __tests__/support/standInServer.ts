import { startStandIn } from '../../dev/stand-in/startStandIn';

/** Gives the worker's stand-in, or with `replay` one of the file's own. Read `url` in a hook or a test. */
export const setUpStandInServer = ({ replay }: { replay: boolean }) => {
  const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
  const server = { url: process.env.STAND_IN_URLS.split(' ')[workerIndex] };

  if (replay) {
    let stopReplayServer: () => void;
    beforeAll(async () => {
      const { url, stop } = await startStandIn({ replay });
      server.url = url;
      stopReplayServer = stop;
    });
    afterAll(() => stopReplayServer());
  }
  return server;
};
