import { loadoutDocumentSchema } from '../../../../src/modules/loadout/schema';
import { parseResponse } from '../../../../src/services/api/schema';

export const loadoutDecoders = {
  playerloadout: (body: unknown) =>
    parseResponse(loadoutDocumentSchema, body).loadout,
};
