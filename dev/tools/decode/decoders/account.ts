import { z } from 'zod';
import { entitlementsSchema } from '../../../../src/modules/inventory/schema';
import {
  accountLevelSchema,
  playerNamesSchema,
} from '../../../../src/modules/players/schema';
import {
  classifyResponse,
  readErrorCode,
} from '../../../../src/services/api/classifyFailure';
import { parseResponse } from '../../../../src/services/api/schema';

export const accountDecoders = {
  entitlements: (body: unknown) => parseResponse(entitlementsSchema, body),
  'account-xp': (body: unknown) => parseResponse(accountLevelSchema, body),
  'name-service': (body: unknown) => parseResponse(playerNamesSchema, body),
  errors: (body: unknown) => {
    const { httpStatus } = parseResponse(
      z.object({ httpStatus: z.number() }),
      body,
    );
    return {
      kind: classifyResponse(httpStatus, body),
      status: httpStatus,
      errorCode: readErrorCode(body),
    };
  },
};
