import { playerContractsSchema } from '../../../../src/modules/pass/schema';
import { parseResponse } from '../../../../src/services/api/schema';

export const passDecoders = {
  contracts: (body: unknown) => parseResponse(playerContractsSchema, body),
};
