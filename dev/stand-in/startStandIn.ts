import { fork } from 'node:child_process';
import path from 'node:path';

type StandInOptions = { replay?: boolean; port?: number };

export type RunningStandIn = { url: string; stop(): void };

/** Runs the stand-in in a child process, since jest and Playwright cannot parse its decorators. */
export const startStandIn = ({
  replay = false,
  port = 0,
}: StandInOptions = {}) =>
  new Promise<RunningStandIn>((resolve, reject) => {
    const child = fork(
      path.join(__dirname, 'main.ts'),
      replay ? ['--replay'] : [],
      {
        // tsx reads `experimentalDecorators` from the tsconfig.json in `cwd`.
        cwd: path.join(__dirname, '../..'),
        execArgv: ['--import', 'tsx'],
        env: { ...process.env, STAND_IN_PORT: String(port) },
      },
    );
    const stop = () => {
      child.kill();
    };
    child.once('message', url => resolve({ url: String(url), stop }));
    child.once('error', reject);
    child.once('exit', exitCode =>
      reject(new Error(`The stand-in exited with code ${exitCode}`)),
    );
  });
