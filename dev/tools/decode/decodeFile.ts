import { readFileSync } from 'node:fs';
import { parseJson } from '../../../src/utils/json';
import { accountDecoders } from './decoders/account';
import { loadoutDecoders } from './decoders/loadout';
import { lobbyDecoders } from './decoders/lobby';
import { matchDecoders } from './decoders/match';
import { passDecoders } from './decoders/pass';
import { rankDecoders } from './decoders/rank';
import { shopDecoders } from './decoders/shop';

const decodersByKind = new Map<string, (body: unknown) => unknown>(
  Object.entries({
    ...accountDecoders,
    ...shopDecoders,
    ...loadoutDecoders,
    ...matchDecoders,
    ...rankDecoders,
    ...passDecoders,
    ...lobbyDecoders,
  }),
);

/** Runs the app's own parser for `kind` on one raw response. */
export const decodeFile = (kind: string, filePath: string) => {
  const decodeBody = decodersByKind.get(kind);
  if (!decodeBody) {
    throw new Error(
      `Unknown kind "${kind}"; expected one of ${[...decodersByKind.keys()].sort().join(', ')}`,
    );
  }
  const body = parseJson(new TextDecoder().decode(readFileSync(filePath)));
  if (body === undefined) {
    throw new Error(`${filePath} is not valid UTF-8 JSON`);
  }
  return decodeBody(body);
};
