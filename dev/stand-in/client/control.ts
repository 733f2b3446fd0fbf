import axios from 'axios';
import type { Commands } from '../control/commands';

export type StandInControl = {
  [Name in keyof Commands]: (
    ...parameters: Parameters<Commands[Name]>
  ) => Promise<ReturnType<Commands[Name]>>;
};

/** A client with one method for each command in `control/commands.ts`. */
export const createStandInControl = (standInUrl: string) => {
  const http = axios.create({
    baseURL: `${standInUrl}/control`,
    proxy: false,
    headers: { 'Content-Type': 'text/plain' },
    validateStatus: null,
  });

  const runCommand = async (name: string, parameters: unknown[]) => {
    const { status, data } = await http.post(
      `/${name}`,
      JSON.stringify({ argument: parameters[0] }),
    );
    if (status !== 200) {
      throw new Error(`Stand-in command ${name} failed: ${data.message}`);
    }
    return data.result;
  };

  return new Proxy({} as StandInControl, {
    // A `then` method would make `await` treat the client as a promise.
    get: (_target, name) =>
      typeof name === 'string' && name !== 'then'
        ? (...parameters: unknown[]) => runCommand(name, parameters)
        : undefined,
  });
};
