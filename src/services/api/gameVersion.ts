import { z } from 'zod';
import { shareInFlight } from '../../utils/promises';
import type { RecordDatabase } from '../storage/types';
import { endpoints } from './endpoints';
import { parseResponse } from './schema';
import type { ApiClient } from './types';

/** Both values go into request headers, where other characters would make every request throw. */
const headerValueSchema = z.string().regex(/^[\w.-]+$/);

const clientVersionSchema = z.object({
  version: z.string(),
  build: z.string(),
});

type ClientVersion = z.infer<typeof clientVersionSchema>;

const clientVersionRecord = {
  key: 'clientVersion',
  version: 1,
  schema: clientVersionSchema,
  isCache: true,
};

/** Sent until the catalogue has answered once, so that its outage cannot block a sign-in. */
const INITIAL_CLIENT_VERSION: ClientVersion = {
  version: 'release-13.09-shipping-18-5804228',
  build: '111.0.0.3261.5663',
};

const versionResponseSchema = z.object({
  data: z.object({
    manifestId: z.string().min(1),
    riotClientVersion: headerValueSchema,
    riotClientBuild: headerValueSchema,
  }),
});

/** Tracks the game client version that the publisher expects in request headers. */
export const createGameVersion = (
  client: ApiClient,
  records: RecordDatabase,
) => {
  let clientVersion = INITIAL_CLIENT_VERSION;

  return {
    load: async () => {
      clientVersion =
        (await records.read(clientVersionRecord)) ?? clientVersion;
    },

    getClientVersion: () => clientVersion.version,

    getUserAgent: () =>
      `RiotClient/${clientVersion.build} rso-auth (Windows;10;;Professional, x64)`,

    /** Updates the client version and resolves to the catalogue's current manifest id. */
    refresh: shareInFlight(async () => {
      const { body } = await client.request(endpoints.catalogue.version());
      const { data } = parseResponse(versionResponseSchema, body);
      clientVersion = {
        version: data.riotClientVersion,
        build: data.riotClientBuild,
      };
      await records.writeCache(clientVersionRecord, clientVersion);
      return data.manifestId;
    }),
  };
};

export type GameVersion = ReturnType<typeof createGameVersion>;
