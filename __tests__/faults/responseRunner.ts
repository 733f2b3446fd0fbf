import { createPhoneState } from '../../dev/shared/memoryDevice';
import { endpoints } from '../../src/services/api/endpoints';
import * as envelope from '../../src/services/storage/envelope';
import { copyJson } from '../support/jsonTree';

const { encodeRecord, decodeRecord } = envelope;

/**
 * Runs `kind` once through the stand-in. `runWithBody` repeats the run on a new phone at the
 * same time, with the same responses except that `body` replaces the one of `kind`.
 */
export const createResponseRunner = async (harness, kind) => {
  const username = 'premier';
  await harness.standIn.setNightMarket(true);
  await harness.standIn.setLobbyPhase({
    username,
    phase: kind.lobbyPhase ?? 'none',
  });
  await harness.launchSignedIn(username);
  const { stores } = harness.phone;

  const [groupName, functionName] = kind.endpointName.split('.');
  const createEndpoint = jest.spyOn(endpoints[groupName], functionName);
  const encode = jest.spyOn(envelope, 'encodeRecord');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const responsesByEndpoint = {};
  let standInBody: unknown;

  const runWithBody = async (replacement?: { body: unknown }) => {
    harness.phone = { ...createPhoneState(), stores: copyJson(stores) };
    const scope = await harness.relaunchAs(username);
    const { client } = scope.services;
    const { request } = client;
    client.request = async (endpoint, options) => {
      const response = await (responsesByEndpoint[JSON.stringify(endpoint)] ??=
        request(endpoint, options));
      if (
        !createEndpoint.mock.results.some(({ value }) => value === endpoint)
      ) {
        return response;
      }
      standInBody ??= response.body;
      return { ...response, ...replacement };
    };

    jest.clearAllMocks();
    const [{ value, reason }] = await Promise.allSettled([kind.run(scope)]);
    return {
      value,
      error: reason,
      writes: encode.mock.calls.map(([record, written]) => ({
        key: record.key,
        written,
        readBack: decodeRecord(record, encodeRecord(record, written)),
      })),
    };
  };

  const { error } = await runWithBody();
  expect(error).toBeUndefined();
  expect(standInBody).toBeDefined();
  return { standInBody, runWithBody: (body: unknown) => runWithBody({ body }) };
};
